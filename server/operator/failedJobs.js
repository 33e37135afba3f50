import { SERVER_STOPPED } from '../../domain/operator.js';

// A job, or an upload's folder, with no sign of life for this long has lost its process.
export const DEAD_AFTER_MS = 30_000;

export const INTERRUPTED = { state: 'failed', error: SERVER_STOPPED };

const exists = async query =>
  Boolean(await query.select('id').limit(1).executeTakeFirst());

// The app learns of a failed refresh from a failed load. An upload that stopped
// before or between its files has none, so one is written for it.
export const noteFailedRefresh = async (trx, clock, job) => {
  const progress = JSON.parse(job.progressJson);
  const ownFailures = trx
    .selectFrom('loads')
    .where('state', 'in', ['loading', 'failed'])
    .where('startedAt', '>=', job.startedAt);
  const laterUploads = trx
    .selectFrom('loadJobs')
    .where('task', '=', 'upload')
    .where('id', '>', job.id);
  if (
    job.task !== 'upload' ||
    progress?.phase === 'figures' ||
    (await exists(ownFailures)) ||
    (await exists(laterUploads))
  ) {
    return;
  }
  await trx
    .insertInto('loads')
    .values({
      file: JSON.parse(job.filesJson).join(', ').slice(0, 255).toWellFormed(),
      state: 'failed',
      errorCode: 'interrupted',
      error: job.error,
      startedAt: job.startedAt,
      finishedAt: clock.now(),
    })
    .execute();
};

export const failDeadJobs = async ({ db, clock }, isOwn) => {
  const silentSince = Date.now() - DEAD_AFTER_MS;
  const silent = query =>
    query.where('state', '=', 'running').where('aliveAtMs', '<', silentSince);
  const jobs = await silent(db.selectFrom('loadJobs').select('id')).execute();
  for (const { id } of jobs.filter(job => !isOwn(job.id))) {
    await db.transaction().execute(async trx => {
      // Asked again, since another process may have got here first.
      const job = await silent(trx.updateTable('loadJobs').set(INTERRUPTED))
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirst();
      if (job) {
        await noteFailedRefresh(trx, clock, job);
      }
    });
  }
};
