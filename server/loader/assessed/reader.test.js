import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { countAssessedUnits } from '../../addresses/queries.js';
import { bumpVersion } from '../../db/versions.js';
import {
  assessedCsv,
  loadAssessedFile,
  seedAssessed,
  VILLA_KEY,
} from '../../testing/seedAssessed.js';
import { seedDong } from '../../testing/seedPlaces.js';
import { startTestServer } from '../../testing/testServer.js';
import { removeOne } from '../loadOne.js';

const M = 1_000_000;

const lookUp = async ({ call }, addressKey = VILLA_KEY, areaM2 = 45) =>
  (await call('GET /assessed-price', { query: { addressKey, areaM2 } })).body;

const search = async ({ call }, q) =>
  (await call('GET /addresses', { query: { q } })).body.items;

test('the newest year answers, until its file is removed', async t => {
  const server = await startTestServer(t);
  const newer = await seedAssessed(server, [{ 공시가격: 210 * M }]);
  const older = await seedAssessed(server, [
    { 기준연도: 2025 },
    { 기준연도: 2025, 호명: '301', 전용면적: 60 },
  ]);
  assert.equal(await countAssessedUnits(server.db), 3);
  assert.equal((await lookUp(server)).priceKrw, 210 * M);
  assert.deepEqual((await lookUp(server, VILLA_KEY, 60)).areas, [45]);
  assert.equal((await search(server, '햇살')).length, 1);

  await removeOne(server, newer.loadId);
  assert.equal((await lookUp(server)).year, 2025);
  assert.equal(await countAssessedUnits(server.db), 2);
  assert.equal((await search(server, '햇살')).length, 1);

  await removeOne(server, older.loadId);
  assert.equal(await countAssessedUnits(server.db), 0);
  assert.deepEqual(await search(server, '햇살'), []);
});

test('unsorted and overlapping files neither double nor lose units', async t => {
  const server = await startTestServer(t);
  // Long enough that every building is written in several pieces.
  const units = Array.from({ length: 30_000 }, (_, n) => ({
    본번: (n % 600) + 1,
    호명: n,
    공시가격: 300 * M - n,
  }));
  const sample = await seedAssessed(server, units.slice(0, 100));
  const whole = await seedAssessed(server, [units[7], ...units, units[0]]);
  assert.deepEqual([sample.added, whole.added], [100, 29_900]);

  const { body } = await server.call('GET /assessed-price/units', {
    query: { addressKey: VILLA_KEY, areaM2: 45 },
  });
  assert.equal(body.items.length, 50);
  assert.equal((await lookUp(server)).priceKrw, 300 * M - 29_411);
  assert.equal((await search(server, '청운동 600-3')).length, 1);
});

test('of two prices for one unit and year, the lower holds', async t => {
  const server = await startTestServer(t);
  await seedAssessed(server);
  await seedAssessed(server, [{ 공시가격: 250 * M }]);
  const found = await lookUp(server);
  assert.deepEqual(
    [found.priceKrw, found.highestAssessedKrw],
    [200 * M, 200 * M],
  );
  assert.equal(await countAssessedUnits(server.db), 1);
});

test('a file that fails part way leaves nothing', async t => {
  const server = await startTestServer(t);
  const units = Array.from({ length: 30_000 }, (_, 호명) => ({ 호명 }));
  const report = await seedAssessed(server, [
    ...units,
    { 단지명: 'x'.repeat(100_000) },
  ]);
  assert.match(report.error, /longer than/);
  assert.equal((await lookUp(server)).code, 'no_assessed_price');
  assert.deepEqual(
    await server.db.selectFrom('assessedBuildings').select('id').execute(),
    [],
  );
});

test('a bad row is rejected with its cause', async t => {
  const report = await seedAssessed(await startTestServer(t), [
    { 공시가격: 0 },
    { 전용면적: '넓음' },
    { 법정동코드: '1.11101E+09' },
    { 법정동코드: '1.11101E+09' },
    {},
  ]);
  assert.equal(report.added, 1);
  assert.deepEqual(
    report.rejections.map(({ reason }) => reason.split(' ')[0]),
    ['공시가격', '전용면적', '법정동코드', '법정동코드'],
  );
});

test('a re-saved file reads as the same unit', async t => {
  const server = await startTestServer(t);
  await seedAssessed(server);
  for (const content of [
    createMultibyteEncoder('euc-kr')(assessedCsv([{}], { quotes: false })),
    Buffer.from(`\ufeff${assessedCsv([{}], { delimiter: '\t' })}`, 'utf16le'),
    assessedCsv([{ 전용면적: '45,00' }], { delimiter: ';', newline: '\r' }),
    `공시가격\n\n${assessedCsv([{ 본번: '0012', 공시가격: '200,000,000' }])}\n\n`,
    assessedCsv([{ 법정동코드: '1111010100.0', 부번: '3.0', 호코드: '1.0' }]),
    assessedCsv([{}]).normalize('NFD'),
  ]) {
    const { rows, added, error } = await loadAssessedFile(server, content);
    assert.deepEqual([rows, added, error], [1, 0, undefined]);
  }
  assert.equal((await lookUp(server)).priceKrw, 200 * M);
});

test('hill lots and buildings without a lot are addresses of their own', async t => {
  const server = await startTestServer(t);
  const homes = [
    { 단지명: '평지빌라', 공시가격: 100 * M },
    { 단지명: '언덕빌라', 공시가격: 200 * M, 특수지코드: 1 },
    { 단지명: '새터하임', 공시가격: 300 * M, 본번: 0, 부번: 0 },
    {
      단지명: '신도시빌',
      공시가격: 400 * M,
      특수지코드: 5,
      특수지명: 'A-3블록',
    },
  ];
  await seedAssessed(server, homes);
  for (const home of homes) {
    const [{ addressKey }] = await search(server, home.단지명);
    assert.equal((await lookUp(server, addressKey)).priceKrw, home.공시가격);
  }
});

test('old and new region codes reach one place', async t => {
  const server = await startTestServer(t);
  const place = { 시군구: '춘천시', 동리: '퇴계동' };
  const before = { ...place, 시도: '강원도', 기준연도: 2023 };
  await seedAssessed(server, [
    { ...before, 법정동코드: '4211012300' },
    { ...place, 시도: '강원특별자치도', 법정동코드: '5111012300' },
    { ...before, 법정동코드: '4211019900', 동리: '옛골동', 기준연도: 2027 },
  ]);
  const currentCode = '5111012300';
  await seedDong(server, {
    code: currentCode,
    fullName: '강원특별자치도 춘천시 퇴계동',
  });
  await server.db
    .insertInto('formerRegions')
    .values([
      { code: '4211012300', fullName: '강원도 춘천시 퇴계동', currentCode },
      { code: '4211019900', fullName: '강원도 춘천시 옛골동', currentCode },
    ])
    .execute();
  await bumpVersion(server.db, 'regions');

  const found = await lookUp(server, '4211012300-12-3');
  assert.deepEqual([found.addressKey, found.year], ['5111012300-12-3', 2026]);
  assert.deepEqual(
    (await search(server, '강원도 춘천시 퇴계동 12-3')).map(hit => hit.address),
    ['강원특별자치도 춘천시 퇴계동 12-3'],
  );
});
