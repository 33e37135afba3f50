import { hash } from 'node:crypto';
import { hashPassword, randomCode } from './passwords.js';
import { replacePassword } from './users.js';

const CODE_MINUTES = 24 * 60;

// People type a dictated code in either case, with or without its dashes.
const hashOf = code => hash('sha256', code.toUpperCase().replace(/[\s-]/g, ''));

export const issueResetCode = async (trx, clock, userId) => {
  const code = randomCode(4);
  const reset = {
    codeHash: hashOf(code),
    expiresAt: clock.inMinutes(CODE_MINUTES),
  };
  await trx
    .insertInto('passwordResets')
    .values({ userId, ...reset })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(reset))
    .execute();
  return { code, expiresAt: reset.expiresAt };
};

// Gives the user's id if the code was theirs and still good.
export const redeemResetCode = async (db, clock, { email, code, password }) => {
  const passwordHash = await hashPassword(password);
  return db.transaction().execute(async trx => {
    const reset = await trx
      .deleteFrom('passwordResets')
      .where(
        'userId',
        '=',
        trx.selectFrom('users').select('id').where('email', '=', email),
      )
      .where('codeHash', '=', hashOf(code))
      .where('expiresAt', '>', clock.now())
      .returning('userId')
      .executeTakeFirst();
    if (reset) {
      await replacePassword(trx, reset.userId, passwordHash);
    }
    return reset?.userId;
  });
};
