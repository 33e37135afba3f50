// loadPaths and removeLoad for a running server, which must go on answering.
import { Worker } from 'node:worker_threads';
import { createClock } from '../clock.js';
import * as tasks from './loadPaths.js';

// A file that needs more than this ends the worker, and not the server.
const HEAP_LIMIT_MB = 1024;

const inWorker = (
  task,
  store,
  target,
  { onProgress, signal, ...options } = {},
) => {
  const { location, clock } = store;
  // No other thread can reach a store that is in memory.
  if (!location.file && !location.url) {
    return tasks[task](store, target, { ...options, onProgress });
  }
  signal?.throwIfAborted();
  // Unless the date is fixed, a load that passes midnight must see the new day.
  const fixedDate =
    clock.today() === createClock().today() ? undefined : clock.today();
  return new Promise((resolve, reject) => {
    const worker = new Worker(new URL('./worker.js', import.meta.url), {
      workerData: { task, target, options, location, fixedDate },
      resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
    });
    const stop = () => worker.terminate();
    signal?.addEventListener('abort', stop);
    let settle = () => reject(new Error('The load was stopped'));
    worker
      .on('message', ({ progress, result }) => {
        if (progress) {
          onProgress?.(progress);
        } else {
          settle = () => resolve(result);
        }
      })
      .on('error', reject)
      .on('exit', () => {
        signal?.removeEventListener('abort', stop);
        settle();
      });
  });
};

// `options.signal` stops the work. A file that was not yet published is left out.
export const loadPathsInWorker = async (store, paths, options) =>
  inWorker('loadPaths', store, paths, options);

export const removeLoadInWorker = async (store, loadId, options) =>
  inWorker('removeLoad', store, loadId, options);
