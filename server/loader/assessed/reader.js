// Each load writes rows of its own, and reads merge those of published loads.
// So publishing or removing a file of any size changes one row.
import { packUnits } from '../../addresses/packedUnits.js';
import {
  ADDRESSES_TOPIC,
  countAssessedUnits,
} from '../../addresses/queries.js';
import { bumpVersion } from '../../db/versions.js';
import { storeRows, sweepRows } from '../storeRows.js';
import { countUnits, distinctUnits } from './countUnits.js';
import { COLUMNS, OPTIONAL_COLUMNS, unitReader } from './unitRows.js';

const STORED_COLUMNS = [
  'regionCode',
  'lot',
  'year',
  'regionName',
  'name',
  'roadAddress',
  'unitCount',
  'units',
];
const MAX_UNITS_PER_ROW = 20_000;
const UNITS_THAT_WEIGH_A_ROW = 10;

const packBuilding = (building, given) => {
  // Units with different codes differ, which spares nearly every comparison.
  const mayRepeat = new Set(given.map(unit => unit.code)).size < given.length;
  const units = mayRepeat ? distinctUnits(given) : given;
  return {
    ...building,
    unitCount: units.length,
    units: packUnits(units),
  };
};

// Yields rows for `assessedBuildings`. A building is packed as soon as the file
// has moved on from it, so that its units are never held for long.
async function* packedBuildings(batches) {
  const open = new Map();
  const close = isDone =>
    [...open].filter(isDone).map(([building, units]) => {
      open.delete(building);
      return packBuilding(building, units);
    });
  for await (const batch of batches) {
    for (const unit of batch) {
      const units = open.get(unit.building);
      if (units) {
        units.push(unit);
      } else {
        open.set(unit.building, [unit]);
      }
    }
    yield close(
      ([building, units]) =>
        building !== batch.at(-1)?.building ||
        units.length >= MAX_UNITS_PER_ROW,
    );
  }
  yield close(() => true);
}

const stage = async (job, table) => {
  await storeRows(
    job,
    'assessedBuildings',
    STORED_COLUMNS,
    packedBuildings(table.read(unitReader(table.at))),
    ({ unitCount }) => 1 + unitCount / UNITS_THAT_WEIGH_A_ROW,
  );
  const total = await countUnits(job);
  return { total, added: total - (await countAssessedUnits(job.db)) };
};

export const assessedReader = {
  kind: 'assessedPrices',
  title: 'assessed prices',
  columns: COLUMNS,
  optionalColumns: OPTIONAL_COLUMNS,
  stage,
  remove: async job => ({ total: await countUnits(job) }),
  publish: async (trx, job, { total }) => {
    await trx.deleteFrom('assessedTotal').execute();
    await trx.insertInto('assessedTotal').values({ units: total }).execute();
    await bumpVersion(trx, ADDRESSES_TOPIC);
  },
  totals: async db => ({ assessedUnits: await countAssessedUnits(db) }),
  sweep: sweepRows('assessedBuildings'),
};
