import { notFound } from '../http/errors.js';
import { anyOf } from '../loader/anyOf.js';
import { districtCodeOf } from '../regions/codes.js';
import { findRegion } from '../regions/queries.js';

// The code under which figures for the whole country are kept.
export const NATION = '0000000000';

const DIGITS = { province: 2, district: 5, dong: 8 };

// A condition for `where`: the column holds this region's code or one below it.
export const isWithin =
  (column, { code, level }) =>
  where =>
    where.between(column, code, code.slice(0, DIGITS[level]).padEnd(10, '9'));

export const districtsOf = async (db, complexIds) => {
  const dongs = await db
    .selectFrom('complexes')
    .select('dongCode')
    .distinct()
    .where(anyOf(db, 'id', complexIds))
    .execute();
  return new Set(
    dongs.flatMap(({ dongCode }) => (dongCode ? districtCodeOf(dongCode) : [])),
  );
};

// No code means the whole country, which is `null`.
export const askedRegion = async (db, code) => {
  const region = code ? await findRegion(db, code) : null;
  if (region === undefined) {
    throw notFound('Region');
  }
  return region;
};
