import { hashPassword, passwordMatches, randomCode } from './passwords.js';

export const isOperatorPassword = async (db, password) => {
  const operator = await db
    .selectFrom('operator')
    .select('passwordHash')
    .executeTakeFirst();
  return passwordMatches(operator?.passwordHash, password);
};

// A changed password also signs the operator out everywhere.
export const setOperatorPassword = async (db, password) => {
  if (await isOperatorPassword(db, password)) {
    return;
  }
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async trx => {
    await trx
      .insertInto('operator')
      .values({ id: 1, passwordHash })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet({ passwordHash }),
      )
      .execute();
    await trx.deleteFrom('sessions').where('userId', 'is', null).execute();
  });
};

// Gives a new password if the store had none, else nothing.
export const makeFirstOperatorPassword = async db => {
  const password = randomCode(5);
  const made = await db
    .insertInto('operator')
    .values({ id: 1, passwordHash: await hashPassword(password) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return made && password;
};
