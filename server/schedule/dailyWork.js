import { figuresAreDue } from '../figures/refreshFigures.js';
import { withLoadLock } from '../loader/loadLock.js';
import { fromEachSubject } from '../subjects.js';

const hasRow = async (db, table, column, value) =>
  Boolean(
    await db
      .selectFrom(table)
      .select(column)
      .where(column, '=', value)
      .executeTakeFirst(),
  );

// On a new day, and after a load that died before it had finished.
export const isDailyWorkDue = async ({ db, clock }) =>
  (await figuresAreDue({ db, clock })) ||
  (await hasRow(db, 'loads', 'state', 'loading')) ||
  !(await hasRow(db, 'dailyRuns', 'date', clock.today()));

const workIfDue = async ({ db, clock }) => {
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
};

// Under the load lock, so that of several processes only the first does it.
export const runDailyWork = (store, onWait) =>
  withLoadLock(store, db => workIfDue({ db, clock: store.clock }), onWait);
