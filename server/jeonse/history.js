// A person's saved checks. Every query here is limited to their own.
import { MAX_SAVED_CHECKS } from '../../domain/jeonseForm.js';
import { ApiError, notFound } from '../http/errors.js';
import { pageOf, readCursor } from '../http/paging.js';

const present = ({ resultJson, ...record }) => ({
  ...record,
  ...JSON.parse(resultJson),
});

const ownCheck = async (query, userId, id) =>
  present(
    await query
      .where('userId', '=', userId)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('Jeonse check')),
  );

export const listChecks = async (db, userId, { limit, cursor }) => {
  const [before] = readCursor(cursor, ['integer']) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('jeonseChecks')
    .selectAll()
    .where('userId', '=', userId)
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows.map(present), limit, check => [check.id]);
};

export const saveCheck = async (trx, clock, userId, result) => {
  const { saved } = await trx
    .selectFrom('jeonseChecks')
    .select(({ fn }) => fn.countAll().as('saved'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (saved >= MAX_SAVED_CHECKS) {
    throw new ApiError(
      409,
      'jeonse_check_limit',
      `You can keep at most ${MAX_SAVED_CHECKS} jeonse checks. Delete one first`,
    );
  }
  return present(
    await trx
      .insertInto('jeonseChecks')
      .values({
        userId,
        resultJson: JSON.stringify(result),
        createdAt: clock.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
};

export const findCheck = (db, userId, id) =>
  ownCheck(db.selectFrom('jeonseChecks').selectAll(), userId, id);

export const replaceCheck = (db, userId, id, result) =>
  ownCheck(
    db
      .updateTable('jeonseChecks')
      .set({ resultJson: JSON.stringify(result) })
      .returningAll(),
    userId,
    id,
  );

export const deleteCheck = (db, userId, id) =>
  ownCheck(db.deleteFrom('jeonseChecks').returningAll(), userId, id);
