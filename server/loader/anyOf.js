import { sql } from 'kysely';
import { isPostgres } from '../db/dialect.js';

// `column in values` with one parameter, so that a list of any length compiles
// at once and reuses one prepared statement.
export const anyOf = (db, column, values) =>
  isPostgres(db)
    ? sql`${sql.ref(column)} = any(${values})`
    : sql`${sql.ref(column)} in (select value from json_each(${JSON.stringify(values)}))`;
