import { sql } from 'kysely';
import { invalidInput } from '../http/errors.js';
import { pageOf, readCursor } from '../http/paging.js';
import { askedRegion, isWithin } from '../prices/regionScope.js';
import { listingCountOn } from './listingCount.js';
import { presentOffices, selectOffices } from './officeQuery.js';

// The highest score comes first, and a figure that was not given comes last.
const SCORES = {
  listings: listingCountOn,
  staff: () => sql`coalesce("staffCount", -1)`,
  years: () => sql`coalesce(-"foundedYear", -10000)`,
};

export const rankOffices = async ({ db, clock }, query) => {
  const region = await askedRegion(db, query.dongCode);
  if (region.level === 'province') {
    throw invalidInput({ dongCode: 'Give a dong or a district' });
  }
  const after = readCursor(query.cursor, ['integer', 'integer']);
  const score = sql`cast(${SCORES[query.sort](clock)} as bigint)`;
  const serving = db
    .selectFrom('officeDongs')
    .select('officeId')
    .where(isWithin('dongCode', region));
  const rows = await selectOffices(db, clock)
    .select(score.as('score'))
    .where('offices.id', 'in', serving)
    .where('offices.verified', '=', sql.lit(1))
    .$if(Boolean(after), offices =>
      offices.where(sql`(-${score}, offices.id) > (${-after[0]}, ${after[1]})`),
    )
    .orderBy('score', 'desc')
    .orderBy('offices.id')
    .limit(query.limit + 1)
    .execute();
  const { items, next } = pageOf(rows, query.limit, row => [row.score, row.id]);
  return { items: await presentOffices(db, items), next };
};
