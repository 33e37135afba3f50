import { PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECT_TIMEOUT_MS = 10_000;

// pg gives these as strings. Every amount we store is far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

// A lost connection already fails its query, and the pool opens another. Its
// error event would end the process if nothing listened.
const ignore = () => {};

export const postgresDialect = url =>
  new PostgresDialect({
    pool: new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    })
      .on('error', ignore)
      .on('connect', client => client.on('error', ignore)),
  });
