import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedAssessed, VILLA_KEY } from '../server/testing/seedAssessed.js';
import { done, seedMarket } from '../server/testing/seedMarket.js';
import { CHEONGUN } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, tab, text } from './support/app.js';
import { cutOffApi, keptOnDevice } from './support/connection.js';
import { checkVilla, headline } from './support/jeonse.js';
import { pickDong } from './support/regions.js';

const UNREACHABLE = 'The server could not be reached. Check your connection.';

const start = async t => {
  const market = await seedMarket(await startTestServer(t));
  await seedAssessed(market);
  const open = path => openApp(t, market, { path, user: market.seeker });
  return { ...market, open };
};

test('acceptance 12: offline, the jeonse check cannot be sent and the banner shows', async t => {
  const page = await (await start(t)).open('account');
  await tab(page, 'Check').waitFor();
  await page.context().setOffline(true);
  await tab(page, 'Check').click();
  await text(page, 'Offline').waitFor();
  assert.ok(await button(page, 'Check the risk').isDisabled());
  await checkAccessibility(page);

  await page.context().setOffline(false);
  await text(page, 'Offline').waitFor({ state: 'detached' });
  await checkVilla(page, '180000000');
  await headline(page, 'Safe').waitFor();

  await page.context().setOffline(true);
  await text(page, 'Offline').waitFor();
  assert.ok(await button(page, 'Save to history').isDisabled());
});

test('an unreachable server leaves the last viewed list, also after a restart, and the app recovers by itself', async t => {
  const { open, ask, rivalProposal } = await start(t);
  await rivalProposal(await done(ask({ memo: 'Near a school' })));
  const page = await open('agents/requests');
  await keptOnDevice(page, 'Near a school');

  const reconnect = await cutOffApi(page);
  await tab(page, 'Prices').click();
  await text(page, UNREACHABLE).first().waitFor();
  await tab(page, 'Agents').click();
  await text(page, 'Near a school').waitFor();

  await page.reload();
  await text(page, 'Offline').waitFor();
  await text(page, 'Near a school').waitFor();
  assert.ok(await button(page, 'Accept').isDisabled());

  await done(ask({ memo: 'Asked from another phone' }));
  await reconnect();
  await text(page, 'Asked from another phone').waitFor();
  assert.equal(await text(page, 'Offline').count(), 0);
  assert.ok(await button(page, 'Accept').isEnabled());
});

test('a save that meets an unreachable server says so and keeps what was typed', async t => {
  const { open, ids, seeker } = await start(t);
  const page = await open('finder');
  await button(page, 'Save conditions').click();
  await field(page, 'Name').fill('Big');
  await page.waitForLoadState('networkidle');
  const reconnect = await cutOffApi(page);
  await button(page, 'Save').click();
  await text(page, UNREACHABLE).waitFor();
  assert.ok(await button(page, 'Save').isDisabled());

  await reconnect();
  await button(page, 'Save').click();
  await button(page, 'Big').waitFor();
  assert.equal((await ids(seeker, 'GET /filters')).length, 1);
});

test("signing out revokes the token and clears the person's data from the device", async t => {
  const { open, as, ask, seeker } = await start(t);
  const check = { addressKey: VILLA_KEY, areaM2: 45, depositKrw: 180_000_000 };
  await done(as(seeker, 'POST /jeonse-checks', check));
  await done(ask({ memo: 'Near a school' }));
  const page = await open('agents/ranking');
  await button(page, /Choose a dong/).click();
  await pickDong(page, CHEONGUN);
  await tab(page, 'My requests').click();
  await keptOnDevice(page, 'Near a school');
  await tab(page, 'Check').click();
  await field(page, 'Deposit').fill('123456789');
  await tab(page, 'Account').click();
  await button(page, 'Jeonse history').click();
  await keptOnDevice(page, '햇살빌라');
  await button(page, 'Back').click();

  const revoked = page.waitForResponse('**/auth/signout');
  await button(page, 'Sign out').click();
  await revoked;
  assert.equal((await as(seeker, 'GET /account')).status, 401);
  await tab(page, 'Check').click();
  assert.equal(await field(page, 'Deposit').inputValue(), '');

  // What is written next must not bring the old answers back.
  await tab(page, 'Purchase cost').click();
  await keptOnDevice(page, '["rates"]');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  const personal = [
    seeker.token,
    seeker.email,
    CHEONGUN.code,
    'Near a school',
    '햇살빌라',
  ];
  assert.deepEqual(
    personal.filter(trace => stored.includes(trace)),
    [],
  );
});
