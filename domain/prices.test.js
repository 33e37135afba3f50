import fc from 'fast-check';
import { addDays } from './dates.js';
import { areaTypeFigures, largestRise, rankingPeriods } from './prices.js';

const LAST_DAY = '2026-08-21';
const periods = rankingPeriods(LAST_DAY);

const anyDeals = fc.array(
  fc.record({
    kind: fc.constantFrom('sale', 'jeonse'),
    dealDate: fc
      .constantFrom(0, 60, 200, 400, 440)
      .map(days => addDays(LAST_DAY, -days)),
    areaCm2: fc.constantFrom(599_900, 849_200, 849_700),
    priceKrw: fc.integer({ min: 1, max: 100_000_000_000 }),
    renewal: fc.constantFrom(0, 1),
  }),
  { minLength: 30, maxLength: 60 },
);

const figuresOf = deals =>
  areaTypeFigures({ deals, olderAreas: [] }, periods.year);

test("a period from a month's end starts on a day that exists", () => {
  expect(rankingPeriods('2024-05-31')).toEqual({
    year: { from: '2023-05-31', to: '2024-05-31' },
    recent: { from: '2024-02-29', to: '2024-05-31' },
    yearBefore: { from: '2023-02-28', to: '2023-05-31' },
  });
});

test('the order of deals changes no figure', () => {
  fc.assert(
    fc.property(anyDeals, deals => {
      const reversed = [...deals].reverse();
      expect(figuresOf(reversed)).toEqual(figuresOf(deals));
      expect(largestRise(reversed, periods)).toEqual(
        largestRise(deals, periods),
      );
    }),
    { seed: 7 },
  );
});
