import { PROPERTY_TYPES } from '../../domain/fields.js';
import { pageOf, pageQuery, readCursor } from '../http/paging.js';
import { fields, oneOf } from '../http/schemas.js';
import { bbox, readBbox } from './bbox.js';
import { entryFilter } from './entryFilter.js';
import { followListings } from './followListings.js';
import { toX, toY } from './grid.js';
import { listBody, sendPacked } from './packedJson.js';
import { pinsBody } from './pins.js';
import { bestEntries, nearestEntries } from './rankedEntries.js';

const between = (type, minimum, maximum) => ({ type, minimum, maximum });

const filterQuery = {
  type: oneOf(PROPERTY_TYPES),
  rank: { ...oneOf(['average', 'today']), default: 'average' },
  minPriceKrw: between('integer', 0, Number.MAX_SAFE_INTEGER),
  maxPriceKrw: between('integer', 0, Number.MAX_SAFE_INTEGER),
  minAreaM2: between('number', 0, 10_000),
  maxAreaM2: between('number', 0, 10_000),
  minDiscountPct: between('integer', 0, 100),
  noLowFloors: { type: 'boolean' },
  noTenant: { type: 'boolean' },
};

const readBox = text => {
  const { west, south, east, north } = readBbox(text);
  return {
    west: toX(west),
    south: toY(south),
    east: toX(east),
    north: toY(north),
  };
};

const rowsBody = ({ items, next }) =>
  listBody(
    items.map(entry => entry.json),
    { next },
  );

export default async app => {
  const currentIndex = followListings(app);

  const route = (url, { summary, query, required }, answer) =>
    app.get(
      url,
      {
        config: { access: 'guest' },
        schema: {
          summary,
          querystring: fields({ ...query, ...filterQuery }, required),
        },
      },
      async (request, reply) => {
        const { rank, type } = request.query;
        const pyramid = (await currentIndex()).pyramid(rank, type);
        sendPacked(reply, answer(pyramid, request.query));
      },
    );

  route(
    '/map/listings',
    {
      summary: 'Bargains in a box, best first',
      query: { bbox, ...pageQuery },
      required: ['bbox'],
    },
    (pyramid, query) => {
      const cursor = readCursor(query.cursor, ['number', 'integer']);
      const entries = bestEntries(pyramid, {
        box: readBox(query.bbox),
        filter: entryFilter(pyramid.table, query),
        after: cursor && { pct: cursor[0], id: cursor[1] },
        limit: query.limit + 1,
      });
      return rowsBody(
        pageOf(entries, query.limit, entry => [entry.pct, entry.id]),
      );
    },
  );

  route(
    '/map/pins',
    {
      summary: 'Pins and clusters of the bargains in a box, and their total',
      query: {
        bbox,
        width: { ...between('integer', 1, 10_000), default: 390 },
        pinWidth: { ...between('integer', 40, 200), default: 88 },
        pinHeight: { ...between('integer', 40, 200), default: 54 },
      },
      required: ['bbox'],
    },
    (pyramid, query) =>
      pinsBody(pyramid, {
        box: readBox(query.bbox),
        filter: entryFilter(pyramid.table, query),
        width: query.width,
        pinWidth: query.pinWidth,
        pinHeight: query.pinHeight,
      }),
  );

  route(
    '/map/nearest',
    {
      summary: 'The bargains nearest to a position',
      query: {
        lat: between('number', -90, 90),
        lng: between('number', -180, 180),
        limit: pageQuery.limit,
      },
      required: ['lat', 'lng'],
    },
    (pyramid, query) => {
      const items = nearestEntries(pyramid, {
        x: toX(query.lng),
        y: toY(query.lat),
        filter: entryFilter(pyramid.table, query),
        limit: query.limit,
      });
      return rowsBody({ items, next: null });
    },
  );
};
