import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';
import { startTestServer } from './testing/testServer.js';

test('the root leads to the app, and an unknown route is a plain 404', async t => {
  const { call } = await startTestServer(t);
  assert.equal((await call('GET /')).headers.location, '/app/');
  const { status, body } = await call('GET /nothing');
  assert.equal(status, 404);
  assert.deepEqual(body, { code: 'not_found', message: 'Route not found' });
});

const statusesFrom = async (call, clients) => {
  const statuses = [];
  for (const client of clients) {
    statuses.push(
      (await call('GET /health', { headers: { 'x-forwarded-for': client } }))
        .status,
    );
  }
  return statuses;
};

test('a client cannot pass the rate limit by naming another address', async t => {
  const { call } = await startTestServer(t, { env: { RATE_LIMIT: '1' } });
  assert.deepEqual(
    await statusesFrom(call, ['192.0.2.1', '192.0.2.2']),
    [200, 429],
  );
});

test('behind a trusted proxy each client has a limit of its own', async t => {
  const { call } = await startTestServer(t, {
    env: { RATE_LIMIT: '1', TRUST_PROXY: '127.0.0.1' },
  });
  assert.deepEqual(
    await statusesFrom(call, ['192.0.2.1', '192.0.2.2', '192.0.2.1']),
    [200, 200, 429],
  );
});

test('a wrong setting is refused by name', () => {
  assert.throws(() => readSettings({ TODAY: '2026-02-30' }), /Setting TODAY/);
  assert.throws(
    () => readSettings({ MAPBOX_TOKEN: 'sk.secret' }),
    /public token/,
  );
});
