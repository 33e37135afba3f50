// Offices as the operator sees them.
import { sql } from 'kysely';
import { notFound } from '../http/errors.js';
import { pageOf, readCursor } from '../http/paging.js';
import { pageById, rowsInOrderOf } from './listQueries.js';
import { ownerView, presentOffices, selectOffices } from './officeQuery.js';
import { numberOf, searchOffices } from './officeSearch.js';

const selectForReview = (db, clock) =>
  selectOffices(db, clock)
    .leftJoin('offices as holder', join =>
      join
        .on(numberOf('holder'), '=', numberOf('offices'))
        .on('holder.verified', '=', sql.lit(1))
        .onRef('holder.id', '!=', 'offices.id'),
    )
    .select(['holder.id as holderId', 'holder.name as holderName'])
    .select(({ selectFrom }) =>
      selectFrom('users')
        .select('email')
        .whereRef('users.officeId', '=', 'offices.id')
        .limit(1)
        .as('agentEmail'),
    );

const operatorView = row => ({
  ...ownerView(row),
  agentEmail: row.agentEmail,
  numberHeldBy: row.holderId && { id: row.holderId, name: row.holderName },
});

export const readForReview = async (db, clock, id) => {
  const row = await selectForReview(db, clock)
    .where('offices.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Office'));
  const [office] = await presentOffices(db, [row], operatorView);
  return office;
};

const inState = state => where =>
  state === 'verified'
    ? where('offices.verified', '=', sql.lit(1))
    : where('offices.verified', '=', sql.lit(0)).and(
        state === 'pending'
          ? where('offices.refusal', 'is', null)
          : where('offices.refusal', '=', state),
      );

const pageOfMatches = async (db, clock, { state, q, limit, cursor }) => {
  const matches = await searchOffices(db, q, {
    limit: limit + 1,
    after: readCursor(cursor, ['string', 'integer']),
    only: state && inState(state),
  });
  const { items, next } = pageOf(matches, limit, ({ key, id }) => [key, id]);
  const offices = selectForReview(db, clock);
  return { items: await rowsInOrderOf(items, offices, 'offices.id'), next };
};

export const listForReview = async (db, clock, query) => {
  const { items, next } = query.q
    ? await pageOfMatches(db, clock, query)
    : await pageById(
        selectForReview(db, clock).$if(Boolean(query.state), offices =>
          offices.where(inState(query.state)),
        ),
        'offices.id',
        query,
      );
  return { items: await presentOffices(db, items, operatorView), next };
};
