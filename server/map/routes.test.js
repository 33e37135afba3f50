import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { addDays } from '../../domain/dates.js';
import { refreshFigures } from '../figures/refreshFigures.js';
import { listingsChanged } from '../figures/storeFigures.js';
import { seedListing, seedTradedComplex } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { seedDeals } from '../testing/seedPlaces.js';
import { startTestServer, TODAY } from '../testing/testServer.js';

const M = 1_000_000;
const SEOUL = '126.8,37.4,127.2,37.7';

const start = async t => {
  const server = await startTestServer(t);
  const office = await seedOffice(server);
  const complex = await seedTradedComplex(server);
  const get = async (path, query) =>
    (
      await server.call(`GET /map/${path}`, {
        query: { bbox: SEOUL, ...query },
      })
    ).body;
  return {
    server,
    complex,
    get,
    post: async (fields, where = complex) =>
      (await seedListing(server, office, where, fields)).id,
    shown: async query =>
      (await get('listings', query)).items.map(item => item.id),
    change: (id, write) =>
      server.db.transaction().execute(async trx => {
        await write(trx).execute();
        await listingsChanged(trx, server.clock, [id]);
      }),
  };
};

test('lists bargains only, best first, and pages to the end', async t => {
  const { server, post, get } = await start(t);
  for (const priceKrw of [475 * M, 450 * M, 475 * M + 1, 400 * M, 450 * M]) {
    await post({ priceKrw, status: 'reserved' });
  }
  await post({ dealType: 'jeonse', priceKrw: 300 * M });
  await post({}, await seedTradedComplex(server, { lat: null, lng: null }));
  await post({}, await seedTradedComplex(server, { lat: 35.1, lng: 129 }));

  const first = await get('listings', { limit: 2 });
  const second = await get('listings', { limit: 2, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.discountPct),
    [20, 10, 10, 5],
  );
  assert.equal(second.next, null);
  const { complexName, lat, lng } = first.items[0];
  assert.deepEqual([complexName, lat, lng], ['한빛마을', 37.5665, 126.978]);
});

for (const [name, write] of Object.entries({
  deleted: trx => trx.deleteFrom('listings'),
  closed: trx => trx.updateTable('listings').set({ status: 'closed' }),
  hidden: trx => trx.updateTable('listings').set({ hiddenByOperator: 1 }),
  repriced: trx => trx.updateTable('listings').set({ priceKrw: 499 * M }),
  'no longer verified': trx => trx.updateTable('offices').set({ verified: 0 }),
})) {
  test(`a listing leaves the map once it is ${name}`, async t => {
    const { post, shown, get, change } = await start(t);
    const id = await post();
    assert.deepEqual(await shown(), [id]);
    await change(id, write);
    assert.deepEqual(await shown(), []);
    assert.equal((await get('pins')).total, 0);
  });
}

test('a listing leaves after 90 days, even before the daily refresh', async t => {
  const { server, post, shown } = await start(t);
  const id = await post();
  server.clock.moveTo(addDays(TODAY, 90));
  assert.deepEqual(await shown(), [id]);
  server.clock.moveTo(addDays(TODAY, 91));
  assert.deepEqual(await shown(), []);
});

test('new deals and a new position reach the map', async t => {
  const { server, complex, post, shown, get } = await start(t);
  await post({ priceKrw: 480 * M });
  assert.deepEqual(await shown(), []);
  await seedDeals(server, complex, [{ priceKrw: 900 * M }]);
  await refreshFigures(server);
  assert.equal((await get('pins')).items[0].pct, 20);

  await server.db.updateTable('complexes').set({ lat: 37.6 }).execute();
  await seedDeals(server, complex, [{ kind: 'jeonse', priceKrw: M }]);
  await refreshFigures(server);
  assert.equal((await get('pins')).items[0].lat, 37.6);
});

test(
  'a request is answered during a long catch-up, which then ends right',
  { timeout: 60_000 },
  async t => {
    const { server, post, get } = await start(t);
    await post();
    assert.equal((await get('pins')).total, 1);
    const { id, ...copy } = await server.db
      .selectFrom('listings')
      .selectAll()
      .executeTakeFirst();
    await server.db.transaction().execute(async trx => {
      const added = await trx
        .insertInto('listings')
        .values(Array(1200).fill(copy))
        .returning('id')
        .execute();
      await listingsChanged(trx, server.clock, [
        id,
        ...added.map(row => row.id),
      ]);
    });

    let { total } = await get('pins');
    assert.ok(total < 1201, 'The request waited for the whole backlog');
    while (total < 1201) {
      await nextTurn(undefined, { signal: t.signal });
      ({ total } = await get('pins'));
    }
    assert.equal(total, 1201);
  },
);

test('each filter narrows the list and the pins alike', async t => {
  const { server, post, shown, get } = await start(t);
  const plain = await post();
  const other = await post(
    { priceKrw: 400 * M, areaM2: 82, floor: 3, tenantInPlace: 1 },
    await seedTradedComplex(server, { type: 'villa' }),
  );
  for (const [query, expected] of [
    [{ type: 'villa' }, other],
    [{ minPriceKrw: 450 * M }, plain],
    [{ maxPriceKrw: 400 * M }, other],
    [{ minAreaM2: 84 }, plain],
    [{ maxAreaM2: 82 }, other],
    [{ minDiscountPct: 20 }, other],
    [{ noLowFloors: true }, plain],
    [{ noTenant: true }, plain],
  ]) {
    assert.deepEqual(await shown(query), [expected], JSON.stringify(query));
    assert.equal((await get('pins', query)).total, 1);
  }
});

test('neighbours share a cluster from afar and have a pin each from near', async t => {
  const { server, post, get } = await start(t);
  await post();
  await post({ priceKrw: 460 * M });
  await post(
    { priceKrw: 400 * M },
    await seedTradedComplex(server, { name: '이웃', lng: 126.985 }),
  );
  const pins = async query =>
    (await get('pins', query)).items.map(pin => [
      pin.pct,
      pin.count,
      pin.complexName ?? pin.bbox,
    ]);
  assert.deepEqual(await pins(), [
    [20, 3, [126.978, 37.5665, 126.985, 37.5665]],
  ]);
  assert.deepEqual(await pins({ bbox: '126.97,37.56,126.99,37.58' }), [
    [20, 1, '이웃'],
    [10, 2, '한빛마을'],
  ]);
  assert.equal((await get('pins', { bbox: '-400,-95,400,95' })).total, 3);
});

test('finds the nearest bargain from anywhere', async t => {
  const { server, post, get } = await start(t);
  await post();
  const inBusan = await post(
    {},
    await seedTradedComplex(server, { lat: 35.1, lng: 129 }),
  );
  const { items } = await get('nearest', { lat: 33.5, lng: 126.5, limit: 1 });
  assert.deepEqual(
    items.map(item => item.id),
    [inBusan],
  );
});

test('a bad box or cursor is refused by name', async t => {
  const { get } = await start(t);
  for (const bbox of [
    '',
    '1,2,3',
    'a,b,c,d',
    ',,,',
    '127,38,126,37',
    '37,126,38,127',
  ]) {
    assert.ok((await get('listings', { bbox })).fields.bbox, bbox);
  }
  assert.ok((await get('listings', { cursor: 'x' })).fields.cursor);
});
