import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import Papa from 'papaparse';
import { rejectedRowsCsv } from '../operator/queries.js';
import {
  SALE,
  salesCsv,
  shownData,
  startLoadStore,
  zipOf,
} from '../testing/dataFiles.js';
import { loadFiles } from './loadFiles.js';
import {
  coverage,
  dataFreshness,
  listLoads,
  rejectedRowsOf,
} from './queries.js';

// 똠 is in CP949 and not in EUC-KR.
const ROW = { 단지명: '똠방 & 1, 2', 본번: '0001', 부번: '0015', 층: '-1' };
const CLEAN = salesCsv([ROW]);
const withoutNotice = csv => csv.slice(csv.indexOf('\n') + 1);

const workbook = (sheetRows, strings = []) =>
  zipOf({
    'xl/workbook.xml': '<workbook/>',
    'xl/sharedStrings.xml': `<sst>${strings.map(text => `<si><t>${text}</t><rPh><t>aid</t></rPh></si>`).join('')}</sst>`,
    'xl/worksheets/sheet1.xml': '<worksheet><sheetData/></worksheet>',
    'xl/worksheets/sheet2.xml': `<worksheet><sheetData>${sheetRows.map(cells => `<row>${cells.join('')}</row>`).join('')}</sheetData></worksheet>`,
  });

const cleanWorkbook = () => {
  const sale = { ...SALE, ...ROW, '전용면적(㎡)': '84.969999999999999' };
  return workbook(
    [
      [
        '<c r="E1" t="inlineStr"><is><t>&#49892;거래 구분 : 아파트(매매)</t></is></c>',
      ],
      Object.keys(sale).map((_, index) => `<c t="s"><v>${index}</v></c>`),
      Object.values(sale).map(
        value => `<c><v>${value.replace('&', '&amp;')}</v></c>`,
      ),
    ],
    Object.keys(sale),
  );
};

test('a file saved in another way adds nothing to the clean one', async t => {
  const store = await startLoadStore(t);
  await store.load(CLEAN);
  const [deal] = await store.all('deals');
  assert.deepEqual(
    [deal.dealDate, deal.areaCm2, deal.floor, deal.priceKrw],
    ['2026-05-08', 849_700, -1, 500_000_000],
  );
  const shown = await shownData(store.db);
  for (const [form, contents] of Object.entries({
    cp949: createMultibyteEncoder('euc-kr')(CLEAN),
    utf16: Buffer.from(`\ufeff${CLEAN.replaceAll('","', '"\t"')}`, 'utf16le'),
    semicolons: `\ufeffsep=;\r\n${CLEAN.replaceAll('","', '";"')}`,
    lineEnds: CLEAN.replace('\n', '\r').replace('\n', '\r\n\r\n,,,\n').trim(),
    decomposed: CLEAN.normalize('NFD'),
    repeatedHeader: CLEAN + CLEAN.split('\n')[1],
    spreadsheet: salesCsv([
      {
        ...ROW,
        번지: '01월 15일',
        본번: '1.0',
        계약년월: '2026-05',
        '전용면적(㎡)': '84,97',
        '거래금액(만원)': ' 50000 ',
        메모: 'two\nlines',
      },
    ]),
    zipWithGuide: zipOf({
      'a/b.csv': CLEAN,
      'guide.txt': '안내',
      '__MACOSX/b.csv': CLEAN,
    }),
    workbook: cleanWorkbook(),
    zipInZip: zipOf({ 'a.zip': zipOf({ 'b.csv': `${CLEAN}\n` }) }),
  })) {
    const { error, rows, added, rejected } = await store.load(contents);
    assert.deepEqual(
      [form, error, rows, added, rejected],
      [form, undefined, 1, 0, 0],
    );
  }
  assert.deepEqual(await shownData(store.db), shown);
});

test('bad rows are reported with line and cause, and the rest load', async t => {
  const store = await startLoadStore(t);
  const rowText = cells => salesCsv([cells]).split('\n')[2];
  const report = await store.load(
    [
      salesCsv([
        { 단지명: 'two\nlines' },
        { 계약년월: '202602', 계약일: '30' },
        { '거래금액(만원)': '500000000' },
      ]),
      rowText({}).replaceAll('"', ''),
      rowText({}).slice(0, 25),
      rowText({ 층: '9' }),
      rowText({}).slice(0, 60),
    ].join('\n'),
  );
  assert.deepEqual([report.rows, report.added, report.rejected], [7, 2, 5]);
  const reasons = (await rejectedRowsOf(store.db, report.loadId)).map(
    ({ line, reason }) => `${line} ${reason}`,
  );
  [
    /^5 .*2026-02-30/,
    /^6 거래금액.*500000000/,
    /^8 .*13 cells/,
    /^9 A quote/,
    /^11 /,
  ].forEach((pattern, index) => assert.match(reasons[index], pattern));
});

test('a formula in a rejected row stays text in the download', async t => {
  const { db, load } = await startLoadStore(t);
  const { loadId } = await load(salesCsv([{}, { 시군구: '=1+1' }]));
  const csv = await rejectedRowsCsv(db, { id: loadId, file: '@x.csv' });
  const [{ file, reason, text }] = Papa.parse(csv, { header: true }).data;
  assert.equal(file, "'@x.csv");
  assert.match(reason, /^시군구 is "=1\+1"/);
  assert.match(text, /^'=1\+1,1-15,한빛마을,/);
});

test('monthly rents are read but not kept, and contract kinds stay apart', async t => {
  const store = await startLoadStore(t);
  const rents = (...rows) =>
    [
      '시군구,번지,건물명,전용면적,계약년월,계약일,층,전월세구분,보증금(만원),계약구분',
      ...rows.map(
        row => `서울특별시 종로구 청운동,1,가람,40,202605,1,2,${row}`,
      ),
    ].join('\n');
  const report = await store.load(rents('월세,0,신규', '전세,9000,신규'));
  await store.load(rents('전세,9000,갱신'));
  assert.deepEqual(
    [report.type, report.rows, report.rejected],
    ['villa', 2, 0],
  );
  assert.deepEqual(
    (await store.all('deals')).map(deal => [deal.kind, deal.renewal]),
    [
      ['jeonse', 0],
      ['jeonse', 1],
    ],
  );
});

test('the operator is asked for a type only where the file does not settle it', async t => {
  const { load } = await startLoadStore(t);
  assert.equal((await load(withoutNotice(CLEAN))).errorCode, 'type_needed');
  assert.equal(
    (await load(withoutNotice(CLEAN), { type: 'officetel' })).type,
    'officetel',
  );
  assert.equal((await load(CLEAN, { type: 'officetel' })).type, 'apartment');
  assert.match((await load(salesCsv([{}], '분양입주권'))).error, /분양입주권/);
});

test('a damaged or unknown file is refused whole', async t => {
  const store = await startLoadStore(t);
  const zipped = contents => zipOf({ inner: contents });
  for (const [contents, errorCode, message] of [
    [zipOf({ a: CLEAN }, { bytes: 10 }), 'damaged', /more than it declares/],
    [zipOf({ a: CLEAN }, { checksum: 1 }), 'damaged', /checksum/],
    [zipped(CLEAN).subarray(0, 100), 'damaged', /Download it again/],
    ['{"features":[', 'damaged', /JSON/],
    [CLEAN.replace('계약일', '날'), 'missing_columns', /sales.*계약일/],
    ['위도,경도\n37,127', 'missing_columns', /coordinates.*주소/],
    [salesCsv([{ 층: '옥상' }]), 'no_good_rows', /Line 3: 층 is "옥상"/],
    ['', 'unknown_kind', /empty/],
    ['<html>Sign in</html>', 'unknown_kind', /No known kind/],
    [Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unknown_kind', /Save it as XLSX/],
  ]) {
    const report = await store.load(contents);
    assert.match(report.error, message);
    assert.equal(report.errorCode, errorCode);
  }
  assert.deepEqual(
    [await store.all('complexes'), await store.all('spellings')],
    [[], []],
  );
});

test("a folder's notes are passed over, and its unreadable tables are not", async t => {
  const store = await startLoadStore(t);
  const folder = path.join(store.env.DATA_DIR, 'downloads');
  await mkdir(path.join(folder, 'may'), { recursive: true });
  for (const [name, contents] of Object.entries({
    'may/sales': CLEAN,
    'README.md': 'Notes',
    '~$open.xlsx': 'x',
    'other.csv': 'a,b',
  })) {
    await writeFile(path.join(folder, name), contents);
  }
  const reports = await loadFiles(store, [
    folder,
    path.join(folder, 'typo.csv'),
  ]);
  assert.deepEqual(
    reports.map(({ file, errorCode }) => [path.basename(file), errorCode]),
    [
      ['other.csv', 'unknown_kind'],
      ['typo.csv', 'not_found'],
      ['sales', undefined],
    ],
  );
});

test('loads tell their coverage, and a failed refresh stands until it is made good', async t => {
  const { db, load } = await startLoadStore(t);
  await load(salesCsv([{ 계약년월: '202602' }, {}]));
  await load(salesCsv([{ 계약년월: '202607', 층: '?' }]));
  await load('주소,위도,경도\n서울 종로구 청운동 1,37.5,127');
  assert.deepEqual(await coverage(db), [
    {
      province: '서울특별시',
      type: 'apartment',
      kind: 'sales',
      firstDate: '2026-02-08',
      lastDate: '2026-05-08',
      missingMonths: ['2026-03', '2026-04'],
    },
  ]);
  const { items, next } = await listLoads(db, { limit: 2 });
  assert.deepEqual(
    items.map(({ state }) => state),
    ['published', 'failed'],
  );
  assert.equal((await listLoads(db, { cursor: next })).items.length, 1);
  assert.deepEqual(await dataFreshness(db), {
    latestDealDate: '2026-05-08',
    lastUpdatedAt: items[0].finishedAt,
    refreshFailed: true,
  });
  await load(salesCsv([{ 계약년월: '202607' }]));
  assert.equal((await dataFreshness(db)).refreshFailed, false);
});
