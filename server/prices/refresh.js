// Stores rankings and finder rows a district at a time, so that memory and each
// transaction stay small however large the store is.
import { groupBy } from '../../domain/groupBy.js';
import { shortTransaction } from '../db/bulkInsert.js';
import { bumpVersion } from '../db/versions.js';
import { provinceCodeOf } from '../regions/codes.js';
import { computeDistrict } from './districtFigures.js';
import { dueDistricts } from './dueDistricts.js';
import { isWithin, NATION } from './regionScope.js';
import { mergeSummaries } from './summaries.js';

const sourceVersion = async db => {
  const { version } = await db
    .selectFrom('versions')
    .select(({ fn }) => fn.sum('version').as('version'))
    .where('topic', 'in', ['deals', 'complexes'])
    .executeTakeFirstOrThrow();
  return version;
};

const replaceSummaries = async (trx, isReplaced, rows) => {
  await trx.deleteFrom('regionSummaries').where(isReplaced).execute();
  if (rows.length) {
    await trx.insertInto('regionSummaries').values(rows).execute();
  }
};

const rollUp = async (trx, code, parentCode) => {
  const parts = await trx
    .selectFrom('regionSummaries')
    .select(['type', 'summary'])
    .where('parentCode', '=', code)
    .execute();
  const rows = Array.from(
    groupBy(parts, part => part.type),
    ([type, own]) => {
      const merged = mergeSummaries(own.map(part => JSON.parse(part.summary)));
      return { code, type, parentCode, summary: JSON.stringify(merged) };
    },
  );
  await replaceSummaries(trx, where => where('code', '=', code), rows);
};

// False if a load was published since `readAt`. Its own refresh may already
// have stored newer figures than these.
const storeDistrict = async (trx, { code, basis }, figures, readAt) => {
  const version = await bumpVersion(trx, 'prices');
  if ((await sourceVersion(trx)) !== readAt) {
    return false;
  }
  const row = { version, basis, finderRows: figures.finderRows };
  await trx.deleteFrom('districtFigures').where('code', '=', code).execute();
  await trx
    .insertInto('districtFigures')
    .values({ code, ...row })
    .execute();
  await replaceSummaries(
    trx,
    isWithin('code', { code, level: 'district' }),
    figures.summaries,
  );
  await rollUp(trx, provinceCodeOf(code), NATION);
  await rollUp(trx, NATION, null);
  return true;
};

export default async ({ db, clock }, complexIds) => {
  let current = false;
  while (!current) {
    const readAt = await sourceVersion(db);
    const due = await dueDistricts(db, clock.today(), complexIds);
    current = true;
    while (current && due.length) {
      const district = due.pop();
      const figures = await computeDistrict(db, district);
      current = await shortTransaction(db, trx =>
        storeDistrict(trx, district, figures, readAt),
      );
    }
  }
};
