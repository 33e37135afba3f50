import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import {
  salesCsv,
  startLoadStore,
  writeDataFile,
} from '../testing/dataFiles.js';
import { startTestServer } from '../testing/testServer.js';
import { loadPaths, removeLoad } from './loadPaths.js';
import { placeComplex } from './placeComplex.js';
import { unplacedComplexes } from './queries.js';

const schoolsCsv = (asOf, ...schools) =>
  [
    '학교명,학교급구분,위도,경도,데이터기준일자',
    ...schools.map(school => `${school},127,${asOf}`),
  ].join('\n');

test('a position comes from the lot or the road, and is never guessed', async t => {
  const store = await startLoadStore(t);
  await store.load(
    salesCsv([
      { 번지: '산19-4', 도로명: '-' },
      { 번지: '2', 도로명: '자하문로36길 16-14' },
      { 번지: '3', 도로명: '자하문로' },
      { 번지: '산19-4', 시군구: '서울특별시 중구 청운동' },
    ]),
  );
  const report = await store.load(
    [
      '주소,위도,경도',
      '서울 종로구 청운동 산 19-4번지,37.58,126.97',
      '서울시 종로구 자하문로 36길 16-14 (청운동),37.59,126.97',
      '서울특별시 종로구 청운동 3,126.97,37.58',
      '청운동 3,37.58,126.97',
    ].join('\n'),
  );
  assert.deepEqual(
    report.rejections.map(({ line }) => line),
    [4, 5],
  );
  assert.deepEqual(
    (await store.all('complexes')).map(({ lat }) => lat),
    [37.58, 37.59, null, null],
  );

  const first = await unplacedComplexes(store.db, { limit: 1 });
  const second = await unplacedComplexes(store.db, { cursor: first.next });
  assert.deepEqual(
    [...first.items, ...second.items].map(each => [each.lot, each.dealCount]),
    [
      ['산19-4', 1],
      ['3', 1],
    ],
  );
});

test('an address that is put in two places has no position until one is removed', async t => {
  const store = await startLoadStore(t);
  const place = lat =>
    store.load(`주소,위도,경도\n서울 종로구 청운동 1-15,${lat},127`);
  const shownLat = async () => (await store.all('complexes'))[0].lat;
  await store.load(salesCsv([{}]));
  const wrong = await place(36.58);
  await place(37.58);
  assert.equal(await shownLat(), null);
  await removeLoad(store, wrong.loadId);
  assert.equal(await shownLat(), 37.58);
});

test('a later neighbour contests households that the address alone gave', async t => {
  const store = await startLoadStore(t);
  const households = async () =>
    (await store.all('complexes')).map(each => each.households);
  await store.load(
    'kapt도로명주소,k-아파트명,k-전체세대수\n서울 종로구 자하문로 94,가람,300',
  );
  await store.load(salesCsv([{}]));
  assert.deepEqual(await households(), [300]);
  await store.load(salesCsv([{ 번지: '2', 단지명: '이웃' }]));
  assert.deepEqual(await households(), [null, null]);
});

test('building entrances have no header and are in EPSG:5179', async t => {
  const store = await startLoadStore(t);
  const entrance = (number, tail) =>
    `11110|1|1111010100|서울특별시|종로구|청운동|111103100012|자하문로|0|${number}|0||03047|주택|0|청운효자동|${tail}\r\n`;
  const report = await store.load(
    entrance(90, '0|0') + entrance(94, '1000000.0|2000000.0|31'),
  );
  await store.load(salesCsv([{}]));
  const [{ lat, lng, roadAddress }] = await store.all('complexes');
  assert.deepEqual(
    [report.kind, report.rows, report.rejected],
    ['entrances', 2, 1],
  );
  assert.deepEqual(
    [lat, lng, roadAddress],
    [38, 127.5, '서울특별시 종로구 자하문로 94'],
  );
});

test('households go to the complex that the register names', async t => {
  const store = await startLoadStore(t);
  await store.load(
    salesCsv([
      { 단지명: '벽산' },
      { 단지명: '건영' },
      { 단지명: '극동' },
      { 단지명: '홀로', 번지: '7', 건축년도: '' },
      { 단지명: '새길', 번지: '8', 도로명: '서달로 83' },
    ]),
  );
  await store.load(
    [
      '주소,단지명_공시가격,단지종류,세대수,사용승인일',
      '서울특별시 종로구 청운동 1-15,벽산아파트,1,630,1988-01-02',
      '서울특별시 종로구 청운동 1-15,청운건영,1,"1,200",1988-01-02',
      '서울특별시 종로구 청운동 7,다른이름,1,40,1999-12-31',
    ].join('\n'),
  );
  await store.load(
    'k-아파트명,kapt도로명주소,k-전체세대수,좌표X,좌표Y\n새길,서울특별시 종로구 서달로 83,206.0,126.9,17',
  );
  assert.deepEqual(
    (await store.all('complexes')).map(each => [
      each.households,
      each.completionYear,
      each.lat,
    ]),
    [
      [630, 2004, null],
      [1200, 2004, null],
      [null, 2004, null],
      [40, 1999, null],
      [206, 2004, null],
    ],
  );
});

test('a pin set by hand outlasts loads, and finds the nearest open school', async t => {
  const store = await startLoadStore(t);
  await store.load(salesCsv([{}]));
  await store.load(
    schoolsCsv('2025-03-01', '가초,초등학교,37.501', '나중,중학교,37.5'),
  );
  const [{ id }] = await store.all('complexes');
  const placed = await placeComplex(store, id, { lat: 37.5, lng: 127 });
  assert.equal(placed.nearestElementaryM, 111);

  await store.load('주소,위도,경도\n서울 종로구 청운동 1-15,37.9,127.1');
  await store.load(schoolsCsv('2026-03-01', '다초,초등학교,37.51'));
  const [{ lat, nearestElementaryM }] = await store.all('complexes');
  assert.deepEqual([lat, nearestElementaryM], [37.5, 1112]);

  await assert.rejects(placeComplex(store, id, { lat: 0, lng: 0 }), {
    status: 400,
  });
  await assert.rejects(placeComplex(store, id + 1, placed), { status: 404 });
});

test('GeoJSON is sorted into layers and served compressed', async t => {
  const server = await startTestServer(t);
  const ring = [
    [127, 37],
    [127.1, 37],
    [127.1, 37.1],
    [127, 37],
  ];
  const feature = (type, coordinates, properties) => ({
    type: 'Feature',
    properties,
    geometry: { type, coordinates },
  });
  const features = [
    feature('Polygon', [ring], { SIG_KOR_NM: '종로구' }),
    feature('Polygon', [ring], { name: '청운동' }),
    feature('MultiPolygon', [[ring]], null),
    feature('LineString', ring, { line_name: '2호선', color: 'url(x)' }),
    feature('Point', [127.123456789, 37.5], { name: '시청', color: '#004A85' }),
    feature('Point', [953241, 1954023]),
  ];
  const file = await writeDataFile(
    server,
    JSON.stringify({ license: 'ODbL', features }),
  );
  const { files } = await loadPaths(server, [file]);
  assert.deepEqual([files[0].added, files[0].rejections[0].line], [5, 6]);

  const { body, headers } = await server.call('GET /map/backdrop');
  assert.deepEqual(body.credits, ['© OpenStreetMap contributors']);
  assert.deepEqual(
    Object.entries(body.layers).map(([name, layer]) => [
      name,
      ...layer.features.map(each => each.properties),
    ]),
    [
      ['districts', { name: '종로구' }],
      ['dongs', { name: '청운동' }],
      ['water', {}],
      ['lines', { name: '2호선' }],
      ['stations', { name: '시청', color: '#004A85' }],
    ],
  );
  assert.deepEqual(
    body.layers.stations.features[0].geometry.coordinates,
    [127.12346, 37.5],
  );
  const packed = await server.app.inject({
    url: '/map/backdrop',
    headers: { 'accept-encoding': 'gzip' },
  });
  assert.deepEqual(JSON.parse(gunzipSync(packed.rawPayload)), body);

  const askAgain = () =>
    server.call('GET /map/backdrop', {
      headers: { 'if-none-match': headers.etag },
    });
  assert.equal((await askAgain()).status, 304);
  await removeLoad(server, files[0].loadId);
  assert.deepEqual((await askAgain()).body.layers.dongs.features, []);
});
