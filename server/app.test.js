import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';
import { outcome } from './testing/seedMarket.js';
import { seedUser } from './testing/seedPeople.js';
import { startTestServer } from './testing/testServer.js';

test('the root leads to the app, and an unknown route is a plain 404', async t => {
  const { call } = await startTestServer(t);
  assert.equal((await call('GET /')).headers.location, '/app/');
  const { status, body } = await call('GET /nothing');
  assert.equal(status, 404);
  assert.deepEqual(body, { code: 'not_found', message: 'Route not found' });
});

test('a body is refused if it is broken or too large, and not for being empty', async t => {
  const server = await startTestServer(t);
  const { token } = await seedUser(server);
  const signOut = body =>
    outcome(
      server.call('POST /auth/signout', {
        token,
        body,
        headers: { 'content-type': 'application/json' },
      }),
    );
  assert.equal(await signOut('{'), '400 bad_request');
  assert.equal(await signOut(`"${'a'.repeat(70_000)}"`), '413 too_large');
  assert.equal(await signOut(''), '204');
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
