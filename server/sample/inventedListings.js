import { toM2 } from '../../domain/area.js';
import { addDays, startOfKoreanDay } from '../../domain/dates.js';
import { comparablePeriod } from '../../domain/discount.js';
import { DIRECTIONS } from '../../domain/listing.js';
import { bulkInsert, slicesOf } from '../db/bulkInsert.js';
import { listingsChanged } from '../figures/storeFigures.js';

const roundedTo = (step, krw) => Math.max(step, Math.round(krw / step) * step);

// Each size of each complex that has sold in the last year.
const soldSizes = ({ db, clock }) =>
  db
    .selectFrom('deals')
    .innerJoin('complexes', 'complexes.id', 'complexId')
    .select(({ fn }) => [
      'complexId',
      'areaCm2',
      'dongCode',
      'completionYear',
      fn.countAll().as('sales'),
      fn.avg('priceKrw').as('averageKrw'),
      fn.max('floor').as('topFloor'),
    ])
    .where('kind', '=', 'sale')
    .where('cancelled', '=', 0)
    .where('dealDate', '>=', comparablePeriod(clock.today()).from)
    .groupBy(['complexId', 'areaCm2', 'dongCode', 'completionYear'])
    .orderBy('complexId')
    .orderBy('areaCm2')
    .execute();

const inventTerms = (dice, averageKrw) => {
  const worth = averageKrw * dice.around(1.01, 0.065);
  if (dice.chance(0.8)) {
    return {
      dealType: 'sale',
      priceKrw: roundedTo(5_000_000, worth),
      depositKrw: null,
    };
  }
  return dice.chance(0.6)
    ? {
        dealType: 'jeonse',
        priceKrw: roundedTo(5_000_000, worth * 0.6),
        depositKrw: null,
      }
    : {
        dealType: 'monthly',
        priceKrw: roundedTo(50_000, worth / 500),
        depositKrw: roundedTo(10_000_000, worth / 10),
      };
};

const inventListing = (dice, today, size, officeId) => {
  const totalFloors = Math.max(3, size.topFloor);
  const rooms =
    1 + [30, 55, 110].filter(from => toM2(size.areaCm2) >= from).length;
  // A few pass 90 days, and a few lack ad items, for the listing check to find.
  const updatedAt = startOfKoreanDay(
    addDays(today, -Math.floor(dice.fraction() ** 3 * 100)),
  );
  const thorough = dice.chance(0.85);
  return {
    officeId,
    complexId: size.complexId,
    areaCm2: size.areaCm2,
    rooms,
    floor: dice.whole(1, totalFloors),
    ...inventTerms(dice, size.averageKrw),
    status: dice.chance(0.08) ? dice.pick(['reserved', 'closed']) : 'active',
    tenantInPlace: Number(dice.chance(0.15)),
    totalFloors,
    approvalDate:
      thorough && size.completionYear ? `${size.completionYear}-06-30` : null,
    direction: dice.pick(DIRECTIONS.slice(0, 5)),
    bathrooms: rooms > 2 ? 2 : 1,
    moveInDate: thorough ? addDays(today, dice.whole(14, 120)) : null,
    parking: thorough ? `세대당 ${dice.between(0.7, 1.6).toFixed(1)}대` : null,
    maintenanceFeeKrw: roundedTo(10_000, toM2(size.areaCm2) * 3000),
    createdAt: updatedAt,
    updatedAt,
  };
};

// Adds about `count` listings, priced around the store's own sales.
export const inventListings = async (store, dice, count, officeIdsByDong) => {
  const { db, clock } = store;
  const today = clock.today();
  const sizes = await soldSizes(store);
  const perSale = count / sizes.reduce((sum, size) => sum + size.sales, 0);

  for (const slice of slicesOf(sizes)) {
    const listings = slice.flatMap(size =>
      Array.from(
        { length: Math.floor(size.sales * perSale + dice.fraction()) },
        () =>
          inventListing(
            dice,
            today,
            size,
            dice.pick(officeIdsByDong.get(size.dongCode)),
          ),
      ),
    );
    await bulkInsert(
      db,
      'listings',
      Object.keys(listings[0] ?? {}),
      listings.map(Object.values),
    );
  }

  const ids = (
    await db.selectFrom('listings').select('id').orderBy('id').execute()
  ).map(({ id }) => id);
  for (const slice of slicesOf(ids)) {
    await db.transaction().execute(trx => listingsChanged(trx, clock, slice));
  }
};
