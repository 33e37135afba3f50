import { notFound } from '../http/errors.js';
import { fields, regionCode } from '../http/schemas.js';
import { findRegion, regionsUnder } from './queries.js';

export default async app => {
  const existingRegion = async code => {
    const region = await findRegion(app.db, code);
    if (!region) {
      throw notFound('Region');
    }
    return region;
  };

  app.get(
    '/regions',
    {
      config: { access: 'guest' },
      schema: {
        summary: "The provinces, or a region's districts or dongs",
        querystring: fields({ parent: regionCode }),
      },
    },
    async ({ query }) => {
      const parent = query.parent && (await existingRegion(query.parent));
      return { items: await regionsUnder(app.db, parent?.code), next: null };
    },
  );

  app.get(
    '/regions/:code',
    {
      config: { access: 'guest' },
      schema: {
        summary: 'A region and those above it, by its current or a former code',
        params: fields({ code: regionCode }, ['code']),
      },
    },
    ({ params }) => existingRegion(params.code),
  );
};
