import { sql } from 'kysely';
import { pageOf, readCursor } from '../http/paging.js';

// One page of a query's rows, newest first.
export const pageById = async (query, idColumn, { limit, cursor }) => {
  const [before] = readCursor(cursor, ['integer']) ?? [];
  const rows = await query
    .$if(before !== undefined, older => older.where(idColumn, '<', before))
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, row => [row.id]);
};

// The same, but rows with the lowest `rank`, an integer expression, come first.
export const pageByRank = async (query, rank, idColumn, { limit, cursor }) => {
  const key = readCursor(cursor, ['integer', 'integer']);
  const rows = await query
    .select(rank.as('rank'))
    .$if(Boolean(key), later =>
      later.where(
        sql`(cast(${rank} as bigint), -${sql.ref(idColumn)}) > (${key[0]}, ${-key[1]})`,
      ),
    )
    .orderBy('rank')
    .orderBy(idColumn, 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, row => [row.rank, row.id]);
};

export const containsText = (expression, text) => {
  const literal = text.normalize('NFC').trim().replace(/[!%_]/g, '!$&');
  return sql`lower(${expression}) like lower(${`%${literal}%`}) escape '!'`;
};
