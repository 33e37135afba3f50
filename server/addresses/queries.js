import { sql } from 'kysely';
import { compiledOnce } from './compiledOnce.js';

export const ADDRESSES_TOPIC = 'addresses';

const LABELS = sql`id, "regionCode", lot, "regionName", name, "roadAddress"`;

// A subquery, since a join tempts the planner to start from the load.
const FROM_PUBLISHED = sql`
  from "assessedBuildings"
  where (select state from loads where id = "loadId") = 'published'`;

export const buildingsAfter = async (db, last, limit) => {
  const { regionCode = '', lot = '', id = 0 } = last ?? {};
  const { rows } = await sql`
    select ${LABELS} ${FROM_PUBLISHED}
      and ("regionCode", lot, id) > (${regionCode}, ${lot}, ${id})
    order by "regionCode", lot, id limit ${limit}`.execute(db);
  return rows;
};

export const buildingsWithIds = async (db, ids) => {
  if (ids.length === 0) {
    return [];
  }
  const { rows } = await sql`
    select ${LABELS} ${FROM_PUBLISHED} and id in (${sql.join(ids)})
  `.execute(db);
  return rows;
};

const onLot = compiledOnce(
  ({ regionCode, lot }) => sql`
    select ${LABELS}, year, units ${FROM_PUBLISHED}
      and "regionCode" = ${regionCode} and lot = ${lot}`,
);

export const buildingsOnLot = async (db, regionCodes, lot) =>
  (
    await Promise.all(
      regionCodes.map(regionCode => onLot(db, { regionCode, lot })),
    )
  ).flat();

export const countAssessedUnits = async db =>
  (await db.selectFrom('assessedTotal').select('units').executeTakeFirst())
    ?.units ?? 0;
