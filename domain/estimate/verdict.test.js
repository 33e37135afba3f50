import { judgeListing } from './verdict.js';

const M = 1_000_000;

// The average is 500M, and the steps are in millions.
const judge = (askingKrw, { floor = 10, market = 0, forFloor = 0 } = {}) =>
  judgeListing(
    { priceKrw: askingKrw, floor },
    {
      priceKrw: (500 + market + forFloor) * M,
      walk: {
        averageKrw: 500 * M,
        marketKrw: market * M,
        floorKrw: forFloor * M,
      },
    },
  );

test.each([
  [475 * M, 'below'],
  [475 * M + 1, 'about'],
  [525 * M - 1, 'about'],
  [525 * M, 'above'],
])('%d against 500M is %s', (askingKrw, verdict) => {
  expect(judge(askingKrw).verdict).toBe(verdict);
});

test.each([
  ['a fall', { market: -45 }, { kind: 'market', pct: -9 }],
  ['a rise', { market: 30 }, { kind: 'market', pct: 6 }],
  [
    'the larger of two',
    { floor: 1, forFloor: -35, market: -15 },
    { kind: 'floor', floor: 1 },
  ],
  ['not a step under 2%', { market: 9 }, null],
  ['not a fall, where the home is still cheap', { market: -15 }, null],
])('the cause named for 450M is %s', (name, steps, cause) => {
  expect(judge(450 * M, steps).cause).toEqual(cause);
});
