import { setOperatorPassword } from '../accounts/operatorPassword.js';
import { buildApp } from '../app.js';
import { createClock } from '../clock.js';
import { openStore } from '../db/store.js';
import { readSettings, realStoreLocation } from '../settings.js';
import { createTestStore } from './testStore.js';

export const TODAY = '2026-08-21';
export const OPERATOR_PASSWORD = 'operator test password';

const movableClock = () => ({
  ...createClock(TODAY),
  moveTo(date) {
    Object.assign(this, createClock(date));
  },
});

// The real server on an empty store. `t.after` closes it: pass a test's
// context, or `{ after }` from node:test to share one across a file.
export const startTestServer = async (t, { env, sample, beforeReady } = {}) => {
  const store = await createTestStore();
  const fullEnv = {
    TODAY,
    OPERATOR_PASSWORD,
    RATE_LIMIT: '1000000',
    ...store.env,
    ...env,
  };
  const settings = readSettings(fullEnv);
  const location = realStoreLocation(settings);
  const db = await openStore(location);
  await setOperatorPassword(db, settings.operatorPassword);
  const clock = movableClock();
  const app = buildApp({ db, location, clock, settings, sample });
  t.after(async () => {
    app.server.closeAllConnections();
    await app.close();
    await db.destroy();
    await store.remove();
  });
  beforeReady?.(app);
  await app.ready();

  // call('POST /listings', { token, body }) gives { status, body, headers }.
  const call = async (route, { token, body, query, headers } = {}) => {
    const [method, url] = route.split(/ (.*)/s);
    await app.versions.check();
    const reply = await app.inject({
      method,
      url,
      query,
      payload: body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.body,
    };
  };

  const listen = () => app.listen({ host: '127.0.0.1', port: 0 });
  return { app, db, clock, location, env: fullEnv, call, listen };
};
