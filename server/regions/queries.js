import { dongCodeOf, districtCodeOf, provinceCodeOf } from './codes.js';

export const regionsUnder = (db, parentCode) =>
  db
    .selectFrom('regions')
    .selectAll()
    .where('parentCode', parentCode ? '=' : 'is', parentCode ?? null)
    .orderBy('name')
    .execute();

// The region that a code means today, with those above it. A former code gives
// its successor, and a 리 its 읍 or 면.
export const findRegion = async (db, givenCode) => {
  const former = await db
    .selectFrom('formerRegions')
    .select('currentCode')
    .where('code', '=', givenCode)
    .executeTakeFirst();
  const code = dongCodeOf(former?.currentCode ?? givenCode);
  const line = await db
    .selectFrom('regions')
    .selectAll()
    .where('code', 'in', [provinceCodeOf(code), districtCodeOf(code), code])
    .orderBy('code')
    .execute();
  return line.at(-1)?.code === code
    ? { ...line.at(-1), ancestors: line.slice(0, -1) }
    : undefined;
};
