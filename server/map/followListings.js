// Keeps this process's index in step with the store. It reads only the listings
// that changed, a batch at a time, and lets requests run between batches.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { oldestShownUpdate } from '../../domain/discount.js';
import { isPublic, selectListings } from '../figures/listingQuery.js';
import { createBargainIndex } from './bargainIndex.js';

const BATCH = 400;
const CATCH_UP_MS = 250;

const changed =
  (operator, { version, listingId }) =>
  ({ eb, refTuple, tuple }) =>
    eb(
      refTuple('listingFigures.version', 'listingId'),
      operator,
      tuple(version, listingId),
    );

const changesAfter = (db, position) =>
  db
    .selectFrom('listingFigures')
    .select(['version', 'listingId'])
    .where(changed('>', position))
    .orderBy('version')
    .orderBy('listingId')
    .limit(BATCH)
    .execute();

const bargainsAmong = ({ db, clock }, changes) =>
  selectListings(db)
    .where(changed('>=', changes[0]))
    .where(changed('<=', changes.at(-1)))
    .where('cheap', '=', 1)
    .where('complexes.lat', 'is not', null)
    .where(isPublic(clock))
    .execute();

const dropExpired = async (index, today) => {
  const oldest = oldestShownUpdate(today);
  const expired = [];
  let seen = 0;
  for (const [id, entries] of index.entriesById) {
    if (entries.some(entry => entry.updatedAt < oldest)) {
      expired.push(id);
    }
    seen += 1;
    if (seen % BATCH === 0) {
      index.replace(expired.splice(0), []);
      await nextTurn();
    }
  }
  index.replace(expired, []);
};

// Gives a function that resolves to the index, once it is up to date.
export const followListings = app => {
  const index = createBargainIndex();
  let position = { version: 0, listingId: 0 };
  let closing = false;
  let sweptOn = app.clock.today();
  let sweep;

  const caughtUp = app.versions.cached(['listings'], async () => {
    while (!closing) {
      const changes = await changesAfter(app.db, position);
      if (!changes.length) {
        return;
      }
      index.replace(
        changes.map(change => change.listingId),
        await bargainsAmong(app, changes),
      );
      position = changes.at(-1);
      await nextTurn();
    }
  });
  // A failure here is met again, and reported, by the next request.
  const catchUpQuietly = () => caughtUp().catch(() => {});

  const timer = setInterval(catchUpQuietly, CATCH_UP_MS).unref();
  app.addHook('onClose', async () => {
    closing = true;
    clearInterval(timer);
    await catchUpQuietly();
  });

  return async () => {
    const today = app.clock.today();
    if (today !== sweptOn) {
      sweptOn = today;
      sweep = catchUpQuietly().then(() => dropExpired(index, today));
    }
    await sweep;
    await caughtUp();
    return index;
  };
};
