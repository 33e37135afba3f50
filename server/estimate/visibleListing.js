import { isPublic, selectListings } from '../figures/listingQuery.js';
import { identify } from '../http/access.js';
import { notFound } from '../http/errors.js';

const wasProposedTo = (db, userId, listingId) =>
  db
    .selectFrom('requests')
    .innerJoin('proposals', 'proposals.requestId', 'requests.id')
    .select('proposals.id')
    .where('requests.userId', '=', userId)
    .where('proposals.listingId', '=', listingId)
    .executeTakeFirst();

// An office sees all of its own. A seeker keeps a home that was proposed to them
// after it closes or ages, unless the operator hid it or revoked its office.
const maySeeWithdrawn = async (db, user, row) =>
  user.officeId === row.officeId ||
  (row.officeVerified &&
    !row.hiddenByOperator &&
    wasProposedTo(db, user.id, row.id));

// To anyone else, a listing that is not public is the same as none.
export const findVisibleListing = async (request, id) => {
  const { db, clock } = request.server;
  const row = await selectListings(db)
    .select('offices.verified as officeVerified')
    .select(where => isPublic(clock)(where).as('available'))
    .where('listings.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Listing'));
  if (!row.available) {
    await identify(request);
    if (!request.user || !(await maySeeWithdrawn(db, request.user, row))) {
      throw notFound('Listing');
    }
  }
  return row;
};
