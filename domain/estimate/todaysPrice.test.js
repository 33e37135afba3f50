import fc from 'fast-check';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { addDays } from '../dates.js';
import { comparablePeriod } from '../discount.js';
import { predictMonth, scoreOf } from './backtest.js';
import { addEvidence, noEvidence } from './evidence.js';
import { fitProvince } from './market.js';
import { pricerFor } from './todaysPrice.js';

const M = 1_000_000;
const TODAY = '2026-08-01';
const HOME = { areaCm2: 840_000, floor: 10 };

const sale = (daysAgo, priceKrw, fields) => ({
  kind: 'sale',
  dealDate: addDays(TODAY, -daysAgo),
  priceKrw: Math.round(priceKrw),
  ...HOME,
  ...fields,
});
const times = (length, make) => Array.from({ length }, (_, at) => make(at));

// The sales of 40 complexes, from a year ago to a month ahead. HOME is worth
// 500M today in each, and a first floor 9% less. Prices stray by up to 4%.
const inventMarket = monthlyMove => {
  const generator = xoroshiro128plus(7);
  const roll = (min, max) => unsafeUniformIntDistribution(min, max, generator);
  return times(40, () =>
    times(40, () => {
      const daysAgo = roll(-30, 365);
      const floor = roll(1, 15);
      const move = Math.exp(
        roll(-40, 40) / 1000 - (monthlyMove * daysAgo) / 30.5,
      );
      return sale(daysAgo, (floor === 1 ? 455 : 500) * M * move, { floor });
    }),
  );
};
const past = sales => sales.filter(({ dealDate }) => dealDate < TODAY);
const inJongno = sales => ({
  type: 'apartment',
  regionName: '서울특별시 종로구 청운동',
  sales,
});
const fit = (...districts) =>
  fitProvince(
    districts.map(complexes => {
      const evidence = noEvidence(TODAY);
      complexes.forEach(sales => addEvidence(evidence, { sales: past(sales) }));
      return evidence;
    }),
  );

const [FLAT] = fit(inventMarket(0));
const price = (sales, { model = FLAT, today = TODAY, ...home } = {}) =>
  pricerFor(
    model,
    { sales: past(sales) },
    comparablePeriod(today),
  )({ ...HOME, ...home }, today);
const errorOf = (estimate, millions) =>
  Math.abs(estimate.priceKrw / (millions * M) - 1);

const STEADY = times(6, at => sale(20 + 40 * at, (at % 2 ? 495 : 505) * M));

test.each([0.015, 0, -0.02])(
  'it learns the floor and a market that moves %d a month',
  monthlyMove => {
    const market = inventMarket(monthlyMove);
    const [model] = fit(market);
    const [usual, first] = [10, 1].map(floor =>
      price(market[0], { model, floor }),
    );
    expect(errorOf(usual, 500)).toBeLessThan(0.02);
    expect(errorOf(first, 455)).toBeLessThan(0.02);
    expect(first.walk.floorKrw).toBeLessThan(-35 * M);
    expect(usual.walk.marketKrw / (500 * M)).toBeCloseTo(6 * monthlyMove, 1);

    const { estimate } = scoreOf(predictMonth(market.map(inJongno), TODAY));
    expect(estimate.medianErrorPct).toBeLessThan(2.6);
    expect(estimate.declinedPct).toBe(0);
  },
);

test('a district with three old sales follows its province', () => {
  const old = [180, 183, 186].map(daysAgo => sale(daysAgo, 564 * M));
  const [, model] = fit(inventMarket(-0.02), [old]);
  expect(errorOf(price(old, { model }), 500)).toBeLessThan(0.03);
});

test.each([
  ['a price with a digit too many', [sale(1, 5000 * M)]],
  ['a latest sale 15% under the rest', [sale(1, 425 * M)]],
  [
    'more cheap direct deals than brokered ones',
    times(8, at => sale(1 + at, 400 * M, { direct: 1 })),
  ],
  ['60 homes sold on one day', times(60, () => sale(3, 400 * M))],
])('%s moves it by 2%% at most', (name, odd) => {
  const { priceKrw } = price([...STEADY, ...odd]);
  expect(Math.abs(priceKrw - 500 * M)).toBeLessThanOrEqual(10 * M);
});

test('nor do such sales move the estimates of other complexes', () => {
  const odd = [
    ...STEADY,
    sale(1, 50 * M),
    ...times(300, () => sale(3, 400 * M)),
    ...times(15, at => sale(4 + at, 400 * M, { direct: 1 })),
  ];
  const [model] = fit([...inventMarket(0), odd]);
  expect(
    errorOf(price(STEADY, { model }), price(STEADY).priceKrw / M),
  ).toBeLessThan(0.005);
});

test.each([
  ['two sales', STEADY.slice(4), {}],
  ['sales of another size', STEADY, { areaCm2: 590_000 }],
  ['direct deals alone', STEADY.map(each => ({ ...each, direct: 1 })), {}],
  ['one block deal', times(30, () => sale(9, 500 * M)), {}],
  ['sales that disagree', [300, 500, 800].map(m => sale(m / 10, m * M)), {}],
  ['data that ended over 6 months ago', STEADY, { today: '2027-02-01' }],
  ['a market not yet fitted', STEADY, { model: null }],
])('there is no estimate from %s', (name, sales, options) => {
  expect(price(sales, options)).toBeNull();
});

const anySales = daysAgo =>
  fc.array(
    fc
      .tuple(
        fc.integer(daysAgo),
        fc.oneof(
          { weight: 12, arbitrary: fc.integer({ min: 45_000, max: 55_000 }) },
          { weight: 1, arbitrary: fc.integer({ min: 1, max: 10_000_000 }) },
        ),
        fc.record({
          areaCm2: fc.constantFrom(590_000, 840_000, 849_700, 865_000),
          floor: fc.option(fc.integer({ min: -2, max: 70 })),
          direct: fc.constantFrom(0, 0, 0, 1),
        }),
      )
      .map(([days, man, fields]) => sale(days, man * 10_000, fields)),
    { maxLength: 30, size: 'max' },
  );

test('any estimate lies in its range, ends its walk, and ignores the order of the sales', () => {
  fc.assert(
    fc.property(anySales({ min: 1, max: 365 }), sales => {
      const [estimate, reordered] = [sales, [...sales].reverse()].map(each =>
        price(each, { model: fit([each])[0] }),
      );
      expect(reordered).toEqual(estimate);
      fc.pre(estimate !== null);
      const { lowKrw, priceKrw, highKrw, walk } = estimate;
      expect(lowKrw > 0 && lowKrw < priceKrw && priceKrw < highKrw).toBe(true);
      expect(Object.values(walk).every(Number.isSafeInteger)).toBe(true);
      expect(Object.values(walk).reduce((a, b) => a + b)).toBe(priceKrw);
    }),
    { seed: 5, numRuns: 40 },
  );
});

test('no deal on or after the cut-off changes a prediction', () => {
  const known = inventMarket(0.01).slice(0, 4).map(past);
  const predict = (later, ownPriceKrw) => {
    const target = sale(-20, ownPriceKrw);
    const complexes = [
      [...known[0], ...later, target],
      ...known.slice(1).map(sales => [...sales, ...later]),
      later,
    ];
    const { tally, estimate } = predictMonth(
      complexes.map(inJongno),
      TODAY,
    ).find(prediction => prediction.sale === target);
    return { tally, estimate };
  };
  const alone = predict([], 500 * M);

  fc.assert(
    fc.property(anySales({ min: -60, max: 0 }), later => {
      expect(predict([sale(0, 540 * M), ...later], 900 * M)).toEqual(alone);
    }),
    { seed: 5, numRuns: 25 },
  );
  expect(predict([sale(1, 540 * M)], 500 * M).estimate).not.toEqual(
    alone.estimate,
  );
});

test("where the estimate declines, the average's error and flag count against it", () => {
  const tally = { count: 3, sumKrw: 1650 * M };
  const estimate = { priceKrw: 505 * M, lowKrw: 501 * M, highKrw: 520 * M };
  const score = scoreOf(
    [estimate, null, null].map(each => ({
      sale: sale(0, 500 * M),
      tally,
      estimate: each,
    })),
  );
  expect(score.estimate).toEqual({
    medianErrorPct: 10,
    flaggedPct: 66.67,
    rangeCoveragePct: 0,
    declinedPct: 66.67,
  });
});
