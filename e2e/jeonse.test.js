import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedAssessed } from '../server/testing/seedAssessed.js';
import { seedComplex, seedDeals } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  button,
  field,
  openApp,
  SMALL_PHONE,
  tab,
  text,
} from './support/app.js';
import { addressBox, checkVilla, headline } from './support/jeonse.js';

const NO_PRICE = 'No assessed price for this address';
const PRICE_ONLY = 'This covers the price alone';

const TENANT = { email: 'sky@example.com', password: 'long enough' };

const signUp = async server => {
  const body = { ...TENANT, displayName: '김하늘' };
  return (await server.call('POST /auth/signup', { body })).body;
};

const signIn = async page => {
  await field(page, 'Email').fill(TENANT.email);
  await field(page, 'Password').fill(TENANT.password);
  await button(page, 'Sign in').click();
};

const openCheck = async (t, { signedIn, ...options } = {}) => {
  const server = await startTestServer(t);
  await seedAssessed(server, [
    {},
    { 호명: 'B01', 전용면적: 73.98, 공시가격: 217_000_000 },
    { 호명: '202', 전용면적: 73.98, 공시가격: 335_000_000 },
  ]);
  const page = await openApp(t, server, {
    path: 'check/jeonse',
    user: signedIn && (await signUp(server)),
    ...options,
  });
  const savedChecks = () =>
    server.db.selectFrom('jeonseChecks').select('id').execute();
  return { server, page, savedChecks };
};

const answerRegister = async (page, answer) => {
  await button(page, /^Mortgages and title/).click();
  await answer();
  await button(page, 'Check again').click();
  await button(page, 'Check again').waitFor({ state: 'detached' });
};

test('acceptance 3: 260M on an assessed 200M is danger, at 1.03', async t => {
  const { page } = await openCheck(t);
  await checkVilla(page, '260000000');
  await headline(page, 'Danger').waitFor();
  await text(page.getByTestId('jeonse-verdict'), '1.03').waitFor();
  await text(page, 'Assessed price (2026)').waitFor();
  await checkAccessibility(page);
});

test('acceptance 4: 180M at the same address is safe', async t => {
  const { page } = await openCheck(t, { colorScheme: 'dark' });
  await checkVilla(page, '260000000');
  await button(page, 'Edit inputs').click();
  await field(page, 'Deposit').fill('1억8천');
  assert.equal(await page.getByTestId('jeonse-verdict').count(), 0);
  await button(page, 'Check the risk').click();
  await headline(page, 'Safe').waitFor();
  await text(page, PRICE_ONLY).waitFor();
  await checkAccessibility(page);
});

test('acceptance 5: an unknown address has no price, and nothing is saved', async t => {
  const { page, savedChecks } = await openCheck(t, { signedIn: true });
  await addressBox(page).fill('서울 마포구 없는동 999');
  await field(page, 'Exclusive area').fill('45');
  await field(page, 'Deposit').fill('180000000');
  await text(page, NO_PRICE).waitFor();
  await button(page, 'Check the risk').click();
  await text(page, /choose it from the list/).waitFor();
  await text(page, 'No price is not a sign of safety').waitFor();
  await checkAccessibility(page);

  // Lot 12 has no price, though its neighbour 12-3 does.
  await addressBox(page).fill('청운동 12');
  await button(page, 'My address is not listed').waitFor();
  await button(page, 'Check the risk').click();
  await text(page, NO_PRICE).waitFor();
  assert.equal(await page.getByTestId('jeonse-verdict').count(), 0);
  assert.deepEqual(await savedChecks(), []);
});

test('a 401 leads to sign-in, and back to the filled form', async t => {
  const { server, page, savedChecks } = await openCheck(t, { signedIn: true });
  await checkVilla(page, '180000000');
  await headline(page, 'Safe').waitFor();
  await server.db.deleteFrom('sessions').execute();
  await Promise.all([
    page.waitForResponse(response => response.status() === 401),
    button(page, 'Save to history').click(),
  ]);
  await signIn(page);
  await button(page, 'Saved').waitFor();
  assert.equal((await savedChecks()).length, 1);

  await button(page, 'Edit inputs').click();
  await button(page, /^햇살빌라/).waitFor();
  assert.equal(await field(page, 'Exclusive area').inputValue(), '45');
  assert.equal(await field(page, 'Deposit').inputValue(), '180,000,000');
});

test("a wrong area offers the building's own, and a unit can be chosen", async t => {
  const { page } = await openCheck(t, { viewport: SMALL_PHONE });
  await checkVilla(page, '3억', '99');
  await text(page, NO_PRICE).waitFor();
  await page.getByRole('radio', { name: '73.98 m²' }).click();
  await text(page, NO_PRICE).waitFor({ state: 'detached' });
  await button(page, 'Check the risk').click();
  await headline(page, 'Danger').waitFor();

  await button(page, /^Choose your unit.*₩217M to ₩335M/).click();
  await button(page, /^B01호/).waitFor();
  await checkAccessibility(page);
  await button(page, /^202호/).click();
  await headline(page, 'Safe').waitFor();
  await button(page, /^B01호/).waitFor({ state: 'detached' });
  const panes = await tab(page, 'Jeonse risk').boundingBox();
  const home = await text(page, '햇살빌라 202호').boundingBox();
  assert.ok(home.y > panes.y, 'The new verdict is in view');
});

test('a refusal stands beside a safe level, and a title fault is danger', async t => {
  const { page } = await openCheck(t);
  await checkVilla(page, '3000만');
  await answerRegister(page, async () => {
    await field(page, 'Senior claims').fill('1억6천');
    await checkAccessibility(page);
  });
  await headline(page, 'Safe').waitFor();
  await headline(page, 'HUG would refuse').waitFor();
  await text(page, 'Senior claims are over 60% of the limit.').waitFor();

  // Trying another deposit must not forget the mortgage.
  await button(page, 'Edit inputs').click();
  await field(page, 'Deposit').fill('6000만');
  await button(page, 'Check the risk').click();
  await headline(page, 'Caution').waitFor();

  await answerRegister(page, async () => {
    await field(page, 'Senior claims').fill('');
    await page.getByRole('radio', { name: 'Yes' }).nth(1).click();
  });
  await headline(page, 'Danger').waitFor();
  await text(page, 'The building is marked as illegal.').waitFor();
  await text(page, PRICE_ONLY).waitFor();
});

test('a deposit that reaches a sale price is warned of, in the share too', async t => {
  const { server, page } = await openCheck(t);
  const villa = await seedComplex(server, { type: 'villa', lot: '12-3' });
  await seedDeals(server, villa, [{ areaM2: 45, priceKrw: 175_000_000 }]);
  await checkVilla(page, '180000000');
  await headline(page, 'Reaches a sale price').waitFor();

  await button(page, 'Share').click();
  await text(page, 'Copied to the clipboard').waitFor();
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /청운동 12-3.*Safe \(Ratio 0\.71\).*sold for ₩175M.*price alone/s,
  );
});

test('a guest signs in to save, then reopens, updates and deletes', async t => {
  const { server, page, savedChecks } = await openCheck(t);
  await signUp(server);
  await checkVilla(page, '180000000');
  await button(page, 'Save to history').click();
  await signIn(page);
  await button(page, 'Saved').waitFor();

  await tab(page, 'Account').click();
  await button(page, /^Jeonse history/).click();
  await button(page, /^햇살빌라.*Safe 0.71/).click();
  await headline(page, 'Safe').waitFor();
  await answerRegister(page, () => field(page, 'Senior claims').fill('1억'));
  await checkAccessibility(page);
  await button(page, 'Update in history').click();
  await button(page, 'Saved').waitFor();
  assert.equal((await savedChecks()).length, 1);

  await button(page, 'Back').click();
  await button(page, /^햇살빌라.*Danger 1.11/).waitFor();
  await checkAccessibility(page);
  await button(page, 'Delete the check of 햇살빌라').click();
  await button(page, 'Delete').click();
  await text(page, 'No saved checks yet').waitFor();
  assert.deepEqual(await savedChecks(), []);
});
