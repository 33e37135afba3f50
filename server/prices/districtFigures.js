// Works out one district: its dongs' summaries and its rows in the finder.
import { comparablePeriod } from '../../domain/discount.js';
import { groupBy } from '../../domain/groupBy.js';
import { areaTypeFigures, rankingPeriods } from '../../domain/prices.js';
import { slicesOf } from '../db/bulkInsert.js';
import { packRows } from '../finder/columns.js';
import { provinceCodeOf } from '../regions/codes.js';
import { readHistories } from './dealHistory.js';
import { isWithin } from './regionScope.js';
import { mergeSummaries, summariseComplex } from './summaries.js';

// Only this many complexes' deals are in memory at once.
const COMPLEXES_PER_READ = 100;

const summaryRows = (code, parentCode, members) =>
  Array.from(
    groupBy(members, ({ complex }) => complex.type),
    ([type, own]) => ({
      code,
      type,
      parentCode,
      summary: JSON.stringify(mergeSummaries(own.map(one => one.summary))),
    }),
  );

// `lastDays` maps each ranked property type to its last sale in the province.
export const computeDistrict = async (db, { code, today, lastDays }) => {
  const marketPeriod = comparablePeriod(today);
  const periods = new Map(
    lastDays.map(({ type, lastDay }) => [type, rankingPeriods(lastDay)]),
  );
  const [from] = [...periods.values()]
    .map(({ yearBefore }) => yearBefore.from)
    .concat(marketPeriod.from)
    .sort();

  const all = await db
    .selectFrom('complexes')
    .select(['id', 'type', 'name', 'dongCode', 'regionName', 'lat', 'lng'])
    .select(['households', 'completionYear', 'nearestElementaryM'])
    .where(isWithin('dongCode', { code, level: 'district' }))
    .execute();
  const members = [];
  for (const complexes of slicesOf(all, COMPLEXES_PER_READ)) {
    const ids = complexes.map(complex => complex.id);
    const historyOf = await readHistories(db, ids, { from, to: today });
    for (const complex of complexes) {
      const history = historyOf(complex.id);
      const own = periods.get(complex.type);
      members.push({
        complex,
        areaTypes: areaTypeFigures(history, marketPeriod),
        summary: own && summariseComplex(complex, history.deals, own),
      });
    }
  }

  const traded = members.filter(member => member.summary);
  const dongs = groupBy(traded, ({ complex }) => complex.dongCode);
  return {
    finderRows: packRows(members),
    summaries: [...dongs]
      .flatMap(([dongCode, own]) => summaryRows(dongCode, code, own))
      .concat(summaryRows(code, provinceCodeOf(code), traded)),
  };
};
