import { listingsChanged } from '../figures/storeFigures.js';
import { takeTurn, takeTurnAs } from './turn.js';

export const listingIdsOf = async (db, officeId) => {
  const listings = await db
    .selectFrom('listings')
    .select('id')
    .where('officeId', '=', officeId)
    .execute();
  return listings.map(listing => listing.id);
};

// Its dongs, listings and proposals go with it, and its agent becomes a seeker.
export const removeOffice = async (trx, clock, officeId) => {
  await takeTurn(trx);
  const listingIds = await listingIdsOf(trx, officeId);
  // A request cannot stay matched with nobody.
  await trx
    .updateTable('requests')
    .set({ status: 'closed' })
    .where(
      'id',
      'in',
      trx
        .selectFrom('proposals')
        .select('requestId')
        .where('officeId', '=', officeId)
        .where('proposals.status', '=', 'accepted'),
    )
    .execute();
  await trx.deleteFrom('proposals').where('officeId', '=', officeId).execute();
  await trx.deleteFrom('offices').where('id', '=', officeId).execute();
  await listingsChanged(trx, clock, listingIds);
};

// Call it before deleting any user, whose requests then go with their row.
export const leaveMarketplace = async (trx, clock, userId) => {
  const { officeId } = await takeTurnAs(trx, userId);
  if (officeId) {
    await removeOffice(trx, clock, officeId);
  }
};
