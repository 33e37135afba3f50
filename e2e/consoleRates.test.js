import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RATE_TABLES } from '../domain/rates/rateTables.js';
import { seedDong } from '../server/testing/seedPlaces.js';
import {
  OPERATOR_PASSWORD,
  startTestServer,
  TODAY,
} from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, text } from './support/app.js';
import { act, goTo, openConsole, tableRow } from './support/console.js';
import { BUSAN } from './support/map.js';

const tablesInForce = async server =>
  (await server.call('GET /rate-tables')).body.tables;

const save = async (page, date = TODAY) => {
  await button(page, 'Save').click();
  await text(page, `Saved. It applies from ${date}.`).waitFor();
};

test("an edited rate table changes the app's answer, and one with a gap is refused", async t => {
  const server = await startTestServer(t);
  const app = await openApp(t, server, { path: 'check/cost' });
  const feeShown = async amount => {
    await field(app, 'Price').fill('500000000');
    await field(app, 'Exclusive area').fill('84');
    await text(app, amount).first().waitFor();
  };
  await feeShown('₩2,000,000');

  const page = await openConsole(t, server, { path: 'rates/brokerage' });
  await field(page, 'Band 3: Ceiling rate').fill('0.35');
  await field(page, 'Band 3: Under').fill('8억');
  await button(page, 'Save').click();
  await page.getByText('Gap: this band starts above').waitFor();
  await field(page, 'Band 4: From').fill('800,000,000');
  await save(page);
  await tableRow(page, /In force.*0\.4% → 0\.35%/).waitFor();

  await app.reload();
  await feeShown('₩1,750,000');
});

test('every table is accessible, and saving it untouched changes no value', async t => {
  const server = await startTestServer(t);
  const shipped = await tablesInForce(server);
  const page = await openConsole(t, server, { path: 'rates' });
  for (const { title } of Object.values(RATE_TABLES)) {
    await goTo(page, title.en);
    await save(page);
    await checkAccessibility(page);
    await goTo(page, 'All tables');
  }
  assert.deepEqual(await tablesInForce(server), shipped);
});

test('a region is scheduled, then withdrawn', async t => {
  const server = await startTestServer(t);
  await seedDong(server, BUSAN.dong);
  const shipped = await tablesInForce(server);
  const page = await openConsole(t, server, { path: 'rates/regulatedAreas' });
  await page.getByLabel('Province').selectOption('부산광역시');
  await page.getByLabel('District').selectOption('해운대구');
  await button(page, 'Add region').click();
  await page.getByLabel('Effective from').fill('2027-03-01');
  await save(page, '2027-03-01');
  const scheduled = tableRow(page, /Scheduled.*\+ 부산광역시 해운대구/);
  await scheduled.waitFor();
  assert.deepEqual(await tablesInForce(server), shipped);
  await act(page, 'Withdraw', '2027-03-01');
  await scheduled.waitFor({ state: 'detached' });
  assert.equal(await page.getByText(/Saved\. It|\(26350\)/).count(), 0);
});

test('a half-edited table survives a stray click and an ended sign-in, and can be undone', async t => {
  const server = await startTestServer(t);
  const page = await openConsole(t, server, { path: 'rates/guarantee' });
  await field(page, 'Home value, of the assessed price').fill('135');
  await goTo(page, 'Listings');
  await button(page, 'Stay').click();

  await server.db.deleteFrom('sessions').execute();
  await button(page, 'Save').click();
  await page.getByLabel('Operator password').fill(OPERATOR_PASSWORD);
  await checkAccessibility(page);
  await button(page, 'Sign in').click();
  await save(page);
  assert.equal((await tablesInForce(server)).guarantee.priceFactorPct, 135);

  const [first] = RATE_TABLES.guarantee.editions;
  await act(page, 'Start from this', first.effectiveFrom);
  await page.getByText('Differs from the table in force').waitFor();
  await save(page);
  assert.deepEqual((await tablesInForce(server)).guarantee, first.values);
});
