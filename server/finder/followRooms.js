// Keeps every complex's listed room counts in memory. It reads a small batch at
// a time, and lets requests run in between.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { readListedRooms } from './rooms.js';

const BATCH = 200;

const selectChanges = (db, direction) =>
  db
    .selectFrom('listingFigures')
    .select(['version', 'listingId', 'complexId'])
    .orderBy('version', direction)
    .orderBy('listingId', direction);

const changesAfter = (db, { version, listingId }) =>
  selectChanges(db, 'asc')
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('version', 'listingId'), '>', tuple(version, listingId)),
    )
    .limit(BATCH)
    .execute();

const listedComplexesAfter = (db, complexId) =>
  db
    .selectFrom('listings')
    .select('complexId')
    .distinct()
    .where('complexId', '>', complexId)
    .orderBy('complexId')
    .limit(BATCH)
    .execute();

// `onChange` is told the ids of complexes whose counts are about to change.
export const followRooms = (db, { signal, onChange }) => {
  const listed = new Map();
  let position;

  const reread = async rows => {
    const ids = [...new Set(rows.map(row => row.complexId))];
    const fresh = await readListedRooms(db, ids);
    const changed = ids.filter(
      id => `${fresh.get(id)}` !== `${listed.get(id)}`,
    );
    if (position && changed.length) {
      await onChange(changed);
    }
    changed.forEach(id => listed.set(id, fresh.get(id)));
    await nextTurn(null, { signal });
  };

  const readAll = async () => {
    const latest = await selectChanges(db, 'desc').limit(1).executeTakeFirst();
    let rows = await listedComplexesAfter(db, 0);
    while (rows.length) {
      await reread(rows);
      rows = await listedComplexesAfter(db, rows.at(-1).complexId);
    }
    return latest ?? { version: 0, listingId: 0 };
  };

  // Takes in one batch of changes, and tells whether more are waiting.
  const advance = async () => {
    position ??= await readAll();
    const changes = await changesAfter(db, position);
    if (changes.length) {
      await reread(changes);
      position = changes.at(-1);
    }
    return changes.length === BATCH;
  };

  return { listed, advance };
};
