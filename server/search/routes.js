import { pageQuery } from '../http/paging.js';
import { fields, oneOf, shortText } from '../http/schemas.js';
import { PROPERTY_TYPES } from '../../domain/fields.js';
import { areaSearch } from './areaSearch.js';
import { complexSearch } from './complexSearch.js';

export default async app => {
  const route = (url, summary, search, query) =>
    app.get(
      url,
      {
        config: { access: 'guest' },
        schema: {
          summary,
          querystring: fields(
            { q: shortText, limit: pageQuery.limit, ...query },
            ['q'],
          ),
        },
      },
      async request => ({ items: await search(request.query), next: null }),
    );

  route(
    '/complexes',
    'Complexes by name or address, best match first',
    complexSearch(app),
    { type: oneOf(PROPERTY_TYPES) },
  );
  route(
    '/map/places',
    'Regions and stations by name, each with a box to show',
    areaSearch(app),
  );
};
