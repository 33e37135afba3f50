// Uploads, removals and positions in the console.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES, UPLOAD_LIMIT } from '../domain/operator.js';
import { salesCsv } from '../server/testing/dataFiles.js';
import {
  COORDINATES,
  holdLoads,
  listAt450,
  SALES,
  startOperator,
  UNTYPED_SALES,
} from '../server/testing/operator.js';
import { checkAccessibility } from './support/accessibility.js';
import { button, field, openApp, text } from './support/app.js';
import {
  act,
  confirmDialog,
  goTo,
  openConsole,
  tableRow,
  uploadFiles,
} from './support/console.js';
import { EMPTY, row, startWithBargain } from './support/map.js';

test('an upload outlasts a reload, and its odd names stay text in the page and the download', async t => {
  const server = await startOperator(t);
  const page = await openConsole(t, server, { path: 'upload' });
  const name = '=1+1 <script>.csv';
  const release = await holdLoads(server);
  try {
    await uploadFiles(page, {
      [name]: salesCsv([{}, { 층: '<b>7</b> $t(save)' }]),
    });
    await text(page, 'Waiting for another load to end').waitFor();
    await page.reload();
    await text(page, 'Waiting for another load to end').waitFor();
    await checkAccessibility(page);
  } finally {
    await release();
  }
  await text(page, '1 loaded').waitFor();
  await text(page, 'Why rows were rejected').click();
  await page.getByText('Line 4: 층 is "<b>7</b> $t(save)"').waitFor();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, `Rejected rows: ${name}`).click(),
  ]);
  assert.equal(download.suggestedFilename(), 'rejected-rows-1.csv');
  assert.match(
    await readFile(await download.path(), 'utf8'),
    /\n"'=1\+1 <script>\.csv",4,.*한빛마을/,
  );
});

test('the page refuses a file past the limit, and asks for a property type that is not stated', async t => {
  const server = await startOperator(t);
  const page = await openConsole(t, server, { path: 'upload' });
  await page.locator('[type=file]').evaluate((input, value) => {
    const chosen = new window.DataTransfer();
    chosen.items.add(new window.File(['a'], 'huge.csv'));
    input.files = chosen.files;
    Object.defineProperty(input.files[0], 'size', { value });
    input.dispatchEvent(new Event('change', { bubbles: true }));
  }, MAX_UPLOAD_BYTES + 1);
  await page.getByRole('alert').getByText(UPLOAD_LIMIT).waitFor();
  assert.deepEqual(await server.items('GET /operator/jobs'), []);

  await uploadFiles(page, { 'deals.csv': UNTYPED_SALES });
  await text(page, '1 refused').waitFor();
  await checkAccessibility(page);
  await button(page, 'Officetel: deals.csv').click();
  await tableRow(page, /Sales · Officetel.*Loaded/).waitFor();
});

test('a failed refresh dates the app, and removing loads undoes them', async t => {
  const server = await startOperator(t);
  await server.upload([
    ['xy.csv', COORDINATES],
    ['right.csv', SALES],
    ['wrong.csv', salesCsv([{ '거래금액(만원)': '90,000' }])],
  ]);
  await listAt450(server);
  server.clock.moveTo('2026-09-21');
  const page = await openConsole(t, server, { path: 'upload' });
  await uploadFiles(page, { 'broken.csv': salesCsv([{ 계약일: '45' }]) });
  await text(page, 'No readable rows').waitFor();
  const app = await openApp(t, server);
  await text(app, 'Last updated Aug 21, 2026').waitFor();
  await row(app, '25%').waitFor();

  await goTo(page, 'Data sets');
  await page.getByText('A load failed').waitFor();
  for (const file of ['broken.csv', 'wrong.csv']) {
    await act(page, 'Remove', file);
    await text(tableRow(page, file), 'Removed').waitFor();
  }
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await server.app.versions.check();
  await app.reload();
  await row(app, '10%').waitFor();
  await text(app, 'Data refresh failed').waitFor({ state: 'detached' });
});

test('a complex placed in the console brings its listing to the map', async t => {
  const { server } = await startWithBargain(t, { lat: null, lng: null });
  const app = await openApp(t, server);
  await text(app, EMPTY).waitFor();

  const page = await openConsole(t, server, { path: 'positions' });
  await button(page, 'Place: 한빛마을').click();
  await page.locator('canvas').click();
  await page.locator('.maplibregl-marker').waitFor();
  assert.match(await field(page, 'Latitude').inputValue(), /^37\.5/);

  await field(page, 'Latitude').fill('126.98');
  await button(page, 'Save').click();
  await text(page, 'In Korea this is 33 to 39').waitFor();
  await page.evaluate(() => navigator.clipboard.writeText('37.567, 126.979'));
  await field(page, 'Latitude').press('ControlOrMeta+v');
  await confirmDialog(page, 'Save');
  await text(page, 'No complex lacks a position.').waitFor();
  await page.getByRole('searchbox').fill('한빛');
  await button(page, 'Search').click();
  await tableRow(page, '37.567, 126.979').waitFor();

  await app.reload();
  await row(app, '한빛마을').waitFor();
});
