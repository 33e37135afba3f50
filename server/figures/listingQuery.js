// The one way that listings are read and shown.
import { sql } from 'kysely';
import { toM2 } from '../../domain/area.js';
import { discountOf, oldestShownUpdate } from '../../domain/discount.js';

export const selectListings = db =>
  db
    .selectFrom('listings')
    .innerJoin('complexes', 'complexes.id', 'listings.complexId')
    .innerJoin('offices', 'offices.id', 'listings.officeId')
    .leftJoin('listingFigures', 'listingFigures.listingId', 'listings.id')
    .selectAll('listings')
    .select([
      'complexes.name as complexName',
      'complexes.type',
      'complexes.dongCode',
      'complexes.regionName',
      'complexes.lat',
      'complexes.lng',
      'offices.name as officeName',
      'listingFigures.comparableCount',
      'listingFigures.comparableSumKrw',
      'listingFigures.estimate',
    ]);

// Conditions for `where`. This one needs the listings table alone. Flags are
// literals: SQLite plans anew each time that a partly indexed column is bound.
export const isOnOffer = clock => where =>
  where.and([
    where('listings.status', '!=', 'closed'),
    where('listings.hiddenByOperator', '=', sql.lit(0)),
    where('listings.updatedAt', '>=', oldestShownUpdate(clock.today())),
  ]);

// What seekers may see.
export const isPublic = clock => where =>
  isOnOffer(clock)(where).and('offices.verified', '=', sql.lit(1));

export const presentFigures = row => {
  const count = row.comparableCount ?? 0;
  return {
    comparableCount: count,
    ...discountOf(row.priceKrw, { count, sumKrw: row.comparableSumKrw }),
    estimate: JSON.parse(row.estimate),
  };
};

// What a list row needs. The map holds this much of every bargain in memory.
export const presentListingSummary = row => ({
  id: row.id,
  officeId: row.officeId,
  complexId: row.complexId,
  complexName: row.complexName,
  type: row.type,
  regionName: row.regionName,
  lat: row.lat,
  lng: row.lng,
  areaM2: toM2(row.areaCm2),
  rooms: row.rooms,
  floor: row.floor,
  dealType: row.dealType,
  priceKrw: row.priceKrw,
  depositKrw: row.depositKrw,
  status: row.status,
  tenantInPlace: row.tenantInPlace === null ? null : Boolean(row.tenantInPlace),
  createdAt: row.createdAt,
  updatedAt: row.updatedAt,
  ...presentFigures(row),
});

export const presentListing = row => ({
  ...presentListingSummary(row),
  dongCode: row.dongCode,
  officeName: row.officeName,
  hiddenByOperator: Boolean(row.hiddenByOperator),
  totalFloors: row.totalFloors,
  approvalDate: row.approvalDate,
  direction: row.direction,
  bathrooms: row.bathrooms,
  moveInDate: row.moveInDate,
  parking: row.parking,
  maintenanceFeeKrw: row.maintenanceFeeKrw,
});
