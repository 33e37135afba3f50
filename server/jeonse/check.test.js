import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedAssessed, VILLA_KEY } from '../testing/seedAssessed.js';
import { seedOperator } from '../testing/seedPeople.js';
import { seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const M = 1_000_000;
const server = await startTestServer({ after });
const { call } = server;
await seedAssessed(server, [
  {},
  { 호명: '1001', 전용면적: 73.98, 공시가격: 335 * M },
  { 호명: '202', 전용면적: 73.98, 공시가격: 335 * M },
  { 호명: 'B01', 전용면적: 73.98, 공시가격: 217 * M },
  { 호명: '301', 전용면적: 74.5, 공시가격: 150 * M },
  { 부번: 9, 단지명: '벽산' },
  { 부번: 9, 단지명: '건영', 단지코드: 2, 공시가격: 120 * M },
  { 법정동코드: '2611010100', 시도: '부산광역시', 공시가격: 900 * M },
]);

const preview = async fields =>
  (
    await call('POST /jeonse-checks/preview', {
      body: {
        addressKey: VILLA_KEY,
        areaM2: 45,
        depositKrw: 180 * M,
        ...fields,
      },
    })
  ).body;

const assertHas = (actual, expected) =>
  assert.deepEqual(actual, { ...actual, ...expected });

test('the assessed price is found by address and area', async () => {
  const query = { addressKey: VILLA_KEY, areaM2: 45 };
  const { body } = await call('GET /assessed-price', { query });
  assertHas(body, { ...query, priceKrw: 200 * M, year: 2026 });
});

test('with no price the answer is 404, with the areas the address has', async () => {
  for (const [addressKey, areas] of [
    ['seoul-mapo-123', []],
    ['1111010100-12', []],
    [VILLA_KEY, [45, 73.98, 74.5]],
  ]) {
    const query = { addressKey, areaM2: 46.01 };
    const { status, body } = await call('GET /assessed-price', { query });
    assert.equal(status, 404);
    assertHas(body, { message: 'No assessed price for this address', areas });
    assert.deepEqual(await preview(query), body);
  }
});

test('the house next door is never the answer to a full address', async () => {
  const { body } = await call('GET /addresses', {
    query: { q: '서울특별시 종로구 청운동 12' },
  });
  assert.deepEqual(body.items, []);
  assert.equal(body.similar[0].addressKey, VILLA_KEY);
});

test('three inputs give a level, and leave the guarantee open', async () => {
  assertHas(await preview(), {
    assessedKrw: 200 * M,
    limitKrw: 252 * M,
    risk: 'safe',
    guarantee: 'unknown',
    seniorClaimsKrw: null,
  });
  assertHas(await preview({ seniorClaimsKrw: 0 }), { guarantee: 'possible' });
  assertHas(await preview({ illegalBuilding: true }), { risk: 'danger' });
  assertHas(await preview({ depositKrw: 201_600_000 }), { ratio: 0.8 });
});

test('the cheapest unit answers until one is chosen', async () => {
  const home = { areaM2: 73.98, depositKrw: 300 * M };
  assertHas(await preview(home), {
    assessedKrw: 217 * M,
    highestAssessedKrw: 335 * M,
    risk: 'danger',
    levelDependsOnUnit: true,
  });
  assertHas(await preview({ areaM2: 74 }), { assessedKrw: 150 * M });

  const { body } = await call('GET /assessed-price/units', {
    query: { addressKey: VILLA_KEY, areaM2: 73.98 },
  });
  assert.deepEqual(
    body.items.map(unit => unit.door),
    ['202', '1001', 'B01'],
  );
  const [{ unitKey }] = body.items;
  assertHas(await preview({ ...home, unitKey }), { risk: 'safe' });
  assert.match((await preview({ unitKey })).fields.unitKey, /no such unit/);
});

test('of two buildings on a lot the cheaper answers, under neither name', async () => {
  const addressKey = '1111010100-12-9';
  assertHas(await preview({ addressKey }), {
    buildingName: '',
    risk: 'danger',
  });
  assertHas(await preview({ addressKey, unitKey: '벽산//201' }), {
    buildingName: '벽산',
    risk: 'safe',
  });
});

test('one won past either mark moves the level up', async () => {
  for (const [depositKrw, risk] of [
    [201_600_000, 'safe'],
    [201_600_001, 'caution'],
    [252_000_000, 'caution'],
    [252_000_001, 'danger'],
  ]) {
    assertHas(await preview({ depositKrw }), { risk });
  }
});

test('the ceiling follows the address', async () => {
  assertHas(
    await preview({ addressKey: '2611010100-12-3', depositKrw: 550 * M }),
    { risk: 'safe', refusals: ['overCeiling'], ceilingKrw: 500 * M },
  );
});

test('bad input is refused by field', async () => {
  const { fields } = await preview({
    areaM2: 9,
    depositKrw: 0,
    seniorClaimsKrw: 'some',
  });
  assert.deepEqual(Object.keys(fields).sort(), [
    'areaM2',
    'depositKrw',
    'seniorClaimsKrw',
  ]);
});

test('a deposit that reaches a recent sale of its size is pointed out', async () => {
  const villa = await seedComplex(server, { type: 'villa', lot: '12-3' });
  await seedDeals(server, villa, [
    { areaM2: 48, priceKrw: 190 * M, dealDate: '2026-01-05' },
    { areaM2: 30, priceKrw: 100 * M },
    { areaM2: 45, priceKrw: 110 * M, cancelled: 1 },
    { areaM2: 45, priceKrw: 120 * M, dealDate: '2024-08-20' },
    { areaM2: 45, priceKrw: 130 * M, kind: 'jeonse' },
  ]);
  const nextDoor = await seedComplex(server, { type: 'villa', lot: '12-30' });
  await seedDeals(server, nextDoor, [{ areaM2: 45, priceKrw: 140 * M }]);

  const under = await preview({ depositKrw: 190 * M - 1 });
  const prices = deals => deals.map(deal => deal.priceKrw / M);
  assert.deepEqual(prices(under.recentSales), [190, 100]);
  assert.deepEqual(prices(under.recentJeonse), [130]);
  assert.equal(under.saleAtOrBelowDeposit, null);
  const level = await preview({ depositKrw: 190 * M });
  assert.equal(level.saleAtOrBelowDeposit.dealDate, '2026-01-05');
});

test("an operator's new table applies from its date", async t => {
  t.after(() => server.clock.moveTo(TODAY));
  const effectiveFrom = '2027-03-01';
  const { standard } = await preview();
  await call('POST /operator/rate-tables/guarantee', {
    ...(await seedOperator(server)),
    body: { effectiveFrom, values: { ...standard, coverPct: 80 } },
  });
  assertHas(await preview(), { limitKrw: 252 * M });
  server.clock.moveTo(effectiveFrom);
  assertHas(await preview(), {
    limitKrw: 224 * M,
    afterCut: null,
    standard: { ...standard, coverPct: 80, effectiveFrom },
  });
});
