// Requests as the seeker who made them sees them.
import { requestDongs } from '../offices/dongSets.js';
import { pageByRank } from '../offices/listQueries.js';
import { presentProposals, selectProposals } from './proposalQuery.js';
import {
  conditionsView,
  findOwnRequest,
  isOpen,
  selectRequests,
} from './requestQuery.js';

// GET /proposals pages through the rest.
const LEADING_PROPOSALS = 3;
const LEADING_ORDER = ['accepted', 'sent', 'declined'];

const leadingFirst = (a, b) =>
  LEADING_ORDER.indexOf(a.status) - LEADING_ORDER.indexOf(b.status) ||
  b.id - a.id;

const proposalIdsByRequest = async (db, rows) => {
  const ids = new Map(rows.map(row => [row.id, []]));
  if (rows.length) {
    const proposals = await db
      .selectFrom('proposals')
      .select(['id', 'requestId', 'status'])
      .where('requestId', 'in', [...ids.keys()])
      .execute();
    for (const { id, requestId } of proposals.sort(leadingFirst)) {
      ids.get(requestId).push(id);
    }
  }
  return ids;
};

const presentOwnRequests = async (db, clock, rows) => {
  const idsByRequest = await proposalIdsByRequest(db, rows);
  const leadingIds = [...idsByRequest.values()].flatMap(ids =>
    ids.slice(0, LEADING_PROPOSALS),
  );
  const leading = leadingIds.length
    ? await selectProposals(db, clock)
        .where('proposals.id', 'in', leadingIds)
        .execute()
    : [];
  const proposals = await presentProposals(
    db,
    clock,
    leading.sort(leadingFirst),
  );
  return requestDongs.addTo(
    db,
    rows.map(row => ({
      ...conditionsView(clock, row),
      userId: row.userId,
      proposalCount: idsByRequest.get(row.id).length,
      proposals: proposals.filter(proposal => proposal.requestId === row.id),
    })),
  );
};

export const readOwnRequest = async (db, clock, userId, id) => {
  const row = await findOwnRequest(db, userId, id);
  const [request] = await presentOwnRequests(db, clock, [row]);
  return request;
};

export const listOwnRequests = async (db, clock, user, paging) => {
  const { items, next } = await pageByRank(
    selectRequests(db).where('userId', '=', user.id),
    // Closed ones go last. One just matched keeps its place on the screen.
    db
      .case()
      .when(isOpen(clock).or('requests.status', '=', 'matched'))
      .then(0)
      .else(1)
      .end(),
    'requests.id',
    paging,
  );
  return { items: await presentOwnRequests(db, clock, items), next };
};
