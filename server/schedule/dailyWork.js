import { figuresAreDue } from '../figures/refreshFigures.js';
import { withLoadLock } from '../loader/loadLock.js';
import { fromEachSubject } from '../subjects.js';

// On a new day, and after a load that died before its figures were stored.
export const isDailyWorkDue = async ({ db, clock }) =>
  (await figuresAreDue({ db, clock })) ||
  !(await db
    .selectFrom('dailyRuns')
    .select('date')
    .where('date', '=', clock.today())
    .executeTakeFirst());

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
