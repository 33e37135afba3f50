import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  dongsText,
  salesCsv,
  shownData,
  startLoadStore,
} from '../testing/dataFiles.js';
import { seedListing } from '../testing/seedListings.js';
import { seedOffice } from '../testing/seedPeople.js';
import { removeLoad } from './loadPaths.js';

const CANCELLED = { 해제사유발생일: '20260520' };
const named = (단지명, cells) => ({ 단지명, ...cells });
const column = async (store, table, name) =>
  (await store.all(table)).map(row => row[name]).sort();

test('identical rows are kept as often as the fullest file shows them', async t => {
  const store = await startLoadStore(t);
  const added = [];
  for (const copies of [2, 3, 1, 3]) {
    added.push((await store.load(salesCsv(Array(copies).fill({})))).added);
  }
  assert.deepEqual(added, [2, 1, 0, 0]);
  assert.equal((await store.all('deals')).length, 3);
  assert.equal((await store.all('loads')).length, 3);
});

test('an older file does not bring a cancelled sale back', async t => {
  const store = await startLoadStore(t);
  const newer = await store.load(salesCsv([CANCELLED]));
  await store.load(salesCsv([{}]));
  assert.deepEqual(await column(store, 'deals', 'cancelled'), [1]);

  const refiled = await store.load(
    salesCsv([CANCELLED, { 거래유형: '직거래' }]),
  );
  assert.deepEqual(
    (await store.all('deals')).map(deal => [deal.cancelled, deal.direct]),
    [
      [1, 0],
      [0, 1],
    ],
  );

  await removeLoad(store, newer.loadId);
  await removeLoad(store, refiled.loadId);
  assert.deepEqual(await column(store, 'deals', 'cancelled'), [0]);
  assert.equal(await removeLoad(store, newer.loadId), false);
});

const ELSEWHERE = { 번지: '9', 도로명: '자하문로 9' };
const LATER = { 계약년월: '202607' };

for (const [title, files, names, dealCount] of [
  ['a lost letter', [[named('더샾')], [named('더?', LATER)]], ['더샾'], 2],
  [
    'a shortened name',
    [[named('백현2단지(주공)')], [named('백현2단지', LATER)]],
    ['백현2단지'],
    2,
  ],
  [
    'a new name with a shared deal',
    [[named('대망')], [named('마곡'), named('마곡', LATER)]],
    ['마곡'],
    2,
  ],
  [
    'a block number that became a lot',
    [[named('새빛', { 번지: 'BL-3-1' })], [named('새빛', LATER)]],
    ['새빛'],
    2,
  ],
  [
    'neighbours in one file',
    [[named('현대'), named('현대(고층)')]],
    ['현대', '현대(고층)'],
    2,
  ],
  [
    'numbered neighbours in two files',
    [[named('가든1')], [named('가든12', LATER)]],
    ['가든1', '가든12'],
    2,
  ],
  [
    'a complex rebuilt on its lot',
    [[named('삼성')], [named('삼성래미안', { ...LATER, 건축년도: '2025' })]],
    ['삼성', '삼성래미안'],
    2,
  ],
  [
    'namesakes on two lots',
    [[named('삼환')], [named('삼환', { ...ELSEWHERE, ...LATER })]],
    ['삼환', '삼환'],
    2,
  ],
  [
    'a new lot with a shared deal',
    [[named('삼환')], [named('삼환', ELSEWHERE)]],
    ['삼환'],
    1,
  ],
  [
    'a new lot on the same road',
    [[named('삼환')], [named('삼환', { 번지: '9', ...LATER })]],
    ['삼환'],
    2,
  ],
  [
    'a numbered estate with a new brand',
    [[named('산운12단지(주공)')], [named('산운12단지포레', LATER)]],
    ['산운12단지포레'],
    2,
  ],
]) {
  test(`${title}: ${names.length === 1 ? 'one complex' : 'two complexes'}`, async t => {
    const store = await startLoadStore(t);
    for (const rows of files) {
      await store.load(salesCsv(rows));
    }
    assert.deepEqual(await column(store, 'complexes', 'name'), names);
    assert.equal((await store.all('deals')).length, dealCount);
  });
}

test('an apartment and an officetel can share a lot and a name', async t => {
  const store = await startLoadStore(t);
  await store.load(salesCsv([{}]));
  await store.load(salesCsv([{}], '오피스텔'));
  assert.deepEqual(await column(store, 'complexes', 'type'), [
    'apartment',
    'officetel',
  ]);
});

test('listings follow a merged complex, and keep a removed one alive', async t => {
  const store = await startLoadStore(t);
  const loads = [
    await store.load(salesCsv([named('대망'), named('이웃', { 번지: '2' })])),
    await store.load(salesCsv([named('마곡', LATER)])),
  ];
  const [oldest, neighbour, renamed] = await store.all('complexes');
  await seedListing(store, await seedOffice(store), renamed);

  loads.push(await store.load(salesCsv([named('마곡')])));
  assert.deepEqual(await column(store, 'complexes', 'name'), ['마곡', '이웃']);
  assert.deepEqual(await column(store, 'listings', 'complexId'), [oldest.id]);

  for (const { loadId } of loads) {
    await removeLoad(store, loadId);
  }
  assert.deepEqual(await column(store, 'complexes', 'id'), [oldest.id]);
  assert.deepEqual(await store.all('dealRows'), []);
  assert.deepEqual(await store.all('sightings'), []);

  await store.load(salesCsv([named('이웃', { 번지: '2' }), named('마곡')]));
  assert.deepEqual(await column(store, 'complexes', 'id'), [
    oldest.id,
    neighbour.id,
  ]);
});

test('a file stored in several rounds loses and doubles nothing', async t => {
  const { db, load } = await startLoadStore(t);
  // Rounds are sized by the file's bytes, so rows this short overflow the first.
  const rows = Array.from(
    { length: 40_000 },
    (_, index) => `서울 중구 가,${1 + (index % 7)},a,9,202605,1,-2,5`,
  );
  await load(
    ['시군구,번지,건물명,전용면적,계약년월,계약일,층,거래금액', ...rows].join(
      '\n',
    ),
  );
  const count = table => db.selectFrom(table).select(db.fn.countAll().as('n'));
  assert.deepEqual(await count('sightings').execute(), [{ n: 2 * 7 }]);
  assert.deepEqual(await count('deals').where('floor', '=', -2).execute(), [
    { n: rows.length },
  ]);
});

test('the extremes of price and floor are stored as they are', async t => {
  const store = await startLoadStore(t);
  await store.load(
    salesCsv([
      { '거래금액(만원)': '1', 층: '-20' },
      { 층: '' },
      { '거래금액(만원)': '10,000,000', 층: '200' },
    ]),
  );
  assert.deepEqual(
    (await store.all('deals')).map(deal => `${deal.floor} ${deal.priceKrw}`),
    ['-20 10000', 'null 500000000', '200 100000000000'],
  );
});

const OLD_DONG = ['4211010100', '강원도 춘천시 봉의동'];
const MOVED_DONG = ['2826011900', '인천광역시 서구 오류동'];
const NEIGHBOURS = ['왕길동', '대곡동', '오류동'];
const OTHER_FILES = [
  dongsText([OLD_DONG, MOVED_DONG]),
  dongsText([
    [...OLD_DONG, '폐지'],
    ['5111010100', '강원특별자치도 춘천시 봉의동'],
    ...NEIGHBOURS.flatMap((name, index) => [
      [`2826011${7 + index}00`, `인천광역시 서구 ${name}`, '폐지'],
      [`2829010${1 + index}00`, `인천광역시 검단구 ${name}`],
    ]),
  ]),
  'kapt도로명주소,k-아파트명,k-전체세대수\n인천 서구 검단로 1,없는이름,300\n',
  '주소,위도,경도\n인천 서구 오류동 1,37.5,126.6\n',
  '주소,위도,경도\n인천 검단구 오류동 1,37.6,126.6\n',
];

const anySale = fc.record({
  시군구: fc.constantFrom(
    OLD_DONG[1],
    MOVED_DONG[1],
    '인천광역시 검단구 오류동',
  ),
  번지: fc.constantFrom('1', '1', '2', 'BL-1'),
  도로명: fc.constantFrom('검단로 1', '검단로 2'),
  단지명: fc.constantFrom('더샾', '더?', '더샾(주공)', '벽산'),
  계약년월: fc.constantFrom('202604', '202605', '202606'),
  해제사유발생일: fc.constantFrom('-', '20260701'),
  거래유형: fc.constantFrom('-', '직거래'),
});
const anyFiles = fc
  .tuple(
    fc.uniqueArray(
      fc.array(anySale, { minLength: 1, maxLength: 5 }).map(salesCsv),
      { minLength: 3, maxLength: 4 },
    ),
    fc.subarray(OTHER_FILES),
  )
  .chain(([sales, others]) =>
    fc.shuffledSubarray([...sales, ...others], {
      minLength: sales.length + others.length,
    }),
  );

test('the store depends on which files count, not on order, repeats or removals', async t => {
  const store = await startLoadStore(t);
  const shownAfter = async (files, removed) => {
    const loadIds = new Map();
    for (const file of files) {
      const { loadId, error } = await store.load(file);
      assert.equal(error, undefined);
      loadIds.set(file, loadId);
    }
    await removeLoad(store, loadIds.get(removed) ?? 0);
    const shown = await shownData(store.db);
    for (const loadId of loadIds.values()) {
      await removeLoad(store, loadId);
    }
    assert.deepEqual(
      [await store.all('complexes'), await store.all('dealRows')],
      [[], []],
    );
    return shown;
  };
  await fc.assert(
    fc.asyncProperty(anyFiles, async files => {
      const kept = files.toSpliced(1, 1).reverse();
      assert.deepEqual(
        await shownAfter([...files, files[0]], files[1]),
        await shownAfter(kept),
      );
    }),
    { seed: 2026, numRuns: Number(process.env.FUZZ_RUNS ?? 12) },
  );
});
