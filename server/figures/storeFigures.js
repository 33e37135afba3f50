// Every writer of figures first raises the `listings` version. That row's lock
// puts the writers in line, so the last to write has also read the newest deals.
import { slicesOf } from '../db/bulkInsert.js';
import { bumpVersion } from '../db/versions.js';
import { computeFigures, NO_FIGURES } from './computeFigures.js';

export const LISTINGS_PER_BATCH = 500;

const FIGURES = Object.keys(NO_FIGURES);

const overwrite = ({ ref }) =>
  Object.fromEntries(
    ['complexId', 'version', ...FIGURES].map(name => [
      name,
      ref(`excluded.${name}`),
    ]),
  );

export const selectWithStoredFigures = db =>
  db
    .selectFrom('listings')
    .leftJoin('listingFigures', 'listingId', 'id')
    .select(['id', 'listings.complexId'])
    .select(['dealType', 'areaCm2', 'floor', 'priceKrw'])
    .select(FIGURES);

// Recomputes rows of that query. Writes those whose figures differ, and those
// that `mustWrite` picks.
export const updateFigures = async (
  trx,
  listings,
  { today, version, mustWrite },
) => {
  const figures = await computeFigures(trx, today, listings);
  const rows = listings.flatMap((row, index) =>
    mustWrite(row) || FIGURES.some(name => row[name] !== figures[index][name])
      ? {
          listingId: row.id,
          complexId: row.complexId,
          version,
          ...figures[index],
        }
      : [],
  );
  if (rows.length) {
    await trx
      .insertInto('listingFigures')
      .values(rows)
      .onConflict(conflict =>
        conflict.column('listingId').doUpdateSet(overwrite),
      )
      .execute();
  }
};

// Call it last in the transaction that inserts, updates or deletes these
// listings, or changes whether their office is verified.
export const listingsChanged = async (trx, clock, listingIds) => {
  const version = await bumpVersion(trx, 'listings');
  for (const ids of slicesOf([...new Set(listingIds)], LISTINGS_PER_BATCH)) {
    const listings = await selectWithStoredFigures(trx)
      .where('id', 'in', ids)
      .execute();
    if (listings.length < ids.length) {
      await trx
        .updateTable('listingFigures')
        .set({ ...NO_FIGURES, version })
        .where('listingId', 'in', ids)
        .execute();
    }
    await updateFigures(trx, listings, {
      today: clock.today(),
      version,
      mustWrite: () => true,
    });
  }
};
