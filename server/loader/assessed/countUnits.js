import { sql } from 'kysely';
import { groupBy } from '../../../domain/groupBy.js';
import {
  sizesIn,
  unitsOf,
  withoutRepeats,
} from '../../addresses/packedUnits.js';
import { anyOf } from '../anyOf.js';
import { batchesOf } from '../batchesOf.js';

const ROWS_PER_SURVEY = 50_000;
const UNITS_PER_READ = 20_000;
const CURRENT_CODE = sql`coalesce("currentCode", "regionCode")`;
const STORED = sql`coalesce(sum("unitCount"), 0)`.as('stored');

// Of one building's units, each once.
export const distinctUnits = units =>
  withoutRepeats(units, ({ code, block, door, areaCm2 }) =>
    [code, block, door, areaCm2].join('\n'),
  );

// The codes in use, in batches that keep a region's old and new codes together.
const regionBatches = async rows => {
  const regions = await rows
    .select(({ fn }) => ['regionCode', fn.countAll().as('size')])
    .select(sql`min(${CURRENT_CODE})`.as('current'))
    .groupBy('regionCode')
    .execute();
  return batchesOf(
    groupBy(regions, ({ current }) => current).values(),
    codes => codes.reduce((sum, { size }) => sum + size, 0),
    ROWS_PER_SURVEY,
  );
};

// Only a building with several rows has to be unpacked.
const countRepeats = async (db, rows) => {
  const repeated = await rows
    .select([STORED, sql`string_agg(cast(id as text), ',')`.as('ids')])
    .groupBy(sql`${CURRENT_CODE}, lot, year, name`)
    .having(sql`count(*) > 1`)
    .execute();
  const idsOf = building => building.ids.split(',').map(Number);
  let repeats = 0;
  for (const buildings of batchesOf(
    repeated,
    ({ stored }) => stored,
    UNITS_PER_READ,
  )) {
    const packed = await db
      .selectFrom('assessedBuildings')
      .select(['id', 'units'])
      .where(anyOf(db, 'id', buildings.flatMap(idsOf)))
      .execute();
    const byId = new Map(packed.map(row => [row.id, row]));
    for (const building of buildings) {
      const units = unitsOf(sizesIn(idsOf(building).map(id => byId.get(id))));
      repeats += building.stored - distinctUnits(units).length;
    }
  }
  return repeats;
};

// How many distinct units the store holds, each year counted apart.
export const countUnits = async ({ db, removedId }) => {
  const rows = db
    .selectFrom('assessedBuildings')
    .leftJoin('formerRegions', 'code', 'regionCode')
    .where('loadId', '!=', removedId);
  let total = (await rows.select(STORED).executeTakeFirstOrThrow()).stored;
  for (const batch of await regionBatches(rows.clearWhere())) {
    const codes = batch.flat().map(({ regionCode }) => regionCode);
    total -= await countRepeats(db, rows.where(anyOf(db, 'regionCode', codes)));
  }
  return total;
};
