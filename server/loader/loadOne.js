// The life of one load: loading, then published or failed, and perhaps removed.
// Everything here runs under the load lock.
import path from 'node:path';
import { bulkInsert } from '../db/bulkInsert.js';
import { cleanText } from './cells.js';
import { clearStaging } from './complexes/publishChange.js';
import { sweepEditions } from './deals/editions.js';
import { openTable } from './files/table.js';
import { Refusal } from './problems.js';
import { READERS } from './readers.js';

const NO_ROWS = 'The file has no data rows';
const DISK_FULL = [
  'disk_full',
  'The disk is full, so nothing of this file was loaded. Free some space and load it again',
];
const SYSTEM_FAILURES = {
  ENOENT: ['not_found', 'No such file or folder'],
  EACCES: ['unreadable', 'No permission to read it'],
  ENOSPC: DISK_FULL,
  EDQUOT: DISK_FULL,
  SQLITE_FULL: DISK_FULL,
  SQLITE_IOERR_SHMSIZE: DISK_FULL,
  53100: DISK_FULL,
};

const describeFailure = problem => {
  const [errorCode, error] =
    problem instanceof Refusal
      ? [problem.code, problem.message]
      : (SYSTEM_FAILURES[problem.code] ?? [
          'failed',
          `Nothing of this file was loaded: ${problem.message}`,
        ]);
  return { errorCode, error: cleanText(error) };
};

const readerOf = kind => READERS.find(reader => reader.kind === kind);

const updateLoad = (db, id, values) =>
  db.updateTable('loads').set(values).where('id', '=', id).execute();

const publishedLoads = db =>
  db.selectFrom('loads').selectAll().where('state', '=', 'published').execute();

// Clears away what failed, killed and removed loads left behind.
export const sweepLoads = async ({ db, clock }) => {
  await sweepEditions(db);
  await clearStaging(db);
  const loads = await db
    .selectFrom('loads')
    .select(['id', 'kind', 'state'])
    .where('state', '!=', 'published')
    .where('swept', '=', 0)
    .execute();
  for (const { id, kind, state } of loads) {
    await readerOf(kind)?.sweep({ db, clock, loadId: id });
    await updateLoad(db, id, {
      swept: 1,
      ...(state === 'loading' && {
        state: 'failed',
        errorCode: 'interrupted',
        error: 'The load was interrupted, so nothing of this file was loaded',
        finishedAt: clock.now(),
      }),
    });
  }
};

const finishLoad = async (trx, { loadId, clock }, tally, outcome) => {
  const { rejections, ...counts } = tally;
  await bulkInsert(
    trx,
    'rejectedRows',
    ['loadId', 'line', 'reason', 'text'],
    rejections.map(({ line, reason, text }) => [loadId, line, reason, text]),
  );
  await updateLoad(trx, loadId, {
    ...counts,
    ...outcome,
    finishedAt: clock.now(),
  });
};

const startLoad = async ({ db, clock }, { file, reader }, fingerprint) => {
  const { id } = await db
    .insertInto('loads')
    .values({
      file: cleanText(path.basename(file)),
      kind: reader?.kind,
      fingerprint,
      state: 'loading',
      startedAt: clock.now(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
};

// Gives the file's line of the report. A refused file has an `error`.
export const loadOne = async (store, source, { type, onProgress }) => {
  const { db } = store;
  const { file, reader } = source;
  const table = openTable(source, (bytesRead, rows) =>
    onProgress({ phase: 'reading', bytesRead, rows }),
  );
  const job = { ...store, removedId: 0 };
  const report = outcome => ({
    file,
    kind: reader?.kind ?? null,
    loadId: job.loadId,
    added: 0,
    ...table.tally,
    ...outcome,
  });

  try {
    await sweepLoads(store);
    if (source.error) {
      throw source.error;
    }
    const loads = await publishedLoads(db);
    const propertyType = reader.propertyType?.(table, type) ?? null;
    const fingerprint = [
      source.bytes,
      await source.checksum(),
      propertyType,
    ].join();
    const same = loads.find(load => load.fingerprint === fingerprint);
    if (same) {
      const { id, rows, rejected } = same;
      return report({ loadId: id, rows, rejected, alreadyLoaded: true });
    }

    job.type = propertyType;
    job.loadId = await startLoad(store, source, fingerprint);
    const staged = await reader.stage(job, table);
    table.refuseIfAllRejected();
    const outcome = { added: staged.added, type: propertyType };
    await db.transaction().execute(async trx => {
      await finishLoad(trx, job, table.tally, {
        ...outcome,
        state: 'published',
      });
      await reader.publish(trx, job, staged);
    });
    return report({
      ...outcome,
      warning: table.tally.rows ? staged.warning : NO_ROWS,
    });
  } catch (problem) {
    const failure = describeFailure(problem);
    try {
      job.loadId ??= await startLoad(store, source);
      await finishLoad(db, job, table.tally, { ...failure, state: 'failed' });
    } catch {
      // The store is full or gone. The next sweep records the failure.
    }
    return report(failure);
  }
};

// False where there is no such load. Removing a failed one dismisses it.
export const removeOne = async (store, loadId) => {
  const { db } = store;
  await sweepLoads(store);
  const loads = await publishedLoads(db);
  const reader = readerOf(loads.find(({ id }) => id === loadId)?.kind);
  const job = { ...store, loadId, removedId: loadId };
  const staged = await reader?.remove?.(job);
  return db.transaction().execute(async trx => {
    const removed = await trx
      .updateTable('loads')
      .set({ state: 'removed' })
      .where('id', '=', loadId)
      .where('state', '!=', 'removed')
      .returning('id')
      .executeTakeFirst();
    await reader?.publish(trx, job, staged);
    return Boolean(removed);
  });
};
