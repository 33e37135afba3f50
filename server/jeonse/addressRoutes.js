import { MAX_AREA_M2, MIN_AREA_M2 } from '../../domain/fields.js';
import { fields, shortText } from '../http/schemas.js';
import { areasOf, assessedPriceOf, listUnits } from './assessedPrice.js';

const addressKey = shortText;
const areaM2 = { type: 'number', minimum: MIN_AREA_M2, maximum: MAX_AREA_M2 };
const limit = { type: 'integer', minimum: 1, maximum: 50, default: 10 };
const homeQuery = fields({ addressKey, areaM2 }, ['addressKey', 'areaM2']);

const forGuests = (summary, querystring) => ({
  config: { access: 'guest' },
  schema: { summary, querystring },
});

export const addAddressRoutes = (app, { search, findLot }) => {
  app.get(
    '/addresses',
    forGuests(
      'Search by lot address, road address or building name',
      fields({ q: shortText, limit }, ['q']),
    ),
    ({ query }) => search(query.q, query.limit),
  );

  app.get(
    '/assessed-price',
    forGuests('The lowest assessed price of an area at an address', homeQuery),
    async ({ query }) =>
      assessedPriceOf(await findLot(query.addressKey), {
        areaM2: query.areaM2,
      }),
  );

  app.get(
    '/assessed-price/areas',
    forGuests(
      'The areas, in m², that have an assessed price at an address',
      fields({ addressKey }, ['addressKey']),
    ),
    async ({ query }) => ({
      items: areasOf(await findLot(query.addressKey)),
      next: null,
    }),
  );

  app.get(
    '/assessed-price/units',
    forGuests('The units of an area at an address, with prices', homeQuery),
    async ({ query }) => ({
      items: listUnits(await findLot(query.addressKey), query.areaM2),
      next: null,
    }),
  );
};
