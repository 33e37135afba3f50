import { existsSync } from 'node:fs';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { bulkInsert } from './bulkInsert.js';
import { openStore } from './store.js';

// Few, because a row of packed units or staged deals can be large.
const ROWS_PER_COPY = 1000;

// A table comes after those that its foreign keys name.
const tablesInOrder = source => {
  const ordered = new Set();
  const visit = table => {
    const parents = source
      .prepare('select "table" from pragma_foreign_key_list(?)')
      .pluck()
      .all(table);
    parents.filter(parent => parent !== table).forEach(visit);
    ordered.add(table);
  };
  source
    .prepare(
      "select name from sqlite_schema where type = 'table' and name not glob 'sqlite_*' and name not glob 'kysely_*'",
    )
    .pluck()
    .all()
    .forEach(visit);
  return [...ordered];
};

const refuseIfUsed = async trx => {
  for (const table of ['users', 'loads']) {
    if (await trx.selectFrom(table).select('id').limit(1).executeTakeFirst()) {
      throw new Error(
        `The PostgreSQL database already has ${table}; move into an empty one`,
      );
    }
  }
};

const copyTable = async (source, trx, table) => {
  const select = source.prepare(`select * from "${table}"`).raw();
  const columns = select.columns().map(({ name }) => name);
  const rows = [];
  let count = 0;
  for (const row of select.iterate()) {
    count += 1;
    if (rows.push(row) === ROWS_PER_COPY) {
      await bulkInsert(trx, table, columns, rows.splice(0));
    }
  }
  await bulkInsert(trx, table, columns, rows);
  return count;
};

const copyStore = async (source, trx, onTable) => {
  await refuseIfUsed(trx);
  const tables = tablesInOrder(source);
  // A server that was only started on it has left its bookkeeping.
  await sql`truncate ${sql.join(tables.map(table => sql.table(table)))}`.execute(
    trx,
  );
  for (const table of tables) {
    onTable(table, await copyTable(source, trx, table));
  }
  for (const { name, seq } of source
    .prepare('select * from sqlite_sequence')
    .all()) {
    await sql`select setval(pg_get_serial_sequence(quote_ident(${name}), 'id'), ${seq + 1}, false)`.execute(
      trx,
    );
  }
  await sql`analyze`.execute(trx);
};

// Copies the embedded store whole or not at all, and leaves it as it was.
export const moveToPostgres = async (file, url, onTable) => {
  if (!existsSync(file)) {
    throw new Error(`There is no store at ${file}`);
  }
  // Opening it brings it to the format that PostgreSQL gets.
  await (await openStore({ file })).destroy();
  const target = await openStore({ url });
  const source = new Database(file, { timeout: 0 });
  try {
    // A server left running would go on taking writes that the copy lacks.
    source.exec('pragma locking_mode = exclusive; begin exclusive');
    await target.transaction().execute(trx => copyStore(source, trx, onTable));
  } catch (error) {
    throw error.code === 'SQLITE_BUSY'
      ? new Error('The embedded store is in use; stop the server first')
      : error;
  } finally {
    source.close();
    await target.destroy();
  }
};
