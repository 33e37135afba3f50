import {
  bulkDelete,
  bulkInsert,
  ROWS_PER_TRANSACTION,
} from '../db/bulkInsert.js';

// Stores each record of `batches` under the job's load, and gives their number.
export const storeRows = async ({ db, loadId }, table, columns, batches) => {
  let waiting = [];
  let count = 0;
  const write = async () => {
    await bulkInsert(db, table, ['loadId', ...columns], waiting);
    count += waiting.length;
    waiting = [];
  };
  for await (const batch of batches) {
    for (const record of batch) {
      waiting.push([loadId, ...columns.map(name => record[name] ?? null)]);
    }
    if (waiting.length >= ROWS_PER_TRANSACTION / 2) {
      await write();
    }
  }
  await write();
  return count;
};

export const sweepRows =
  table =>
  ({ db, loadId }) =>
    bulkDelete(db, table, 'loadId', '=', loadId);
