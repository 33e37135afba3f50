import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../domain/dates.js';
import { seedListing } from '../server/testing/seedListings.js';
import { seedOffice } from '../server/testing/seedPeople.js';
import { CHEONGUN, seedDeals } from '../server/testing/seedPlaces.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, SMALL_PHONE, text } from './support/app.js';
import { addressBox } from './support/jeonse.js';
import {
  heading,
  radio,
  rowNamed,
  startWithComplexes,
} from './support/prices.js';
import { pickDong, regionButton } from './support/regions.js';

test("a dong's rankings show their periods, lead to a complex, and are remembered", async t => {
  const { server } = await startWithComplexes(t);
  const page = await openApp(t, server, {
    path: 'prices',
    viewport: SMALL_PHONE,
  });
  await regionButton(page, 'Region').click();
  await pickDong(page, CHEONGUN);
  await rowNamed(page, /^1 한빛마을 ₩610M.*Direct deal/).waitFor();
  await rowNamed(page, /^1 한빛마을 3 deals/).waitFor();
  await rowNamed(page, /^1 바다마을 ₩2B/).waitFor();
  await text(page, 'May 21, 2026 – Aug 21, 2026').waitFor();
  await checkAccessibility(page);

  await rowNamed(page, /^1 한빛마을 \+20\.0%/).click();
  await heading(page, '한빛마을').waitFor();
  await button(page, 'Back').click();

  await radio(page, 'Officetel').click();
  await text(page, 'Feb 28, 2026 – May 31, 2026').waitFor();
  await page.reload();
  await text(page, CHEONGUN.fullName).first().waitFor();
  await heading(page, 'Local top price').waitFor();
  await rowNamed(page, /^1 청운타워 1 deal/).waitFor();
});

test('a complex found by name shows its prices, and opens both checks filled in', async t => {
  const { server } = await startWithComplexes(t);
  const page = await openApp(t, server, { path: 'prices' });
  await page.getByPlaceholder('Complex name or lot address').fill('한빛');
  await rowNamed(page, /^한빛마을/).click();
  for (const figure of ['₩600M', '₩420M', '70.0%', '₩180M']) {
    await text(page, figure).first().waitFor();
  }
  await page.getByText('1,200 households · Built 2016').waitFor();
  await page.getByRole('img', { name: 'Price chart' }).waitFor();
  await checkAccessibility(page);

  const deals = page.getByTestId('deal-row');
  await radio(page, 'Jeonse').click();
  await deals.filter({ hasText: /Renewal.*₩300M/ }).waitFor();
  await radio(page, '59m²').click();
  await text(page, 'No transactions on record').waitFor();

  await button(page, 'Calculate purchase cost').click();
  assert.equal(await field(page, 'Price').inputValue(), '400,000,000');
  assert.ok(
    await page.getByRole('switch', { name: 'Regulated area' }).isChecked(),
  );
  await button(page, 'Back').click();
  await button(page, 'Check jeonse risk').click();
  assert.equal(await field(page, 'Exclusive area').inputValue(), '59.9');
  assert.equal(await addressBox(page).inputValue(), `${CHEONGUN.fullName} 1`);
});

test('a complex pages through its deals, and its listings lead to their office', async t => {
  const { server, big } = await startWithComplexes(t);
  await seedDeals(
    server,
    big,
    Array.from({ length: 45 }, (unused, day) => ({
      dealDate: addDays('2024-01-01', day),
      priceKrw: 400e6,
    })),
  );
  const office = await seedOffice(server);
  for (const floor of [3, 4, 5, 6]) {
    await seedListing(server, office, big, { floor });
  }
  const page = await openApp(t, server, { path: `complexes/${big.id}` });

  await button(page, 'See all').click();
  await button(page.getByRole('dialog'), office.name).nth(3).click();
  await text(page, 'Verified office').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Close').click();

  const oldest = text(page, 'Jan 1, 2024');
  await page.mouse.move(5, 400);
  for (let turns = 0; turns < 500 && !(await oldest.count()); turns += 1) {
    await page.mouse.wheel(0, 600);
  }
  await oldest.waitFor();
});
