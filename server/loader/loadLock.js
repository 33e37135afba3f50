// One load or removal at a time, across threads, processes and machines. The
// system frees each of these locks when its holder dies.
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

const ADVISORY_KEY = 20_260_701;
const POLL_MS = 100;

const advisoryLock = connection => ({
  async take() {
    const { rows } =
      await sql`select pg_try_advisory_lock(${ADVISORY_KEY}) as taken`.execute(
        connection,
      );
    return rows[0].taken;
  },
  // A lost connection has freed its lock already.
  close: () =>
    sql`select pg_advisory_unlock_all()`.execute(connection).catch(() => {}),
});

const fileLock = file => {
  const lockFile = new Database(`${file}-load-lock`, { timeout: 0 });
  return {
    take() {
      try {
        lockFile.pragma('journal_mode = MEMORY');
        return lockFile.exec('begin immediate').inTransaction;
      } catch (error) {
        if (error.code !== 'SQLITE_BUSY') {
          throw error;
        }
        return false;
      }
    },
    close: () => lockFile.close(),
  };
};

const lockedInMemory = new WeakSet();

const memoryLock = db => {
  let held = false;
  return {
    take() {
      held = !lockedInMemory.has(db);
      lockedInMemory.add(db);
      return held;
    },
    close: () => held && lockedInMemory.delete(db),
  };
};

// Runs `work(db)` once the lock is free. `onBusy` is called while it is not,
// and may throw to give up.
export const withLoadLock = ({ db, location }, work, onBusy) => {
  const run = async (lock, lockedDb) => {
    try {
      while (!(await lock.take())) {
        onBusy?.();
        await sleep(POLL_MS);
      }
      return await work(lockedDb);
    } finally {
      await lock.close();
    }
  };
  // The work shares the lock's connection, so it cannot outlive the lock.
  return isPostgres(db)
    ? db.connection().execute(own => run(advisoryLock(own), own))
    : run(location?.file ? fileLock(location.file) : memoryLock(db), db);
};
