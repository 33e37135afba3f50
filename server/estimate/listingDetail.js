import { toM2 } from '../../domain/area.js';
import {
  comparablePeriod,
  comparableSales,
  discountOf,
  tallyOf,
} from '../../domain/discount.js';
import { pricerFor } from '../../domain/estimate/todaysPrice.js';
import { judgeListing } from '../../domain/estimate/verdict.js';
import { incompleteFrom } from '../../domain/prices.js';
import { salesByComplex } from '../figures/computeFigures.js';
import { presentListing } from '../figures/listingQuery.js';
import { findOffice, presentOffices } from '../offices/officeQuery.js';
import { complexDeals } from '../prices/complexView.js';
import { COMPLEX_FIELDS } from '../db/complexColumns.js';
import { modelsOf } from './estimateListings.js';

const RECENT_DEALS = 5;

const presentSale = ({ dealDate, areaCm2, floor, priceKrw, direct }) => ({
  dealDate,
  areaM2: toM2(areaCm2),
  floor,
  priceKrw,
  direct: Boolean(direct),
});

// Worked out afresh, so that the figures agree with the deals shown beside them
// even between a load and its refresh.
const workings = async ({ db, clock }, row, complex) => {
  const today = clock.today();
  const period = comparablePeriod(today);
  const [sales] = (await salesByComplex(db, [row.complexId], period)).values();
  const [model] = await modelsOf(db, [complex]);
  const comparables = comparableSales(sales, row.areaCm2, period);
  const price = pricerFor(model, { ...complex, sales }, period)(row, today);
  const latestSaleDate = model?.latestSaleDate || null;
  return {
    comparableCount: comparables.length,
    ...discountOf(row.priceKrw, tallyOf(comparables)),
    estimate: price && { ...judgeListing(row, price), walk: price.walk },
    evidence: {
      ...period,
      latestSaleDate,
      incompleteFrom: incompleteFrom(latestSaleDate ?? today),
      deals: comparables.map(presentSale),
    },
  };
};

export const listingDetail = async (store, row) => {
  const { db, clock } = store;
  const forSale = row.dealType === 'sale';
  const complex = await db
    .selectFrom('complexes')
    .select(COMPLEX_FIELDS)
    .where('id', '=', row.complexId)
    .executeTakeFirst();
  const [office] = await presentOffices(db, [
    await findOffice(db, clock, row.officeId),
  ]);
  // A tenant needs both kinds: a deposit near the sale price is at risk.
  const recent = await complexDeals(store, row.complexId, {
    kind: forSale ? 'sale' : undefined,
    limit: RECENT_DEALS,
  });
  return {
    ...presentListing(row),
    ...(forSale ? await workings(store, row, complex) : { evidence: null }),
    available: Boolean(row.available),
    complex,
    office,
    recentDeals: recent.items,
  };
};
