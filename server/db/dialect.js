// The few things that SQLite and PostgreSQL spell differently.
import { PostgresAdapter, sql } from 'kysely';

export const isPostgres = db =>
  db.getExecutor().adapter instanceof PostgresAdapter;

// Text that sorts by code point on both, whatever the database's locale.
export const textType = db => (isPostgres(db) ? sql`text collate "C"` : 'text');

export const bytesType = db => (isPostgres(db) ? 'bytea' : 'blob');

// Starts a table whose integer ids are never used twice.
export const tableWithId = (db, name) =>
  db.schema
    .createTable(name)
    .addColumn('id', isPostgres(db) ? 'bigint' : 'integer', column =>
      isPostgres(db)
        ? column.primaryKey().generatedByDefaultAsIdentity()
        : column.primaryKey().autoIncrement(),
    );

// Makes other transactions that lock this row wait. SQLite has one writer at a
// time, so there they wait already.
export const lockRow = async (trx, table, id) => {
  if (isPostgres(trx)) {
    await trx
      .selectFrom(table)
      .select('id')
      .where('id', '=', id)
      .forNoKeyUpdate()
      .execute();
  }
};
