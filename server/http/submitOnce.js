import { hash } from 'node:crypto';
import { addDays } from '../../domain/dates.js';
import { lockRow } from '../db/dialect.js';

// Runs `create` in a transaction, one at a time for each user, so a count that
// it checks cannot change under it. A repeat with the same Idempotency-Key and
// body gets the first answer and creates nothing.
export const submitOnce = (request, create) => {
  const { db, clock } = request.server;
  const userId = request.user.id;
  const given = request.headers['idempotency-key'];

  return db.transaction().execute(async trx => {
    await lockRow(trx, 'users', userId);
    if (!given) {
      return create(trx);
    }
    const key = hash(
      'sha256',
      JSON.stringify([request.url, given, request.body]),
    );
    const earlier = await trx
      .selectFrom('submissions')
      .select('answer')
      .where('userId', '=', userId)
      .where('key', '=', key)
      .executeTakeFirst();
    if (earlier) {
      return JSON.parse(earlier.answer);
    }
    const record = await create(trx);
    await trx
      .insertInto('submissions')
      .values({
        userId,
        key,
        answer: JSON.stringify(record),
        createdAt: clock.now(),
      })
      .execute();
    return record;
  });
};

export const forgetOldSubmissions = ({ db, clock }) =>
  db
    .deleteFrom('submissions')
    .where('createdAt', '<', addDays(clock.today(), -2))
    .execute();
