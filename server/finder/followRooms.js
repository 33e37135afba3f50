// Keeps every complex's listed room counts in memory. It reads a small batch at
// a time, and lets requests run in between.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { selectChanges, selectChangesAfter } from '../figures/changeLog.js';
import { readListedRooms } from './rooms.js';

const BATCH = 200;

const latestChange = async db =>
  (await selectChanges(db, 'desc').limit(1).executeTakeFirst()) ?? {
    version: 0,
    listingId: 0,
  };

const changesAfter = (db, position) =>
  selectChangesAfter(db, position).select('complexId').limit(BATCH).execute();

const listedComplexesAfter = (db, complexId) =>
  db
    .selectFrom('listings')
    .select('complexId')
    .distinct()
    .where('complexId', '>', complexId)
    .orderBy('complexId')
    .limit(BATCH)
    .execute();

// `onComplete` is called when every complex has been read once. After that,
// `onChange` is told the ids of complexes whose counts are about to change.
export const followRooms = (db, { signal, onComplete, onChange }) => {
  const listed = new Map();
  let position;
  let lastRead = 0;
  let complete = false;

  const reread = async rows => {
    const ids = [...new Set(rows.map(row => row.complexId))];
    const fresh = await readListedRooms(db, ids);
    const changed = ids.filter(
      id => `${fresh.get(id)}` !== `${listed.get(id)}`,
    );
    if (complete && changed.length) {
      await onChange(changed);
    }
    changed.forEach(id => listed.set(id, fresh.get(id)));
    await nextTurn(null, { signal });
  };

  const readNextComplexes = async () => {
    const rows = await listedComplexesAfter(db, lastRead);
    await reread(rows);
    lastRead = rows.at(-1)?.complexId;
    complete = rows.length < BATCH;
    if (complete) {
      onComplete();
    }
  };

  // Takes in one batch, and tells whether more are waiting.
  const advance = async () => {
    position ??= await latestChange(db);
    if (!complete) {
      await readNextComplexes();
      return true;
    }
    const changes = await changesAfter(db, position);
    if (changes.length) {
      await reread(changes);
      position = changes.at(-1);
    }
    return changes.length === BATCH;
  };

  return { listed, advance, isComplete: () => complete };
};
