import { parentPort, workerData } from 'node:worker_threads';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { runDailyWork } from './dailyWork.js';

const { location, today } = workerData;
const db = await openStore(location);
await runDailyWork({ db, location, clock: createClock(today) }, () =>
  parentPort.postMessage('waiting'),
).finally(() => db.destroy());
