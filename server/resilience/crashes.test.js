import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { createDice } from '../sample/dice.js';
import { startServerProcess } from '../testing/commands.js';
import { done, outcome, seedMarket } from '../testing/seedMarket.js';
import { startTestServer } from '../testing/testServer.js';
import { needsEmbedded } from '../testing/testStore.js';
import { assertAllKept, keepPosting } from '../testing/traffic.js';

test('twenty kills at random moments lose no acknowledged write', async t => {
  const market = await seedMarket(await startTestServer(t));
  const dice = createDice(20);
  const acknowledged = [];
  for (let kills = 0; kills < 20; kills += 1) {
    const server = await startServerProcess(t, market.env);
    const traffic = keepPosting(market, server);
    await traffic.nextSuccess();
    await sleep(dice.between(0, 150));
    await server.stop('SIGKILL');
    acknowledged.push(...(await traffic.stop()));
  }
  await assertAllKept(market, acknowledged);
});

test('on SIGTERM a request under way is answered, and the exit is clean', async t => {
  const server = await startServerProcess(t, (await startTestServer(t)).env);
  const slow = request(`${server.address}/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(slow, 'continue');

  const ended = server.stop('SIGTERM');
  await sleep(200);
  slow.end(
    JSON.stringify({
      email: 'a@example.com',
      password: 'long enough',
      displayName: '하늘',
    }),
  );
  const [reply] = await once(slow, 'response');
  assert.equal(reply.resume().statusCode, 201);
  assert.equal((await ended).code, 0);
});

test(
  'a full disk is named, loses nothing, and passes',
  needsEmbedded,
  async t => {
    const market = await seedMarket(await startTestServer(t));
    const limitPages = pages =>
      market.db
        .transaction()
        .execute(trx =>
          sql`pragma max_page_count = ${sql.lit(pages)}`.execute(trx),
        );

    await limitPages(1);
    const kept = [];
    let reply = await market.post();
    while (reply.status === 201 && kept.length < 1000) {
      kept.push(reply.body);
      reply = await market.post();
    }
    assert.equal(await outcome(reply), '507 disk_full');

    await limitPages(1_000_000);
    await assertAllKept(market, [...kept, await done(market.post())]);
  },
);

test('the log of a failure holds no token, password or address', async t => {
  const { db, env, seeker } = await seedMarket(await startTestServer(t));
  const server = await startServerProcess(t, env);
  await db.schema.alterTable('users').renameTo('missing').execute();

  const replies = [
    await server.call('POST /auth/signin', {
      body: { email: seeker.email, password: 'my-password' },
    }),
    await server.call('GET /jeonse-checks?q=my-address', {
      token: seeker.token,
    }),
    await server.call('GET /addresses?q=my-address'),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [500, 500, 200],
  );

  const { output } = await server.stop();
  assert.match(output, /POST \/auth\/signin/);
  for (const secret of [
    'my-password',
    'my-address',
    seeker.token,
    seeker.email,
  ]) {
    assert.ok(!output.includes(secret), secret);
  }
});
