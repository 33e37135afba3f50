import { DEAL_KINDS, OFFICE_SORTS, RANKED_TYPES } from '../../domain/prices.js';
import { pageQuery } from '../http/paging.js';
import { fields, idParams, oneOf, regionCode } from '../http/schemas.js';
import { rankOffices } from '../offices/ranking.js';
import { complexChart, complexDeals, complexView } from './complexView.js';
import { regionPrices } from './regionPrices.js';

const areaType = {
  type: 'integer',
  minimum: 0,
  maximum: 100_000,
  description: 'Whole m²: 84 covers 84.00 to 84.99',
};

export default async app => {
  const read = (url, schema, handler) =>
    app.get(url, { config: { access: 'guest' }, schema }, handler);

  read(
    '/prices',
    {
      summary: 'The market price and rankings of a region, or of the country',
      querystring: fields({ dongCode: regionCode, type: oneOf(RANKED_TYPES) }),
    },
    ({ query }) => regionPrices(app, query),
  );

  read(
    '/complexes/:id',
    {
      summary: 'A complex, with the market prices of each area type',
      params: idParams,
    },
    ({ params }) => complexView(app, params.id),
  );

  read(
    '/complexes/:id/chart',
    {
      summary: "An area type's deals and monthly averages over three years",
      params: idParams,
      querystring: fields({ areaType }, ['areaType']),
    },
    ({ params, query }) => complexChart(app, params.id, query),
  );

  read(
    '/complexes/:id/deals',
    {
      summary: "A complex's deals, newest first",
      params: idParams,
      querystring: fields({ areaType, kind: oneOf(DEAL_KINDS), ...pageQuery }),
    },
    ({ params, query }) => complexDeals(app, params.id, query),
  );

  read(
    '/offices',
    {
      summary: "A dong's verified offices, by listings, staff or years",
      querystring: fields(
        {
          dongCode: regionCode,
          sort: { ...oneOf(OFFICE_SORTS), default: 'listings' },
          ...pageQuery,
        },
        ['dongCode'],
      ),
    },
    ({ query }) => rankOffices(app, query),
  );
};
