import {
  MAX_AREA_M2,
  MAX_PRICE_KRW,
  MIN_AREA_M2,
} from '../../domain/fields.js';
import {
  LISTING_STATUSES,
  MAX_FLOOR,
  MIN_FLOOR,
  listingEditForm,
  listingForm,
} from '../../domain/listing.js';
import { isPublic } from '../figures/listingQuery.js';
import { identify } from '../http/access.js';
import { forbidden, signInNeeded } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { fields, id, idParams, oneOf } from '../http/schemas.js';
import { submitOnce } from '../http/submitOnce.js';
import { figuresOfTypedPrice, knownAreas } from './formHelp.js';
import { createListing, deleteListing, editListing } from './listingChanges.js';
import { checkListings } from './listingCheck.js';
import { pageOfListings, selectListingsWith } from './listingReads.js';
import { operatorRoutes } from './operatorRoutes.js';

// The caller's office, where the call is for its own listings.
const ownOfficeId = async request => {
  const { officeId, complexId, status } = request.query;
  if (officeId || complexId) {
    return null;
  }
  await identify(request);
  // An agent whose session has ended must not take others' listings for theirs.
  if (!request.tokenHash && (status || request.headers.authorization)) {
    throw signInNeeded();
  }
  if (status && !request.user?.officeId) {
    throw forbidden();
  }
  return request.user?.officeId;
};

export default async app => {
  const { db, clock } = app;
  app.register(operatorRoutes);

  app.get(
    '/listings',
    {
      config: { access: 'guest' },
      schema: {
        summary:
          'Public listings; an agent who names no office or complex gets all of their own',
        querystring: fields({
          officeId: id,
          complexId: id,
          status: oneOf(LISTING_STATUSES),
          ...pageQuery,
        }),
      },
    },
    async (request, reply) => {
      const { officeId, complexId, status } = request.query;
      const ownId = await ownOfficeId(request);
      reply.header('cache-control', 'no-store');
      const wanted = ownId
        ? selectListingsWith(db, { officeId: ownId, status })
        : selectListingsWith(db, { officeId, complexId, status }).where(
            isPublic(clock),
          );
      return pageOfListings(wanted, request.query);
    },
  );

  app.post(
    '/listings',
    {
      config: { access: 'verifiedAgent', form: listingForm },
      schema: { summary: 'Post a listing' },
    },
    async (request, reply) => {
      reply.code(201);
      return submitOnce(request, trx =>
        createListing(trx, clock, request.user.id, request.body),
      );
    },
  );

  app.put(
    '/listings/:id',
    {
      config: { access: 'verifiedAgent', form: listingEditForm },
      schema: {
        summary: 'Edit a listing or its status; {} says it is still available',
        params: idParams,
      },
    },
    ({ user, params, body }) =>
      db
        .transaction()
        .execute(trx => editListing(trx, clock, user.id, params.id, body)),
  );

  app.delete(
    '/listings/:id',
    {
      config: { access: 'agent' },
      schema: { summary: 'Delete a listing', params: idParams },
    },
    async ({ user, params }, reply) => {
      await db
        .transaction()
        .execute(trx => deleteListing(trx, clock, user.id, params.id));
      reply.code(204);
    },
  );

  app.get(
    '/listings/check',
    {
      config: { access: 'agent' },
      schema: {
        summary: "The office's listings that are not closed, with warnings",
        querystring: fields(pageQuery),
      },
    },
    ({ user, query }) => checkListings(db, clock, user.officeId, query),
  );

  app.get(
    '/listings/reference',
    {
      config: { access: 'verifiedAgent' },
      schema: {
        summary: "An unsaved sale price against the average and today's price",
        querystring: fields(
          {
            complexId: id,
            areaM2: {
              type: 'number',
              minimum: MIN_AREA_M2,
              maximum: MAX_AREA_M2,
            },
            floor: { type: 'integer', minimum: MIN_FLOOR, maximum: MAX_FLOOR },
            priceKrw: { type: 'integer', minimum: 1, maximum: MAX_PRICE_KRW },
          },
          ['complexId', 'areaM2', 'priceKrw'],
        ),
      },
    },
    ({ query }) => figuresOfTypedPrice(db, clock, query),
  );

  app.get(
    '/complexes/:id/areas',
    {
      config: { access: 'verifiedAgent' },
      schema: { summary: "A complex's most traded areas", params: idParams },
    },
    async ({ params }) => ({
      items: await knownAreas(db, params.id),
      next: null,
    }),
  );
};
