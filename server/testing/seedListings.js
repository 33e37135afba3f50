import { toCm2 } from '../../domain/area.js';
import { listingsChanged } from '../figures/storeFigures.js';
import { recountListings } from '../offices/listingCount.js';
import { seedComplex, seedDeals } from './seedPlaces.js';

// By default an active sale of 84 m² on floor 10 for 450M, posted just now.
// Its figures come from the deals seeded so far.
export const seedListing = (
  { db, clock },
  office,
  complex,
  { areaM2 = 84, ...fields } = {},
) =>
  db.transaction().execute(async trx => {
    const listing = await trx
      .insertInto('listings')
      .values({
        officeId: office.id,
        complexId: complex.id,
        areaCm2: toCm2(areaM2),
        rooms: 3,
        floor: 10,
        dealType: 'sale',
        priceKrw: 450_000_000,
        status: 'active',
        createdAt: clock.now(),
        updatedAt: clock.now(),
        ...fields,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await recountListings(trx, clock, office.id);
    await listingsChanged(trx, clock, [listing.id]);
    return listing;
  });

// A complex with three recent sales of 84 m² that average 500M.
export const seedTradedComplex = async (server, fields) => {
  const complex = await seedComplex(server, fields);
  await seedDeals(
    server,
    complex,
    [490, 500, 510].map(millions => ({ priceKrw: millions * 1_000_000 })),
  );
  return complex;
};
