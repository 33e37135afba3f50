import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  APPLICATION,
  MILLION,
  done,
  outcome,
  seedMarket,
} from '../server/testing/seedMarket.js';
import { CHEONGUN } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  SMALL_PHONE,
  button,
  field,
  openApp,
  tab,
  text,
} from './support/app.js';
import { confirm, menuRow } from './support/market.js';
import { pickDong, regionButton } from './support/regions.js';

const start = async t => {
  const market = await seedMarket(await startTestServer(t));
  const open = (path, user = market.agent) =>
    openApp(t, market, { path, user, viewport: SMALL_PHONE });
  const listings = async () =>
    (await done(market.as(market.agent, 'GET /listings'))).items;
  return { ...market, open, listings };
};

const fillListing = async (page, price) => {
  await page.getByLabel('Search complexes').fill('한빛');
  await menuRow(page, '한빛마을').click();
  await page.getByRole('radio', { name: '84' }).click();
  await field(page, 'Floor').fill('10');
  await field(page, 'Rooms').fill('3');
  await field(page, 'Asking price').fill(price);
};

test('acceptance 10: an unverified office cannot create a listing', async t => {
  const { open, post, seeker } = await start(t);
  const page = await open('account', seeker);
  await menuRow(page, 'Agent office application').click();
  await field(page, 'Office name').fill(APPLICATION.name);
  await field(page, 'Registration number').fill(APPLICATION.registrationNo);
  await field(page, 'Phone').fill('021234567');
  await regionButton(page, 'Dongs you serve').click();
  await pickDong(page, CHEONGUN);
  await button(page, 'Done (1/10)').click();
  await checkAccessibility(page);
  await button(page, 'Apply').click();
  await text(page, 'Under review').waitFor();
  await checkAccessibility(page);

  await button(page, 'Post a listing').click();
  await text(page, 'Office not verified').waitFor();
  assert.equal(await button(page, 'Post').count(), 0);
  assert.equal(await outcome(post({}, seeker)), '403 office_not_verified');

  await button(page, 'Go to the application').click();
  await field(page, 'Phone').fill('01098765432');
  await checkAccessibility(page);
  await button(page, 'Save').click();
  await text(page, 'Office not verified').waitFor();
  await button(page, 'Back').click();
  await text(page, `${APPLICATION.registrationNo} · 010-9876-5432`).waitFor();
});

test('an office revoked while its agent types is refused, and the form stays', async t => {
  const { open, decide, listings, office } = await start(t);
  const page = await open('my-office/listing');
  await fillListing(page, '4억5천');
  await text(page, '₩500M').first().waitFor();
  await done(decide(office.id, 'revoke'));
  await button(page, 'Post').click();
  await page
    .getByRole('alert')
    .getByText('Office not verified')
    .first()
    .waitFor();
  assert.equal(await field(page, 'Floor').inputValue(), '10');
  assert.deepEqual(await listings(), []);
});

test('a rejected applicant reads why, applies again, and can withdraw', async t => {
  const { as, open, decide, seeker } = await start(t);
  const { id } = await done(as(seeker, 'POST /offices/apply', APPLICATION));
  await done(decide(id, 'reject', { reason: 'No such number' }));
  const page = await open('my-office/application', seeker);
  await text(page, 'No such number').waitFor();
  await field(page, 'Registration number').fill('92200000-0890');
  await button(page, 'Apply').click();
  await menuRow(page, 'Office details').click();
  await button(page, 'Withdraw application').click();
  await confirm(page, 'Withdraw application');
  assert.equal(
    await field(page, 'Registration number').inputValue(),
    '92200000-0890',
  );
  assert.equal((await done(as(seeker, 'GET /account'))).role, 'seeker');
});

test('a unit slip is questioned, and the listing check leads to mending it', async t => {
  const { open, listings } = await start(t);
  const page = await open('agents/office');
  await button(page, 'Post a listing').click();
  await fillListing(page, '45000000');
  await text(page, '91.0% below').first().waitFor();
  await checkAccessibility(page);
  await button(page, 'Post').click();
  await confirm(page, 'Change it');
  assert.deepEqual(await listings(), []);
  await button(page, 'Post').click();
  await confirm(page, 'Save this price');
  await button(page, 'Still available').waitFor();

  await button(page, 'Back').click();
  await menuRow(page, 'Listing check').click();
  await text(page, 'Suspiciously low').waitFor();
  await text(page, 'Legal ad items missing').waitFor();
  await checkAccessibility(page);
  await button(page, 'Edit').click();
  for (const [label, typed] of Object.entries({
    'Asking price': '4.8억',
    'Total floors': '15',
    Bathrooms: '2',
    'Approval date': '20040630',
    'Move-in date': '2026.10.1',
    Parking: 'One car',
    'Monthly maintenance fee': '0',
  })) {
    await field(page, label).fill(typed);
  }
  await page.getByRole('radio', { name: 'Southeast' }).click();
  await checkAccessibility(page);
  await button(page, 'Save').click();
  await text(page, 'Nothing to fix').waitFor();
  const [{ priceKrw, moveInDate }] = await listings();
  assert.deepEqual([priceKrw, moveInDate], [480 * MILLION, '2026-10-01']);

  await button(page, 'Edit').click();
  await field(page, 'Parking').fill('');
  await button(page, 'Save').click();
  await text(page, 'Edit the listing to add: Parking').waitFor();
});

test('an agent renews, reserves, closes and deletes a listing', async t => {
  const { open, post, passDays, listings } = await start(t);
  await done(post());
  await passDays(91);
  const page = await open('my-office/listings');
  await text(page, 'Hidden: no update in 90 days').waitFor();
  await checkAccessibility(page);
  await button(page, 'Still available').click();
  await text(page, 'Shown to seekers through Feb 18, 2027').waitFor();

  for (const [status, action] of [
    ['Active', 'Mark reserved'],
    ['Reserved', 'Mark closed'],
    ['Closed', 'Delete listing'],
  ]) {
    await tab(page, status).click();
    await button(page, 'Change status or delete').click();
    await menuRow(page, action).click();
    await confirm(page, action);
    await text(page, `No ${status.toLowerCase()} listings`).waitFor();
  }
  assert.deepEqual(await listings(), []);
});
