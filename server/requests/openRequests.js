// Requests as an agent sees them, and the office's listings against one.
import { sql } from 'kysely';
import {
  isOnOffer,
  presentListing,
  selectListings,
} from '../figures/listingQuery.js';
import { officeNotVerified } from '../http/errors.js';
import { requestDongs } from '../offices/dongSets.js';
import { pageById, pageByRank, rowsInOrderOf } from '../offices/listQueries.js';
import {
  conditionsView,
  findLocalRequest,
  idsInDongsOf,
  isOpen,
  requireOpen,
  selectRequests,
} from './requestQuery.js';

export const listOpenRequests = async (db, clock, agent, paging) => {
  if (!agent.verified) {
    throw officeNotVerified();
  }
  const { officeId } = agent;
  // Skips each dong's years of closed requests.
  const oldestOpenId = db
    .selectFrom('requests')
    .select(db.fn.min('id').as('id'))
    .where('status', '=', 'open');
  const { items, next } = await pageById(
    selectRequests(db)
      .leftJoin('requestAnswers', join =>
        join
          .onRef('requestAnswers.requestId', '=', 'requests.id')
          .on('requestAnswers.officeId', '=', officeId),
      )
      .select('requestAnswers.officeId as answeredBy')
      .where(
        'requests.id',
        'in',
        idsInDongsOf(officeId).where('requestId', '>=', oldestOpenId),
      )
      .where(isOpen(clock))
      .where('userId', '!=', agent.id),
    'requests.id',
    paging,
  );
  const requests = items.map(row => ({
    ...conditionsView(clock, row),
    answered: row.answeredBy !== null,
  }));
  return { items: await requestDongs.addTo(db, requests), next };
};

// Each is 1 where a listing misses that condition of the request, else 0.
const missesOf = request =>
  Object.entries({
    dong: sql`complexes."dongCode" in (select "dongCode" from "requestDongs" where "requestId" = ${request.id})`,
    type: sql`complexes.type = ${request.type}`,
    dealType: sql`"dealType" = ${request.dealType}`,
    budget: sql`"priceKrw" between ${request.budgetMin} and ${request.budgetMax}`,
    area: sql`"areaCm2" between ${request.areaMinCm2} and ${request.areaMaxCm2}`,
    rooms: sql`listings.rooms >= ${request.rooms ?? 0}`,
  }).map(([name, met]) => [name, sql`case when ${met} then 0 else 1 end`]);

export const listCandidates = async (db, clock, agent, requestId, paging) => {
  const wanted = await findLocalRequest(db, agent, requestId);
  requireOpen(clock, wanted);
  const misses = missesOf(wanted);
  const missCount = sql.join(
    misses.map(([, missed]) => missed),
    sql` + `,
  );
  const { items, next } = await pageByRank(
    db
      .selectFrom('listings')
      .select('listings.id')
      .where('officeId', '=', agent.officeId)
      .where('status', '=', 'active')
      .where(isOnOffer(clock)),
    // Given a join, PostgreSQL reads every complex.
    sql`(select ${missCount} from complexes where complexes.id = "complexId")`,
    'listings.id',
    paging,
  );
  const rows = await rowsInOrderOf(
    items,
    selectListings(db).select(
      misses.map(([name, missed]) => missed.as(`${name}Missed`)),
    ),
    'listings.id',
  );
  const candidates = rows.map(row => ({
    ...presentListing(row),
    mismatches: misses.flatMap(([name]) => (row[`${name}Missed`] ? name : [])),
  }));
  const [request] = await requestDongs.addTo(db, [
    conditionsView(clock, wanted),
  ]);
  return { items: candidates, next, request };
};
