import { listingWarnings } from '../../domain/listingWarnings.js';
import { isOnOffer, presentListing } from '../figures/listingQuery.js';
import { pageById } from '../offices/listQueries.js';
import { selectListingsWith } from './listingReads.js';

const SAME_HOME = ['complexId', 'dealType', 'areaCm2', 'floor'];

const homeOf = row => SAME_HOME.map(column => row[column]).join();

// Several offices rightly advertise one home, so only an office's own listings
// can duplicate each other.
const offeredIdsByHome = async (db, clock, officeId, rows) => {
  const ids = new Map(rows.map(row => [homeOf(row), []]));
  if (rows.length) {
    const offered = await db
      .selectFrom('listings')
      .select(['id', ...SAME_HOME])
      .where('officeId', '=', officeId)
      .where('complexId', 'in', [...new Set(rows.map(row => row.complexId))])
      .where(isOnOffer(clock))
      .execute();
    offered.forEach(row => ids.get(homeOf(row))?.push(row.id));
  }
  return ids;
};

export const checkListings = async (db, clock, officeId, paging) => {
  const { items: rows, next } = await pageById(
    selectListingsWith(db, { officeId })
      .select(['offices.address', 'offices.brokerName'])
      .where('listings.status', '!=', 'closed'),
    'listings.id',
    paging,
  );
  const offered = await offeredIdsByHome(db, clock, officeId, rows);
  const items = rows.map(row => {
    const listing = presentListing(row);
    const warnings = listingWarnings(listing, {
      today: clock.today(),
      office: { address: row.address, brokerName: row.brokerName },
      duplicateId: offered.get(homeOf(row)).find(id => id !== row.id),
    });
    return { ...listing, warnings };
  });
  return { items, next };
};
