import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { eventually, startServerProcess } from '../testing/commands.js';
import { seedMarket } from '../testing/seedMarket.js';
import { startTestServer } from '../testing/testServer.js';
import { assertAllKept, keepPosting } from '../testing/traffic.js';

// The shell command that restarts the PostgreSQL at TEST_DATABASE_URL.
const { TEST_DATABASE_RESTART } = process.env;

test(
  'a server under load outlives a restart of its database',
  { skip: !TEST_DATABASE_RESTART && 'TEST_DATABASE_RESTART is not set' },
  async t => {
    const market = await seedMarket(await startTestServer(t));
    const server = await startServerProcess(t, market.env);
    const traffic = keepPosting(market, server);
    await traffic.nextSuccess();

    await promisify(exec)(TEST_DATABASE_RESTART);
    await traffic.nextSuccess();
    await assertAllKept(market, await traffic.stop());

    const stored = await market.db
      .selectFrom('listings')
      .select('id')
      .execute();
    await eventually(async () => {
      const { body } = await server.call('GET /map/pins?bbox=126,37,128,38');
      assert.equal(body.total, stored.length);
    });
    assert.equal((await server.stop()).code, 0);
  },
);
