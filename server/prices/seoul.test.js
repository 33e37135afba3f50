// The routes against the rules worked out afresh from every stored row, with
// none of the product's own arithmetic.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { format, parseISO, subMonths } from 'date-fns';
import fc from 'fast-check';
import { loadPaths } from '../loader/loadPaths.js';
import { needsRealData, referencePath } from '../testing/realData.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const back = (date, months) =>
  format(subMonths(parseISO(date), months), 'yyyy-MM-dd');
const during = (deals, from, to) =>
  deals.filter(deal => deal.dealDate >= from && deal.dealDate <= to);
const total = (deals, name) => deals.reduce((sum, deal) => sum + deal[name], 0);
const mean = deals => total(deals, 'priceKrw') / deals.length;
const sales = deals => deals.filter(deal => deal.kind === 'sale');
const sizeOf = deal => Math.floor(deal.areaCm2 / 10_000);
const bySize = deals =>
  [...new Set(deals.map(sizeOf))]
    .sort((a, b) => a - b)
    .map(size => deals.filter(deal => sizeOf(deal) === size));

const readEverything = async db => {
  const all = table => db.selectFrom(table).selectAll().execute();
  const complexes = new Map(
    (await all('complexes')).map(row => [row.id, { ...row, deals: [] }]),
  );
  for (const deal of await all('deals')) {
    if (!deal.cancelled && deal.dealDate <= TODAY) {
      complexes.get(deal.complexId).deals.push(deal);
    }
  }
  // A few name a dong that does not exist, and so belong to no region.
  return [...complexes.values()].filter(complex => complex.dongCode);
};

const topFive = (complexes, scoreOf) =>
  complexes
    .map(complex => scoreOf(sales(complex.deals)))
    .filter(score => score > 0)
    .sort((a, b) => b - a)
    .slice(0, 5)
    .map(score => score.toFixed(5));

const expectedRankings = (complexes, prefix, type) => {
  const ofType = complexes.filter(complex => complex.type === type);
  const local = ofType.filter(complex => complex.dongCode.startsWith(prefix));
  const last = sales(ofType.flatMap(complex => complex.deals))
    .map(deal => deal.dealDate)
    .reduce((a, b) => (a > b ? a : b));
  const [m3, m12, m15] = [3, 12, 15].map(months => back(last, months));
  const top = deals =>
    Math.max(...during(deals, m12, last).map(deal => deal.priceKrw));
  const rise = deals => {
    const [now, then] = [during(deals, m3, last), during(deals, m15, m12)];
    return now.length > 1 && then.length > 1
      ? (mean(now) / mean(then) - 1) * 100
      : 0;
  };
  const year = during(sales(local.flatMap(one => one.deals)), m12, last);
  return [
    topFive(ofType, top),
    topFive(local, top),
    topFive(local, deals => Math.max(...bySize(deals).map(rise))),
    topFive(local, deals => during(deals, m3, last).length),
    Math.round((total(year, 'priceKrw') / total(year, 'areaCm2')) * 33_058) ||
      null,
  ];
};

const unitsOf = ({ deals }) =>
  bySize(deals).map(own => {
    const year = during(own, '2025-08-21', TODAY);
    const jeonse = year.filter(deal => deal.kind === 'jeonse');
    const deposit = Math.round(
      mean(jeonse.filter(deal => !deal.renewal)) || mean(jeonse),
    );
    const price = Math.round(mean(sales(year)));
    const size = sizeOf(own[0]);
    return {
      size,
      AreaPyeong: Math.max(...own.map(deal => deal.areaCm2)) / 33_058,
      PriceKrw: price,
      JeonseRatio: deposit / price,
      GapKrw: price - deposit,
      Rooms: [0, 33, 57, 105].filter(step => size >= step).length,
    };
  });

const expectedMatches = (complexes, prefix, type, criteria) => {
  const passes = values =>
    Object.entries(criteria).every(
      ([name, { min = -Infinity, max = Infinity }]) =>
        values[name] !== null && values[name] >= min && values[name] <= max,
    );
  return complexes
    .filter(one => one.dongCode.startsWith(prefix) && one.type === type)
    .sort((a, b) => b.households - a.households || a.id - b.id)
    .flatMap(complex => {
      const facts = {
        AgeYears: complex.completionYear && 2026 - complex.completionYear,
        Households: complex.households,
        SchoolM: complex.nearestElementaryM,
      };
      const units = complex.units.filter(unit => passes({ ...facts, ...unit }));
      return units.length || passes(facts)
        ? [[complex.id, units.map(unit => unit.size)]]
        : [];
    });
};

const anyRange = (low, high, scale = value => value) => {
  const end = fc.noBias(fc.integer({ min: low, max: high })).map(scale);
  return fc.oneof(
    fc.record({ min: end }),
    fc.record({ max: end }),
    fc.record({ min: end, max: end }).filter(({ min, max }) => min <= max),
  );
};

const anyCriteria = fc
  .record({
    AreaPyeong: anyRange(50, 450, tenths => tenths / 10),
    PriceKrw: anyRange(1, 25, eok => eok * 1e8),
    AgeYears: anyRange(0, 45),
    Households: anyRange(0, 1200),
    JeonseRatio: anyRange(30, 90, pct => pct / 100),
    GapKrw: anyRange(-1, 12, eok => eok * 1e8),
    Rooms: anyRange(1, 4),
    SchoolM: anyRange(100, 700),
  })
  .chain(all => fc.subarray(Object.entries(all), { maxLength: 4 }))
  .map(Object.fromEntries);

test('Seoul', needsRealData, async t => {
  const server = await startTestServer(t);
  await loadPaths(
    server,
    readdirSync(referencePath('data/seoul'))
      .filter(name => !/^(assessed|map)-/.test(name))
      .map(name => referencePath(`data/seoul/${name}`)),
  );
  const complexes = await readEverything(server.db);
  complexes.forEach(one => Object.assign(one, { units: unitsOf(one) }));
  assert.ok(complexes.length > 5000);

  const anyPlace = fc
    .tuple(fc.noBias(fc.nat(complexes.length - 1)), fc.constantFrom(8, 5, 2))
    .map(([at, digits]) => {
      const { dongCode, type } = complexes[at];
      const prefix = dongCode.slice(0, digits);
      return { prefix, type, dongCode: prefix.padEnd(10, '0') };
    });
  const get = async (url, query) =>
    (await server.call(`GET ${url}`, { query })).body;

  await t.test('rankings equal a brute-force computation', () =>
    fc.assert(
      fc.asyncProperty(anyPlace, async ({ prefix, ...query }) => {
        const body = await get('/prices', query);
        const scores = (list, name) => list.map(one => one[name].toFixed(5));
        assert.deepEqual(
          [
            scores(body.nationwideHighest, 'priceKrw'),
            scores(body.topPrice, 'priceKrw'),
            scores(body.biggestRise, 'risePct'),
            scores(body.mostTrades, 'saleCount'),
            body.pricePerPyeongKrw,
          ],
          expectedRankings(complexes, prefix, query.type),
        );
      }),
      { seed: 7, numRuns: 30 },
    ),
  );

  await t.test('finder results equal a brute-force computation', async () => {
    let withSecondPage = 0;
    const agrees = async ({ prefix, ...query }, criteria) => {
      const expected = expectedMatches(complexes, prefix, query.type, criteria);
      for (const [name, range] of Object.entries(criteria)) {
        for (const [end, value] of Object.entries(range)) {
          query[end + name] = value;
        }
      }
      const { count, items, next } = await get('/finder', query);
      if (next) {
        withSecondPage += 1;
        items.push(...(await get('/finder', { ...query, cursor: next })).items);
      }
      assert.equal(count, expected.length);
      assert.deepEqual(
        items.map(one => [one.id, one.areaTypes.map(unit => unit.areaType)]),
        expected.slice(0, 40),
      );
    };
    await fc.assert(fc.asyncProperty(anyPlace, anyCriteria, agrees), {
      seed: 7,
      numRuns: 120,
    });
    assert.ok(withSecondPage > 30);
  });
});
