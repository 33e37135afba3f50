import { randomUUID } from 'node:crypto';
import { hashPassword } from './passwords.js';

export const presentUser = ({
  id,
  email,
  displayName,
  officeId,
  createdAt,
}) => ({
  id,
  email,
  role: officeId ? 'agent' : 'seeker',
  displayName,
  officeId,
  createdAt,
});

export const findUser = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

// Gives nothing if the email is taken.
export const createUser = async (db, clock, { email, password, displayName }) =>
  db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
      displayName,
      createdAt: clock.now(),
    })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();

// Also ends every way in that the old password opened, but for `keptTokenHash`.
export const replacePassword = async (
  trx,
  userId,
  passwordHash,
  keptTokenHash = '',
) => {
  await trx
    .updateTable('users')
    .set({ passwordHash })
    .where('id', '=', userId)
    .execute();
  await trx.deleteFrom('passwordResets').where('userId', '=', userId).execute();
  await trx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('tokenHash', '!=', keptTokenHash)
    .execute();
};
