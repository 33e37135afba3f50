import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedUser } from '../testing/seedPeople.js';
import { CHEONGUN, seedDong } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';

const BIG = { name: 'Big', criteria: { households: { min: 500 } } };

const server = await startTestServer({ after });
await seedDong(server);

const newCaller = async () => {
  const { token } = await seedUser(server);
  return (route, body) => server.call(route, { token, body });
};

test('saves, renames, changes and deletes a filter', async () => {
  const call = await newCaller();
  const saved = await call('POST /filters', {
    name: ' Big ',
    criteria: { households: { min: 500, max: null }, rooms: {} },
    dongCode: CHEONGUN.code,
  });
  assert.equal(saved.status, 201);
  assert.deepEqual(saved.body, { ...saved.body, ...BIG });
  const url = `/filters/${saved.body.id}`;

  await call(`PUT ${url}`, { name: '대단지' });
  assert.deepEqual((await call('GET /filters')).body.items, [
    { ...saved.body, name: '대단지' },
  ]);
  const change = { criteria: { gapKrw: { max: 0 } }, dongCode: null };
  await call(`PUT ${url}`, change);
  assert.deepEqual((await call(`GET ${url}`)).body, {
    ...saved.body,
    ...change,
    name: '대단지',
  });

  assert.equal((await call(`DELETE ${url}`)).status, 204);
  assert.deepEqual((await call('GET /filters')).body.items, []);
});

test("another user's filter does not exist", async () => {
  const [owner, other] = [await newCaller(), await newCaller()];
  const { body } = await owner('POST /filters', BIG);
  for (const method of ['GET', 'PUT', 'DELETE']) {
    const reply = await other(`${method} /filters/${body.id}`, { name: 'x' });
    assert.equal(reply.status, 404);
  }
  assert.deepEqual((await other('GET /filters')).body.items, []);
  assert.deepEqual((await owner('GET /filters')).body.items, [body]);
});

test('of 25 simultaneous saves, 20 are kept', async () => {
  const call = await newCaller();
  const replies = await Promise.all(
    Array.from({ length: 25 }, () => call('POST /filters', BIG)),
  );
  const refused = replies.filter(({ body }) => body.code === 'filter_limit');
  const { items } = (await call('GET /filters')).body;
  assert.deepEqual([refused.length, items.length], [5, 20]);

  await call(`DELETE /filters/${items[0].id}`);
  assert.equal((await call('POST /filters', BIG)).status, 201);
});

test('bad input names its field', async () => {
  const call = await newCaller();
  for (const [field, change] of [
    ['name', { name: ' ' }],
    ['name', { name: '가'.repeat(31) }],
    ['criteria', { criteria: undefined }],
    ['criteria', { criteria: 'big' }],
    ['criteria', { criteria: { household: { min: 1 } } }],
    ['criteria.rooms', { criteria: { rooms: 3 } }],
    ['criteria.rooms', { criteria: { rooms: { from: 3 } } }],
    ['criteria.rooms.max', { criteria: { rooms: { min: 3, max: 2 } } }],
    ['criteria.jeonseRatio.min', { criteria: { jeonseRatio: { min: 70 } } }],
    ['dongCode', { dongCode: '11' }],
  ]) {
    const { body } = await call('POST /filters', { ...BIG, ...change });
    assert.deepEqual(Object.keys(body.fields ?? {}), [field]);
  }
});
