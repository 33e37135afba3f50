import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../domain/dates.js';
import {
  eventually,
  runCommand,
  startServerProcess,
} from '../testing/commands.js';
import { done, seedMarket } from '../testing/seedMarket.js';
import { writeSmallTown } from '../testing/smallTown.js';
import { startTestServer, TODAY } from '../testing/testServer.js';
import { keepPosting } from '../testing/traffic.js';

const startTwo = (t, env) =>
  Promise.all([startServerProcess(t, env), startServerProcess(t, env)]);

const bargainsOn = async ({ call }) =>
  (await done(call('GET /map/pins?bbox=126,37,128,38'))).total;

test('two processes on one store', async t => {
  const market = await seedMarket(await startTestServer(t));
  const servers = await startTwo(t, market.env);
  const [first, second] = servers;

  await t.test("show each other's listings", async () => {
    const traffic = servers.map(server => keepPosting(market, server));
    await Promise.all(traffic.map(each => each.nextSuccess()));
    const posted = (await Promise.all(traffic.map(each => each.stop()))).flat();
    for (const server of servers) {
      await eventually(async () =>
        assert.equal(await bargainsOn(server), posted.length),
      );
    }
  });

  await t.test('share the count of sign-in attempts', async () => {
    const statuses = [];
    for (const { call } of [...servers, ...servers, ...servers]) {
      statuses.push(
        (
          await call('POST /auth/signin', {
            body: { email: 'a@example.com', password: 'guess' },
          })
        ).status,
      );
    }
    assert.deepEqual(statuses, [401, 401, 401, 401, 401, 429]);
  });

  await t.test('use a rate table that either one saved', async () => {
    const body = {
      priceKrw: 500e6,
      areaM2: 84,
      regulated: false,
      homesAfter: 1,
    };
    const fee = async () =>
      (await done(second.call('POST /purchase-cost', { body }))).registration;
    assert.equal(await fee(), 150_000);
    const { tables } = await done(first.call('GET /rate-tables'));
    await done(
      first.call('POST /operator/rate-tables/registration', {
        token: market.operator.token,
        body: {
          effectiveFrom: TODAY,
          values: { ...tables.registration, flatKrw: 170_000 },
        },
      }),
    );
    await eventually(async () => assert.equal(await fee(), 170_000));
  });

  await t.test('answer from files loaded meanwhile', async () => {
    const { folder, complexes } = await writeSmallTown(market.env.DATA_DIR);
    const load = await runCommand(['load', folder], market.env);
    assert.equal(load.code, 0, load.output);
    const { name } = complexes.find(({ type }) => type === 'villa');
    for (const { call } of servers) {
      for (const search of ['complexes', 'addresses']) {
        await eventually(async () =>
          assert.match(
            JSON.stringify(await done(call(`GET /${search}?q=${name}`))),
            new RegExp(name),
          ),
        );
      }
    }
  });
});

test("two processes that start on a new day do that day's work once", async t => {
  const market = await seedMarket(await startTestServer(t));
  await done(market.post());
  const versions = async () => {
    await market.app.versions.check();
    return market.app.versions.current('listings');
  };
  // Every pass over the listings raises their version by the same amount.
  const workOn = async (days, start) => {
    const before = await versions();
    const date = addDays(TODAY, days);
    const servers = [await start(t, { ...market.env, TODAY: date })].flat();
    await eventually(async () =>
      assert.deepEqual(
        await market.db.selectFrom('dailyRuns').select('date').execute(),
        [{ date }],
      ),
    );
    await Promise.all(servers.map(server => server.stop()));
    return (await versions()) - before;
  };

  const alone = await workOn(400, startServerProcess);
  assert.ok(alone > 0);
  assert.equal(await workOn(1, startTwo), alone);
});
