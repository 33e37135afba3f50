import { sql } from 'kysely';
import {
  sizesIn,
  unitsOf,
  withoutRepeats,
} from '../../addresses/packedUnits.js';
import { slicesOf } from '../../db/bulkInsert.js';
import { anyOf } from '../anyOf.js';

const BUILDINGS_PER_READ = 200;

// Of one building's units, each once.
export const distinctUnits = units =>
  withoutRepeats(units, ({ code, block, door, areaCm2 }) =>
    [code, block, door, areaCm2].join('\n'),
  );

// How many distinct units the store holds, each year counted apart. Only a
// building with several rows has to be unpacked.
export const countUnits = async ({ db, removedId }) => {
  const rows = db
    .selectFrom('assessedBuildings')
    .where('loadId', '!=', removedId);
  const stored = sql`coalesce(sum("unitCount"), 0)`.as('stored');
  let total = (await rows.select(stored).executeTakeFirstOrThrow()).stored;

  const repeated = await rows
    .leftJoin('formerRegions', 'code', 'regionCode')
    .select([stored, sql`string_agg(cast(id as text), ',')`.as('ids')])
    .groupBy(sql`coalesce("currentCode", "regionCode"), lot, year, name`)
    .having(sql`count(*) > 1`)
    .execute();
  for (const buildings of slicesOf(repeated, BUILDINGS_PER_READ)) {
    const idsOf = building => building.ids.split(',').map(Number);
    const packed = await db
      .selectFrom('assessedBuildings')
      .select(['id', 'units'])
      .where(anyOf(db, 'id', buildings.flatMap(idsOf)))
      .execute();
    const byId = new Map(packed.map(row => [row.id, row]));
    for (const building of buildings) {
      const units = unitsOf(sizesIn(idsOf(building).map(id => byId.get(id))));
      total += distinctUnits(units).length - building.stored;
    }
  }
  return total;
};
