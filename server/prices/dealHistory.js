import { groupBy } from '../../domain/groupBy.js';
import { DEAL_KINDS } from '../../domain/prices.js';

// Naming the kinds lets the index reach the date.
export const selectLiveDeals = (db, complexIds, kinds = DEAL_KINDS) =>
  db
    .selectFrom('deals')
    .where('complexId', 'in', complexIds)
    .where('kind', 'in', kinds)
    .where('cancelled', '=', 0);

const byComplex = async query =>
  groupBy(await query.execute(), row => row.complexId);

// Gives a function from a complex's id to its deals in the period, and the
// sizes that it traded before then.
export const readHistories = async (db, complexIds, { from, to }) => {
  const live = selectLiveDeals(db, complexIds).select(['complexId', 'areaCm2']);
  const older = await byComplex(live.distinct().where('dealDate', '<', from));
  const current = await byComplex(
    live
      .select(['kind', 'dealDate', 'floor', 'priceKrw', 'direct', 'renewal'])
      .where('dealDate', '>=', from)
      .where('dealDate', '<=', to),
  );
  return id => ({
    deals: current.get(id) ?? [],
    olderAreas: older.get(id) ?? [],
  });
};
