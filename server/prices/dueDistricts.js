// Which districts a refresh must work out again.
import { groupBy } from '../../domain/groupBy.js';
import { RANKED_TYPES } from '../../domain/prices.js';
import { districtCodeOf, provinceCodeOf } from '../regions/codes.js';
import { districtsOf, isWithin } from './regionScope.js';

const complexCounts = async db => {
  const dongs = await db
    .selectFrom('complexes')
    .select(({ fn }) => ['dongCode', fn.countAll().as('count')])
    .where('dongCode', 'is not', null)
    .groupBy('dongCode')
    .execute();
  const counts = new Map();
  for (const { dongCode, count } of dongs) {
    const code = districtCodeOf(dongCode);
    counts.set(code, (counts.get(code) ?? 0) + count);
  }
  return counts;
};

const lastSaleDays = async (db, code, today) => {
  const lastSale = ({ selectFrom }) =>
    selectFrom('deals')
      .select('dealDate')
      .whereRef('complexId', '=', 'complexes.id')
      .where('kind', '=', 'sale')
      .where('dealDate', '<=', today)
      .where('cancelled', '=', 0)
      .orderBy('dealDate', 'desc')
      .limit(1);
  const rows = await db
    .selectFrom('complexes')
    .select(build => ['type', build.fn.max(lastSale(build)).as('lastDay')])
    .where(isWithin('dongCode', { code, level: 'province' }))
    .where('type', 'in', RANKED_TYPES)
    .groupBy('type')
    .orderBy('type')
    .execute();
  return rows.filter(row => row.lastDay);
};

// A district is due when one of its complexes changed, or its basis did: the
// date, its province's last sales, or its number of complexes, which is how a
// complex that moved away or was deleted is noticed.
export const dueDistricts = async (db, today, complexIds) => {
  const counts = await complexCounts(db);
  const rows = await db
    .selectFrom('districtFigures')
    .select(['code', 'basis'])
    .execute();
  const stored = new Map(rows.map(({ code, basis }) => [code, basis]));
  const all = new Set([...counts.keys(), ...stored.keys()]);
  const changed = complexIds ? await districtsOf(db, complexIds) : all;

  const due = [];
  for (const [province, codes] of groupBy(all, provinceCodeOf)) {
    const lastDays = await lastSaleDays(db, province, today);
    for (const code of codes) {
      const basis = JSON.stringify([today, lastDays, counts.get(code)]);
      if (changed.has(code) || stored.get(code) !== basis) {
        due.push({ code, today, lastDays, basis });
      }
    }
  }
  return due;
};
