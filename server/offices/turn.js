// Changes to offices, listings, requests and proposals take turns, as they do
// on SQLite anyway. Their rules span all four tables (revoking an office reaches
// other people's requests), so row locks would have no one safe order.
// The order is always: the caller's users row, this turn, the stored figures.
import { lockRow } from '../db/dialect.js';
import { bumpVersion } from '../db/versions.js';
import { forbidden, officeNotVerified, signInNeeded } from '../http/errors.js';

export const takeTurn = trx => bumpVersion(trx, 'marketplace');

export const inTurn = (db, change) =>
  db.transaction().execute(async trx => {
    await takeTurn(trx);
    return change(trx);
  });

// Gives the caller as they are now: the route's guard read them before the wait.
export const takeTurnAs = async (trx, userId) => {
  await lockRow(trx, 'users', userId);
  await takeTurn(trx);
  const caller = await trx
    .selectFrom('users')
    .leftJoin('offices', 'offices.id', 'users.officeId')
    .select(['users.officeId', 'offices.verified', 'offices.refusal'])
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (!caller) {
    throw signInNeeded();
  }
  return caller;
};

// These two give the caller's office id.
export const takeTurnAsAgent = async (trx, userId) => {
  const { officeId } = await takeTurnAs(trx, userId);
  if (!officeId) {
    throw forbidden();
  }
  return officeId;
};

export const takeTurnAsVerifiedAgent = async (trx, userId) => {
  const { officeId, verified } = await takeTurnAs(trx, userId);
  if (!verified) {
    throw officeNotVerified();
  }
  return officeId;
};
