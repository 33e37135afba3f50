import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { indexBuilder } from './indexBuilder.js';

// Fewer than this take less time to index than a thread takes to start.
const PLACES_WORTH_A_THREAD = 500;

const buildInWorker = async (firstPlaces, pages, signal) => {
  const worker = new Worker(new URL('./buildWorker.js', import.meta.url), {
    execArgv: [],
  });
  let answers;
  try {
    answers = on(worker, 'message', { signal });
    const ask = async message => {
      worker.postMessage(message);
      return (await answers.next()).value[0];
    };
    await ask(firstPlaces);
    for await (const page of pages) {
      await ask(page);
    }
    const index = await ask(null);
    // A Buffer arrives from another thread as a plain Uint8Array.
    return { ...index, texts: Buffer.from(index.texts.buffer) };
  } finally {
    await worker.terminate();
    await answers?.return();
  }
};

// `pages` is an async generator of arrays of places.
export const buildIndex = async (pages, signal) => {
  let places = [];
  while (places.length < PLACES_WORTH_A_THREAD) {
    const { done, value } = await pages.next();
    if (done) {
      const builder = indexBuilder();
      builder.add(places);
      return builder.finish();
    }
    places = places.concat(value);
  }
  return buildInWorker(places, pages, signal);
};
