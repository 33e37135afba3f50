// From the official list of codes to the three tables that the app reads.
import { bulkInsert } from '../db/bulkInsert.js';
import { districtCodeOf, dongCodeOf, provinceCodeOf } from './codes.js';
import { findSuccessors } from './successors.js';

const COLUMNS = {
  regions: ['code', 'parentCode', 'level', 'name', 'fullName'],
  villages: ['code', 'fullName'],
  formerRegions: ['code', 'fullName', 'currentCode'],
};

// Provinces and districts are taken from their dongs. So Sejong, which has no
// code as a province, gets all three levels, and 성남시, whose dongs belong to
// its districts, is listed as 성남시 분당구 and so on.
const withRegionsAbove = ({ code, fullName }) => {
  const [province, ...rest] = fullName.split(' ');
  const district = rest.slice(0, -1);
  return [
    {
      code: provinceCodeOf(code),
      parentCode: null,
      level: 'province',
      name: province,
      fullName: province,
    },
    {
      code: districtCodeOf(code),
      parentCode: provinceCodeOf(code),
      level: 'district',
      name: district.join(' ') || province,
      fullName: [province, ...district].join(' '),
    },
    {
      code,
      parentCode: districtCodeOf(code),
      level: 'dong',
      name: rest.at(-1),
      fullName,
    },
  ];
};

// `listed` holds {code, fullName, abolished} once for each code, in code order.
export const buildRegionTables = listed => {
  const current = listed.filter(({ abolished }) => !abolished);
  const abolished = listed.filter(region => region.abolished);
  const regions = new Map(
    current
      .filter(({ code }) => code === dongCodeOf(code))
      .filter(({ code }) => code !== districtCodeOf(code))
      .flatMap(withRegionsAbove)
      .map(region => [region.code, region]),
  );
  const successors = findSuccessors(abolished, current);
  return {
    regions: [...regions.values()],
    villages: current.filter(
      ({ code }) => !regions.has(code) && regions.has(dongCodeOf(code)),
    ),
    formerRegions: abolished
      .map(old => ({ ...old, currentCode: successors.get(old.code) }))
      .filter(
        old => old.currentCode && regions.has(dongCodeOf(old.currentCode)),
      ),
  };
};

export const readRegionTables = async db => {
  const tables = {};
  for (const table of Object.keys(COLUMNS)) {
    tables[table] = await db
      .selectFrom(table)
      .selectAll()
      .orderBy('code')
      .execute();
  }
  return tables;
};

export const replaceRegionTables = async (trx, tables) => {
  for (const [table, columns] of Object.entries(COLUMNS)) {
    await trx.deleteFrom(table).execute();
    const rows = tables[table].map(row => columns.map(name => row[name]));
    await bulkInsert(trx, table, columns, rows);
  }
};
