// The `deals` view shows the rows of the current edition. A change is written
// as rows that start or end with the next one.
import {
  bulkDelete,
  ROWS_PER_TRANSACTION,
  shortTransaction,
  slicesOf,
} from '../../db/bulkInsert.js';
import { bumpVersion } from '../../db/versions.js';
import { anyOf } from '../anyOf.js';

export const nextEdition = async db => {
  const current = await db
    .selectFrom('versions')
    .select('version')
    .where('topic', '=', 'edition')
    .executeTakeFirst();
  return (current?.version ?? 0) + 1;
};

export const publishEdition = trx => bumpVersion(trx, 'edition');

export const endRowsAt = async (db, ids, until) => {
  for (const slice of slicesOf(ids)) {
    await shortTransaction(db, trx =>
      trx
        .updateTable('dealRows')
        .set({ until })
        .where(anyOf(db, 'id', slice))
        .execute(),
    );
  }
};

// Unpublished rows are always the newest, so they need no index of their own.
const deleteUnpublishedRows = async (db, edition) => {
  const newest = db
    .selectFrom('dealRows')
    .select(['id', 'since'])
    .orderBy('id', 'desc')
    .limit(1);
  let row = await newest.executeTakeFirst();
  while (row?.since === edition) {
    const above = row.id - ROWS_PER_TRANSACTION;
    await shortTransaction(db, trx =>
      trx
        .deleteFrom('dealRows')
        .where('id', '>', above)
        .where('since', '=', edition)
        .execute(),
    );
    row = await newest.executeTakeFirst();
  }
};

// Undoes an edition that was never published, and deletes rows of past ones.
export const sweepEditions = async db => {
  const edition = await nextEdition(db);
  await deleteUnpublishedRows(db, edition);
  const ending = db
    .selectFrom('dealRows')
    .select('id')
    .where('until', '=', edition)
    .limit(ROWS_PER_TRANSACTION);
  let rows;
  do {
    rows = await ending.execute();
    await endRowsAt(
      db,
      rows.map(({ id }) => id),
      null,
    );
  } while (rows.length);
  await bulkDelete(db, 'dealRows', 'until', '<', edition);
};
