import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_PATIENCE_MS = 60_000;
const LOCK_POLL_MS = 1;
const MAX_WAL_BYTES = 256 * 1024 * 1024;

const prepare = (database, sql) => {
  // SQLite plans a query anew whenever a bare limit is bound.
  const statement = database.prepare(sql.replaceAll(' limit ?', ' limit +?'));
  const names =
    statement.reader &&
    statement
      .raw()
      .columns()
      .map(({ name }) => name);
  return { statement, names };
};

const statementsOf = database =>
  new LRUCache({ max: 500, memoMethod: sql => prepare(database, sql) });

// Built here, a row takes half the time that the addon needs for it.
const rowOf = (names, values) => {
  const row = {};
  for (let index = 0; index < names.length; index += 1) {
    row[names[index]] = values[index];
  }
  return row;
};

const run = ({ statement, names }, parameters) =>
  names
    ? { rows: statement.all(...parameters).map(values => rowOf(names, values)) }
    : {
        rows: [],
        numAffectedRows: BigInt(statement.run(...parameters).changes),
      };

// Kysely's own driver has one connection, and waits for another process's
// write lock inside a blocking call. That would freeze every read while a load
// runs. This one reads on a second connection and waits without blocking.
class EmbeddedDriver {
  constructor(file) {
    this.file = file;
    this.writeTurn = new Mutex();
  }

  async init() {
    mkdirSync(path.dirname(this.file), { recursive: true, mode: 0o700 });
    this.writer = new Database(this.file);
    this.writer.pragma('journal_mode = WAL');
    this.writer.pragma('synchronous = FULL');
    this.writer.pragma(`journal_size_limit = ${MAX_WAL_BYTES}`);
    this.writer.pragma('secure_delete = FAST');
    this.writer.pragma('busy_timeout = 0');
    this.reader = new Database(this.file);
    this.writes = statementsOf(this.writer);
    this.reads = statementsOf(this.reader);
  }

  async acquireConnection() {
    const connection = {
      inTransaction: false,
      executeQuery: query => this.execute(connection, query),
    };
    return connection;
  }

  async execute(connection, { sql, parameters }) {
    if (connection.inTransaction) {
      return run(this.writes.memo(sql), parameters);
    }
    const read = this.reads.memo(sql);
    if (read.statement.readonly) {
      return run(read, parameters);
    }
    await this.beginTransaction(connection);
    try {
      const result = run(this.writes.memo(sql), parameters);
      await this.commitTransaction(connection);
      return result;
    } catch (error) {
      await this.rollbackTransaction(connection);
      throw error;
    }
  }

  async beginTransaction(connection) {
    await this.writeTurn.acquire();
    const deadline = Date.now() + LOCK_PATIENCE_MS;
    while (!connection.inTransaction) {
      try {
        this.writer.exec('begin immediate');
        connection.inTransaction = true;
      } catch (error) {
        if (!error.code?.startsWith('SQLITE_BUSY') || Date.now() > deadline) {
          this.writeTurn.release();
          throw error;
        }
        await sleep(LOCK_POLL_MS);
      }
    }
  }

  async commitTransaction(connection) {
    this.writer.exec('commit');
    this.endTurn(connection);
  }

  async rollbackTransaction(connection) {
    // After a full disk SQLite has already rolled back.
    if (this.writer.inTransaction) {
      this.writer.exec('rollback');
    }
    this.endTurn(connection);
  }

  endTurn(connection) {
    connection.inTransaction = false;
    this.writeTurn.release();
  }

  async releaseConnection() {}

  async destroy() {
    await this.writeTurn.waitForUnlock();
    this.reader.close();
    this.writer.close();
  }
}

// Has Kysely migrate in one transaction, which a crash cannot leave half done.
class EmbeddedAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export const fileDialect = file =>
  Object.assign(new SqliteDialect({}), {
    createDriver: () => new EmbeddedDriver(file),
    createAdapter: () => new EmbeddedAdapter(),
  });

export const memoryDialect = () =>
  new SqliteDialect({ database: new Database(':memory:') });
