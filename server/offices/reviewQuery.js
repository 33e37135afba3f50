// Offices as the operator sees them.
import { sql } from 'kysely';
import { tidyRegistrationNo } from '../../domain/office.js';
import { notFound } from '../http/errors.js';
import { containsText, pageById } from './listQueries.js';
import { ownerView, presentOffices, selectOffices } from './officeQuery.js';

// Spelled as in the index verifiedOfficesByNumber.
const numberOf = table =>
  sql`replace(${sql.ref(`${table}.registrationNo`)}, '-', '')`;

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
  where.and([
    where('offices.verified', '=', Number(state === 'verified')),
    ['rejected', 'revoked'].includes(state)
      ? where('offices.refusal', '=', state)
      : where('offices.refusal', 'is', null),
  ]);

const namedOrNumbered = text => where => {
  const number = tidyRegistrationNo(text).replaceAll('-', '');
  return where.or([
    containsText(sql.ref('offices.name'), text),
    containsText(numberOf('offices'), number || text),
  ]);
};

export const listForReview = async (db, clock, { state, q, ...paging }) => {
  const { items, next } = await pageById(
    selectForReview(db, clock)
      .$if(Boolean(state), offices => offices.where(inState(state)))
      .$if(Boolean(q), offices => offices.where(namedOrNumbered(q))),
    'offices.id',
    paging,
  );
  return { items: await presentOffices(db, items, operatorView), next };
};
