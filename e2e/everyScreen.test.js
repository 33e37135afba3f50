import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, openApp, SMALL_PHONE, text } from './support/app.js';
import { allKeptOnDevice, cutOffApi, failApi } from './support/connection.js';
import { checkLayout } from './support/layout.js';
import { LAST_REGION, seedTour } from './support/tour.js';

const server = await startTestServer({ after });
const stops = await seedTour(server);
const storage = {
  lastRegion: JSON.stringify({ state: LAST_REGION, version: 0 }),
};

const filled = async (page, { shows }) => {
  await page.getByRole('button').first().waitFor();
  if (shows) {
    await page.getByText(shows).filter({ visible: true }).first().waitFor();
  }
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
};

// Runs `visit` as a subtest at each stop. A user's stops share one page.
const tour = async (t, options, visit, route = stops) => {
  const pages = new Map();
  for (const stop of route) {
    const { user, path } = stop;
    if (!pages.has(user)) {
      const start = { path: 'account', user, storage, viewport: SMALL_PHONE };
      pages.set(user, await openApp(t, server, { ...start, ...options }));
    }
    const page = pages.get(user);
    await t.test(`/${path}`, async () => {
      await page.goto(`/app/${path}`);
      await filled(page, stop);
      await visit(page, stop);
    });
  }
};

const englishWords = async page =>
  (await page.locator('body').ariaSnapshot())
    .replace(/^\s*- '?\/?\w+|\[.*?\]|\S+@\S+|English/gm, '')
    .match(/[A-Za-z][a-z]{2,}/g);

test('every screen is accessible and unclipped in English', t =>
  tour(t, { language: 'en' }, async page => {
    await checkAccessibility(page);
    await checkLayout(page);
  }));

test('every screen is accessible, unclipped and translated in Korean, in the dark', t =>
  tour(t, { language: 'ko', colorScheme: 'dark' }, async page => {
    await checkAccessibility(page);
    await checkLayout(page);
    assert.deepEqual(await englishWords(page), null);
  }));

for (const language of ['en', 'ko']) {
  test(`no screen clips text of twice the size (${language})`, t =>
    tour(t, { language, fontScale: 2 }, checkLayout));
}

test('every filled screen survives an offline restart, and offers Retry when the server fails', t =>
  tour(
    t,
    {},
    async (page, stop) => {
      await allKeptOnDevice(page);
      await cutOffApi(page);
      await page.reload();
      await text(page, 'Offline').waitFor();
      await filled(page, stop);

      await failApi(page);
      await button(page, 'Retry').first().waitFor();
      await page.unrouteAll();
    },
    stops.filter(stop => stop.shows),
  ));
