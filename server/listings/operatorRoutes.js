import { sql } from 'kysely';
import { logAction } from '../accounts/operatorLog.js';
import { presentListing, selectListings } from '../figures/listingQuery.js';
import { pageQuery } from '../http/paging.js';
import { fields, id, idParams, shortText } from '../http/schemas.js';
import { pageById, rowsInOrderOf } from '../offices/listQueries.js';
import { searchOffices } from '../offices/officeSearch.js';
import { inTurn } from '../offices/turn.js';
import { complexSearch } from '../search/complexSearch.js';
import { updateListing } from './listingChanges.js';
import { pageOfListings, readListing } from './listingReads.js';

// A search covers this many complexes, and as many offices.
const BEST_MATCHES = 10;

// No row has the id 0, which keeps the list from being empty.
const idsOf = records => [0, ...records.map(record => record.id)];

const narrowed = (query, { officeId, hidden }) =>
  query
    .$if(Boolean(officeId), listings =>
      listings.where('officeId', '=', officeId),
    )
    .$if(hidden !== undefined, listings =>
      // A literal, so that the index of hidden listings applies.
      listings.where('hiddenByOperator', '=', sql.lit(Number(hidden))),
    );

export const operatorRoutes = async app => {
  const { db, clock } = app;
  const searchComplexes = complexSearch(app);

  const matching = async q => {
    const typedId = /^#?(\d{1,15})$/.exec(q)?.[1];
    if (typedId) {
      return where => where('id', '=', Number(typedId));
    }
    const limit = BEST_MATCHES;
    const complexIds = idsOf(await searchComplexes({ q, limit }));
    const officeIds = idsOf(await searchOffices(db, q, { limit }));
    return where =>
      where('complexId', 'in', complexIds).or('officeId', 'in', officeIds);
  };

  const search = async query => {
    const { items, next } = await pageById(
      narrowed(db.selectFrom('listings').select('id'), query).where(
        await matching(query.q.trim()),
      ),
      // By the bare id, a store may walk all listings in order to find a page.
      sql`id + 0`,
      query,
    );
    const rows = await rowsInOrderOf(items, selectListings(db), 'listings.id');
    return { items: rows.map(presentListing), next };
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
    ({ query }) =>
      query.q?.trim()
        ? search(query)
        : pageOfListings(narrowed(selectListings(db), query), query),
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
