import { shortTransaction, slicesOf } from '../db/bulkInsert.js';
import { bumpVersion } from '../db/versions.js';
import { fromEachSubject } from '../subjects.js';
import {
  LISTINGS_PER_BATCH,
  selectWithStoredFigures,
  updateFigures,
} from './storeFigures.js';

const COMPLEXES_PER_QUERY = 2000;

const refreshedOn = async db =>
  (await db.selectFrom('figuresDate').select('date').executeTakeFirst())?.date;

// Listings of a stale complex are written even with the same figures, since
// their name or position on the map may have changed.
const refreshBatch = async (trx, clock, { complexIds, after, stale }) => {
  const version = await bumpVersion(trx, 'listings');
  const listings = await selectWithStoredFigures(trx)
    .$if(Boolean(complexIds), query =>
      query.where('listings.complexId', 'in', complexIds),
    )
    .where(({ eb, refTuple, tuple }) =>
      eb(
        refTuple('listings.complexId', 'id'),
        '>',
        tuple(after.complexId, after.id),
      ),
    )
    .orderBy('listings.complexId')
    .orderBy('id')
    .limit(LISTINGS_PER_BATCH)
    .execute();
  await updateFigures(trx, listings, {
    today: clock.today(),
    version,
    mustWrite: row => stale.has(row.complexId),
  });
  return listings[LISTINGS_PER_BATCH - 1];
};

const refreshListings = async ({ db, clock }, complexIds, stale) => {
  let after = { complexId: 0, id: 0 };
  while (after) {
    const batch = { complexIds, after, stale };
    after = await shortTransaction(db, trx => refreshBatch(trx, clock, batch));
  }
};

// True on a new day, and after a crash between a load and its refresh.
export const figuresAreDue = async ({ db, clock }) =>
  (await refreshedOn(db)) !== clock.today() ||
  Boolean(
    await db
      .selectFrom('staleComplexes')
      .select('complexId')
      .limit(1)
      .executeTakeFirst(),
  );

// Brings every subject's stored figures up to date: those of stale complexes,
// or all of them on a new day. The marks that ask for this are cleared last, so
// a refresh that is cut short is simply due again. Call it under the load lock.
export const refreshFigures = async ({ db, clock }) => {
  const store = { db, clock };
  const date = clock.today();
  const newDay = (await refreshedOn(db)) !== date;
  const marks = await db
    .selectFrom('staleComplexes')
    .selectAll()
    .orderBy('complexId')
    .execute();
  if (!newDay && !marks.length) {
    return;
  }

  const stale = new Set(marks.map(mark => mark.complexId));
  const affected = new Set(stale);
  for (const refresh of await fromEachSubject('refresh.js')) {
    const others = await refresh(store, newDay ? null : [...stale]);
    others?.forEach(id => affected.add(id));
  }

  if (newDay) {
    await refreshListings(store, null, stale);
    await db
      .insertInto('figuresDate')
      .values({ id: 1, date })
      .onConflict(conflict => conflict.column('id').doUpdateSet({ date }))
      .execute();
  } else {
    for (const ids of slicesOf([...affected], COMPLEXES_PER_QUERY)) {
      await refreshListings(store, ids, stale);
    }
  }

  // A load published meanwhile has a higher version, and keeps its marks.
  const newest = marks.reduce((max, mark) => Math.max(max, mark.version), 0);
  await db
    .deleteFrom('staleComplexes')
    .where('version', '<=', newest)
    .execute();
};
