import { bumpVersion } from '../../db/versions.js';
import { districtCodeOf } from '../../regions/codes.js';
import { changedCodes, recodeDongLists } from '../../regions/recode.js';
import {
  buildRegionTables,
  readRegionTables,
  replaceRegionTables,
} from '../../regions/regionTables.js';
import { badCell, choiceCell, textCell, wholeCell } from '../cells.js';
import { publishChange } from '../complexes/publishChange.js';
import { readSurroundings, stageChange } from '../complexes/stageChange.js';
import { storeRows, sweepRows } from '../storeRows.js';

const abolishedCell = cell =>
  choiceCell(cell, '폐지여부', { 존재: 0, 현존: 0, 폐지: 1 });

const readRow = (row, at) => {
  const code = String(
    wholeCell(row.cell(at.code), '법정동코드', 1e9, 1e10 - 1),
  );
  const fullName = textCell(row.cell(at.name), '법정동명');
  if (!fullName || (code !== districtCodeOf(code) && !fullName.includes(' '))) {
    throw badCell(
      '법정동명',
      fullName,
      'expected the full name, from the province down',
    );
  }
  return { code, fullName, abolished: abolishedCell(row.cell(at.state)) };
};

// The lists carry no date, but codes are only ever added or abolished. So the
// list with most abolished codes, and then most codes, is the newest, and wins.
const mergedList = async ({ db, removedId }) => {
  const lists = await db
    .selectFrom('legalDongs')
    .innerJoin('loads', 'loads.id', 'loadId')
    .select('loadId')
    .where('loadId', '!=', removedId)
    .groupBy(['loadId', 'fingerprint'])
    .orderBy(db.fn.sum('abolished'))
    .orderBy(db.fn.countAll())
    .orderBy('fingerprint')
    .execute();
  const byCode = new Map();
  for (const { loadId } of lists) {
    const rows = await db
      .selectFrom('legalDongs')
      .select(['code', 'fullName', 'abolished'])
      .where('loadId', '=', loadId)
      .execute();
    rows.forEach(row => byCode.set(row.code, row));
  }
  return [...byCode.keys()].sort().map(code => byCode.get(code));
};

const stageRegions = async job => {
  const regionTables = buildRegionTables(await mergedList(job));
  const surroundings = await readSurroundings(job, regionTables);
  return {
    ...(await stageChange(job, { surroundings })),
    regionTables,
    changes: changedCodes(await readRegionTables(job.db), regionTables),
  };
};

export const legalDongsReader = {
  kind: 'legalDongs',
  title: 'the list of legal dong codes',
  columns: {
    code: ['법정동코드'],
    name: ['법정동명'],
    state: ['폐지여부', '폐지구분'],
  },
  async stage(job, table) {
    const added = await storeRows(
      job,
      'legalDongs',
      ['code', 'fullName', 'abolished'],
      table.read(row => readRow(row, table.at)),
    );
    return { ...(await stageRegions(job)), added };
  },
  remove: stageRegions,
  async publish(trx, job, staged) {
    await replaceRegionTables(trx, staged.regionTables);
    await recodeDongLists(trx, staged.changes);
    await bumpVersion(trx, 'regions');
    await publishChange(trx, job, staged);
  },
  sweep: sweepRows('legalDongs'),
};
