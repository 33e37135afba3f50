import { toCm2 } from '../../domain/area.js';
import { SUSPICIOUS_PCT } from '../../domain/discount.js';
import {
  COMPLEX_IS_FIXED,
  UNKNOWN_COMPLEX,
  listingForm,
  statusMayBecome,
} from '../../domain/listing.js';
import { computeFigures } from '../figures/computeFigures.js';
import { presentFigures } from '../figures/listingQuery.js';
import { listingsChanged } from '../figures/storeFigures.js';
import { ApiError, invalidInput } from '../http/errors.js';
import { readForm } from '../http/forms.js';
import { recountListings } from '../offices/listingCount.js';
import { takeTurnAsAgent, takeTurnAsVerifiedAgent } from '../offices/turn.js';
import { complexExists, readListing, readOwnListing } from './listingReads.js';

const PRICE_BASIS = ['priceKrw', 'areaM2', 'dealType'];

// The columns to store, once a price far from the average has been confirmed.
const confirmedColumns = async (trx, clock, form) => {
  const { areaM2, tenantInPlace = null, confirmPrice, ...fields } = form;
  const columns = {
    ...fields,
    areaCm2: toCm2(areaM2),
    depositKrw: form.dealType === 'monthly' ? form.depositKrw : null,
    tenantInPlace: tenantInPlace === null ? null : Number(tenantInPlace),
  };
  if (confirmPrice) {
    return columns;
  }
  const [figures] = await computeFigures(trx, clock.today(), [columns]);
  const { checkPrice, averageKrw, discountPct } = presentFigures({
    ...columns,
    ...figures,
  });
  if (checkPrice) {
    throw new ApiError(
      409,
      'confirm_price',
      `This price is more than ${SUSPICIOUS_PCT}% from the complex average; send confirmPrice to save it`,
      { averageKrw, discountPct },
    );
  }
  return columns;
};

const changed = async (trx, clock, { id, officeId }) => {
  await recountListings(trx, clock, officeId);
  await listingsChanged(trx, clock, [id]);
};

export const updateListing = async (trx, clock, listing, columns) => {
  await trx
    .updateTable('listings')
    .set(columns)
    .where('id', '=', listing.id)
    .execute();
  await changed(trx, clock, listing);
  return readListing(trx, listing.id);
};

export const createListing = async (trx, clock, userId, form) => {
  const officeId = await takeTurnAsVerifiedAgent(trx, userId);
  if (!(await complexExists(trx, form.complexId))) {
    throw invalidInput({ complexId: UNKNOWN_COMPLEX });
  }
  const now = clock.now();
  const { id } = await trx
    .insertInto('listings')
    .values({
      ...(await confirmedColumns(trx, clock, form)),
      officeId,
      status: 'active',
      createdAt: now,
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await changed(trx, clock, { id, officeId });
  return readListing(trx, id);
};

// Any edit renews the listing's 90 days, so an empty one says "still available".
export const editListing = async (trx, clock, userId, id, edit) => {
  const officeId = await takeTurnAsVerifiedAgent(trx, userId);
  const listing = await readOwnListing(trx, officeId, id);
  const { status = listing.status, dealType = listing.dealType } = edit;
  if (!statusMayBecome(listing.status, status)) {
    throw new ApiError(
      409,
      'status_order',
      `A ${listing.status} listing cannot become ${status}; post it again`,
    );
  }
  const form = readForm(listingForm, {
    ...listing,
    depositKrw: dealType === listing.dealType ? listing.depositKrw : null,
    ...edit,
  });
  if (form.complexId !== listing.complexId) {
    throw invalidInput({ complexId: COMPLEX_IS_FIXED });
  }
  const samePrice = PRICE_BASIS.every(name => form[name] === listing[name]);
  const columns = await confirmedColumns(trx, clock, {
    ...form,
    confirmPrice: form.confirmPrice || samePrice,
  });
  return updateListing(trx, clock, listing, {
    ...columns,
    status,
    updatedAt: clock.now(),
  });
};

// An accepted proposal stays without its listing: it holds the seeker's way to
// reach the office that they chose.
export const deleteListing = async (trx, clock, userId, id) => {
  const officeId = await takeTurnAsAgent(trx, userId);
  const listing = await readOwnListing(trx, officeId, id);
  await trx
    .deleteFrom('proposals')
    .where('listingId', '=', id)
    .where('status', '!=', 'accepted')
    .execute();
  await trx.deleteFrom('listings').where('id', '=', id).execute();
  await changed(trx, clock, listing);
};
