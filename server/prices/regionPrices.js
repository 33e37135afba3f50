import { incompleteFrom, RANKED_TYPES } from '../../domain/prices.js';
import { askedRegion, NATION } from './regionScope.js';
import { mergeSummaries, periodsOf, pricePerPyeong } from './summaries.js';

export const regionPrices = async ({ db, clock }, { dongCode, type }) => {
  const region = await askedRegion(db, dongCode);
  const codes = [NATION, region?.code ?? NATION];
  const rows = await db
    .selectFrom('regionSummaries')
    .select(['code', 'summary'])
    .where('code', 'in', codes)
    .where('type', 'in', type ? [type] : RANKED_TYPES)
    .execute();
  const [nation, local] = codes.map(code =>
    mergeSummaries(
      rows.filter(row => row.code === code).map(row => JSON.parse(row.summary)),
    ),
  );
  const today = clock.today();
  const { year, recent, yearBefore } = periodsOf(local, today);
  return {
    region,
    pricePerPyeongKrw: pricePerPyeong(local),
    saleCount: local.count,
    nationwideHighest: nation.topPrice,
    topPrice: local.topPrice,
    biggestRise: local.biggestRise,
    mostTrades: local.mostTrades,
    periods: {
      nationwideHighest: periodsOf(nation, today).year,
      topPrice: year,
      biggestRise: { ...recent, against: yearBefore },
      mostTrades: recent,
    },
    incompleteFrom: incompleteFrom(today),
  };
};
