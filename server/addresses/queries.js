import { sql } from 'kysely';

export const ADDRESSES_TOPIC = 'addresses';

const LABELS = ['regionCode', 'lot', 'regionName', 'name', 'roadAddress'];

// A subquery, since a join tempts the planner to start from the load.
const published = db =>
  db
    .selectFrom('assessedBuildings')
    .select(['id', ...LABELS])
    .where(sql`(select state from loads where id = "loadId") = 'published'`);

export const buildingsAfter = (db, last, limit) =>
  published(db)
    .$if(Boolean(last), query =>
      query.where(
        sql`("regionCode", lot, id) > (${last.regionCode}, ${last.lot}, ${last.id})`,
      ),
    )
    .orderBy(sql`"regionCode", lot, id`)
    .limit(limit)
    .execute();

export const buildingsWithIds = async (db, ids) =>
  ids.length > 0 ? published(db).where('id', 'in', ids).execute() : [];

export const buildingsOnLot = (db, regionCodes, lot) =>
  published(db)
    .select(['year', 'units'])
    .where('regionCode', 'in', regionCodes)
    .where('lot', '=', lot)
    .execute();

export const countAssessedUnits = async db =>
  (await db.selectFrom('assessedTotal').select('units').executeTakeFirst())
    ?.units ?? 0;
