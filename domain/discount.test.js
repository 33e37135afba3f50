import fc from 'fast-check';
import {
  comparablePeriod,
  comparableSales,
  discountOf,
  tallyOf,
} from './discount.js';

const sale = fields => ({
  kind: 'sale',
  areaCm2: 840_000,
  dealDate: '2026-05-01',
  priceKrw: 500_000_000,
  cancelled: 0,
  ...fields,
});
const threeSales = tallyOf([sale(), sale(), sale()]);

test.each([
  ['exactly 3 m² larger', { areaCm2: 870_000 }, 1],
  ['exactly 3 m² smaller', { areaCm2: 810_000 }, 1],
  ['just over 3 m² apart', { areaCm2: 870_001 }, 0],
  ['a year ago to the day', { dealDate: '2025-08-21' }, 1],
  ['a day earlier', { dealDate: '2025-08-20' }, 0],
  ['today', { dealDate: '2026-08-21' }, 1],
  ['tomorrow', { dealDate: '2026-08-22' }, 0],
  ['direct', { direct: 1 }, 1],
  ['cancelled', { cancelled: 1 }, 0],
  ['jeonse', { kind: 'jeonse' }, 0],
])('comparable sales: %s', (name, fields, count) => {
  expect(
    comparableSales([sale(fields)], 840_000, comparablePeriod('2026-08-21')),
  ).toHaveLength(count);
});

test('450M against an average of 500M is a bargain of 10%', () => {
  expect(discountOf(450_000_000, threeSales)).toEqual({
    averageKrw: 500_000_000,
    discountPct: 10,
    bargain: true,
    checkPrice: false,
  });
});

test('two sales give no discount', () => {
  expect(discountOf(1, tallyOf([sale(), sale()]))).toMatchObject({
    discountPct: null,
    bargain: false,
  });
});

test.each([
  [299_999_999, true],
  [300_000_000, false],
  [700_000_000, false],
  [700_000_001, true],
])('a price of %d needs checking: %s', (priceKrw, expected) => {
  expect(discountOf(priceKrw, threeSales).checkPrice).toBe(expected);
});

test('one won decides the 5% test, at any size', () => {
  fc.assert(
    fc.property(
      fc.bigInt(3n, 5000n),
      fc.bigInt(10n ** 9n, 10n ** 14n),
      (count, sum) => {
        const tally = { count: Number(count), sumKrw: Number(sum) };
        const dearest = Number((sum * 19n) / (count * 20n));
        expect(discountOf(dearest, tally).bargain).toBe(true);
        expect(discountOf(dearest + 1, tally).bargain).toBe(false);
      },
    ),
    { seed: 1 },
  );
});
