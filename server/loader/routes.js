import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { LAYERS } from './backdrop/features.js';

const sortedOnce = values => [...new Set(values)].sort();

// Features are stored as JSON, so the answer is joined and never parsed.
const buildBackdrop = async db => {
  const rows = await db
    .selectFrom('backdropFeatures')
    .innerJoin('loads', 'loads.id', 'loadId')
    .select(['layer', 'json', 'credit'])
    .where('state', '=', 'published')
    .execute();
  const layers = LAYERS.map(name => {
    const features = rows
      .filter(({ layer }) => layer === name)
      .map(({ json }) => json);
    return `"${name}":{"type":"FeatureCollection","features":[${sortedOnce(features)}]}`;
  });
  const credits = sortedOnce(rows.map(({ credit }) => credit).filter(Boolean));
  const plain = Buffer.from(
    `{"layers":{${layers}},"credits":${JSON.stringify(credits)}}`,
  );
  return {
    plain,
    gzipped: await promisify(gzip)(plain),
    etag: `W/"${createHash('sha256').update(plain).digest('base64url')}"`,
  };
};

export default async app => {
  const backdrop = app.versions.cached(['backdrop'], () =>
    buildBackdrop(app.db),
  );

  app.get(
    '/map/backdrop',
    {
      config: { access: 'guest' },
      schema: {
        summary:
          'Boundaries, water, lines and stations for a map without tiles',
      },
    },
    async ({ headers }, reply) => {
      const { plain, gzipped, etag } = await backdrop();
      reply.headers({
        etag,
        'cache-control': 'no-cache',
        vary: 'accept-encoding',
      });
      if (headers['if-none-match']?.includes(etag)) {
        return reply.code(304).send();
      }
      reply.type('application/json; charset=utf-8');
      return headers['accept-encoding']?.includes('gzip')
        ? reply.header('content-encoding', 'gzip').send(gzipped)
        : reply.send(plain);
    },
  );
};
