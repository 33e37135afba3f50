import {
  comparablePeriod,
  comparableSales,
  discountOf,
  tallyOf,
} from '../../domain/discount.js';
import { estimateListings } from '../estimate/estimateListings.js';

export const NO_FIGURES = {
  comparableCount: 0,
  comparableSumKrw: 0,
  estimate: null,
  cheap: 0,
};

// Each complex's uncancelled sales, of every size, in a period.
export const salesByComplex = async (db, complexIds, { from, to }) => {
  const sales = new Map(complexIds.map(id => [id, []]));
  if (sales.size) {
    const rows = await db
      .selectFrom('deals')
      .select(['complexId', 'kind', 'dealDate', 'areaCm2'])
      .select(['floor', 'priceKrw', 'direct'])
      .where('complexId', 'in', [...sales.keys()])
      .where('kind', '=', 'sale')
      .where('dealDate', '>=', from)
      .where('dealDate', '<=', to)
      .where('cancelled', '=', 0)
      .execute();
    rows.forEach(row => sales.get(row.complexId).push(row));
  }
  return sales;
};

const isForSale = listing => listing.dealType === 'sale';

// The figures of each of `listings`, saved or not, in the form they are stored.
export const computeFigures = async (db, today, listings) => {
  const period = comparablePeriod(today);
  const complexIds = listings.filter(isForSale).map(row => row.complexId);
  const sales = await salesByComplex(db, complexIds, period);
  const estimates = await estimateListings(db, today, listings, sales);

  return listings.map((listing, index) => {
    if (!isForSale(listing)) {
      return NO_FIGURES;
    }
    const tally = tallyOf(
      comparableSales(sales.get(listing.complexId), listing.areaCm2, period),
    );
    const estimate = estimates[index];
    return {
      comparableCount: tally.count,
      comparableSumKrw: tally.sumKrw,
      estimate: estimate && JSON.stringify(estimate),
      cheap: Number(
        discountOf(listing.priceKrw, tally).bargain ||
          estimate?.verdict === 'below',
      ),
    };
  });
};
