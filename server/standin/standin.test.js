import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedUser } from '../testing/seedPeople.js';
import { startTestServer } from '../testing/testServer.js';
import { startTestStandin } from '../testing/testStandin.js';

test('the stand-in answers as told on one path, then recovers', async t => {
  const standin = await startTestStandin(t);
  const { app } = standin;
  const { token, email } = await seedUser(standin);
  const account = () =>
    app.inject({
      url: '/account',
      headers: { authorization: `Bearer ${token}` },
    });
  const setFault = payload =>
    app.inject({ method: 'PUT', url: '/standin/fault', payload });

  for (const status of [401, 403, 500]) {
    await setFault({ path: '/account', status });
    assert.equal((await account()).statusCode, status);
    assert.equal((await app.inject('/health')).statusCode, 200);
  }
  assert.equal((await setFault({ status: 418 })).statusCode, 400);
  await setFault({});
  assert.equal((await account()).json().email, email);
});

test('a delayed call outlasts its time-out', async t => {
  const standin = await startTestStandin(t);
  const address = await standin.listen();
  standin.setFault({ delayMs: 60_000 });
  await assert.rejects(
    fetch(`${address}/health`, { signal: AbortSignal.timeout(300) }),
    { name: 'TimeoutError' },
  );
});

test('the real server has no fault control', async t => {
  const { call } = await startTestServer(t);
  assert.equal(
    (await call('PUT /standin/fault', { body: { status: 500 } })).status,
    404,
  );
});
