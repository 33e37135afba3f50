import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { isDailyWorkDue } from './dailyWork.js';

const CHECK_MS = 10_000;

// Asking "is it due?" again and again, where a timer set for midnight would
// not, also covers a server that was down or a run that failed.
export const scheduleDailyWork = ({ db, clock, location, log }) => {
  let timer;
  let worker;
  let stopped = false;

  const runIfDue = async () => {
    try {
      if (await isDailyWorkDue({ db, clock })) {
        worker = new Worker(new URL('./dailyWorker.js', import.meta.url), {
          workerData: { location, today: clock.today() },
        });
        await once(worker, 'exit');
      }
    } catch (error) {
      log.error(
        `The daily refresh failed and will be tried again: ${error.message}`,
      );
    }
    timer = stopped ? undefined : setTimeout(runIfDue, CHECK_MS);
  };

  const stop = async () => {
    stopped = true;
    clearTimeout(timer);
    await worker?.terminate();
  };

  return { caughtUp: runIfDue(), stop };
};
