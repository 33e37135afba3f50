// Each load writes rows of its own, and reads merge those of published loads.
// So publishing or removing a file of any size changes one row.
import { packUnits } from '../../addresses/packedUnits.js';
import {
  ADDRESSES_TOPIC,
  countAssessedUnits,
} from '../../addresses/queries.js';
import { bulkDelete, bulkInsert } from '../../db/bulkInsert.js';
import { bumpVersion } from '../../db/versions.js';
import { groupBy } from '../groupBy.js';
import { countUnits, distinctUnits } from './countUnits.js';
import { COLUMNS, OPTIONAL_COLUMNS, unitReader } from './unitRows.js';

// Bounds both the memory held and the length of a transaction.
const UNITS_PER_WRITE = 20_000;

const packBuilding = (loadId, building, given) => {
  // Units with different codes differ, which spares nearly every comparison.
  const mayRepeat = new Set(given.map(unit => unit.code)).size < given.length;
  const units = mayRepeat ? distinctUnits(given) : given;
  return {
    loadId,
    ...JSON.parse(building),
    unitCount: units.length,
    units: packUnits(units),
  };
};

const writeBuildings = async ({ db, loadId }, held) => {
  const byBuilding = groupBy(held, unit => unit.building);
  const rows = Array.from(byBuilding, ([building, units]) =>
    packBuilding(loadId, building, units),
  );
  if (rows.length > 0) {
    await bulkInsert(
      db,
      'assessedBuildings',
      Object.keys(rows[0]),
      rows.map(Object.values),
    );
  }
};

const stage = async (job, table) => {
  let held = [];
  for await (const units of table.read(unitReader(table.at))) {
    held = held.concat(units);
    if (held.length >= UNITS_PER_WRITE) {
      await writeBuildings(job, held);
      held = [];
    }
  }
  await writeBuildings(job, held);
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
  sweep: ({ db, loadId }) =>
    bulkDelete(db, 'assessedBuildings', 'loadId', '=', loadId),
};
