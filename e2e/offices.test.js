import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedListing } from '../server/testing/seedListings.js';
import { seedOffice } from '../server/testing/seedPeople.js';
import { CHEONGUN, seedComplex } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, openApp, SMALL_PHONE, text } from './support/app.js';
import { radio, rowNamed } from './support/prices.js';
import { pickDong, regionButton } from './support/regions.js';

test('acceptance 11: sorted by listings, the office with 12 comes before the one with 5', async t => {
  const server = await startTestServer(t);
  const complex = await seedComplex(server);
  for (const [listings, fields] of [
    [5, { name: '다섯부동산', staffCount: 9, foundedYear: 2020 }],
    [12, { name: '열둘부동산', staffCount: 2, foundedYear: 2015 }],
    [0, { name: '터줏부동산', foundedYear: 1996 }],
    [0, { name: '미인증부동산', staffCount: 50, verified: false }],
  ]) {
    const office = await seedOffice(server, fields);
    for (let posted = 0; posted < listings; posted += 1) {
      await seedListing(server, office, complex);
    }
  }
  const page = await openApp(t, server, {
    path: 'agents/ranking',
    viewport: SMALL_PHONE,
  });
  await regionButton(page, 'Region').click();
  await pickDong(page, CHEONGUN);

  await radio(page, 'Staff').click();
  await rowNamed(page, /^1 다섯부동산 9 staff/).waitFor();
  await radio(page, 'Years').click();
  await rowNamed(page, /^1 터줏부동산 30 years/).waitFor();
  await radio(page, 'Listings').click();
  const first = rowNamed(page, /^1 열둘부동산 12 listings/);
  const second = rowNamed(page, /^2 다섯부동산 5 listings/);
  await second.waitFor();
  await checkAccessibility(page);
  assert.ok((await first.boundingBox()).y < (await second.boundingBox()).y);

  await first.click();
  await text(page, '02-0000-0001').waitFor();
  await button(page, 'Contact office').waitFor();
  await page.getByTestId('listing-row').first().waitFor();
  await checkAccessibility(page);
});
