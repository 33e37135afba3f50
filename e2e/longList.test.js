import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedComplex, seedDeals } from '../server/testing/seedPlaces.js';
import { startTestServer } from '../server/testing/testServer.js';
import { button, openPage } from './support/app.js';

const PAGE = 100;
const PAGES = 50;
const MOST_MOUNTED = 60;

// Deals are the app's lowest rows, so a screen holds the most of them.
test(
  'a list of 5,000 rows keeps under 60 mounted, also while covered',
  { timeout: 300_000 },
  async t => {
    const server = await startTestServer(t);
    const complex = await seedComplex(server);
    for (let seeded = 0; seeded < PAGES; seeded++) {
      await seedDeals(server, complex, Array(PAGE).fill({ priceKrw: 5e8 }));
    }
    await seedDeals(server, complex, [
      { priceKrw: 123_000_000, dealDate: '2025-01-01' },
    ]);
    const page = await openPage(t, server);
    // Longer pages bring the end sooner.
    await page.route('**/deals?*', route =>
      route.continue({ url: `${route.request().url()}&limit=${PAGE}` }),
    );
    await page.goto(`/app/complexes/${complex.id}`);

    const toCalculator = button(page, /purchase cost/i);
    const rows = page.getByTestId('deal-row');
    const last = rows.filter({ hasText: '₩123M' });
    await toCalculator.hover();
    while (!(await last.count())) {
      await page.mouse.wheel(0, 10_000);
    }
    // In the middle of such jumps the list also mounts the rows that lie ahead.
    await rows.nth(MOST_MOUNTED - 1).waitFor({ state: 'detached' });

    await page.evaluate(() => {
      window.mostMounted = 0;
      new MutationObserver(() => {
        const { length } = document.querySelectorAll(
          '[data-testid="deal-row"]',
        );
        window.mostMounted = Math.max(window.mostMounted, length);
      }).observe(document, { childList: true, subtree: true });
    });
    await toCalculator.dispatchEvent('click');
    await page.waitForURL('**/calculator*');
    await button(page, 'Back').click();
    await last.waitFor();

    const mostMounted = await page.evaluate(() => window.mostMounted);
    assert.ok(mostMounted < MOST_MOUNTED, `${mostMounted} rows were mounted`);
  },
);
