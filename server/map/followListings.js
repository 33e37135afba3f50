// Keeps this process's index in step with the store, a small batch of changed
// listings at a time. A request waits for one batch, so that an agent sees their
// edit at once. It never waits for a backlog, such as the daily refresh leaves.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { oldestShownUpdate } from '../../domain/discount.js';
import { selectChangesAfter } from '../figures/changeLog.js';
import { isPublic, selectListings } from '../figures/listingQuery.js';
import { createBargainIndex } from './bargainIndex.js';

// About a millisecond's work.
const BATCH = 100;
// After a start the search indexes take turns with this one, and the app's first
// screen should not wait for them.
const FIRST_BATCH = 5000;
const SWEEP_BATCH = 2000;
const CATCH_UP_MS = 250;

const changesAfter = (db, position, limit) =>
  selectChangesAfter(db, position).select('cheap').limit(limit).execute();

const bargainsAmong = ({ db, clock }, changes) => {
  const ids = changes.filter(row => row.cheap).map(row => row.listingId);
  return ids.length
    ? selectListings(db)
        .where('listings.id', 'in', ids)
        .where('complexes.lat', 'is not', null)
        .where(isPublic(clock))
        .execute()
    : [];
};

// Pauses after each batch.
function* dropExpired(index, today) {
  const oldest = oldestShownUpdate(today);
  const expired = [];
  let seen = 0;
  for (const [id, entries] of index.entriesById) {
    if (entries.some(entry => entry.updatedAt < oldest)) {
      expired.push(id);
    }
    seen += 1;
    if (seen % SWEEP_BATCH === 0) {
      index.replace(expired.splice(0), []);
      yield;
    }
  }
  index.replace(expired, []);
}

// Gives a function that resolves to the index.
export const followListings = app => {
  const index = createBargainIndex();
  let position = { version: 0, listingId: 0 };
  // The version that has been read to its end, or -1 until the first has.
  let reached = -1;
  let sweptOn = app.clock.today();
  let sweep = null;
  let backlog = false;
  let stepping = null;

  // Each of these two does one batch, and tells whether more is left.
  const readChanges = async () => {
    const version = app.versions.current('listings');
    const limit = reached < 0 ? FIRST_BATCH : BATCH;
    const changes = await changesAfter(app.db, position, limit);
    if (changes.length) {
      index.replace(
        changes.map(change => change.listingId),
        await bargainsAmong(app, changes),
      );
      position = changes.at(-1);
    }
    if (changes.length < limit) {
      reached = version;
    }
    return changes.length === limit;
  };
  const sweepSome = () => {
    if (sweptOn !== app.clock.today()) {
      sweptOn = app.clock.today();
      sweep = dropExpired(index, sweptOn);
    }
    return sweep?.next().done === false;
  };

  const takeStep = async () => {
    const changesLeft = await readChanges();
    backlog = sweepSome() || changesLeft;
    if (backlog) {
      await nextTurn();
    }
  };
  const step = () =>
    (stepping ??= takeStep().finally(() => {
      stepping = null;
    }));
  const lacks = version => reached < version || sweptOn !== app.clock.today();

  let closing = false;
  let timer;
  const keepUp = async () => {
    try {
      while (!closing && (backlog || lacks(app.versions.current('listings')))) {
        await step();
      }
    } catch (error) {
      app.log.warn(`The map is behind the store: ${error.message}`);
    }
    timer = closing ? undefined : setTimeout(keepUp, CATCH_UP_MS).unref();
  };
  timer = setTimeout(keepUp, CATCH_UP_MS).unref();
  app.addHook('onClose', async () => {
    closing = true;
    clearTimeout(timer);
    await Promise.allSettled([stepping]);
  });

  return async () => {
    const wanted = app.versions.current('listings');
    while (reached < 0 || (!backlog && lacks(wanted))) {
      await step();
    }
    return index;
  };
};
