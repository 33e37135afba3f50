import { sql } from 'kysely';
import { logAction } from '../accounts/operatorLog.js';
import { pageQuery } from '../http/paging.js';
import { fields, id, idParams, shortText } from '../http/schemas.js';
import { containsText } from '../offices/listQueries.js';
import { inTurn } from '../offices/turn.js';
import { updateListing } from './listingChanges.js';
import {
  pageOfListings,
  readListing,
  selectListingsWith,
} from './listingReads.js';

// Names are searched in their own tables, which are far smaller than listings.
const idsByName = (db, table, column, text) =>
  db
    .selectFrom('listings')
    .select('id')
    .where(
      column,
      'in',
      db
        .selectFrom(table)
        .select(`${table}.id`)
        .where(containsText(sql.ref('name'), text)),
    );

const idsMatching = (db, text) =>
  idsByName(db, 'complexes', 'complexId', text)
    .unionAll(idsByName(db, 'offices', 'officeId', text))
    .$if(/^\d{1,15}$/.test(text.trim()), named =>
      named.unionAll(
        db.selectFrom('listings').select('id').where('id', '=', Number(text)),
      ),
    );

export const operatorRoutes = async app => {
  const { db, clock } = app;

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
        summary: 'Listings in any state, by id, complex name or office name',
        querystring: fields({
          q: shortText,
          officeId: id,
          hidden: { type: 'boolean' },
          ...pageQuery,
        }),
      },
    },
    ({ query }) => {
      const { q, officeId, hidden } = query;
      return pageOfListings(
        selectListingsWith(db, { officeId })
          .$if(hidden !== undefined, listings =>
            // A literal, so that the index of hidden listings applies.
            listings.where('hiddenByOperator', '=', sql.lit(Number(hidden))),
          )
          .$if(Boolean(q), listings =>
            listings.where('listings.id', 'in', idsMatching(db, q)),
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
