// The operator's decisions on an office. Each is given the office as it stands.
import { listingsChanged } from '../figures/storeFigures.js';
import { ApiError } from '../http/errors.js';
import { checkFoundedYear, updateOffice } from './officeChanges.js';
import { listingIdsOf } from './removeOffice.js';

// The state that a decision leads to is allowed too, so a retry succeeds.
const requireState = (office, states) => {
  if (!states.includes(office.state)) {
    throw new ApiError(
      409,
      'wrong_office_state',
      `This office is ${office.state}, not ${states[0]}`,
    );
  }
};

const decide = async (trx, clock, office, refusal, reason) => {
  await updateOffice(trx, office.id, {
    verified: Number(!refusal),
    refusal,
    refusalReason: reason ?? null,
  });
  await listingsChanged(trx, clock, await listingIdsOf(trx, office.id));
};

export const verifyOffice = (trx, clock, office) => {
  const { numberHeldBy } = office;
  if (numberHeldBy) {
    throw new ApiError(
      409,
      'registration_taken',
      'Another verified office has this registration number; revoke it first',
      { numberHeldBy },
    );
  }
  return decide(trx, clock, office, null);
};

export const rejectOffice = (trx, clock, office, { reason }) => {
  requireState(office, ['pending', 'rejected']);
  return decide(trx, clock, office, 'rejected', reason);
};

// An accepted proposal stays, so that its seeker learns of the revocation.
export const revokeOffice = async (trx, clock, office, { reason }) => {
  requireState(office, ['verified', 'revoked']);
  await trx
    .deleteFrom('proposals')
    .where('officeId', '=', office.id)
    .where('status', '!=', 'accepted')
    .execute();
  await decide(trx, clock, office, 'revoked', reason);
};

export const correctOffice = (trx, clock, office, correction) => {
  checkFoundedYear(clock, correction);
  return updateOffice(trx, office.id, correction);
};
