import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refreshFigures } from '../figures/refreshFigures.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { CHEONGUN, seedComplex, seedDeals } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer({ after });
const big = await seedComplex(server, {
  name: 'big',
  households: 1200,
  completionYear: 2016,
  nearestElementaryM: 300,
});
await seedDeals(server, big, [
  { areaM2: 59.9, priceKrw: 400e6 },
  { areaM2: 82.645, priceKrw: 900e6 },
  { areaM2: 82.645, priceKrw: 630e6, kind: 'jeonse' },
]);
const studio = await seedComplex(server, {
  name: 'studio',
  type: 'officetel',
  households: 500,
  dong: { code: '2635010500', fullName: '부산광역시 해운대구 우동' },
  lat: 35.16,
  lng: 129.16,
});
await seedDeals(server, studio, [
  { areaM2: 25, priceKrw: 100e6 },
  { areaM2: 25, priceKrw: 110e6, kind: 'jeonse' },
]);
await seedComplex(server, {
  name: 'untraded',
  dong: { code: '1111010200', fullName: '서울특별시 종로구 신교동' },
  completionYear: 1990,
  lat: null,
  lng: null,
});
await refreshFigures(server);

const find = async query => (await server.call('GET /finder', { query })).body;
const names = async query => (await find(query)).items.map(item => item.name);

const cases = {
  'no criteria': [{}, ['big', 'studio', 'untraded']],
  'a province': [{ dongCode: '2600000000' }, ['studio']],
  'a district': [{ dongCode: '1111000000' }, ['big', 'untraded']],
  'a dong': [{ dongCode: CHEONGUN.code }, ['big']],
  'a type': [{ type: 'officetel' }, ['studio']],
  'a map view': [{ bbox: '126,37,128,38' }, ['big']],
  'exactly 25 pyeong': [{ minAreaPyeong: 25, maxAreaPyeong: 25 }, ['big']],
  'just over 25 pyeong': [{ minAreaPyeong: 25.001 }, []],
  'a won over the price': [{ minPriceKrw: 900_000_001 }, []],
  'an age of at most 10': [{ maxAgeYears: 10 }, ['big']],
  'an age of at least 11': [{ minAgeYears: 11 }, ['untraded']],
  'known households': [{ maxHouseholds: 500 }, ['studio']],
  'exactly 70%': [{ minJeonseRatio: 0.7, maxJeonseRatio: 0.7 }, ['big']],
  'a negative gap': [{ maxGapKrw: -10e6 }, ['studio']],
  'one room': [{ maxRooms: 1 }, ['studio']],
  'a known school distance': [{ minSchoolM: 0 }, ['big']],
  'the size of one area type and the price of another': [
    { minAreaPyeong: 24, maxPriceKrw: 500e6 },
    [],
  ],
};
for (const [name, [query, expected]] of Object.entries(cases)) {
  test(`finds by ${name}`, async () => {
    assert.deepEqual(await names(query), expected);
    assert.equal((await find(query)).count, expected.length);
  });
}

test('a result lists only its matching area types', async () => {
  const { items } = await find({ minPriceKrw: 300e6, maxPriceKrw: 400e6 });
  assert.deepEqual(items[0].areaTypes, [
    {
      areaType: 59,
      areaM2: 59.9,
      priceKrw: 400e6,
      jeonseRatio: null,
      gapKrw: null,
      rooms: 3,
      roomsEstimated: true,
    },
  ]);
});

test('pages across districts', async () => {
  const first = await find({ limit: 2 });
  assert.equal(first.count, 3);
  assert.deepEqual(await names({ cursor: first.next }), ['untraded']);
});

test('room counts follow listings', async () => {
  const office = await seedOffice(server);
  const list = rooms => seedListing(server, office, big, { areaM2: 82, rooms });
  await list(4);
  assert.deepEqual(await names({ minRooms: 4 }), ['big']);

  const others = [await list(3), await list(3)];
  assert.deepEqual(await names({ minRooms: 4 }), []);

  for (const { id } of others) {
    await server.call(`DELETE /listings/${id}`, { token: office.agent.token });
  }
  const { items } = await find({ minRooms: 4 });
  assert.equal(items[0].areaTypes[0].roomsEstimated, false);
});

test('a reversed or unreadable range names its field', async () => {
  for (const query of [{ minRooms: 3, maxRooms: 2 }, { maxRooms: 'many' }]) {
    assert.deepEqual(Object.keys((await find(query)).fields), ['maxRooms']);
  }
});

test('a search by rooms counts listings past the first batch read at a start', async t => {
  const fresh = await startTestServer(t);
  const office = await seedOffice(fresh);
  for (let made = 0; made < 210; made += 1) {
    const complex = await seedComplex(fresh);
    await seedListing(fresh, office, complex, { rooms: 5 });
    if (made >= 208) {
      await seedDeals(fresh, complex, [{ priceKrw: 500e6 }]);
    }
  }
  await refreshFigures(fresh);
  const restarted = await startTestServer(t, { env: fresh.env });
  const { body } = await restarted.call('GET /finder?minRooms=5');
  await restarted.app.close();
  assert.equal(body.count, 2);
});
