import { setTimeout as sleep } from 'node:timers/promises';
import { buildIndex } from './buildIndex.js';
import { findPlaces } from './findPlaces.js';

const CHECK_MS = 1000;
const PATIENCE_MS = 3000;
// An index smaller than this is rebuilt so quickly that a search can wait.
const PLACES_WORTH_KEEPING = 5000;

// Gives `search(query, limit)` over an index that is rebuilt whenever one of
// the topics changes. `readPlaces(db)` is an async generator of pages of
// { id, regions, lot, roads, names, rank? }.
export const placeSearch = (app, topics, readPlaces) => {
  const closing = new AbortController();
  let built;
  let building;
  let finished;
  const cached = app.versions.cached(topics, async () => {
    closing.signal.throwIfAborted();
    built = await buildIndex(readPlaces(app.db), closing.signal);
    return built;
  });
  const newest = () => {
    const next = cached();
    if (next !== building) {
      building = next;
      next.then(
        () => (finished = next),
        () => {},
      );
    }
    return next;
  };

  // Built ahead of the first search. A failure is met by the next search.
  let timer;
  app.addHook('onReady', async () => {
    newest();
    timer = setInterval(newest, CHECK_MS).unref();
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    closing.abort();
    await Promise.allSettled([building]);
  });

  return async (query, limit) => {
    const next = newest();
    const previous = built;
    if (!(previous?.ids.length >= PLACES_WORTH_KEEPING)) {
      return findPlaces(await next, query, limit);
    }
    // During a rebuild the previous index answers. Before saying "nothing found",
    // it gives the new one a moment.
    const found = findPlaces(previous, query, limit);
    if (next === finished || found.some(place => !place.elsewhere)) {
      return found;
    }
    const index = await Promise.race([
      next,
      sleep(PATIENCE_MS, null, { ref: false }),
    ]);
    return index ? findPlaces(index, query, limit) : found;
  };
};
