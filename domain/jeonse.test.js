import fc from 'fast-check';
import { assessAfterCut, assessJeonse, DEFECTS, ratioText } from './jeonse.js';
import { answersKept, jeonseCheckForm } from './jeonseForm.js';
import { guarantee as standard } from './jeonseTable.js';
import { matchingArea } from './jeonseUnits.js';

const TABLE = standard.editions[0].values;
const M = 1_000_000;
const LEVELS = ['safe', 'caution', 'danger'];
const HOME = { assessedKrw: 200 * M, capitalArea: true };
const assess = facts => assessJeonse({ ...HOME, ...facts }, TABLE);

test.each([
  [201_600_000, 'safe', '0.80'],
  [201_600_001, 'caution', '0.81'],
  [252_000_000, 'caution', '1.00'],
  [252_000_001, 'danger', '1.01'],
  [260_000_000, 'danger', '1.03'],
])('%i on 200M is %s and reads %s', (depositKrw, risk, text) => {
  const result = assess({ depositKrw });
  expect([result.risk, ratioText(result.ratio)]).toEqual([risk, text]);
});

test.each([
  [undefined, 'unknown'],
  [null, 'unknown'],
  [0, 'possible'],
  [151_200_000, 'possible'],
  [151_200_001, 'refused'],
])('claims of %s leave the guarantee %s', (seniorClaimsKrw, guarantee) => {
  expect(assess({ depositKrw: 10 * M, seniorClaimsKrw })).toMatchObject({
    risk: 'safe',
    guarantee,
  });
});

test.each([
  [true, 700 * M],
  [false, 500 * M],
])('capital area %s: the ceiling is %i', (capitalArea, ceiling) => {
  const home = { assessedKrw: 2000 * M, capitalArea };
  expect(assess({ ...home, depositKrw: ceiling }).refusals).toEqual([]);
  expect(assess({ ...home, depositKrw: ceiling + 1 })).toMatchObject({
    risk: 'safe',
    guarantee: 'refused',
    refusals: ['overCeiling'],
    maxSafeDepositKrw: ceiling,
  });
});

test.each(DEFECTS)('%s is danger at any deposit', defect => {
  expect(assess({ depositKrw: 1, [defect]: true })).toMatchObject({
    risk: 'danger',
    refusals: [defect],
    maxSafeDepositKrw: 0,
    maxGuaranteedDepositKrw: 0,
  });
});

test('the announced cut is shown only while it is pending', () => {
  const facts = { ...HOME, depositKrw: 230 * M };
  expect(assessAfterCut(facts, TABLE)).toMatchObject({
    limitKrw: 224 * M,
    risk: 'danger',
  });
  expect(assessAfterCut(facts, { ...TABLE, coverPct: 80 })).toBeNull();
});

test('a blank claims field stays unknown', () => {
  const typed = { addressKey: 'a', areaM2: '45', depositKrw: 1 };
  expect(
    jeonseCheckForm.validateSync({ ...typed, seniorClaimsKrw: '' }),
  ).toEqual({ ...typed, areaM2: 45 });
});

test('a changed area keeps only the bad news, and a changed address nothing', () => {
  const home = { addressKey: 'a', areaM2: 45 };
  const earlier = {
    ...home,
    unitKey: '//201',
    seniorClaimsKrw: 0,
    titleEncumbered: false,
    illegalBuilding: true,
  };
  expect(answersKept(earlier, home)).toMatchObject(earlier);
  expect(answersKept(earlier, { ...home, areaM2: 46 })).toEqual({
    seniorClaimsKrw: null,
    titleEncumbered: null,
    illegalBuilding: true,
    nonResidential: null,
  });
  expect(answersKept(earlier, { ...home, addressKey: 'b' })).toEqual({});
});

test('a factor typed for a percentage is refused', () => {
  expect(standard.schema.isValidSync(TABLE)).toBe(true);
  expect(standard.schema.isValidSync({ ...TABLE, coverPct: 1 })).toBe(false);
});

test.each([
  [450_000, [450_000, 450_100]],
  [440_000, [450_000]],
  [439_999, []],
])('an area of %i cm² means %j', (areaCm2, expected) => {
  const units = [450_000, 450_100, 450_101].map(area => ({ areaCm2: area }));
  expect(matchingArea(units, areaCm2).map(unit => unit.areaCm2)).toEqual(
    expected,
  );
});

describe('for any home', () => {
  const won = fc.integer({ min: 1, max: 1000 * M });
  const anyFacts = fc.record({
    assessedKrw: won,
    depositKrw: won,
    seniorClaimsKrw: fc.nat(300 * M),
    capitalArea: fc.boolean(),
  });
  const holds = check =>
    fc.assert(fc.property(anyFacts, won, check), { seed: 3, numRuns: 500 });
  const level = facts => LEVELS.indexOf(assess(facts).risk);

  test('more debt or a lower price never looks safer', () =>
    holds((facts, more) => {
      const raised = name => level({ ...facts, [name]: facts[name] + more });
      expect(raised('depositKrw')).toBeGreaterThanOrEqual(level(facts));
      expect(raised('seniorClaimsKrw')).toBeGreaterThanOrEqual(level(facts));
      expect(raised('assessedKrw')).toBeLessThanOrEqual(level(facts));
    }));

  test.each([
    ['maxGuaranteedDepositKrw', ['safe', 'caution']],
    ['maxSafeDepositKrw', ['safe']],
  ])('%s passes, and one won more does not', (name, levels) =>
    holds(facts => {
      const passes = depositKrw => {
        const { risk, guarantee } = assess({ ...facts, depositKrw });
        return guarantee === 'possible' && levels.includes(risk);
      };
      const largest = assess(facts)[name];
      expect(largest === 0 || passes(largest)).toBe(true);
      expect(passes(largest + 1)).toBe(false);
    }),
  );
});
