import { presentListing, selectListings } from '../figures/listingQuery.js';
import { forbidden, notFound } from '../http/errors.js';
import { pageById } from '../offices/listQueries.js';

export const readListing = async (db, id) =>
  presentListing(
    await selectListings(db)
      .where('listings.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('Listing')),
  );

export const readOwnListing = async (db, officeId, id) => {
  const listing = await readListing(db, id);
  if (listing.officeId !== officeId) {
    throw forbidden();
  }
  return listing;
};

// Listings whose columns equal those of `wanted` that are given.
export const selectListingsWith = (db, wanted) =>
  Object.entries(wanted)
    .filter(([, value]) => value !== undefined)
    .reduce(
      (query, [column, value]) => query.where(`listings.${column}`, '=', value),
      selectListings(db),
    );

export const pageOfListings = async (query, paging) => {
  const { items, next } = await pageById(query, 'listings.id', paging);
  return { items: items.map(presentListing), next };
};

export const complexExists = async (db, id) =>
  Boolean(
    await db
      .selectFrom('complexes')
      .select('id')
      .where('id', '=', id)
      .executeTakeFirst(),
  );
