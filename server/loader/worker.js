import { parentPort, workerData } from 'node:worker_threads';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import * as tasks from './loadPaths.js';

const PROGRESS_EVERY_MS = 200;

const { task, target, options, location, fixedDate } = workerData;
const clock = createClock(fixedDate);

let reportedAt = 0;
const onProgress = progress => {
  if (
    progress.phase !== 'reading' ||
    Date.now() - reportedAt >= PROGRESS_EVERY_MS
  ) {
    reportedAt = Date.now();
    parentPort.postMessage({ progress });
  }
};

const db = await openStore(location);
try {
  const result = await tasks[task]({ db, location, clock }, target, {
    ...options,
    onProgress,
  });
  parentPort.postMessage({ result });
} finally {
  await db.destroy();
}
