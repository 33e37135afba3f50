import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { CHEONGUN, seedComplex, seedDong } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';

const SINGYO = { code: '1111010200', fullName: '서울특별시 종로구 신교동' };

const server = await startTestServer({ after });
const complex = await seedComplex(server);
await seedDong(server, SINGYO);
for (const [listings, fields] of [
  [0, { name: 'blank', dongCodes: [CHEONGUN.code, SINGYO.code] }],
  [5, { name: 'five', staffCount: 9, foundedYear: 2015 }],
  [12, { name: 'twelve', staffCount: 2, foundedYear: 2020 }],
  [5, { name: 'oldest', staffCount: 2, foundedYear: 1998 }],
  [0, { name: 'unverified', staffCount: 50, verified: false }],
  [1, { name: 'elsewhere', dongCodes: [SINGYO.code] }],
]) {
  const office = await seedOffice(server, fields);
  await seedListing(server, office, complex, { status: 'closed' });
  for (let posted = 0; posted < listings; posted += 1) {
    await seedListing(server, office, complex);
  }
}

// One office a page, so that every step goes through a cursor.
const ranked = async query => {
  const { body } = await server.call('GET /offices', {
    query: { dongCode: CHEONGUN.code, limit: 1, ...query },
  });
  const rest = body.next ? await ranked({ ...query, cursor: body.next }) : [];
  return [...body.items.map(office => office.name), ...rest];
};

for (const [sort, expected] of Object.entries({
  listings: ['twelve', 'five', 'oldest', 'blank'],
  staff: ['five', 'twelve', 'oldest', 'blank'],
  years: ['oldest', 'five', 'twelve', 'blank'],
})) {
  test(`ranks a dong's verified offices by ${sort}`, async () => {
    assert.deepEqual(await ranked({ sort }), expected);
  });
}

test('a district lists each of its offices once', async () => {
  assert.deepEqual(await ranked({ dongCode: '1111000000' }), [
    'twelve',
    'five',
    'oldest',
    'elsewhere',
    'blank',
  ]);
});

test('a province is too wide to rank', async () => {
  const { body } = await server.call('GET /offices?dongCode=1100000000');
  assert.deepEqual(Object.keys(body.fields), ['dongCode']);
});
