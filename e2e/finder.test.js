import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedUser } from '../server/testing/seedPeople.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  button,
  field,
  openApp,
  SMALL_PHONE,
  tab,
  text,
} from './support/app.js';
import { confirm } from './support/market.js';
import { heading, rowNamed, startWithComplexes } from './support/prices.js';

const BIG = { households: { min: 500 } };

const startSignedIn = async (t, path, filterNames = []) => {
  const { server } = await startWithComplexes(t);
  const user = await seedUser(server);
  const call = (route, body) => server.call(route, { token: user.token, body });
  for (const name of filterNames) {
    await call('POST /filters', { name, criteria: BIG });
  }
  return {
    page: await openApp(t, server, { path, user, viewport: SMALL_PHONE }),
    stored: async () => (await call('GET /filters')).body.items,
  };
};

const saveAs = async (page, name) => {
  await button(page, 'Save conditions').click();
  await field(page, 'Name').fill(name);
  await button(page, 'Save').click();
};

test('acceptance 6: conditions saved as "Big" load from its chip when the finder reopens', async t => {
  const { page, stored } = await startSignedIn(t, 'prices');
  await button(page, 'Complex finder').click();
  await field(page, 'Households Min').fill('500');
  await saveAs(page, 'Big');
  await button(page, 'Big').waitFor();
  assert.deepEqual((await stored())[0].criteria, BIG);

  await button(page, 'Back').click();
  await button(page, 'Complex finder').click();
  await button(page, 'Show 3 complexes').waitFor();
  await button(page, 'Big').click();
  await button(page, 'Show 1 complex').waitFor();
  assert.equal(await field(page, 'Households Min').inputValue(), '500');
  await checkAccessibility(page);
});

test('acceptance 7: the 21st filter is refused with a limit message', async t => {
  const names = Array.from({ length: 20 }, (unused, at) => `Filter ${at + 1}`);
  const { page, stored } = await startSignedIn(t, 'finder', names);
  await saveAs(page, 'One more');
  await page.getByText('the limit of 20 saved filters').waitFor();
  assert.equal((await stored()).length, 20);
  await checkAccessibility(page);

  await button(page, 'Manage saved filters').click();
  await button(page, 'Delete Filter 20').click();
  await confirm(page, 'Delete');
  await text(page, '19 of 20 saved').waitFor();
  await button(page, 'Back').click();
  await button(page, 'Save').click();
  await button(page, 'One more').waitFor();
});

test('a saved filter is renamed in Account, and opens its results', async t => {
  const { page } = await startSignedIn(t, 'account', ['Big']);
  await button(page, 'Saved filters').click();
  await button(page, 'Rename Big').click();
  await field(page, 'Name').fill('<b>대단지</b>');
  await button(page, 'Save').click();
  const renamed = rowNamed(page, /^<b>대단지<\/b>.*at least 500/);
  await renamed.waitFor();
  await checkAccessibility(page);
  await renamed.click();
  await text(page, '1 complex').waitFor();
  await checkAccessibility(page);
  await rowNamed(page, /^한빛마을/).click();
  await heading(page, '한빛마을').waitFor();
});

test('a guest signs in to save, and loses nothing that was typed', async t => {
  const { server } = await startWithComplexes(t);
  const account = { email: 'haneul@example.com', password: 'a long password' };
  const { body } = await server.call('POST /auth/signup', {
    body: { ...account, displayName: '김하늘' },
  });
  const page = await openApp(t, server, { path: 'finder' });
  await field(page, 'Households Min').fill('500');
  await saveAs(page, 'Big');
  await field(page, 'Email').fill(account.email);
  await field(page, 'Password').fill(account.password);
  await button(page, 'Sign in').click();
  await button(page, 'Big').waitFor();
  const saved = await server.call('GET /filters', { token: body.token });
  assert.deepEqual(saved.body.items[0].criteria, BIG);
});

test('each criterion narrows the count, by its fields or its slider', async t => {
  const { server } = await startWithComplexes(t);
  const page = await openApp(t, server, { path: 'finder' });
  for (const [name, typed] of Object.entries({
    'Unit size Min': '40',
    'Sale price Min': '1,000',
    'Building age Max': '10',
    'Households Max': '120',
    'Jeonse ratio Min': '70',
    'Gap Max': '1억 8천만',
    'Rooms Max': '2',
    'Elementary school Max': '300',
  })) {
    await button(page, 'Show 3 complexes').waitFor();
    await field(page, name).fill(typed);
    await button(page, 'Show 1 complex').waitFor();
    await button(page, 'Reset conditions').click();
  }

  const thumb = page.getByTestId('slider-households').getByTestId('thumb');
  // The slider takes touches on a clear layer over its thumbs.
  await thumb.first().hover({ force: true });
  const [left, right] = await Promise.all(
    [thumb.first(), thumb.last()].map(one => one.boundingBox()),
  );
  await page.mouse.down();
  const fifthStop = left.x + left.width / 2 + ((right.x - left.x) * 5) / 11;
  await page.mouse.move(fifthStop, left.y + left.height / 2, { steps: 5 });
  await page.mouse.up();
  assert.equal(await field(page, 'Households Min').inputValue(), '500');

  await button(page, '24-pyeong (59m²)').click();
  await tab(page, 'List').click();
  await rowNamed(
    page,
    /^한빛마을.*59\.9m².*₩400M 3 rooms \(estimated\)$/,
  ).waitFor();
});

test('a reversed range says so, and no match leads back to the conditions', async t => {
  const { server } = await startWithComplexes(t);
  const page = await openApp(t, server, { path: 'finder', language: 'ko' });
  await field(page, '매매가 최소').fill('30.5');
  await text(page, '30억 5,000만').waitFor();
  await field(page, '매매가 최대').fill('4');
  await tab(page, '목록').click();
  await text(page, '최댓값이 최솟값보다 작아요').waitFor();

  await field(page, '매매가 최대').fill('');
  await button(page, '단지 0곳 보기').click();
  await button(page, '조건 바꾸기').click();
  assert.equal(await field(page, '매매가 최소').inputValue(), '30.5');
});

test('the map pins the matches, and counts those that it cannot place', async t => {
  const { server } = await startWithComplexes(t);
  const page = await openApp(t, server, { path: 'finder' });
  await tab(page, 'Map').click();
  await text(page, '2 in view').waitFor();
  await text(page, 'Only in the list: 1 with no known position').waitFor();
  await button(page, '₩300M, 솔마을').click();
  await rowNamed(page, /^솔마을 서울특별시/).click();
  await heading(page, '솔마을').waitFor();
});
