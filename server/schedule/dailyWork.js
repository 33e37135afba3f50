import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';
import { fromEachSubject } from '../subjects.js';

export const isDailyWorkDue = async ({ db, clock }) =>
  !(await db
    .selectFrom('dailyRuns')
    .select('date')
    .where('date', '=', clock.today())
    .executeTakeFirst());

// Of the processes that share a PostgreSQL, one does the work and the others
// pass. The lock ends with its connection, so a crash leaves none behind.
const inOneProcess = (db, work) => {
  if (!isPostgres(db)) {
    return work();
  }
  return db.connection().execute(async connection => {
    const lock = sql`hashtext('daily work')`;
    const { rows } =
      await sql`select pg_try_advisory_lock(${lock}) as taken`.execute(
        connection,
      );
    if (rows[0].taken) {
      await work().finally(() =>
        sql`select pg_advisory_unlock(${lock})`.execute(connection),
      );
    }
  });
};

export const runDailyWork = ({ db, clock }) =>
  inOneProcess(db, async () => {
    const date = clock.today();
    if (!(await isDailyWorkDue({ db, clock }))) {
      return;
    }
    for (const job of await fromEachSubject('daily.js')) {
      await job({ db, clock });
    }
    await db.transaction().execute(async trx => {
      await trx.deleteFrom('dailyRuns').execute();
      await trx
        .insertInto('dailyRuns')
        .values({ date, finishedAt: clock.now() })
        .execute();
    });
  });
