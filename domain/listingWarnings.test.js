import fc from 'fast-check';
import { oldestShownUpdate } from './discount.js';
import { listingWarnings } from './listingWarnings.js';

const TODAY = '2026-08-21';
const RISEN = {
  priceKrw: 600_000_000,
  lowKrw: 570_000_000,
  highKrw: 630_000_000,
};

const kindsFor = fields =>
  listingWarnings(
    {
      dealType: 'sale',
      priceKrw: 500_000_000,
      averageKrw: 500_000_000,
      updatedAt: '2026-08-21T00:00:00.000Z',
      ...fields,
    },
    { today: TODAY, office: {} },
  ).map(({ kind }) => kind);

test.each([
  [{ priceKrw: 550_000_000 }, []],
  [{ priceKrw: 550_000_001 }, ['farAbove']],
  [{ priceKrw: 400_000_000 }, []],
  [{ priceKrw: 399_999_999 }, ['suspiciouslyLow']],
  [{ priceKrw: 620_000_000, estimate: RISEN }, []],
  [{ priceKrw: 470_000_000, estimate: RISEN }, ['suspiciouslyLow']],
  [{ priceKrw: 670_000_000, estimate: { ...RISEN, highKrw: 680_000_000 } }, []],
  [
    {
      priceKrw: 600_000_000,
      averageKrw: 400_000_000,
      checkPrice: true,
      estimate: RISEN,
    },
    ['farAbove'],
  ],
  [{ averageKrw: null }, ['fewDeals']],
  [{ averageKrw: null, dealType: 'jeonse' }, []],
  [
    { lat: null, priceKrw: 1, hiddenByOperator: true },
    ['hiddenByOperator', 'suspiciouslyLow', 'noPosition'],
  ],
])('%j is warned of as %j', (fields, kinds) => {
  expect(kindsFor(fields)).toEqual(kinds);
});

test('a listing is called expired exactly when the map hides it', () => {
  const cutOff = Date.parse(oldestShownUpdate(TODAY));
  fc.assert(
    fc.property(fc.integer({ min: -200_000_000, max: 200_000_000 }), ms => {
      const updatedAt = new Date(cutOff + ms).toISOString();
      expect(kindsFor({ updatedAt })).toEqual([
        ms < 0 ? 'expired' : 'expiresSoon',
      ]);
    }),
    { seed: 1, examples: [[0], [-1]] },
  );
});
