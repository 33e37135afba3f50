import { comparablePeriod } from '../../domain/discount.js';
import { marketOf } from '../../domain/estimate/market.js';
import { pricerFor } from '../../domain/estimate/todaysPrice.js';
import { judgeListing } from '../../domain/estimate/verdict.js';

// The stored model of each of `complexes` ({type, regionName}), where it has one.
export const modelsOf = async (db, complexes) => {
  const markets = complexes.map(marketOf);
  const rows = await db
    .selectFrom('markets')
    .select(['market', 'model'])
    .where('market', 'in', [...new Set(markets)])
    .execute();
  const models = new Map(rows.map(row => [row.market, JSON.parse(row.model)]));
  return markets.map(market => models.get(market));
};

const pricersOf = async (db, today, salesByComplex) => {
  const complexes = salesByComplex.size
    ? await db
        .selectFrom('complexes')
        .select(['id', 'type', 'regionName', 'completionYear'])
        .where('id', 'in', [...salesByComplex.keys()])
        .execute()
    : [];
  const models = complexes.length ? await modelsOf(db, complexes) : [];
  const period = comparablePeriod(today);
  return new Map(
    complexes.map(({ id, completionYear }, index) => [
      id,
      pricerFor(
        models[index],
        { completionYear, sales: salesByComplex.get(id) },
        period,
      ),
    ]),
  );
};

// The `estimate` of each of `listings`, saved or not, or null where it has none.
// `salesByComplex` holds their complexes' sales of the last 12 months.
export const estimateListings = async (db, today, listings, salesByComplex) => {
  const pricers = await pricersOf(db, today, salesByComplex);
  return listings.map(listing => {
    const price =
      listing.dealType === 'sale' &&
      pricers.get(listing.complexId)?.(listing, today);
    return price ? judgeListing(listing, price) : null;
  });
};
