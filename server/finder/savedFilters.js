import { MAX_SAVED_FILTERS, setCriteria } from '../../domain/finder.js';
import { ApiError, notFound } from '../http/errors.js';
import { askedRegion } from '../prices/regionScope.js';

const present = row => ({ ...row, criteria: JSON.parse(row.criteria) });

const noSuchFilter = () => notFound('Filter');

const isOwn = (userId, id) => where => where.and({ userId, id });

const storable = async (db, { name, criteria, dongCode, type }) => ({
  name,
  criteria: criteria && JSON.stringify(setCriteria(criteria)),
  dongCode: dongCode && (await askedRegion(db, dongCode)).code,
  type,
});

export const listFilters = async (db, userId) => {
  const rows = await db
    .selectFrom('savedFilters')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .execute();
  return rows.map(present);
};

export const findFilter = (db, userId, id) =>
  db
    .selectFrom('savedFilters')
    .selectAll()
    .where(isOwn(userId, id))
    .executeTakeFirstOrThrow(noSuchFilter)
    .then(present);

// The limit holds only inside `submitOnce`.
export const addFilter = async (trx, clock, userId, form) => {
  if ((await listFilters(trx, userId)).length >= MAX_SAVED_FILTERS) {
    throw new ApiError(
      409,
      'filter_limit',
      `The limit of ${MAX_SAVED_FILTERS} saved filters is reached; delete one first`,
    );
  }
  return trx
    .insertInto('savedFilters')
    .values({ ...(await storable(trx, form)), userId, createdAt: clock.now() })
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(present);
};

// Setting the owner again makes an empty change a valid statement.
export const changeFilter = async (db, userId, id, form) =>
  db
    .updateTable('savedFilters')
    .set({ ...(await storable(db, form)), userId })
    .where(isOwn(userId, id))
    .returningAll()
    .executeTakeFirstOrThrow(noSuchFilter)
    .then(present);

export const removeFilter = (db, userId, id) =>
  db
    .deleteFrom('savedFilters')
    .where(isOwn(userId, id))
    .returning('id')
    .executeTakeFirstOrThrow(noSuchFilter);
