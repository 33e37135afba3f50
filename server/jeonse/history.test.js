import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_SAVED_CHECKS } from '../../domain/jeonseForm.js';
import { seedAssessed, VILLA_KEY } from '../testing/seedAssessed.js';
import { seedUser } from '../testing/seedPeople.js';
import { startTestServer } from '../testing/testServer.js';

const INPUTS = { addressKey: VILLA_KEY, areaM2: 45, depositKrw: 260_000_000 };
const server = await startTestServer({ after });
const { call } = server;
await seedAssessed(server);

const save = ({ token }, fields, headers) =>
  call('POST /jeonse-checks', {
    token,
    headers,
    body: { ...INPUTS, ...fields },
  });
const list = async ({ token }, query) =>
  (await call('GET /jeonse-checks', { token, query })).body;

test("the server's figures are saved, whatever the client sends", async () => {
  const user = await seedUser(server);
  const { status, body } = await save(user, {
    risk: 'safe',
    assessedKrw: 900_000_000,
    userId: 'another',
  });
  assert.deepEqual(
    [status, body.risk, body.assessedKrw, body.userId, body.address],
    [201, 'danger', 200_000_000, user.id, '서울특별시 종로구 청운동 12-3'],
  );
  assert.deepEqual((await list(user)).items, [body]);
});

test('a preview, or an address with no price, saves nothing', async () => {
  const user = await seedUser(server);
  await call('POST /jeonse-checks/preview', { ...user, body: INPUTS });
  assert.equal((await save(user, { addressKey: 'nowhere' })).status, 404);
  assert.deepEqual((await list(user)).items, []);
  assert.equal((await save({})).status, 401);
});

test('history is paged newest first, and a retry adds nothing', async () => {
  const user = await seedUser(server);
  for (const depositKrw of [1, 2, 3, 3]) {
    await save(user, { depositKrw }, { 'idempotency-key': 'once' });
  }
  const first = await list(user, { limit: 2 });
  const second = await list(user, { limit: 2, cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map(check => check.depositKrw),
    [3, 2, 1],
  );
});

test('only its owner can read, recompute or delete a check', async () => {
  const [owner, other] = [await seedUser(server), await seedUser(server)];
  const url = `/jeonse-checks/${(await save(owner)).body.id}`;
  const body = { ...INPUTS, depositKrw: 180_000_000 };

  assert.deepEqual((await list(other)).items, []);
  assert.equal((await call(`GET ${url}`, other)).status, 404);
  assert.equal((await call(`PUT ${url}`, { ...other, body })).status, 404);
  assert.equal((await call(`DELETE ${url}`, other)).status, 404);
  assert.equal((await call(`GET ${url}`, owner)).body.risk, 'danger');

  await call(`PUT ${url}`, { ...owner, body });
  assert.equal((await call(`GET ${url}`, owner)).body.risk, 'safe');
  assert.equal((await call(`DELETE ${url}`, owner)).status, 204);
  assert.deepEqual((await list(owner)).items, []);
});

test('a full history refuses another check', async () => {
  const user = await seedUser(server);
  const row = { userId: user.id, resultJson: '{}', createdAt: user.createdAt };
  await server.db
    .insertInto('jeonseChecks')
    .values(Array(MAX_SAVED_CHECKS - 1).fill(row))
    .execute();
  assert.equal((await save(user)).status, 201);
  assert.equal((await save(user)).body.code, 'jeonse_check_limit');
});
