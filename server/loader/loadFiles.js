import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { recognise } from './files/recognise.js';
import { sourcesAt } from './files/sources.js';
import { withLoadLock } from './loadLock.js';
import { loadOne, sweepLoads } from './loadOne.js';
import { READERS } from './readers.js';

const REJECTIONS_IN_REPORT = 5;

const loadInOrder = async (store, sources, { type, onProgress }) => {
  const turn = ({ reader }) => READERS.indexOf(reader);
  const run = {};
  const files = [];
  for (const source of sources.sort((a, b) => turn(a) - turn(b))) {
    const progress = {
      file: source.file,
      fileNumber: files.length + 1,
      fileCount: sources.length,
      bytes: source.bytes ?? 0,
    };
    const result = await loadOne({ ...store, run }, source, {
      type,
      onProgress: step => onProgress?.({ ...progress, ...step }),
    });
    result.rejections = result.rejections.slice(0, REJECTIONS_IN_REPORT);
    files.push(result);
    onProgress?.({ ...progress, phase: 'finished', result });
  }
  // The report stands even if this fails: the next load sweeps again.
  await sweepLoads(store).catch(() => {});
  return files;
};

// Loads files, folders and zips, and leaves the stored figures stale.
// `kinds` limits it to some kinds of file and passes over the others.
// `scratchIn` is the folder under which a zip inside a zip is written out.
export const loadFiles = async (store, paths, options = {}) => {
  let scratch;
  const search = {
    recognise: source => recognise(source, READERS),
    scratchFolder: async () =>
      (scratch ??= await mkdtemp(
        path.join(options.scratchIn ?? tmpdir(), 'listing-load-'),
      )),
  };
  const isWanted = ({ reader }) =>
    !reader || !options.kinds || options.kinds.includes(reader.kind);
  try {
    const sources = [];
    for (const each of paths) {
      sources.push(...(await sourcesAt(each, search)).filter(isWanted));
    }
    return await withLoadLock(
      store,
      async db => {
        const locked = { db, clock: store.clock };
        const files = await loadInOrder(locked, sources, options);
        await options.beforeUnlock?.(locked, files);
        return files;
      },
      () => options.onProgress?.({ phase: 'waiting' }),
    );
  } finally {
    if (scratch) {
      await rm(scratch, { recursive: true, force: true });
    }
  }
};
