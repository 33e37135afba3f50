// The console's sign-in, and every page at both widths and in both languages.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { salesCsv } from '../server/testing/dataFiles.js';
import { DONGS, startOperator } from '../server/testing/operator.js';
import { seedListing } from '../server/testing/seedListings.js';
import { seedOffice } from '../server/testing/seedPeople.js';
import { startTestServer } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, PHONE, text } from './support/app.js';
import { goTo, openConsole, tableRow } from './support/console.js';

const wordsIn = language =>
  JSON.parse(
    readFileSync(new URL(`../console/i18n/${language}.json`, import.meta.url)),
  );

const keysOf = words =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string'
      ? key
      : keysOf(value).map(inner => `${key}.${inner}`),
  );

const ODD = '=1+1<script>throw 1</script>';
const ODD_FILE = `<img src=x>${'long_'.repeat(30)}.csv`;
// What each page must show, once it has loaded.
const SHOWN = {
  upload: ODD_FILE,
  data: ODD_FILE,
  positions: ODD,
  rates: /HUG/,
  offices: ODD,
  listings: ODD,
  resets: /Issue a code|코드 발급/,
  log: ODD_FILE,
};

test('both languages word the same things', () =>
  assert.deepEqual(keysOf(wordsIn('ko')), keysOf(wordsIn('en'))));

test('every page is accessible, fits its screen and shows odd names as text', async t => {
  const server = await startOperator(t, { sample: 'generated' });
  await server.upload([
    ['dongs.txt', DONGS],
    [
      ODD_FILE,
      salesCsv([
        { 단지명: ODD },
        { 단지명: ODD, 계약년월: '202601' },
        { 층: 'x' },
      ]),
    ],
    ['broken.csv', salesCsv([{ 층: 'x' }])],
  ]);
  const [complex] = await server.items('GET /operator/unplaced-complexes');
  const office = await seedOffice(server, { name: ODD });
  await seedListing(server, office, complex);
  await seedOffice(server, {
    name: ODD,
    verified: false,
    registrationNo: office.registrationNo,
  });

  for (const look of [
    { language: 'en' },
    { language: 'ko', viewport: PHONE, colorScheme: 'dark' },
  ]) {
    const words = wordsIn(look.language);
    const bareKey = new RegExp(
      `\\b(${Object.keys(words).join('|')})\\.(?!go\\.kr)[a-z]`,
    );
    const page = await openConsole(t, server, look);
    for (const [name, shown] of Object.entries(SHOWN)) {
      if (look.viewport) {
        await button(page, words.menu).click();
      }
      await goTo(page, words[name].title);
      await page
        .getByRole('heading', { level: 1, name: words[name].title })
        .waitFor();
      await page.getByText(shown).first().waitFor();
      await page.waitForFunction(() => !document.querySelector('progress'));
      await text(page, 'npm run server').waitFor();
      await checkAccessibility(page);
      assert.doesNotMatch(await page.locator('body').textContent(), bareKey);
      const tooWide = await page
        .locator('.scroller')
        .evaluateAll(
          tables =>
            tables.filter(each => each.scrollWidth > each.clientWidth).length,
        );
      assert.equal(tooWide, 0, `A table of ${name} scrolls sideways`);
    }
  }
});

test('signing out ends the session, and a wrong password does not start one', async t => {
  const server = await startTestServer(t);
  const page = await openConsole(t, server);
  await button(page, 'Sign out').click();
  await page.getByLabel('Operator password').fill('a guess');
  await button(page, 'Sign in').click();
  await text(page, 'Wrong password').waitFor();
  await checkAccessibility(page);
  assert.deepEqual(
    await server.db.selectFrom('sessions').selectAll().execute(),
    [],
  );

  await button(page, '한국어').click();
  await page.reload();
  await button(page, '로그인').waitFor();
});

test('a page that cannot reach the server says so, and Retry loads it', async t => {
  const page = await openConsole(t, await startTestServer(t));
  await page.route('**/operator/log*', route => route.abort(), { times: 1 });
  await goTo(page, 'Action log');
  await page.getByText('The server did not answer').waitFor();
  await button(page, 'Retry').click();
  await tableRow(page, 'Signed in').waitFor();
});
