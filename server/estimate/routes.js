import { idParams } from '../http/schemas.js';
import { listingDetail } from './listingDetail.js';
import { findVisibleListing } from './visibleListing.js';

export default async app => {
  app.get(
    '/listings/:id',
    {
      config: { access: 'guest' },
      schema: {
        summary:
          "A listing with its office, the deals behind its discount and the walk to today's price",
        params: idParams,
      },
    },
    async (request, reply) => {
      const row = await findVisibleListing(request, request.params.id);
      if (!row.available) {
        reply.header('cache-control', 'no-store');
      }
      return listingDetail(app, row);
    },
  );
};
