import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refreshFigures } from '../server/figures/refreshFigures.js';
import {
  loadAssessedFile,
  seedAssessed,
} from '../server/testing/seedAssessed.js';
import {
  seedListing,
  seedTradedComplex,
} from '../server/testing/seedListings.js';
import { seedOffice } from '../server/testing/seedPeople.js';
import { startTestServer } from '../server/testing/testServer.js';
import { startTestStandin } from '../server/testing/testStandin.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, openPage, tab, text } from './support/app.js';
import { keptOnDevice } from './support/connection.js';
import { pin, row } from './support/map.js';

const SERVER_FAILED = 'The server failed. Try again in a moment.';
const PASSWORD = 'long enough';

const start = async t => {
  const standin = await startTestStandin(t);
  const office = await seedOffice(standin);
  const complex = await seedTradedComplex(standin);
  const listing = await seedListing(standin, office, complex);
  await refreshFigures(standin);
  return { ...standin, agent: office.agent, listing };
};

const rankedComplex = page => text(page, '한빛마을').first();

// A signed-in page, one press away from saving a filter called Big.
const openNamedFilter = async (t, standin) => {
  const signUp = await standin.app.inject({
    method: 'POST',
    url: '/auth/signup',
    body: { email: 'sky@example.com', password: PASSWORD, displayName: 'Sky' },
  });
  const page = await openApp(t, standin, {
    path: 'finder',
    user: signUp.json(),
  });
  await keptOnDevice(page, '"filters"');
  await button(page, 'Save conditions').click();
  await field(page, 'Name').fill('Big');
  return page;
};

const savedNames = async ({ db }) =>
  (await db.selectFrom('savedFilters').select('name').execute()).map(
    ({ name }) => name,
  );

// React logs each failure that a boundary catches.
const openSilencedPage = async (t, server) => {
  const page = await openPage(t, server);
  await page.addInitScript(() => {
    window.console.error = () => {};
  });
  return page;
};

test('time-out: a spinner for 15 seconds, then Retry', async t => {
  const standin = await start(t);
  standin.setFault({ path: '/prices', delayMs: 60_000 });
  const openedAt = Date.now();
  const page = await openApp(t, standin, { path: 'prices' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await text(page, 'The server took too long to answer.').waitFor();
  assert.ok(Date.now() - openedAt >= 15_000);
  assert.equal(await text(page, 'Offline').count(), 0);

  standin.setFault();
  await button(page, 'Retry').click();
  await rankedComplex(page).waitFor();
});

test('500: a read offers Retry, and a failed reload keeps the last answer', async t => {
  const standin = await start(t);
  const fault = { path: '/prices', status: 500 };
  standin.setFault(fault);
  const page = await openApp(t, standin, { path: 'prices' });
  await text(page, SERVER_FAILED).waitFor();
  await checkAccessibility(page);
  standin.setFault();
  await button(page, 'Retry').click();
  await rankedComplex(page).waitFor();

  standin.setFault(fault);
  await tab(page, 'Account').click();
  await tab(page, 'Prices').click();
  await text(page, SERVER_FAILED).waitFor();
  await rankedComplex(page).waitFor();
});

test('500: a save says so, and Retry saves once', async t => {
  const standin = await start(t);
  const page = await openNamedFilter(t, standin);
  standin.setFault({ path: '/filters', status: 500 });
  await button(page, 'Save').click();
  await text(page, SERVER_FAILED).waitFor();
  standin.setFault();
  await button(page, 'Retry').click();
  await button(page, 'Big').waitFor();
  assert.deepEqual(await savedNames(standin), ['Big']);
});

test('401: sign-in opens, and the save goes through after it', async t => {
  const standin = await start(t);
  const page = await openNamedFilter(t, standin);
  standin.setFault({ path: '/filters', status: 401 });
  await button(page, 'Save').click();
  assert.equal(await field(page, 'Email').inputValue(), 'sky@example.com');

  standin.setFault();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await button(page, 'Big').waitFor();
  assert.deepEqual(await savedNames(standin), ['Big']);
});

test('401: leaving sign-in returns to the filled form, as a guest', async t => {
  const standin = await start(t);
  const page = await openNamedFilter(t, standin);
  standin.setFault({ path: '/filters', status: 401 });
  await button(page, 'Save').click();
  await field(page, 'Email').waitFor();
  await button(page, 'Back').click();
  await text(page, 'Sign in to continue').waitFor();
  assert.equal(await field(page, 'Name').inputValue(), 'Big');
  await page.goto('/app/account');
  await text(page, 'Guest').waitFor();
});

test('403: the reason shows, and the form and the session stay', async t => {
  const standin = await start(t);
  const page = await openApp(t, standin, {
    path: `my-office/listing/${standin.listing.id}`,
    user: standin.agent,
  });
  await field(page, 'Floor').fill('12');
  standin.setFault({ path: `/listings/${standin.listing.id}`, status: 403 });
  await button(page, 'Save').click();
  await page.getByRole('alert').getByText('Office not verified').waitFor();
  assert.equal(await field(page, 'Floor').inputValue(), '12');

  standin.setFault();
  await button(page, 'Save').click();
  await field(page, 'Floor').waitFor({ state: 'detached' });
  assert.deepEqual(
    await standin.db.selectFrom('listings').select('floor').execute(),
    [{ floor: 12 }],
  );
});

test('after a failed refresh, the date of the last update shows', async t => {
  const server = await startTestServer(t);
  await seedAssessed(server);
  const page = await openApp(t, server, { path: 'check/jeonse' });
  await keptOnDevice(page, 'refreshFailed');
  assert.equal(await text(page, 'Data refresh failed').count(), 0);

  server.clock.moveTo('2026-08-28');
  await loadAssessedFile(server, 'not,a\nknown,file');
  await page.reload();
  await text(page, 'Data refresh failed').waitFor();
  await text(page, 'Last updated Aug 21, 2026').waitFor();
  await checkAccessibility(page);
});

test('the root boundary catches a broken screen, and Retry drops the answer that broke it', async t => {
  const page = await openSilencedPage(t, await start(t));
  await page.route(
    url => url.pathname === '/prices',
    route => route.fulfill({ json: {} }),
    { times: 1 },
  );
  await page.goto('/app/prices');
  await text(page, 'Something went wrong').waitFor();
  await checkAccessibility(page);
  await button(page, 'Retry').click();
  await rankedComplex(page).waitFor();
});

test("the map's boundary leaves the list working, and can draw the map again", async t => {
  const page = await openSilencedPage(t, await start(t));
  await page.addInitScript(() => {
    const canvas = HTMLCanvasElement.prototype;
    const { getContext } = canvas;
    canvas.getContext = () => null;
    window.mendCanvas = () => {
      canvas.getContext = getContext;
    };
  });
  await page.goto('/app/');
  await text(page, 'The map cannot be shown here.').waitFor();
  await row(page, '한빛마을').waitFor();
  await page.evaluate(() => window.mendCanvas());
  await page.getByTestId('map').getByRole('button').click();
  await pin(page, '한빛마을').waitFor();
});
