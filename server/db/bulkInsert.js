// Writing many rows without holding up users' writes.
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import { CompiledQuery } from 'kysely';
import { from as copyFrom } from 'pg-copy-streams';
import { isPostgres } from './dialect.js';

export const ROWS_PER_TRANSACTION = 10_000;
const ROWS_PER_STATEMENT = 50;
// Long enough for a writer that polls for SQLite's lock to get its turn.
const PAUSE_MS = 2;

export function* slicesOf(items, size = ROWS_PER_TRANSACTION) {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}

let lockFreedAt = 0;

// One step of a long job. Given a transaction, it just runs inside it.
export const shortTransaction = async (db, work) => {
  if (db.isTransaction) {
    return work(db);
  }
  if (!isPostgres(db)) {
    // Preparing this step has often left the lock free for long enough.
    const isTooSoon = performance.now() - lockFreedAt < PAUSE_MS;
    await (isTooSoon ? sleep(PAUSE_MS) : nextTurn());
  }
  const result = await db.transaction().execute(work);
  lockFreedAt = performance.now();
  return result;
};

const COPY_ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

const copyValue = value => {
  if (typeof value === 'string') {
    return value.replace(/[\\\t\n\r]/g, special => COPY_ESCAPES[special]);
  }
  return Buffer.isBuffer(value)
    ? `\\\\x${value.toString('hex')}`
    : (value ?? '\\N');
};

// Kysely hands a raw query to pg as it is, and pg takes a COPY stream as a query.
const copyRows = async (trx, target, rows) => {
  const copy = copyFrom(`copy ${target} from stdin`);
  const text = rows.map(row => `${row.map(copyValue).join('\t')}\n`).join('');
  await Promise.all([
    trx.executeQuery(CompiledQuery.raw(copy)),
    pipeline(Readable.from([text]), copy),
  ]);
};

// Kysely's builder takes several times longer than SQLite takes to insert.
const insertRows = async (trx, target, rows) => {
  const marks = `(${rows[0].map(() => '?')})`;
  const queryFor = count =>
    CompiledQuery.raw(
      `insert into ${target} values ${Array(count).fill(marks)}`,
    );
  const fullQuery = queryFor(ROWS_PER_STATEMENT);
  for (const slice of slicesOf(rows, ROWS_PER_STATEMENT)) {
    await trx.executeQuery({
      ...(slice.length < ROWS_PER_STATEMENT
        ? queryFor(slice.length)
        : fullQuery),
      parameters: [].concat(...slice),
    });
  }
};

// Each row is an array of numbers, strings, Buffers and nulls, in the order of
// `columns`. Outside a transaction it commits as it goes.
export const bulkInsert = async (db, table, columns, rows) => {
  const target = `"${table}" (${columns.map(name => `"${name}"`)})`;
  const write = isPostgres(db) ? copyRows : insertRows;
  for (const slice of slicesOf(rows)) {
    await shortTransaction(db, trx => write(trx, target, slice));
  }
};

// Deletes the rows that `where` picks from a table with an `id`, committing as
// it goes. An index should serve the condition.
export const bulkDelete = async (db, table, ...where) => {
  const next = db
    .selectFrom(table)
    .select('id')
    .where(...where)
    .limit(ROWS_PER_TRANSACTION);
  while (await next.limit(1).executeTakeFirst()) {
    await shortTransaction(db, trx =>
      trx.deleteFrom(table).where('id', 'in', next).execute(),
    );
  }
};
