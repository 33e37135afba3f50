import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { salesCsv, zipOf } from '../testing/dataFiles.js';
import {
  COORDINATES,
  DONGS,
  listAt450,
  SALES,
  startOperator,
  UNTYPED_SALES,
} from '../testing/operator.js';
import { needsRealData, referencePath } from '../testing/realData.js';
import { assessedCsv } from '../testing/seedAssessed.js';
import { done, outcome } from '../testing/seedMarket.js';

const MAP = 'GET /map/listings?bbox=126,37,128,38';

test('an upload reports each file under the name it was sent with, and keeps none', async t => {
  const { upload, leftovers } = await startOperator(t);
  const { state, report } = await upload([
    ['매매.csv'.normalize('NFD'), salesCsv([{}, { 층: 'x' }])],
    ['매매.csv', salesCsv([{ 계약일: '09' }])],
    ['places.zip', zipOf({ 'dongs.txt': DONGS, 'xy.csv': COORDINATES })],
    ['memo.txt', 'call the ministry'],
  ]);
  assert.equal(state, 'done');
  assert.deepEqual(
    report.map(line => [
      line.file,
      line.errorCode ?? line.kind,
      line.added,
      line.rejected,
    ]),
    [
      ['memo.txt', 'unknown_kind', 0, 0],
      ['places.zip/dongs.txt', 'legalDongs', 3, 0],
      ['places.zip/xy.csv', 'coordinates', 1, 0],
      ['매매.csv', 'sales', 1, 1],
      ['매매.csv', 'sales', 1, 0],
    ],
  );
  assert.deepEqual(leftovers(), []);
});

test('a file that does not state its property type loads once the type is given', async t => {
  const { upload } = await startOperator(t);
  const files = [['deals.csv', UNTYPED_SALES]];
  assert.equal((await upload(files)).report[0].errorCode, 'type_needed');
  const [{ type, added }] = (await upload(files, '?type=officetel')).report;
  assert.deepEqual([type, added], ['officetel', 3]);
});

test('real downloads arrive whole', needsRealData, async t => {
  const { upload } = await startOperator(t);
  const { report } = await upload(
    ['bundang_apt_sale_2026.xlsx', 'jungwon_house_sale_2505-2605.csv'].map(
      name => [name, readFileSync(referencePath(`data/downloads/${name}`))],
    ),
  );
  assert.match(report[0].error, /단독다가구/);
  assert.deepEqual([report[1].rows, report[1].rejected], [1710, 0]);
});

test('names and cells stay text in the download of rejected rows', async t => {
  const { upload, ask } = await startOperator(t);
  const names = ['=1+1', '@SUM(A1)', '-2', '<script>.csv'];
  const { report } = await upload(
    names.map((name, index) => [
      name,
      salesCsv([{ 층: index + 1 }, { 시군구: '=2+2', 층: '=3+3' }]),
    ]),
  );
  for (const [index, { loadId }] of report.entries()) {
    const { headers, body } = await ask(
      `GET /operator/loads/${loadId}/rejected-rows`,
    );
    assert.equal(headers['content-type'], 'text/csv; charset=utf-8');
    assert.equal(
      headers['content-disposition'],
      `attachment; filename="rejected-rows-${loadId}.csv"`,
    );
    assert.ok(body.startsWith(Papa.BYTE_ORDER_MARK));
    const [row, ...others] = Papa.parse(body, { header: true }).data;
    assert.deepEqual(
      [row.file.replace(/^'/, ''), row.line, others],
      [names[index], '4', []],
    );
    Object.values(row).forEach(cell =>
      assert.doesNotMatch(cell, /^\s*[=+\-@]/),
    );
  }
});

test('data sets show their coverage, last update and last failure', async t => {
  const { upload, ask, freshness } = await startOperator(t);
  const overview = async () => {
    const { sets, ...rest } = await done(ask('GET /operator/data-sets'));
    return { ...rest, ...Object.fromEntries(sets.map(set => [set.kind, set])) };
  };
  await upload([
    ['spring.csv', salesCsv([{ 계약년월: '202603' }, {}])],
    ['assessed.csv', assessedCsv([{}, { 호명: '202' }, { 공시가격: 'x' }])],
  ]);
  const before = await overview();
  const [{ firstDate, lastDate, missingMonths }] = before.coverage;
  assert.deepEqual(
    [firstDate, lastDate, missingMonths],
    ['2026-03-08', '2026-05-08', ['2026-04']],
  );
  assert.deepEqual(
    [before.sales.fileCount, before.assessedPrices.rows, before.assessedYears],
    [1, 2, [2026]],
  );
  assert.deepEqual(
    [before.sales.lastFailure, before.rents.lastUpdatedAt],
    [null, null],
  );

  await upload([['june.csv', salesCsv([{ 층: 'x' }])]]);
  const { sales } = await overview();
  assert.equal(sales.lastUpdatedAt, before.sales.lastUpdatedAt);
  assert.deepEqual(
    [sales.lastFailure.file, sales.lastFailure.errorCode],
    ['june.csv', 'no_good_rows'],
  );
  const { refreshFailed, lastUpdatedAt } = await freshness();
  assert.deepEqual(
    [refreshFailed, lastUpdatedAt],
    [true, before.lastUpdatedAt],
  );

  await upload([['june.csv', salesCsv([{ 계약년월: '202606' }])]]);
  assert.equal((await freshness()).refreshFailed, false);
});

test('removing a wrong load gives the discounts from before it', async t => {
  const server = await startOperator(t);
  const { upload, ask, items, ended } = server;
  const { report } = await upload([
    ['xy.csv', COORDINATES],
    ['right.csv', SALES],
    ['wrong.csv', salesCsv([{ '거래금액(만원)': '90,000' }])],
  ]);
  await listAt450(server);
  assert.equal((await items(MAP))[0].discountPct, 25);

  const removal = `DELETE /operator/loads/${report[2].loadId}`;
  assert.equal((await ended(await done(ask(removal)))).state, 'done');
  assert.equal((await items(MAP))[0].discountPct, 10);
  assert.equal((await items('GET /operator/loads'))[0].state, 'removed');
  assert.equal(await outcome(ask(removal)), '404 not_found');
});

test('a placed complex brings its listings to the map, and later files leave it there', async t => {
  const server = await startOperator(t);
  const { upload, ask, items } = server;
  await upload([['sales.csv', SALES]]);
  const { id } = await listAt450(server);
  const [unplaced] = await items('GET /operator/unplaced-complexes');
  assert.deepEqual(
    [unplaced.id, unplaced.listingCount, unplaced.dealCount],
    [id, 1, 3],
  );

  const place = (lat, lng, complexId = id) =>
    ask(`PUT /operator/complexes/${complexId}/position`, { lat, lng });
  assert.deepEqual(Object.keys((await place(37.6, 12.7)).body.fields), ['lng']);
  assert.equal(await outcome(place(37.6, 127, id + 1)), '404 not_found');
  assert.deepEqual(await items(MAP), []);

  await done(place(37.6, 127));
  assert.deepEqual(await items('GET /operator/unplaced-complexes'), []);
  assert.equal((await items(MAP)).length, 1);
  await upload([['xy.csv', COORDINATES]]);
  const [{ lat, lng }] = await items(MAP);
  assert.deepEqual([lat, lng], [37.6, 127]);
});
