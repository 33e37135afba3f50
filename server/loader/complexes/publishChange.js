// The one transaction that shows a staged change. Its length follows the number
// of complexes that change, and not the number of deals.
import { sql } from 'kysely';
import { bulkDelete } from '../../db/bulkInsert.js';
import { COMPLEX_FIELDS } from '../../db/complexColumns.js';
import { isPostgres } from '../../db/dialect.js';
import { bumpVersion } from '../../db/versions.js';
import { listingsChanged } from '../../figures/storeFigures.js';
import { anyOf } from '../anyOf.js';
import { publishEdition } from '../deals/editions.js';
import { recordLastId } from './complexIds.js';

const STAGING = ['stagedComplexes', 'stagedSpellings', 'stagedStaleComplexes'];

export const clearStaging = async db => {
  for (const table of STAGING) {
    await bulkDelete(db, table, 'id', '>', 0);
  }
};

// SQLite's grammar needs a `where` between `select` and `on conflict`.
const upsertFrom = (trx, table, [key, ...columns], select) =>
  trx
    .insertInto(table)
    .columns([key, ...columns])
    .expression(select.where(sql`true`))
    .onConflict(conflict =>
      conflict
        .column(key)
        .doUpdateSet(
          Object.fromEntries(
            columns.map(name => [name, sql.ref(`excluded.${name}`)]),
          ),
        ),
    )
    .execute();

// Listings follow a complex into its heir. A complex that no load lists any more
// stays for as long as it has listings. Gives the ids of the listings moved.
const retireComplexes = async (trx, { mergers, leavingIds }) => {
  const isLeaving = anyOf(trx, 'complexes.id', leavingIds);
  if (isPostgres(trx)) {
    // Holds back a listing that is being posted to one of them right now.
    await trx
      .selectFrom('complexes')
      .select('id')
      .where(isLeaving)
      .forUpdate()
      .execute();
  }
  const moved = [];
  for (const [id, heir] of mergers) {
    moved.push(
      await trx
        .updateTable('listings')
        .set({ complexId: heir })
        .where('complexId', '=', id)
        .returning('id')
        .execute(),
    );
  }
  const itsListings = trx
    .selectFrom('listings')
    .select('listings.id')
    .whereRef('complexId', '=', 'complexes.id');
  await trx
    .deleteFrom('complexes')
    .where(isLeaving)
    .where(({ not, exists }) => not(exists(itsListings)))
    .execute();
  return moved.flat().map(({ id }) => id);
};

export const publishChange = async (trx, { clock }, staged) => {
  await upsertFrom(
    trx,
    'complexes',
    COMPLEX_FIELDS,
    trx.selectFrom('stagedComplexes').select(COMPLEX_FIELDS),
  );
  await recordLastId(trx, staged.lastId);
  const stagedSpellings = trx.selectFrom('stagedSpellings');
  await trx
    .updateTable('spellings')
    .set({
      complexId: stagedSpellings
        .select('complexId')
        .whereRef('stagedSpellings.id', '=', 'spellings.id'),
    })
    .where('id', 'in', stagedSpellings.select('id'))
    .execute();
  const movedListingIds = await retireComplexes(trx, staged);

  await publishEdition(trx);
  if (staged.complexesChanged || staged.leavingIds.length) {
    await bumpVersion(trx, 'complexes');
  }
  const version = await bumpVersion(trx, 'deals');
  await upsertFrom(
    trx,
    'staleComplexes',
    ['complexId', 'version'],
    trx
      .selectFrom('stagedStaleComplexes')
      .select(['id', sql.lit(version).as('version')]),
  );
  if (movedListingIds.length) {
    await listingsChanged(trx, clock, movedListingIds);
  }
};
