// An upload's load, or a removal, outlasts its request. Its progress is kept in
// the store, so that any API process can report it.
import { setTimeout as sleep } from 'node:timers/promises';
import { logAction } from '../accounts/operatorLog.js';

const HEARTBEAT_MS = 500;
const DEAD_AFTER_MS = 90_000;
const JOBS_SHOWN = 20;

const presentJob = ({
  filesJson,
  progressJson,
  reportJson,
  aliveAtMs,
  ...job
}) => ({
  ...job,
  ...(job.state === 'running' &&
    Date.now() - aliveAtMs > DEAD_AFTER_MS && { state: 'interrupted' }),
  files: JSON.parse(filesJson),
  progress: JSON.parse(progressJson),
  report: JSON.parse(reportJson),
});

export const latestJobs = async (db, task) =>
  (
    await db
      .selectFrom('loadJobs')
      .selectAll()
      .where('task', '=', task)
      .orderBy('id', 'desc')
      .limit(JOBS_SHOWN)
      .execute()
  ).map(presentJob);

const outcomeOf = async (work, options) => {
  try {
    return { state: 'done', reportJson: JSON.stringify(await work(options)) };
  } catch (error) {
    return options.signal.aborted
      ? { state: 'interrupted' }
      : { state: 'failed', error: error.message };
  }
};

const runJob = async ({ db, log }, id, work, signal) => {
  let progress = null;
  let outcome;
  const onProgress = step => {
    progress = step;
  };
  outcomeOf(work, { signal, onProgress }).then(result => {
    outcome = result;
  });
  // A write that fails, as during a database restart, is made good by the next.
  let over = false;
  while (!over) {
    await sleep(HEARTBEAT_MS);
    over = Boolean(outcome);
    try {
      await db
        .updateTable('loadJobs')
        .set({
          progressJson: JSON.stringify(progress),
          aliveAtMs: Date.now(),
          ...outcome,
        })
        .where('id', '=', id)
        .execute();
    } catch (error) {
      log.warn(`Cannot record a load's progress: ${error.message}`);
      over &&= signal.aborted;
    }
  }
};

// Gives `start(task, files, work)`, which logs the task and answers with its job.
// `work` gets {signal, onProgress}, and what it returns is the job's report.
export const jobStarter = app => {
  const { db, clock } = app;
  const running = new Map();
  app.addHook('onClose', async () => {
    running.forEach(stopper => stopper.abort());
    await Promise.all(running.keys());
  });

  return async (task, files, work) => {
    const row = await db.transaction().execute(async trx => {
      await logAction(trx, clock, task, { files });
      return trx
        .insertInto('loadJobs')
        .values({
          task,
          state: 'running',
          filesJson: JSON.stringify(files),
          startedAt: clock.now(),
          aliveAtMs: Date.now(),
        })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    const stopper = new AbortController();
    const job = runJob(app, row.id, work, stopper.signal).then(() =>
      running.delete(job),
    );
    running.set(job, stopper);
    return presentJob(row);
  };
};
