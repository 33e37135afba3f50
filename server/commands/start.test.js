import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  eventually,
  runCommand,
  startServerProcess,
} from '../testing/commands.js';
import { done } from '../testing/seedMarket.js';
import { writeSmallTown } from '../testing/smallTown.js';
import { TODAY } from '../testing/testServer.js';
import { createTestStore } from '../testing/testStore.js';

const CENTRAL_SEOUL = 'GET /map/listings?bbox=126.96,37.555,126.995,37.58';

const emptyStore = async t => {
  const store = await createTestStore();
  t.after(store.remove);
  return { ...store.env, TODAY };
};

const signInAsPrinted = ({ call, output }, role) => {
  const [, email, password] = new RegExp(`^${role} +(\\S+) +(\\S+)$`, 'm').exec(
    output,
  );
  return call('POST /auth/signin', { body: { email, password } });
};

test('start serves a sample until real data is loaded, and none of it stays', async t => {
  const env = await emptyStore(t);
  const server = await startServerProcess(t, env, ['start']);
  const { call } = server;
  const itemsOf = async (route, token) =>
    (await done(call(route, { token }))).items;

  const { sample, data } = await done(call('GET /status'));
  assert.deepEqual(
    [sample, data.latestDealDate, data.refreshFailed],
    ['generated', TODAY, false],
  );
  assert.ok((await itemsOf(CENTRAL_SEOUL)).length >= 10);
  assert.ok((await itemsOf('GET /addresses?q=청운동')).length);

  const seeker = await done(signInAsPrinted(server, 'Seeker'));
  assert.equal((await itemsOf('GET /proposals', seeker.token)).length, 1);
  for (const [role, verified] of [
    ['Verified agent', true],
    ['Unverified agent', false],
  ]) {
    const { token } = await done(signInAsPrinted(server, role));
    assert.equal(
      (await done(call('GET /offices/mine', { token }))).verified,
      verified,
    );
  }
  const [, password] = /^Operator .* (\S+)$/m.exec(server.output);
  await done(call('POST /operator/signin', { body: { password } }));

  await runCommand(['load', (await writeSmallTown(env.DATA_DIR)).folder], env);
  await eventually(async () =>
    assert.equal((await done(call('GET /status'))).sample, false),
  );
  assert.deepEqual(await itemsOf(CENTRAL_SEOUL), []);
  assert.equal((await signInAsPrinted(server, 'Seeker')).status, 401);
});

test('start --try builds on the given files, and leaves the real store empty', async t => {
  const env = await emptyStore(t);
  const { folder, dong } = await writeSmallTown(env.DATA_DIR);
  const trial = await startServerProcess(t, env, ['start', '--try', folder]);
  const { items } = await done(
    trial.call('GET /map/listings?bbox=126,37,128,38'),
  );
  assert.deepEqual(
    new Set(items.map(item => item.regionName.split(' ').at(-1))),
    new Set([dong.name]),
  );
  assert.equal((await done(trial.call('GET /status'))).sample, 'realPrices');

  const real = await startServerProcess(t, env);
  assert.equal((await done(real.call('GET /status'))).data.lastUpdatedAt, null);
});

test("the operator's password is made at the first start, and printed once", async t => {
  const env = await emptyStore(t);
  const first = await startServerProcess(t, env);
  const [, password] = /this once: (\S+)/.exec((await first.stop()).output);

  const second = await startServerProcess(t, env);
  await done(second.call('POST /operator/signin', { body: { password } }));
  assert.doesNotMatch((await second.stop()).output, /password/);
});
