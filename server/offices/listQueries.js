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

// Fills out a page that a narrow query chose, with the rows of a wide one.
export const rowsInOrderOf = async (chosen, query, idColumn) => {
  const ids = chosen.map(row => row.id);
  const rows = ids.length
    ? await query.where(idColumn, 'in', ids).execute()
    : [];
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
};
