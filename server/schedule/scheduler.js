import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { isDailyWorkDue } from './dailyWork.js';

const CHECK_MS = 10_000;

// It keeps asking whether the work is due. Unlike a timer set for midnight,
// that also covers a server that was down and a run that failed.
export const scheduleDailyWork = ({ db, clock, location, log }) => {
  let timer;
  let worker;
  let stopped = false;

  const runIfDue = async onSettled => {
    try {
      if (await isDailyWorkDue({ db, clock })) {
        worker = new Worker(new URL('./dailyWorker.js', import.meta.url), {
          workerData: { location, today: clock.today() },
        });
        // Another process has the work in hand, and may take minutes over it.
        worker.once('message', () => onSettled?.());
        await once(worker, 'exit');
      }
    } catch (error) {
      log.error(
        `The daily refresh failed and will be tried again: ${error.message}`,
      );
    }
    onSettled?.();
    timer = stopped ? undefined : setTimeout(runIfDue, CHECK_MS);
  };

  const stop = async () => {
    stopped = true;
    clearTimeout(timer);
    await worker?.terminate();
  };

  return { caughtUp: new Promise(runIfDue), stop };
};
