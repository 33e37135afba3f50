import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../domain/dates.js';
import { refreshFigures } from '../server/figures/refreshFigures.js';
import { seedListing } from '../server/testing/seedListings.js';
import { seedComplex, seedDeals } from '../server/testing/seedPlaces.js';
import { TODAY } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, SMALL_PHONE, text } from './support/app.js';
import { BUSAN, M, row, startWithBargain } from './support/map.js';

for (const [type, acquisitionTax] of [
  ['apartment', '₩4,500,000'],
  ['officetel', '₩18,000,000'],
]) {
  test(`map, listing, filled calculator: an ${type}`, async t => {
    const { server } = await startWithBargain(t, { type });
    const page = await openApp(t, server);
    await row(page, '한빛마을').click();
    await text(page.getByTestId('listing-summary'), '10.0%').waitFor();
    await button(page, 'Calculate purchase cost').click();

    await text(page, acquisitionTax).first().waitFor();
    assert.equal(await field(page, 'Price').inputValue(), '450,000,000');
    assert.equal(await field(page, 'Exclusive area').inputValue(), '84');
    await page
      .getByRole('switch', { name: 'Regulated area', checked: true })
      .waitFor();
  });
}

test('in a falling market, a bargain by the average is shown to be no bargain today', async t => {
  const { server, office } = await startWithBargain(t, BUSAN);
  const complex = await seedComplex(server);
  const sales = Array.from({ length: 51 }, (_, weeks) => ({
    dealDate: addDays(TODAY, -7 * weeks),
    priceKrw: (450 + 2 * weeks) * M,
  }));
  await seedDeals(server, complex, sales);
  const listing = await seedListing(server, office, complex);
  await refreshFigures(server);
  const page = await openApp(t, server, {
    path: `listings/${listing.id}`,
    language: 'ko',
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
  });

  await text(page, '평균보다 5,000만 낮아요').waitFor();
  await page.getByText(/오늘 시세 수준 · 최근 \d+% 하락/).waitFor();
  const steps = await page.getByTestId('walk-step').allInnerTexts();
  assert.match(steps[0], /12개월 평균\s+5억/);
  assert.match(steps[1], /시세 변동\s+−[45],\d00만/);
  await page
    .getByTestId('deal-dot')
    .nth(sales.length - 1)
    .waitFor();
  const deals = page.getByTestId('deal-row');
  assert.equal(await deals.count(), 5);
  await checkAccessibility(page);

  await page.getByTestId('deal-dot').nth(25).click({ force: true });
  await text(deals, '5억').waitFor();
  await page.getByRole('button', { name: /^단지 시세 전체 보기/ }).click();
  await page.waitForURL(`**/complexes/${complex.id}?areaType=84`);
});

test('a listing that closes while it is open gives way to the map', async t => {
  const { server, office, complex } = await startWithBargain(t);
  const { id } = await seedListing(server, office, complex);
  const page = await openApp(t, server, { path: `listings/${id}` });
  await button(page, 'Contact office').waitFor();
  await checkAccessibility(page);
  await page.getByRole('button', { name: office.name }).click();
  await page.waitForURL(`**/offices/${office.id}`);

  await server.call(`PUT /listings/${id}`, {
    token: office.agent.token,
    body: { status: 'closed' },
  });
  await button(page, 'Back').click();
  await text(page, 'This listing is gone').waitFor();
  assert.equal(await button(page, 'Contact office').count(), 0);
  await button(page, 'See bargains on the map').click();
  await row(page, '한빛마을').waitFor();
});
