// Listings point at complexes, so a complex keeps its id through every change.
import { sql } from 'kysely';
import { isPostgres } from '../../db/dialect.js';

const SEQUENCE = sql`pg_get_serial_sequence('complexes', 'id')`;

const lastIdUsed = async db => {
  const query = isPostgres(db)
    ? sql`select pg_sequence_last_value(${SEQUENCE}::regclass) as seq`
    : sql`select seq from sqlite_sequence where name = 'complexes'`;
  return (await query.execute(db)).rows[0]?.seq ?? 0;
};

// SQLite's counter follows inserted ids by itself.
export const recordLastId = async (trx, lastId) => {
  if (isPostgres(trx) && lastId) {
    await sql`select setval(${SEQUENCE}, ${lastId})`.execute(trx);
  }
};

export const isListed = spellings => spellings.some(({ lastDay }) => lastDay);

// Hands out ids over the course of one change.
export const createIdLedger = async db => {
  let lastId = await lastIdUsed(db);
  const claimed = new Set();
  const heirs = new Map();
  const reshaped = new Set();

  // The oldest id that these spellings had and no other complex has taken, else
  // a new one. Spellings that no load lists get no new id. `shown` has the ids
  // in use, which go before those of complexes removed earlier.
  const claim = (spellings, shown) => {
    const formerIds = spellings
      .map(({ complexId }) => complexId)
      .filter(Boolean)
      .sort((a, b) => shown.has(b) - shown.has(a) || a - b);
    const id =
      formerIds.find(each => !claimed.has(each)) ??
      (isListed(spellings) ? ++lastId : null);
    claimed.add(id);
    for (const formerId of formerIds.filter(each => id && each !== id)) {
      heirs.set(formerId, id);
      reshaped.add(formerId).add(id);
    }
    return id;
  };

  // `reshaped` complexes gained or lost spellings. `mergers` has [id, heir] for
  // those that another has absorbed.
  const close = () => ({
    lastId,
    reshaped,
    mergers: [...heirs].filter(([id]) => !claimed.has(id)),
  });

  return { claim, close };
};
