// The index against brute force, over random listings, edits and views.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createBargainIndex } from './bargainIndex.js';
import { entryFilter } from './entryFilter.js';
import { EAST_STEP, toX, toY } from './grid.js';
import { pinsBody } from './pins.js';
import { bestEntries, nearestEntries } from './rankedEntries.js';

const M = 1_000_000;
const PIN = { pinWidth: 76, pinHeight: 46 };
const toLng = x => (x - toX(0)) / M;
const toLat = y => (y - toY(0)) / M;
const pinsIn = (pyramid, search) =>
  JSON.parse(Buffer.from(pinsBody(pyramid, search), 'latin1'));
const whole = (min, max) => fc.noBias(fc.integer({ min, max }));
const sometimes = value => fc.oneof(fc.constant(), fc.constant(), value);

// Coarse values, so that positions, prices and the edges of views often tie.
const x = whole(0, 30).map(step => toX(126.9) + step ** 3 * 9);
const y = whole(0, 30).map(step => toY(37.5) + step ** 3 * 9);
const price = whole(30, 49).map(step => step * 10 * M);
const area = fc.constantFrom(39, 59, 84, 114);
const type = fc.constantFrom('apartment', 'villa');

const listing = fc
  .record({
    x,
    y,
    type,
    priceKrw: price,
    areaCm2: area.map(areaM2 => areaM2 * 10_000),
    floor: whole(-1, 12),
    tenantInPlace: fc.constantFrom(null, 0, 1),
    todayKrw: fc.constantFrom(400 * M, 550 * M),
  })
  .map(row => ({
    ...row,
    lng: toLng(row.x),
    lat: toLat(row.y),
    complexId: 1,
    complexName: '한빛 "마을"',
    comparableCount: 3,
    comparableSumKrw: 1500 * M,
    estimate: JSON.stringify({
      priceKrw: row.todayKrw,
      underPct: pctOf(row, 'today'),
      verdict: pctOf(row, 'today') >= 5 ? 'below' : 'about',
    }),
  }));

const pctOf = (row, rank) => {
  const reference = rank === 'today' ? row.todayKrw : 500 * M;
  return ((reference - row.priceKrw) * 100) / reference;
};

const index = createBargainIndex();
const rows = new Map();
fc.sample(
  fc.uniqueArray(fc.tuple(whole(1, 9000), fc.option(listing)), {
    selector: ([id]) => id,
    minLength: 300,
  }),
  { seed: 1, numRuns: 30 },
).forEach(edits => {
  edits.forEach(([id, row]) =>
    row ? rows.set(id, { ...row, id }) : rows.delete(id),
  );
  index.replace(
    edits.map(([id]) => id),
    edits.flatMap(([id]) => rows.get(id) ?? []),
  );
});

const view = fc.record({
  box: fc
    .option(fc.tuple(x, x, y, y), {
      nil: [toX(126), toX(128), toY(37), toY(38)],
      freq: 3,
    })
    .map(([x1, x2, y1, y2]) => ({
      west: Math.min(x1, x2),
      east: Math.max(x1, x2),
      south: Math.min(y1, y2),
      north: Math.max(y1, y2),
    })),
  rank: fc.constantFrom('average', 'today'),
  type: sometimes(type),
  query: fc.oneof(
    fc.constant({}),
    fc.record({
      minPriceKrw: sometimes(price),
      maxPriceKrw: sometimes(price),
      minAreaM2: sometimes(area),
      maxAreaM2: sometimes(area),
      minDiscountPct: sometimes(whole(5, 30)),
      noLowFloors: fc.boolean(),
      noTenant: fc.boolean(),
    }),
  ),
});

const matching = ({ rank, type: wanted, query }) =>
  [...rows.values()]
    .filter(
      row =>
        pctOf(row, rank) >= (query.minDiscountPct ?? 5) &&
        row.type === (wanted ?? row.type) &&
        !(row.priceKrw < query.minPriceKrw) &&
        !(row.priceKrw > query.maxPriceKrw) &&
        !(row.areaCm2 < query.minAreaM2 * 10_000) &&
        !(row.areaCm2 > query.maxAreaM2 * 10_000) &&
        !(query.noLowFloors && row.floor <= 3) &&
        !(query.noTenant && row.tenantInPlace),
    )
    .sort((a, b) => pctOf(b, rank) - pctOf(a, rank) || a.id - b.id);

const inView = ({ box, ...rest }) =>
  matching(rest).filter(
    row =>
      row.x >= box.west &&
      row.x <= box.east &&
      row.y >= box.south &&
      row.y <= box.north,
  );

const forEveryView = (extra, check) =>
  fc.assert(
    fc.property(view, extra, (given, value) =>
      check(
        given,
        index.pyramid(given.rank, given.type),
        {
          box: given.box,
          filter: entryFilter(index.pyramid(given.rank).table, given.query),
        },
        value,
      ),
    ),
    { seed: 2, numRuns: 150 },
  );

test('pages hold every bargain in view once, in exact order', () => {
  forEveryView(whole(15, 100), (given, pyramid, search, limit) => {
    const found = [];
    let page;
    do {
      page = bestEntries(pyramid, { ...search, limit, after: found.at(-1) });
      found.push(...page);
    } while (page.length);
    assert.deepEqual(
      found.map(entry => entry.id),
      inView(given).map(row => row.id),
    );
  });
});

test('pins count the bargains in view and lead with the best', () => {
  let capped = 0;
  forEveryView(fc.constantFrom(40, 390), (given, pyramid, search, width) => {
    const expected = inView(given);
    const { items, total, more } = pinsIn(pyramid, {
      ...search,
      ...PIN,
      width,
    });
    assert.equal(items[0]?.id, expected[0]?.id);
    assert.ok(
      more
        ? total >= 10 && total <= expected.length
        : total === expected.length,
    );
    capped += Number(more);
    for (const pin of items.filter(({ bbox }) => !bbox)) {
      const here = expected.filter(
        row => row.lat === pin.lat && row.lng === pin.lng,
      );
      assert.deepEqual(
        [pin.id, pin.count, pin.complexName],
        [here[0].id, here.length, here[0].complexName],
      );
    }
  });
  assert.ok(capped > 0);
});

test('no pin covers another', () => {
  forEveryView(whole(320, 800), ({ box }, pyramid, search, width) => {
    const { items } = pinsIn(pyramid, { ...search, ...PIN, width });
    const points = units =>
      (Math.abs(units) * width) / Math.max(box.east - box.west, 1);
    const covers = (a, b) =>
      a !== b &&
      points(toX(a.lng) - toX(b.lng)) < PIN.pinWidth &&
      points(toY(a.lat) - toY(b.lat)) < PIN.pinHeight * EAST_STEP;
    assert.ok(!items.some(a => items.some(b => covers(a, b))));
  });
});

test('every bargain in a close view has a pin near it', () => {
  forEveryView(fc.record({ x, y }), (given, pyramid, { filter }, corner) => {
    const box = {
      west: corner.x,
      south: corner.y,
      east: corner.x + 9000,
      north: corner.y + 9000,
    };
    const { items } = pinsIn(pyramid, { box, filter, ...PIN, width: 900 });
    const isNear = (row, pin) =>
      Math.hypot(toX(pin.lng) - row.x, toY(pin.lat) - row.y) < 1700;
    assert.ok(
      inView({ ...given, box }).every(row =>
        items.some(pin => isNear(row, pin)),
      ),
    );
  });
});

test('the nearest bargains are the nearest', () => {
  forEveryView(fc.record({ x, y }), (given, pyramid, search, from) => {
    const distance = to =>
      Math.hypot((to.x - from.x) * EAST_STEP, to.y - from.y);
    assert.deepEqual(
      nearestEntries(pyramid, { ...search, ...from, limit: 5 }).map(({ id }) =>
        distance(rows.get(id)),
      ),
      matching(given)
        .map(distance)
        .sort((a, b) => a - b)
        .slice(0, 5),
    );
  });
});
