// What an operator can do to the public data. `store` is {db, location, clock}.
import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';
import { refreshFigures } from '../figures/refreshFigures.js';
import { loadFiles } from './loadFiles.js';
import { withLoadLock } from './loadLock.js';
import { removeOne, sweepLoads } from './loadOne.js';

const refresh = async ({ db, clock }) => {
  // PostgreSQL would plan for nearly empty tables until it next looks by itself.
  if (isPostgres(db)) {
    await sql`analyze "dealRows", complexes`.execute(db);
  }
  await refreshFigures({ db, clock }).catch(cause => {
    throw new Error(
      `The data is saved, but its figures could not be updated: ${cause.message}. The server, or the next load, will try again`,
      { cause },
    );
  });
};

// Loads files, folders and zips, and gives a report on each file:
// {file, kind, type, loadId, rows, added, rejected, rejections}, with `error` and
// `errorCode` if it was refused, or `alreadyLoaded`.
//
// `options.type` answers for deal files that do not state their property type.
// `options.onProgress` gets {phase}: waiting (for another load), reading (with
// file, fileNumber, fileCount, bytes, bytesRead, rows), finished (with the file's
// `result`) and figures.
export const loadPaths = async (store, paths, options = {}) => {
  const beforeUnlock = async (locked, files) => {
    if (files.some(({ error }) => !error)) {
      options.onProgress?.({ phase: 'figures' });
      await refresh(locked);
    }
  };
  return { files: await loadFiles(store, paths, { ...options, beforeUnlock }) };
};

// Leaves the store as if the file had never been loaded. False for an unknown id.
export const removeLoad = (store, loadId) =>
  withLoadLock(store, async db => {
    const locked = { db, clock: store.clock };
    const found = await removeOne(locked, loadId);
    await refresh(locked);
    await sweepLoads(locked);
    return found;
  });
