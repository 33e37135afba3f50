import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import fc from 'fast-check';
import { openStore } from '../db/store.js';
import {
  BARE_LOAD,
  dongsText,
  salesCsv,
  startLoadStore,
  writeDataFile,
  zipOf,
} from '../testing/dataFiles.js';
import { assessedCsv } from '../testing/seedAssessed.js';
import { LIMITS } from './limits.js';
import { loadFiles } from './loadFiles.js';

const SALES = salesCsv([{}]);

const zipped = contents => zipOf({ inner: contents });
const many = (count, nameOf, contents) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [nameOf(index), contents]),
  );
const workbook = (parts, declared) =>
  zipOf({ 'xl/workbook.xml': '', ...parts }, declared);

test('files past each limit are refused within a 512 MB heap', async t => {
  const store = await startLoadStore(t);
  const SHEET = 'xl/worksheets/a.xml';
  const cases = [
    [SALES + 'x'.repeat(LIMITS.lineLength + 1), /Line 4 is longer/],
    [zipped(`${SALES}"${'x'.repeat(2e7)}`), /Line 4 is longer/],
    [zipOf(many(5, String, SALES), { bytes: 4e9 }), /Unzipped.*16,384 MB/],
    [zipped(zipped(zipped(SALES))), /nested/],
    [zipped(zipOf(many(LIMITS.zipEntries, String, ''))), /10,000 files/],
    [workbook({ [SHEET]: '' }, { bytes: 3e9 }), /A sheet.*2,048 MB/],
    [
      workbook({ [SHEET]: '', 'xl/sharedStrings.xml': '' }, { bytes: 1e8 }),
      /text.*64 MB/,
    ],
    [
      workbook(many(51, index => `xl/worksheets/${index}.xml`, '')),
      /50 sheets/,
    ],
    [workbook({ [SHEET]: `<row>${'x'.repeat(2e6)}</row>` }), /row is longer/],
    [workbook({ [SHEET]: '<a><a><row/>'.repeat(1e6) }), /nested/],
    ['{"features":[]}'.padEnd(LIMITS.geoJsonBytes + 1), /GeoJSON.*32 MB/],
    ['{"features":'.padEnd(LIMITS.geoJsonBytes, '['), /1,000,000 points/],
    ['{"features":['.padEnd(7e6, '0,'), /1,000,000 points/],
  ];
  const files = [];
  for (const [contents] of cases) {
    files.push(await writeDataFile(store, contents));
  }
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=512', BARE_LOAD, ...files],
    { env: { ...process.env, ...store.env } },
  );
  assert.equal(status, 0, String(stderr));
  const loads = await store.all('loads');
  cases.forEach(([, message], index) => {
    const load = loads.find(({ file }) => files[index].endsWith(file));
    assert.match(load.error, message);
    assert.equal(load.errorCode, 'too_large');
  });
});

test('a file that starts with nothing but bad rows is not read to its end', async t => {
  const { load } = await startLoadStore(t);
  const [notice, header, row] = salesCsv([{ 층: '?' }]).split('\n');
  const { errorCode, rows } = await load(
    `${notice}\n${header}\n${`${row}\n`.repeat(LIMITS.badRowsAtStart + 5)}`,
  );
  assert.deepEqual([errorCode, rows], ['no_good_rows', LIMITS.badRowsAtStart]);
});

const inlineRows = csv =>
  csv
    .trim()
    .split('\n')
    .map(line => line.slice(1, -1).replaceAll('","', '</v></c><c><v>'))
    .map(
      (cells, index) =>
        `<row r="${index + 1}"><c r="A1"><v>${cells}</v></c></row>`,
    )
    .join('');

// Each kind, and what wraps its text once that has been damaged.
const SOUND_FILES = [
  [SALES],
  [
    `<x>${inlineRows(SALES)}</x>`,
    xml => workbook({ 'xl/worksheets/a.xml': xml }),
  ],
  [zipped(SALES).toString('latin1'), text => Buffer.from(text, 'latin1')],
  [
    '시군구,번지,건물명,전용면적,계약년월,계약일,층,전월세구분,보증금\n서울 중구 명동,1,가람,40,202605,1,2,전세,9000\n',
  ],
  [assessedCsv([{}, { 호명: '202' }])],
  [
    dongsText([
      ['1111010100', '서울특별시 종로구 청운동'],
      ['1111010200', '서울특별시 종로구 청운동', '폐지'],
    ]),
  ],
  [
    '주소,단지명_공시가격,단지종류,세대수,사용승인일\n서울 종로구 청운동 1-15,한빛마을,1,20,20040105\n',
  ],
  [
    'kapt도로명주소,k-아파트명,k-전체세대수,좌표X,좌표Y\n서울 종로구 자하문로 94,한빛,20,127,37.5\n',
  ],
  ['주소,위도,경도\n서울 종로구 청운동 1-15,37.5,127\n'],
  [
    '11110|7|1111010100|서울특별시|종로구|청운동|1|자하문로|0|94|0||03047|주택|0|청운동|953000.5|1954000.5\n',
  ],
  [
    '학교명,학교급구분,위도,경도,데이터기준일자\n한빛초,초등학교,37.5,127,2026-03-20\n',
  ],
  [
    '{"features":[{"properties":{"name":"한빛역"},"geometry":{"type":"Point","coordinates":[127,37.5]}}]}',
  ],
];

test('a damaged file of any kind is loaded, or refused for a stated cause', async t => {
  const store = {
    ...(await startLoadStore(t)),
    db: await openStore({}),
    location: {},
  };
  t.after(() => store.db.destroy());
  const load = async contents =>
    (await loadFiles(store, [await writeDataFile(store, contents)]))[0];
  const edits = fc.array(
    fc.tuple(
      fc.noBias(fc.nat(5000)),
      fc.nat(6),
      fc.constantFrom(
        '',
        ...'",\n\r\0-.9산<>/',
        '1e99',
        'null',
        '</c>',
        '&#99999999;',
      ),
    ),
    { minLength: 1, maxLength: 3 },
  );
  for (const [text, wrap = String] of SOUND_FILES) {
    assert.equal((await load(wrap(text))).error, undefined);
    await fc.assert(
      fc.asyncProperty(edits, async changes => {
        const letters = [...text];
        // The second half is mostly data, and damage to the header ends a load early.
        for (const [place, count, piece] of changes) {
          letters.splice(
            -1 - (place % Math.ceil(text.length / 2)),
            count,
            piece,
          );
        }
        const { errorCode, error } = await load(wrap(letters.join('')));
        assert.notEqual(errorCode, 'failed', error);
      }),
      { seed: 2026, numRuns: Number(process.env.FUZZ_RUNS ?? 25) },
    );
  }
});
