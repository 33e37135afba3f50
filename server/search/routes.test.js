import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedComplex } from '../testing/seedPlaces.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer({ after });
const dong = { code: '1168010600', fullName: '서울특별시 강남구 대치동' };
for (const fields of [
  { name: '은마타운', households: 9000 },
  { name: '은마', dong, lot: '316', lat: 37.49, lng: 127.06 },
  {
    name: '대치 자이',
    dong,
    lot: '31',
    lat: 37.5,
    lng: 127.05,
    type: 'officetel',
  },
]) {
  await seedComplex(server, fields);
}

const find = async (path, query) =>
  (await server.call(`GET ${path}`, { query })).body.items;
const names = async query =>
  (await find('/complexes', query)).map(complex => complex.name);

for (const [q, expected] of [
  ['은마', ['은마', '은마타운']],
  ['은마아파트', ['은마']],
  ['은마 강남구', ['은마']],
  ['대치동 316', ['은마']],
  ['대치동31', ['대치 자이', '은마']],
  ['대치자이', ['대치 자이']],
  ['자이 대치', ['대치 자이']],
  ['ㄷㅊㅈㅇ', ['대치 자이']],
  ["%' or 1=1 --", []],
  [' ', []],
]) {
  test(`complexes for "${q}"`, async () => {
    assert.deepEqual(await names({ q }), expected);
  });
}

test('a type is found behind better matches of other types', async () => {
  assert.deepEqual(await names({ q: '서울', type: 'officetel', limit: 1 }), [
    '대치 자이',
  ]);
});

test('a region comes with the box around its complexes', async () => {
  const [district, inside] = await find('/map/places', { q: '강남' });
  assert.deepEqual([district.name, inside.name], ['강남구', '대치동']);
  assert.deepEqual(district.bbox, [127.05, 37.49, 127.06, 37.5]);
});
