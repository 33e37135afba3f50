import assert from 'node:assert/strict';
import { test } from 'node:test';
import { button, openApp, openPage, text } from './support/app.js';
import {
  BUSAN,
  EMPTY,
  pin,
  row,
  rows,
  startWithBargain,
} from './support/map.js';

test('a late reply does not replace a newer one', async t => {
  const { server } = await startWithBargain(t);
  const page = await openPage(t, server);
  const held = [];
  await page.route(
    url => url.pathname === '/map/listings' && !url.searchParams.has('type'),
    route => held.push(route),
  );
  await page.goto('/app/');
  await pin(page, '한빛마을').waitFor();
  await page.getByRole('radio', { name: 'Villa' }).click();
  await text(page, EMPTY).waitFor();

  const late = held.at(-1);
  const { search } = new URL(late.request().url());
  const { body } = await server.call(`GET /map/listings${search}`);
  assert.equal(body.items.length, 1);
  await late.fulfill({ json: body });
  await page.evaluate(() => fetch('/health'));
  assert.equal(await rows(page).count(), 0);
});

test('the list and search work where the map cannot be drawn', async t => {
  const { server } = await startWithBargain(t, BUSAN);
  const page = await openPage(t, server);
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
    // React logs the failure that this test causes.
    window.console.error = () => {};
  });
  await page.goto('/app/');
  await text(page, 'The map cannot be shown here.').waitFor();
  await page.getByRole('searchbox').fill('해운대구');
  await page.getByRole('button', { name: /^해운대구, / }).click();
  await row(page, BUSAN.name).waitFor();
});

test('with a token the map asks Mapbox for tiles, and works without them', async t => {
  const { server } = await startWithBargain(
    t,
    {},
    { env: { MAPBOX_TOKEN: 'pk.test' } },
  );
  const page = await openPage(t, server);
  await page.context().route(/api\.mapbox\.com/, route => route.abort());
  const tile = page.waitForRequest(/api\.mapbox\.com.*access_token=pk\.test/);
  await page.goto('/app/');
  await tile;
  await pin(page, '한빛마을').click();
  await row(page, '한빛마을').waitFor();
});

test('offline, a restart shows the last viewed list where it was', async t => {
  const { server } = await startWithBargain(t, BUSAN);
  const page = await openApp(t, server);
  await button(page, 'Show the nearest bargains').click();
  await page.waitForFunction(
    name => localStorage.getItem('answers')?.split(name).length > 2,
    BUSAN.name,
  );

  await page.route(
    url => !url.pathname.startsWith('/app'),
    route => route.abort(),
  );
  await page.reload();
  await text(page, 'Offline').waitFor();
  await row(page, BUSAN.name).waitFor();
  await pin(page, BUSAN.name).click();
  await button(page, 'Zoom out').click();
  await text(page, 'The list you last viewed').waitFor();
  await row(page, BUSAN.name).waitFor();
});
