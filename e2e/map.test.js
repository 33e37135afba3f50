import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../domain/dates.js';
import { refreshFigures } from '../server/figures/refreshFigures.js';
import {
  seedListing,
  seedTradedComplex,
} from '../server/testing/seedListings.js';
import { seedComplex, seedDeals } from '../server/testing/seedPlaces.js';
import { TODAY } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, openApp, SMALL_PHONE, text } from './support/app.js';
import {
  BUSAN,
  EMPTY,
  M,
  pin,
  row,
  rows,
  startWithBargain,
} from './support/map.js';

test('acceptance 1: 450M against an average of 500M is a pin labelled 10%, and tops the list', async t => {
  const { server, office } = await startWithBargain(t);
  const other = await seedTradedComplex(server, {
    name: '이웃마을',
    lng: 127.025,
  });
  await seedListing(server, office, other, { priceKrw: 470 * M });
  await refreshFigures(server);
  const page = await openApp(t, server);

  const label = text(page.getByTestId('map'), '10%');
  // A trial click passes only if the label is on screen with nothing over it.
  await label.click({ trial: true });
  assert.match(await rows(page).first().innerText(), /^10%[^]*한빛마을/);
  await text(page, '2 bargains').waitFor();
  await checkAccessibility(page);

  await pin(page, '이웃마을').click();
  await row(page, '한빛마을').waitFor({ state: 'hidden' });
  await row(page, '이웃마을').waitFor();
  await button(page, 'Show all in view').click();
  await row(page, '한빛마을').click();
  await button(page, 'Contact office').waitFor();
});

test('acceptance 2: a listing in a complex with 2 transactions is no bargain', async t => {
  const { server, office } = await startWithBargain(t, BUSAN);
  const thin = await seedComplex(server);
  await seedDeals(server, thin, [{ priceKrw: 500 * M }, { priceKrw: 500 * M }]);
  await seedListing(server, office, thin);
  await refreshFigures(server);
  const page = await openApp(t, server, { viewport: SMALL_PHONE });

  await text(page, EMPTY).waitFor();
  assert.equal(await pin(page, thin.name).count(), 0);
  await checkAccessibility(page);
  await button(page, 'Show the nearest bargains').click();
  await row(page, BUSAN.name).waitFor();
});

test('the map opens at the device, and the list follows a drag', async t => {
  const { server } = await startWithBargain(t, BUSAN);
  const page = await openApp(t, server, { location: BUSAN });
  await pin(page, BUSAN.name).click({ trial: true });
  await page.mouse.move(20, 200);
  await page.mouse.down();
  await page.mouse.move(320, 200, { steps: 5 });
  await page.mouse.up();
  await text(page, EMPTY).waitFor();
  await button(page, 'Go to my location').click();
  await row(page, BUSAN.name).waitFor();
});

test('the dock lowers for more map, and rises for a pin or a swipe', async t => {
  const { server } = await startWithBargain(t);
  const page = await openApp(t, server, { viewport: SMALL_PHONE });
  const swipe = async points => {
    const handle = page.getByTestId('dock-handle');
    await handle.hover({ position: { x: 150, y: 8 } });
    await page.mouse.down();
    await page.mouse.move(150, (await handle.boundingBox()).y + points, {
      steps: 5,
    });
    await page.mouse.up();
  };
  await row(page, '한빛마을').waitFor();
  await swipe(80);
  await row(page, '한빛마을').waitFor({ state: 'hidden' });
  await pin(page, '한빛마을').click();
  await row(page, '한빛마을').waitFor();
  await swipe(-80);
  await row(page.getByRole('dialog'), '한빛마을').waitFor();
});

test('a cluster shows its best, and opens into its complexes', async t => {
  const { server, office } = await startWithBargain(t);
  const next = await seedTradedComplex(server, {
    name: '이웃마을',
    lng: 126.992,
  });
  await seedListing(server, office, next, { priceKrw: 400 * M });
  const page = await openApp(t, server);
  await button(page, 'Best discount 20%, 2 bargains, zoom in').click();
  await pin(page, '한빛마을').waitFor();
  await pin(page, '이웃마을').waitFor();
});

test('the sheet pages to the end with few rows mounted', async t => {
  const { server, office, complex } = await startWithBargain(t);
  for (let millions = 350; millions < 440; millions++) {
    await seedListing(server, office, complex, { priceKrw: millions * M });
  }
  const page = await openApp(t, server, { colorScheme: 'dark' });
  await text(page, '91 bargains').waitFor();
  await button(page, 'Open the whole list').click();
  const sheet = page.getByRole('dialog');
  await row(sheet, '₩350M').waitFor();
  await checkAccessibility(page);
  await page.waitForFunction(
    list => {
      list.scrollTop += 600;
      return list.innerText.includes('₩450M');
    },
    await sheet.getByTestId('bargains').elementHandle(),
  );
  assert.ok((await rows(page).count()) < 60);

  await row(sheet, '₩439M').click();
  await button(page, 'Contact office').waitFor();
  await page.goBack();
  await row(sheet, '₩439M').waitFor();
});

test('the type and the filters narrow the list', async t => {
  const { server, office } = await startWithBargain(t);
  const villa = await seedTradedComplex(server, {
    name: '은빛빌라',
    type: 'villa',
    lng: 127,
  });
  await seedListing(server, office, villa, { floor: 1, priceKrw: 400 * M });
  const page = await openApp(t, server, { viewport: SMALL_PHONE });
  await row(page, '한빛마을').waitFor();

  await page.getByRole('radio', { name: 'Villa' }).click();
  await row(page, '한빛마을').waitFor({ state: 'hidden' });
  await button(page, 'Filters').click();
  await page.getByRole('switch', { name: 'Leave out low floors' }).click();
  await checkAccessibility(page);
  await button(page, 'Show 0 bargains').click();
  await text(page, EMPTY).waitFor();
  await page.reload();
  await button(page, 'Filters, 1 set').waitFor();
  await button(page, 'Clear filters').click();
  await row(page, '은빛빌라').waitFor();

  await button(page, 'Filters').click();
  await button(page, 'Up to ₩300M').click();
  await button(page, 'Show 0 bargains').waitFor();
  await button(page, 'Reset').click();
  await button(page, 'Show 1 bargain').waitFor();
});

test("ranking by today's price finds what a rising market hides from the average", async t => {
  const { server, office } = await startWithBargain(t, BUSAN);
  const rising = await seedComplex(server);
  await seedDeals(
    server,
    rising,
    Array.from({ length: 48 }, (_, weeks) => ({
      dealDate: addDays(TODAY, -7 * weeks - 3),
      priceKrw: (620 - 5 * weeks) * M,
    })),
  );
  await seedListing(server, office, rising, { priceKrw: 520 * M });
  await refreshFigures(server);
  const page = await openApp(t, server);

  await text(page, EMPTY).waitFor();
  await page.getByRole('switch', { name: "Rank by today's price" }).click();
  await pin(page, rising.name).waitFor();
  assert.match(
    await row(page, rising.name).innerText(),
    /under today[^]*Below today's price · prices rose/,
  );
});

test('search jumps to a complex, and to a place', async t => {
  const { server, office } = await startWithBargain(t);
  await seedListing(server, office, await seedTradedComplex(server, BUSAN));
  const page = await openApp(t, server, { language: 'ko' });

  await page.getByRole('searchbox').fill('ㅂㄷㅁㅇ');
  await page.getByRole('button', { name: /^바다마을, / }).click();
  await row(page, BUSAN.name).waitFor();
  await page.getByRole('searchbox').fill('청운');
  const dong = page.getByRole('button', { name: /^청운동, / });
  await dong.waitFor();
  await checkAccessibility(page);
  await dong.click();
  await row(page, '한빛마을').waitFor();
});
