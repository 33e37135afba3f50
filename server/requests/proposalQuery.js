import { expressionBuilder } from 'kysely';
import {
  isPublic,
  presentListing,
  selectListings,
} from '../figures/listingQuery.js';
import { notFound } from '../http/errors.js';
import { requestDongs } from '../offices/dongSets.js';
import { pageById } from '../offices/listQueries.js';
import { conditionsView, isOpen, selectRequests } from './requestQuery.js';

const build = expressionBuilder();

// A proposal that is still waiting when its request runs out reads as declined.
const proposalStatusOn = clock =>
  build
    .case()
    .when(
      build.and([
        build('proposals.status', '=', 'sent'),
        build.not(isOpen(clock)),
      ]),
    )
    .then('declined')
    .else(build.ref('proposals.status'))
    .end();

export const selectProposals = (db, clock) =>
  db
    .selectFrom('proposals')
    .innerJoin('requests', 'requests.id', 'proposals.requestId')
    .innerJoin('offices', 'offices.id', 'proposals.officeId')
    .select(['proposals.id', 'proposals.createdAt'])
    .select(['requestId', 'officeId', 'listingId', 'message'])
    .select(['offices.name', 'offices.phone', 'offices.verified'])
    .select(proposalStatusOn(clock).as('status'));

export const findProposal = (query, id) =>
  query
    .where('proposals.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Proposal'));

// A closed or aged listing still shows which home was meant. One that the
// operator hid, or whose office was revoked, does not.
const proposedListings = async (db, clock, rows) => {
  const ids = rows.flatMap(row => row.listingId ?? []);
  const listings = ids.length
    ? await selectListings(db)
        .select(where => isPublic(clock)(where).as('available'))
        .where('listings.id', 'in', ids)
        .where('listings.hiddenByOperator', '=', 0)
        .execute()
    : [];
  return new Map(listings.map(listing => [listing.id, listing]));
};

export const presentProposals = async (db, clock, rows) => {
  const listings = await proposedListings(
    db,
    clock,
    rows.filter(row => row.verified),
  );
  return rows.map(({ name, phone, verified, ...proposal }) => {
    const listing = listings.get(proposal.listingId);
    return {
      ...proposal,
      office: {
        id: proposal.officeId,
        name,
        phone: verified ? phone : null,
        verified: Boolean(verified),
      },
      listing: listing ? presentListing(listing) : null,
      available: Boolean(listing?.available),
    };
  });
};

// One that the user received, or that their office sent.
export const readProposal = async (db, clock, user, id) => {
  const theirs = selectProposals(db, clock).where(where =>
    where('userId', '=', user.id).or('officeId', '=', user.officeId),
  );
  const [proposal] = await presentProposals(db, clock, [
    await findProposal(theirs, id),
  ]);
  return proposal;
};

const withRequests = async (db, clock, proposals) => {
  const ids = proposals.map(proposal => proposal.requestId);
  const rows = ids.length
    ? await selectRequests(db).where('id', 'in', ids).execute()
    : [];
  const requests = await requestDongs.addTo(
    db,
    rows.map(row => conditionsView(clock, row)),
  );
  return proposals.map(proposal => ({
    ...proposal,
    request: requests.find(({ id }) => id === proposal.requestId),
  }));
};

export const listProposals = async (db, clock, user, query) => {
  const { requestId, scope = user.verified ? 'sent' : 'received' } = query;
  const proposals = selectProposals(db, clock).$if(Boolean(requestId), all =>
    all.where('requestId', '=', requestId),
  );
  const { items, next } = await pageById(
    scope === 'sent'
      ? proposals.where('officeId', '=', user.officeId)
      : proposals.where('userId', '=', user.id),
    'proposals.id',
    query,
  );
  const shown = await presentProposals(db, clock, items);
  return { items: await withRequests(db, clock, shown), next };
};
