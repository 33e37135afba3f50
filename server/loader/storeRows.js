import {
  bulkDelete,
  bulkInsert,
  ROWS_PER_TRANSACTION,
} from '../db/bulkInsert.js';

// Stores each record of `batches` under the job's load, and gives their number.
// `weightOf` tells how many ordinary rows a record is as large as.
export const storeRows = async (
  { db, loadId },
  table,
  columns,
  batches,
  weightOf = () => 1,
) => {
  let waiting = [];
  let weight = 0;
  let count = 0;
  const write = async () => {
    await bulkInsert(db, table, ['loadId', ...columns], waiting);
    count += waiting.length;
    [waiting, weight] = [[], 0];
  };
  for await (const batch of batches) {
    for (const record of batch) {
      waiting.push([loadId, ...columns.map(name => record[name] ?? null)]);
      weight += weightOf(record);
    }
    if (weight >= ROWS_PER_TRANSACTION / 2) {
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
