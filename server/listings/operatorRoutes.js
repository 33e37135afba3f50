import { sql } from 'kysely';
import { logAction } from '../accounts/operatorLog.js';
import { pageQuery } from '../http/paging.js';
import { fields, id, idParams, shortText } from '../http/schemas.js';
import { searchOffices } from '../offices/officeSearch.js';
import { inTurn } from '../offices/turn.js';
import { complexSearch } from '../search/complexSearch.js';
import { updateListing } from './listingChanges.js';
import {
  pageOfListings,
  readListing,
  selectListingsWith,
} from './listingReads.js';

// A search covers this many complexes, and as many offices.
const BEST_MATCHES = 10;

export const operatorRoutes = async app => {
  const { db, clock } = app;
  const searchComplexes = complexSearch(app);

  const idsMatching = async q => {
    const typedId = /^#?(\d{1,15})$/.exec(q.trim())?.[1];
    if (typedId) {
      return [Number(typedId)];
    }
    const limit = BEST_MATCHES;
    const complexes = await searchComplexes({ q, limit });
    const offices = await searchOffices(db, q, { limit });
    // No row has the id 0, which keeps a list from being empty.
    const idsWith = (column, records) =>
      db
        .selectFrom('listings')
        .select('id')
        .where(column, 'in', [0, ...records.map(record => record.id)]);
    return idsWith('complexId', complexes).unionAll(
      idsWith('officeId', offices),
    );
  };

  const setHidden = (hiddenByOperator, action, summary) => ({
    config: { access: 'operator' },
    schema: { summary, params: idParams },
    handler: ({ params }) =>
      inTurn(db, async trx => {
        const listing = await readListing(trx, params.id);
        await logAction(trx, clock, action, {
          listingId: listing.id,
          complexName: listing.complexName,
          officeName: listing.officeName,
        });
        return updateListing(trx, clock, listing, { hiddenByOperator });
      }),
  });

  app.get(
    '/operator/listings',
    {
      config: { access: 'operator' },
      schema: {
        summary: 'Listings in any state, by id, complex or office',
        querystring: fields({
          q: shortText,
          officeId: id,
          hidden: { type: 'boolean' },
          ...pageQuery,
        }),
      },
    },
    async ({ query }) => {
      const { q, officeId, hidden } = query;
      const found = q?.trim() && (await idsMatching(q));
      return pageOfListings(
        selectListingsWith(db, { officeId })
          .$if(hidden !== undefined, listings =>
            // A literal, so that the index of hidden listings applies.
            listings.where('hiddenByOperator', '=', sql.lit(Number(hidden))),
          )
          .$if(Boolean(found), listings =>
            listings.where('listings.id', 'in', found),
          ),
        query,
      );
    },
  );

  app.post(
    '/operator/listings/:id/hide',
    setHidden(1, 'hideListing', 'Hide a listing from seekers'),
  );

  app.post(
    '/operator/listings/:id/unhide',
    setHidden(0, 'unhideListing', 'Show a hidden listing again'),
  );
};
