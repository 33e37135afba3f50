import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedOperator } from '../server/testing/seedPeople.js';
import { CHEONGUN, seedDong } from '../server/testing/seedPlaces.js';
import { startTestServer, TODAY } from '../server/testing/testServer.js';
import { checkAccessibility } from './support/accessibility.js';
import {
  button,
  field,
  openApp,
  SMALL_PHONE,
  tab,
  text,
} from './support/app.js';
import { pickDong, regionButton } from './support/regions.js';

const line = (page, label, amount) =>
  text(text(page, label).locator('..'), amount).first().waitFor();
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const cashBar = page =>
  page.getByRole('status').filter({ hasText: 'Cash needed' });

const openCalculator = async (t, server) => {
  const page = await openApp(t, server, { path: 'check/cost' });
  await field(page, 'Price').fill('500000000');
  await field(page, 'Exclusive area').fill('84');
  return page;
};

test('acceptance 8: one home at 500M shows its taxes and brokerage, with VAT if chosen', async t => {
  const page = await openCalculator(t, await startTestServer(t));
  await line(page, 'Acquisition tax', '₩5,000,000');
  await line(page, 'Local education tax', '₩500,000');
  await line(page, 'Brokerage fee', '₩2,000,000');
  await line(page, 'Total', '₩9,150,000');

  await toggle(page, 'Add VAT to the brokerage fee').click();
  await line(page, 'VAT on brokerage', '₩200,000');
  await line(page, 'Total', '₩9,350,000');
  await checkAccessibility(page);

  await button(page, 'Share as text').click();
  await text(page, 'Copied to the clipboard').waitFor();
  assert.match(
    await page.evaluate(() => navigator.clipboard.readText()),
    /Cash needed: ₩510,259,000[^]*Acquisition tax: ₩5,000,000[^]*Sep 30, 2026/,
  );
});

test('wrong input shows its error under the field, and no total', async t => {
  const page = await openCalculator(t, await startTestServer(t));
  for (const [name, wrong, error] of [
    ['Price', '0', 'The amount must be greater than 0'],
    ['Price', '100000000001', 'The amount must be no more than ₩100B'],
    ['Exclusive area', '401', 'Area must be 10–400 m²'],
    ['Loan', '500000001', 'The loan cannot be more than the price'],
    ['Loan', 'lots', 'The amount is unclear'],
  ]) {
    const right = await field(page, name).inputValue();
    await field(page, name).fill(wrong);
    assert.doesNotMatch(await cashBar(page).innerText(), /₩|NaN/);
    assert.equal(await text(page, 'Total').count(), 0);
    await page.getByRole('alert').getByText(error).waitFor();
    await field(page, name).fill(right);
    await line(page, 'Total', '₩9,150,000');
  }
});

test('a picked region brings the surcharge and the loan limit, in Korean on a small phone', async t => {
  const server = await startTestServer(t);
  await seedDong(server);
  const page = await openApp(t, server, {
    path: 'check/cost',
    language: 'ko',
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
  });
  await field(page, '매매가').fill('9억1천');
  await field(page, '전용면적').fill('84');
  await radio(page, '2주택').click();
  await line(page, '취득세', '27,300,000원');
  await page.getByText('9억 미만이면 중개보수 상한이 0.4%').waitFor();

  await regionButton(page, '지역').click();
  await button(page, '서울특별시').waitFor();
  await checkAccessibility(page);
  await pickDong(page, CHEONGUN);
  await line(page, '취득세', '72,800,000원');
  await field(page, '대출금').fill('4억');
  await text(page, '대출 한도 4억 초과').waitFor();

  await page.getByRole('button', { name: '상세 조건' }).click();
  await toggle(page, '일시적 2주택').click();
  await line(page, '취득세', '27,300,000원');
  await toggle(page, '기존 주택 6개월 내 처분').click();
  await text(page, '대출 한도 3,600만 초과').waitFor();
  await checkAccessibility(page);
});

test("a table changed on the server changes the app's answer, which then holds offline", async t => {
  const server = await startTestServer(t);
  const page = await openCalculator(t, server);
  await line(page, 'Brokerage fee', '₩2,000,000');

  const { brokerage } = (await server.call('GET /rate-tables')).body.tables;
  brokerage.bands[2].ratePct = 0.35;
  await server.call('POST /operator/rate-tables/brokerage', {
    ...(await seedOperator(server)),
    body: { effectiveFrom: TODAY, values: brokerage },
  });
  await tab(page, 'Jeonse risk').click();
  await tab(page, 'Purchase cost').click();
  await line(page, 'Brokerage fee', '₩1,750,000');

  await page.waitForFunction(() => localStorage.answers?.includes('0.35'));
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.goto('/app/calculator?priceKrw=400000000&areaM2=59');
  await text(page, 'Offline').waitFor();
  await line(page, 'Brokerage fee', '₩1,400,000');
});
