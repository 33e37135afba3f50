import {
  makeFirstOperatorPassword,
  setOperatorPassword,
} from './accounts/operatorPassword.js';
import { buildApp } from './app.js';
import { createClock } from './clock.js';
import { openStore } from './db/store.js';
import { scheduleDailyWork } from './schedule/scheduler.js';

// Each is answered once an index in memory has been built.
const FIRST_CALLS = [
  '/map/pins?bbox=0,0,1,1',
  '/map/places?q=1',
  '/complexes?q=1',
  '/addresses?q=1',
  '/finder?minRooms=1',
];

// Serves the store at `location` until `stop` is called.
export const serve = async ({ settings, location, sample }) => {
  const db = await openStore(location);
  const app = buildApp({
    db,
    location,
    clock: createClock(settings.today),
    settings,
    sample,
  });
  if (settings.operatorPassword) {
    await setOperatorPassword(db, settings.operatorPassword);
  }

  // After days of downtime the stored discounts are wrong until this has run.
  const schedule = scheduleDailyWork(app);
  await schedule.caughtUp;
  // So that a load balancer sends nobody to a process that would keep them waiting.
  await Promise.all(FIRST_CALLS.map(url => app.inject(url)));
  const address = await app.listen({
    host: settings.host,
    port: settings.port,
  });

  return {
    address,
    // Made last: a start that fails must not use up its one printing.
    newOperatorPassword: await makeFirstOperatorPassword(db),
    stop: async () => {
      await schedule.stop();
      await app.close();
      await db.destroy();
    },
  };
};
