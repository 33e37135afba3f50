// An upload's load, or a removal, outlasts its request. Its progress is kept in
// the store, so that any API process can report it.
import { setTimeout as sleep } from 'node:timers/promises';
import { DISK_FULL } from '../../domain/operator.js';
import { logAction } from '../accounts/operatorLog.js';
import { isDiskFull } from '../http/errors.js';
import { INTERRUPTED, noteFailedRefresh } from './failedJobs.js';

const HEARTBEAT_MS = 500;
const JOBS_SHOWN = 20;

const presentJob = row => ({
  id: row.id,
  task: row.task,
  state: row.state,
  error: row.error,
  startedAt: row.startedAt,
  files: JSON.parse(row.filesJson),
  progress: JSON.parse(row.progressJson),
  report: JSON.parse(row.reportJson),
});

const insertJob = ({ db, clock }, task, files) =>
  db.transaction().execute(async trx => {
    await logAction(trx, clock, task, { files });
    return trx
      .insertInto('loadJobs')
      .values({
        task,
        state: 'running',
        filesJson: JSON.stringify(files),
        reportJson: '[]',
        startedAt: clock.now(),
        aliveAtMs: Date.now(),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  });

const saveJob = ({ db, clock }, job) =>
  db.transaction().execute(async trx => {
    const row = await trx
      .updateTable('loadJobs')
      .set({
        state: job.state,
        error: job.error,
        progressJson: JSON.stringify(job.progress),
        reportJson: JSON.stringify(job.report),
        aliveAtMs: Date.now(),
      })
      .where('id', '=', job.id)
      .returningAll()
      .executeTakeFirst();
    if (row?.state === 'failed') {
      await noteFailedRefresh(trx, clock, row);
    }
  });

const outcomeOf = async (work, options) => {
  try {
    await work(options);
    return { state: 'done', progress: null };
  } catch (error) {
    return options.signal.aborted
      ? INTERRUPTED
      : {
          state: 'failed',
          error: isDiskFull(error) ? DISK_FULL : error.message,
        };
  }
};

const runJob = async (app, job, work, { signal, unsaved }) => {
  const onProgress = ({ result, ...progress }) => {
    job.progress = progress;
    job.report = job.report.concat(result ?? []);
  };
  outcomeOf(work, { signal, onProgress }).then(outcome =>
    Object.assign(job, outcome),
  );
  // A write that fails, as during a database restart, is made good by the next.
  let over = false;
  while (!over) {
    await sleep(HEARTBEAT_MS);
    over = job.state !== 'running';
    try {
      await saveJob(app, { ...job });
      unsaved.delete(job.id);
    } catch (error) {
      if (!unsaved.has(job.id)) {
        app.log.warn(`Cannot record a load's progress: ${error.message}`);
      }
      unsaved.set(job.id, job);
      over &&= signal.aborted;
    }
  }
};

export const createJobs = app => {
  const own = new Map();
  // On a full disk the store cannot learn how a job ended, but the operator must.
  const unsaved = new Map();

  return {
    // Logs the task, and answers with its job. `work` gets {signal, onProgress},
    // and each `result` in its progress is a line of the job's report.
    async start(task, files, work) {
      const job = presentJob(await insertJob(app, task, files));
      const stopper = new AbortController();
      const { signal } = stopper;
      const over = runJob(app, { ...job }, work, { signal, unsaved });
      own.set(job.id, { stopper, over: over.then(() => own.delete(job.id)) });
      return job;
    },

    async latest(task) {
      const rows = await app.db
        .selectFrom('loadJobs')
        .selectAll()
        .where('task', '=', task)
        .orderBy('id', 'desc')
        .limit(JOBS_SHOWN)
        .execute();
      return rows.map(row => unsaved.get(row.id) ?? presentJob(row));
    },

    isOwn: id => own.has(id),

    async stop() {
      own.forEach(({ stopper }) => stopper.abort());
      await Promise.all([...own.values()].map(({ over }) => over));
    },
  };
};
