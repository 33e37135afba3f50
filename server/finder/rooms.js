// Public data has no room counts, so they come from listings.
import { sql } from 'kysely';
import { toCm2 } from '../../domain/area.js';
import { estimatedRooms } from '../../domain/finder.js';
import { groupBy } from '../../domain/groupBy.js';
import { anyOf } from '../loader/anyOf.js';

// An area type and a room count share one small integer: a server keeps these
// for every complex.
const PER_AREA_TYPE = 1000;

// Each complex's listed pairs, the most often listed first. A closed listing
// still tells the truth about its rooms; one that was taken down may not.
export const readListedRooms = async (db, complexIds) => {
  const pair = sql`"areaCm2" / ${sql.lit(toCm2(1))} * ${sql.lit(PER_AREA_TYPE)} + rooms`;
  const rows = await db
    .selectFrom('listings')
    .innerJoin('offices', 'offices.id', 'officeId')
    .select(['complexId', pair.as('pair')])
    .where(anyOf(db, 'complexId', complexIds))
    .where('hiddenByOperator', '=', sql.lit(0))
    .where('verified', '=', sql.lit(1))
    .groupBy(['complexId', 'pair'])
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .orderBy('pair')
    .execute();
  return new Map(
    Array.from(
      groupBy(rows, row => row.complexId),
      ([id, own]) => [id, own.map(row => row.pair)],
    ),
  );
};

export const roomsOf = (pairs, areaType) => {
  const listed = pairs?.find(
    pair => Math.floor(pair / PER_AREA_TYPE) === areaType,
  );
  return listed === undefined
    ? { rooms: estimatedRooms(areaType), roomsEstimated: true }
    : { rooms: listed % PER_AREA_TYPE, roomsEstimated: false };
};
