import { notFound } from '../http/errors.js';
import { officeDongs } from './dongSets.js';
import { listingCountOn } from './listingCount.js';

export const selectOffices = (db, clock) =>
  db
    .selectFrom('offices')
    .selectAll('offices')
    .select(listingCountOn(clock).as('listingCount'));

export const findOffice = (db, clock, id) =>
  selectOffices(db, clock)
    .where('offices.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Office'));

const publicView = row => ({
  id: row.id,
  name: row.name,
  registrationNo: row.registrationNo,
  phone: row.phone,
  address: row.address,
  brokerName: row.brokerName,
  staffCount: row.staffCount,
  foundedYear: row.foundedYear,
  verified: Boolean(row.verified),
  listingCount: row.listingCount,
});

export const stateOf = row =>
  row.verified ? 'verified' : (row.refusal ?? 'pending');

// What the office's own agent, and the operator, see.
export const ownerView = row => ({
  ...publicView(row),
  state: stateOf(row),
  reason: row.refusalReason,
  createdAt: row.createdAt,
});

export const presentOffices = (db, rows, view = publicView) =>
  officeDongs.addTo(db, rows.map(view));

export const readOwnOffice = async (db, clock, id) => {
  const row = await findOffice(db, clock, id);
  const [office] = await presentOffices(db, [row], ownerView);
  return office;
};
