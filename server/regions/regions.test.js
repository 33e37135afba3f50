import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPaths, removeLoad } from '../loader/loadPaths.js';
import {
  dongsText,
  salesCsv,
  startLoadStore,
  writeDataFile,
} from '../testing/dataFiles.js';
import { seedOffice } from '../testing/seedPeople.js';
import { startTestServer } from '../testing/testServer.js';

const DONGS = dongsText([
  ['3611000000', '세종특별자치시'],
  ['3611025000', '세종특별자치시 조치원읍'],
  ['3611025021', '세종특별자치시 조치원읍 원리'],
  ['4100000000', '경기도'],
  ['4113000000', '경기도 성남시'],
  ['4113500000', '경기도 성남시 분당구'],
  ['4113510300', '경기도 성남시 분당구 정자동'],
  ['4119010800', '경기도 부천시 중동', '폐지'],
  ['4119210800', '경기도 부천시 원미구 중동'],
]);

test('the picker has three levels everywhere', async t => {
  const server = await startTestServer(t);
  await loadPaths(server, [await writeDataFile(server, DONGS)]);
  const names = async route =>
    (await server.call(route)).body.items.map(({ name }) => name);
  assert.deepEqual(await names('GET /regions'), ['경기도', '세종특별자치시']);
  assert.deepEqual(await names('GET /regions?parent=4100000000'), [
    '부천시 원미구',
    '성남시 분당구',
  ]);
  assert.deepEqual(await names('GET /regions?parent=3600000000'), [
    '세종특별자치시',
  ]);
  assert.deepEqual(await names('GET /regions?parent=3611000000'), ['조치원읍']);

  const { body } = await server.call('GET /regions/4119010800');
  assert.deepEqual(
    [...body.ancestors, body].map(({ code }) => code),
    ['4100000000', '4119200000', '4119210800'],
  );
  assert.equal(
    (await server.call('GET /regions/3611025021')).body.name,
    '조치원읍',
  );
  assert.equal((await server.call('GET /regions/4113599900')).status, 404);
  assert.equal((await server.call('GET /regions/seoul')).status, 400);
});

test('deals loaded before the codes get them when they come', async t => {
  const store = await startLoadStore(t);
  await store.load(
    salesCsv(
      [
        '세종특별자치시  조치원읍 원리',
        '경기도 성남분당구 정자동',
        '경기도 부천시 중동',
        '경기도 없는시 정자동',
      ].map(시군구 => ({ 시군구 })),
    ),
  );
  await store.load(salesCsv([{ 시군구: '경기도 부천시 원미구 중동' }]));
  await store.load(DONGS);
  assert.deepEqual(
    (await store.all('complexes')).map(each => [
      each.dongCode,
      each.regionName,
    ]),
    [
      ['3611025000', '세종특별자치시 조치원읍 원리'],
      ['4113510300', '경기도 성남시 분당구 정자동'],
      ['4119210800', '경기도 부천시 원미구 중동'],
      [null, '경기도 없는시 정자동'],
    ],
  );
  assert.equal((await store.all('deals')).length, 4);
});

test('a dong filed under the next district is found, if the city has only one', async t => {
  const store = await startLoadStore(t);
  await store.load(
    dongsText([
      ['1159010700', '서울특별시 동작구 사당동'],
      ['1162010100', '서울특별시 관악구 봉천동'],
      ['1138010900', '서울특별시 은평구 신사동'],
      ['1168010700', '서울특별시 강남구 신사동'],
    ]),
  );
  await store.load(
    salesCsv(
      ['동작구 봉천동', '동작구 신사동', '없는구 봉천동'].map(name => ({
        시군구: `서울특별시 ${name}`,
      })),
    ),
  );
  assert.deepEqual(
    (await store.all('complexes')).map(each => each.dongCode),
    ['1162010100', null, null],
  );
});

test("an office's dongs follow a recoding, and its removal", async t => {
  const store = await startLoadStore(t);
  await store.load(dongsText([['4119010800', '경기도 부천시 중동']]));
  await seedOffice(store, { dongCodes: ['4119010800'] });
  const codes = () =>
    store.db.selectFrom('officeDongs').select('dongCode').execute();
  const { loadId } = await store.load(DONGS);
  assert.deepEqual(await codes(), [{ dongCode: '4119210800' }]);
  await removeLoad(store, loadId);
  assert.deepEqual(await codes(), [{ dongCode: '4119010800' }]);
});
