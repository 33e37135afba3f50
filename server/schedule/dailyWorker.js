import { workerData } from 'node:worker_threads';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { runDailyWork } from './dailyWork.js';

const db = await openStore(workerData.location);
await runDailyWork({ db, clock: createClock(workerData.today) }).finally(() =>
  db.destroy(),
);
