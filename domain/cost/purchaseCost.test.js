import fc from 'fast-check';
import { PROPERTY_TYPES } from '../fields.js';
import { ratesOn } from '../rates/rateTables.js';
import {
  changesAnswer,
  CLOSING_LINES,
  purchaseCost,
  TOTAL_LINES,
} from './purchaseCost.js';
import { regionStatus } from './regionStatus.js';

const rates = ratesOn('2026-11-01');
const FLAT = { priceKrw: 500e6, areaM2: 84, regulated: false, homesAfter: 1 };
const cost = (changes, on = rates) => purchaseCost({ ...FLAT, ...changes }, on);
const codes = (changes, line) =>
  cost(changes).reasons[line].map(({ code }) => code);

test('one home at 500M costs 9,150,000, and VAT adds a tenth of the fee', () => {
  expect(cost()).toMatchObject({ total: 9_150_000, cashNeeded: 510_059_000 });
  expect(cost({ vat: true }).total).toBe(9_350_000);
});

test.each([
  [1, true, 5e6, 500_000, 1e6],
  [2, false, 5e6, 500_000, 1e6],
  [2, true, 40e6, 2e6, 3e6],
  [3, false, 40e6, 2e6, 3e6],
  [3, true, 60e6, 2e6, 5e6],
  [4, false, 60e6, 2e6, 5e6],
  [9, true, 60e6, 2e6, 5e6],
])('taxes on home %d, regulated: %s', (homesAfter, regulated, ...taxes) => {
  const found = cost({ homesAfter, regulated, areaM2: 85.0001 });
  expect([found.acquisitionTax, found.educationTax, found.ruralTax]).toEqual(
    taxes,
  );
  expect(cost({ homesAfter, regulated, areaM2: 85 }).ruralTax).toBe(0);
});

test('an officetel has flat taxes, and no relief, bond table or loan limit', () => {
  const officetel = {
    type: 'officetel',
    firstTime: true,
    assessedKrw: 90e6,
    loanKrw: 450e6,
    regulated: true,
  };
  expect(cost({ ...officetel, areaM2: 85 })).toMatchObject({
    acquisitionTax: 20e6,
    educationTax: 2e6,
    ruralTax: 1e6,
    brokerageFee: 2.5e6,
    bondCost: 1.5e6,
    maxLoan: null,
    loanShortfall: 0,
  });
  expect(cost({ ...officetel, areaM2: 85.01 }).brokerageFee).toBe(4.5e6);
});

test('only a second home can be temporary', () => {
  const temporary = { regulated: true, temporaryTwoHomes: true };
  expect(cost({ ...temporary, homesAfter: 2 }).acquisitionTax).toBe(5e6);
  expect(cost({ ...temporary, homesAfter: 3 }).acquisitionTax).toBe(60e6);
});

test('an old home sold in time for the lender brings no surcharge', () => {
  expect(
    cost({ homesAfter: 2, regulated: true, sellingOldHome: true }),
  ).toMatchObject({ acquisitionTax: 5e6, maxLoan: 200e6 });
});

test('the cash at the loan limit pays the costs of that loan, not of the one asked for', () => {
  // 300M, 9,150,000, stamp 150,000, scrivener 759,000, bond 387,223, duty 75,000.
  expect(cost({ regulated: true, loanKrw: 400e6 }).cashAtLoanLimit).toBe(
    310_521_223,
  );
  expect(cost({ regulated: true, loanKrw: 200e6 }).cashAtLoanLimit).toBeNull();
});

test("a new discount rate does not move the tables' date", () => {
  const dates = { ...rates.dates, bondDiscount: '2026-10-30' };
  expect(purchaseCost(FLAT, { ...rates, dates }).tablesDate).toBe('2026-10-01');
});

test('reliefs do not stack, and over 85 m² a fifth returns as rural tax', () => {
  expect(
    cost({ priceKrw: 750e6, areaM2: 101, firstTime: true, childbirth: true }),
  ).toMatchObject({
    acquisitionTax: 10e6,
    educationTax: 1e6,
    ruralTax: 2.5e6,
  });
});

test('a relief that is claimed but not due says why', () => {
  expect(
    codes({ firstTime: true, priceKrw: 1300e6 }, 'acquisitionTax'),
  ).toEqual(['highRate', 'firstHomeTooDear']);
  expect(codes({ childbirth: true, homesAfter: 2 }, 'acquisitionTax')).toEqual([
    'lowRate',
    'childbirthRefused',
  ]);
  expect(cost({ firstTime: true }, ratesOn('2028-12-31')).taxRelief).toBe(2e6);
  expect(cost({ firstTime: true }, ratesOn('2029-01-01')).taxRelief).toBe(0);
});

test('an unknown region gets no exception that depends on the region', () => {
  expect(cost({ homesAfter: 3, assessedKrw: 180e6 })).toMatchObject({
    acquisitionTax: 40e6,
    bondFace: 4_140_000,
    maxLoan: 0,
  });
  expect(cost({ homesAfter: 3, assessedKrw: 100e6 }).acquisitionTax).toBe(5e6);
  expect(cost({ type: 'villa', areaM2: 50, firstTime: true })).toMatchObject({
    taxRelief: 2e6,
    maxLoan: 350e6,
  });
  expect(codes({}, 'maxLoan')).toContain('capitalAssumed');
});

test.each([
  [{}, 200e6, 350e6, 350e6],
  [{ firstTime: true }, 350e6, 350e6, 400e6],
  [{ homesAfter: 2 }, 0, 0, 300e6],
  [{ homesAfter: 2, temporaryTwoHomes: true }, 0, 0, 300e6],
  [{ homesAfter: 2, sellingOldHome: true }, 200e6, 350e6, 350e6],
  [{ homesAfter: 3, sellingOldHome: true }, 0, 0, 300e6],
  [{ priceKrw: 3000e6 }, 200e6, 200e6, 2100e6],
])('loan limits for %j', (buyer, ...limits) => {
  const zones = [
    { regulated: true },
    { capitalArea: true },
    { capitalArea: false },
  ];
  expect(zones.map(zone => cost({ ...buyer, ...zone }).maxLoan)).toEqual(
    limits,
  );
});

test('an agreed rate lowers the fee, and cannot raise it', () => {
  expect(cost({ agreedBrokeragePct: 0.29 }).brokerageFee).toBe(1_450_000);
  expect(cost({ agreedBrokeragePct: 0 }).brokerageFee).toBe(0);
  expect(cost({ agreedBrokeragePct: 0.9 }).brokerageFee).toBe(2e6);
  expect(codes({ agreedBrokeragePct: 0.9 }, 'brokerageFee')).toContain(
    'agreedOverCeiling',
  );
});

test('filing alone leaves the scrivener out', () => {
  expect(cost({ selfFiling: true }).cashNeeded).toBe(509_300_000);
});

test.each([
  ['depopulatingArea', { firstTime: true }, true],
  ['depopulatingArea', { firstTime: true, priceKrw: 150e6 }, false],
  ['depopulatingArea', { firstTime: true, childbirth: true }, false],
  ['redevelopmentZone', { homesAfter: 3, assessedKrw: 90e6 }, true],
  ['redevelopmentZone', { homesAfter: 3, assessedKrw: 300e6 }, false],
  ['redevelopmentZone', { assessedKrw: 90e6 }, false],
])('%s matters for %j: %s', (question, changes, matters) => {
  expect(changesAnswer(question, { ...FLAT, ...changes }, rates)).toBe(matters);
});

test.each([
  [{ priceKrw: 899_999_999 }, []],
  [{ priceKrw: 900e6 }, [{ code: 'brokerage', edgeKrw: 900e6, ratePct: 0.4 }]],
  [{ priceKrw: 960e6 }, []],
  [{ priceKrw: 201e6 }, []],
  [{ priceKrw: 910e6, type: 'officetel' }, []],
  [{ priceKrw: 1010e6 }, [{ code: 'stampDuty', gainKrw: 200_000 }]],
  [
    { priceKrw: 1210e6, firstTime: true },
    [{ code: 'brokerage' }, { code: 'relief', gainKrw: 2e6 }],
  ],
  [{ priceKrw: 2510e6 }, [{ code: 'loanCap', gainKrw: 200e6 }]],
])('thresholds near %j', (changes, thresholds) => {
  expect(cost(changes).thresholds).toMatchObject(thresholds);
});

test.each([
  ['종로', '1111010100', true, true, true],
  ['분당', '4113510300', true, false, true],
  ['경기 광주', '4161010100', false, false, true],
  ['인천 검단, a new district', '2829010100', false, true, true],
  ['광주 동구 before the merger', '2911010100', false, true, false],
  ['광주 동구 after it', '1221010100', false, true, false],
  ['목포, in the same province', '1211010100', false, false, false],
  ['군위, now in 대구', '2772025021', false, true, false],
  ['세종', '3611010100', false, false, false],
])('the status of %s', (name, code, regulated, metro, capitalArea) => {
  expect(regionStatus(code, rates)).toEqual({ regulated, metro, capitalArea });
});

test.each([
  ['1168010100', '2020-01-01', true],
  ['1111010100', '2025-10-15', false],
  ['1111010100', '2025-10-16', true],
  ['4159710200', '2026-06-30', false],
  ['4159710200', '2026-07-01', true],
])('%s on %s is regulated: %s', (code, day, regulated) => {
  expect(regionStatus(code, ratesOn(day)).regulated).toBe(regulated);
});

const amounts = fc
  .constantFrom(10n ** 4n, 10n ** 8n, 2n * 10n ** 9n, 10n ** 11n)
  .chain(max => fc.bigInt({ min: 1n, max }).map(Number));
const FLAGS = [
  'regulated',
  'vat',
  'firstTime',
  'childbirth',
  'temporaryTwoHomes',
  'sellingOldHome',
  'depopulatingArea',
  'redevelopmentZone',
  'selfFiling',
  'metro',
  'capitalArea',
];
const purchases = fc
  .record({
    priceKrw: amounts,
    loanKrw: amounts,
    assessedKrw: fc.option(amounts),
    areaM2: fc.double({ min: 10, max: 400, noNaN: true }),
    homesAfter: fc.integer({ min: 1, max: 5 }),
    type: fc.constantFrom(...PROPERTY_TYPES),
    agreedBrokeragePct: fc.option(fc.nat(300).map(count => count / 100)),
    ...Object.fromEntries(FLAGS.map(name => [name, fc.option(fc.boolean())])),
  })
  .map(given => ({ ...given, loanKrw: given.loanKrw % (given.priceKrw + 1) }));
const forAnyPurchase = check =>
  fc.assert(fc.property(purchases, check), { seed: 4, numRuns: 1000 });

test('lines are whole, never negative, explained, and add up', () => {
  forAnyPurchase(purchase => {
    const found = purchaseCost(purchase, rates);
    for (const line of [...TOTAL_LINES, ...CLOSING_LINES]) {
      expect(Number.isSafeInteger(found[line]) && found[line] >= 0).toBe(true);
      expect(found[line] === 0 || found.reasons[line].length > 0).toBe(true);
    }
    const taxes = found.acquisitionTax + found.educationTax + found.ruralTax;
    expect(taxes % 10).toBe(0);
    expect(found.total).toBe(
      taxes +
        found.brokerageFee +
        found.brokerageVat +
        found.bondCost +
        found.registration,
    );
    expect(found.cashNeeded + purchase.loanKrw - purchase.priceKrw).toBe(
      found.total +
        found.stampDuty +
        found.scrivenerFee +
        found.mortgageBondCost +
        found.loanStampDuty,
    );
  });
});

test('a dearer home never costs less to buy', () => {
  forAnyPurchase(purchase => {
    const dearer = {
      ...purchase,
      priceKrw: Math.ceil(purchase.priceKrw * 1.02),
    };
    expect(cost(dearer).total).toBeGreaterThanOrEqual(cost(purchase).total);
  });
});

test('leaving the region out never gives a rosier answer', () => {
  forAnyPurchase(purchase => {
    const known = cost(purchase);
    const unknown = cost({ ...purchase, metro: null, capitalArea: null });
    expect(unknown.cashNeeded).toBeGreaterThanOrEqual(known.cashNeeded);
    expect(unknown.loanShortfall).toBeGreaterThanOrEqual(known.loanShortfall);
  });
});
