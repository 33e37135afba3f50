import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshFigures } from '../figures/refreshFigures.js';
import { CHEONGUN, seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const SINGYO = { code: '1111010200', fullName: '서울특별시 종로구 신교동' };
const YEOKSAM = { code: '1168010100', fullName: '서울특별시 강남구 역삼동' };
const UDONG = { code: '2635010500', fullName: '부산광역시 해운대구 우동' };

const sale = (dealDate, millions, fields) => ({
  dealDate,
  priceKrw: millions * 1e6,
  ...fields,
});
const names = entries => entries.map(entry => entry.complexName);

const start = async t => {
  const server = await startTestServer(t);
  const add = async (name, deals, fields) => {
    const complex = await seedComplex(server, { name, ...fields });
    await seedDeals(server, complex, deals);
    return complex;
  };
  const prices = async (query = { dongCode: CHEONGUN.code }) => {
    await refreshFigures(server);
    return (await server.call('GET /prices', { query })).body;
  };
  return { server, add, prices };
};

test('ranks the top deal of each complex at every level', async t => {
  const { add, prices } = await start(t);
  await add('청운', [sale(TODAY, 500), sale('2026-01-05', 600, { floor: 7 })]);
  await add('신교', [sale(TODAY, 700)], { dong: SINGYO });
  await add('역삼', [sale(TODAY, 800)], { dong: YEOKSAM });
  await add('우동', [sale(TODAY, 900)], { dong: UDONG });

  const dong = await prices();
  assert.deepEqual(
    dong.topPrice.map(deal => [deal.priceKrw, deal.floor, deal.dealDate]),
    [[600e6, 7, '2026-01-05']],
  );
  assert.equal(dong.pricePerPyeongKrw, 21_645_119);
  const everywhere = ['우동', '역삼', '신교', '청운'];
  assert.deepEqual(names(dong.nationwideHighest), everywhere);
  for (const [query, expected] of [
    [{ dongCode: '1111000000' }, everywhere.slice(2)],
    [{ dongCode: '1100000000' }, everywhere.slice(1)],
    [{}, everywhere],
  ]) {
    assert.deepEqual(names((await prices(query)).topPrice), expected);
  }
});

test('cancelled, jeonse, old and future deals count nowhere', async t => {
  const { add, prices } = await start(t);
  await add('청운', [
    sale(TODAY, 400),
    sale('2026-05-21', 400, { direct: 1 }),
    sale('2026-05-20', 400),
    sale('2025-08-21', 500),
    sale('2025-08-20', 900),
    sale('2026-08-22', 900),
    sale(TODAY, 900, { cancelled: 1 }),
    sale(TODAY, 900, { kind: 'jeonse' }),
  ]);
  const { topPrice, mostTrades, saleCount } = await prices();
  assert.deepEqual(
    [topPrice[0].priceKrw, mostTrades[0].saleCount, saleCount],
    [500e6, 2, 4],
  );
  assert.equal(mostTrades[0].directCount, 1);
});

test('a rise needs two sales of one area type in each period', async t => {
  const { add, prices } = await start(t);
  const now = [sale(TODAY, 600), sale('2026-05-21', 600, { areaM2: 84.97 })];
  const then = [sale('2025-05-21', 490), sale('2025-08-21', 510)];
  await add('rose', [...now, ...then]);
  await add('thin', [...now, then[0], sale('2025-08-22', 100)]);
  await add('sizes', [...now, ...then.map(one => ({ ...one, areaM2: 83.99 }))]);
  await add('fell', [...then, sale(TODAY, 400), sale(TODAY, 400)]);

  const { biggestRise, periods } = await prices();
  assert.deepEqual(
    biggestRise.map(rise => [rise.complexName, rise.areaType, rise.risePct]),
    [['rose', 84, 20]],
  );
  assert.deepEqual(periods.biggestRise, {
    from: '2026-05-21',
    to: TODAY,
    against: { from: '2025-05-21', to: '2025-08-21' },
  });
});

test("periods end on a type's last sale in the province, and follow it", async t => {
  const { add, prices } = await start(t);
  const officetels = { dongCode: CHEONGUN.code, type: 'officetel' };
  await add('flat', [sale(TODAY, 500)]);
  await add('studio', [sale('2026-01-31', 200)], { type: 'officetel' });
  await add('busan', [sale(TODAY, 100)], { type: 'officetel', dong: UDONG });

  const before = await prices(officetels);
  assert.deepEqual(names(before.mostTrades), ['studio']);
  assert.deepEqual(before.periods.mostTrades, {
    from: '2025-10-31',
    to: '2026-01-31',
  });
  assert.deepEqual(before.periods.nationwideHighest, {
    from: '2025-01-31',
    to: TODAY,
  });
  assert.deepEqual(names((await prices()).topPrice), ['flat', 'studio']);

  await add('newer', [sale(TODAY, 300)], { type: 'officetel', dong: YEOKSAM });
  assert.deepEqual((await prices(officetels)).mostTrades, []);
});

test('a complex that moves leaves its former district', async t => {
  const { server, add, prices } = await start(t);
  const complex = await add('moved', [sale(TODAY, 500)]);
  await add('역삼', [sale(TODAY, 400)], { dong: YEOKSAM });
  assert.deepEqual(names((await prices()).topPrice), ['moved']);

  await server.db
    .updateTable('complexes')
    .set({ dongCode: YEOKSAM.code })
    .where('id', '=', complex.id)
    .execute();
  await seedDeals(server, complex, [sale(TODAY, 500)]);
  const after = await prices();
  assert.deepEqual([after.topPrice, after.pricePerPyeongKrw], [[], null]);
  assert.deepEqual(names(after.nationwideHighest), ['moved', '역삼']);
  assert.equal((await server.call('GET /finder')).body.count, 2);
});

test('an unknown or malformed region is refused', async t => {
  const { call } = await startTestServer(t);
  assert.equal((await call('GET /prices?dongCode=9999999900')).status, 404);
  assert.equal((await call('GET /prices?dongCode=11')).status, 400);
  assert.deepEqual((await call('GET /prices')).body.nationwideHighest, []);
});
