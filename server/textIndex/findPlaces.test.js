import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findPlaces } from './findPlaces.js';
import { indexBuilder } from './indexBuilder.js';

const CHEONGUN = '서울특별시 종로구 청운동';
const PLACES = [
  ['이웃빌라', CHEONGUN, '89-170', '자하문로28길 170'],
  ['언덕집', CHEONGUN, '17', '자하문로28길 17-2'],
  ['산마루', CHEONGUN, '산89-17', '창의문로 5'],
  ['궁정빌리지2차', CHEONGUN, '89', '자하문로 28'],
  ['궁정빌리지', CHEONGUN, '89-17', '서울특별시 종로구 자하문로28길 17'],
  ['서울숲자이', '서울특별시 성동구 금호동4가', '800', '독서당로 272'],
  ['목련빌라', '서울특별시 동작구 상도1동', '554-7', '4.19로9길 17'],
  ['현대5', '서울특별시 동작구 상도동', '554-7', null],
  ['벽산 e-편한(가동)', '충청북도 청주시 상당구 용암동', '12', '중고개로 1'],
  ['성원빌라', '서울특별시 동작구 신대방동', '366', ''],
  ['들국화', '서울특별시 동작구 대방동', '41', ''],
  ['호수마을', '강원특별자치도 춘천시 퇴계동|강원도 춘천군 옛골동', '9', ''],
];

const builder = indexBuilder();
builder.add(
  PLACES.map(([name, regions, lot, road], id) => ({
    id,
    regions: regions.split('|'),
    lot,
    roads: [road],
    names: [name],
    rank: name === '산마루' ? 1 : 0,
  })),
);
const index = builder.finish();
const find = query =>
  findPlaces(index, query, 10).map(hit => ({
    ...hit,
    name: PLACES[hit.id][0],
  }));

const EXACT = {
  궁정빌리지: [
    '서울특별시 종로구 청운동 89-17',
    '서울시종로구청운동89-17번지',
    '89-17 청운동 서울',
    '청운동 89의 17',
    '청운동 89번지 17호',
    '청운동 89 17',
    '청운동 89번지의 17',
    '청운동 89-17호',
    '청운동 89ㅡ17',
    '청운동 89.17',
    '청운동 89번지 17',
    '청운동 89-17-201',
    '대지위치 종로구 청운동 지번 89-17',
    '청운동 89\u200b-17',
    '주소: 청운동 89-17',
    '110-030 서울 청운동 89-17',
    '청운본동 89-17',
    '청운동 89-17 다른이름 종로구',
    '자하문로 28 번길 17',
    '청운동 0089-0017',
    '청운동　８９–１７',
    '청운동 89-17 궁정빌라 가동 지하 1층 제비01호',
    '청운동(청운효자동) 89-17 201',
    '자하문로 28길 17',
    '종로구자하문로28길17',
    '(03047) 대한민국 서울 종로구 자하문로28길 17, 101동 201호 (청운동, 궁정빌리지)',
    '자하문로28길 17 B01호 (청운동, 다른이름)',
    '청운동 89-17'.normalize('NFD'),
    'ㄱㅜㅇㅈㅓㅇㅂㅣㄹㄹㅣㅈㅣ',
    '궁정 빌리지',
    '궁정빌리지 청운동 201호',
    '궁정빌리지청운동89-17',
  ],
  이웃빌라: ['청운동 89번지 170호', '청운동 89 170, 201호'],
  산마루: ['청운동 산 89-17', '청운동산89-17'],
  궁정빌리지2차: ['청운동 89', '청운동 89-0', '청운동 89번지 201호'],
  서울숲자이: ['금호동 4가 800', '성동구금호동4가800'],
  현대5: ['현대5', '상도동현대5', '상도2동 554-7'],
  목련빌라: ['상도1동 554-7', '동작구4.19로9길17'],
  '벽산 e-편한(가동)': ['충북 청주 용암동 12', '벽산 E-편한(가동)'],
  호수마을: ['강원도 춘천시 퇴계동 9', '춘천군 옛골동 9'],
};
for (const [name, queries] of Object.entries(EXACT)) {
  test(`each spelling of ${name} finds it first, and it alone is exact`, () => {
    for (const query of queries) {
      const [first, ...others] = find(query);
      assert.deepEqual([first?.name, first?.exact], [name, true], query);
      assert.ok(!others.some(hit => hit.exact), query);
    }
  });
}

test('part of a name or an address is enough', () => {
  for (const [query, name] of [
    ['ㄱㅈㅂㄹㅈ', '궁정빌리지'],
    ['ㅊㅇㄷ ㅇㄷㅈ', '언덕집'],
    ['ㅄ', '벽산 e-편한(가동)'],
    ['이웃ㅂ', '이웃빌라'],
    ['궁정빌맂', '궁정빌리지2차'],
    ['서울숲자이 아파트 B동', '서울숲자이'],
    ['현대 5단지', '현대5'],
    ['벽산이편한', '벽산 e-편한(가동)'],
    ['자이', '서울숲자이'],
    ['서울숲', '서울숲자이'],
    ['상도현대', '현대5'],
    ['상도동 554-', '현대5'],
    ['독서당', '서울숲자이'],
    ['숲', '서울숲자이'],
  ]) {
    assert.equal(find(query)[0]?.name, name, query);
  }
});

test('rank orders equal matches', () => {
  assert.equal(find('청운동')[0].name, '산마루');
});

test('every word has to match', () => {
  for (const query of [
    '상도동 7',
    '없는빌라',
    '대방동 성원빌라',
    '궁정빌런',
    '',
    '()',
  ]) {
    assert.deepEqual(find(query), [], query);
  }
});

test('the neighbours of an absent address are marked as other places', () => {
  for (const query of [
    '서울특별시 종로구 청운동 89-1',
    '부산 청운동 89-17',
    '청운동 89-17 부산',
    '청운동 89-17 동작구',
  ]) {
    const hits = find(query);
    assert.ok(hits.length > 0, query);
    assert.ok(
      hits.every(hit => hit.elsewhere && !hit.exact),
      query,
    );
  }
});

test('no spelling of an absent lot passes for its main number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 220, max: 299 }),
      fc.constantFrom(
        '-',
        ' - ',
        '의',
        '번지의 ',
        '번지 ',
        'ㅡ',
        '~',
        '_',
        '–',
      ),
      (sub, dash) => !find(`청운동 89${dash}${sub}호`).some(hit => hit.exact),
    ),
    { seed: 3, numRuns: 200 },
  );
});

test('word order and spacing never change the first result', () => {
  const words = ['서울시', '종로구', '청운동', '89-17번지', '궁정빌리지'];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(words, { minLength: words.length }),
      fc.infiniteStream(fc.constantFrom('', ' ', '  ', ', ', '\n')),
      fc.constantFrom('NFC', 'NFD'),
      (order, gaps, form) => {
        const query = order.map(word => word + gaps.next().value).join('');
        assert.equal(find(query.normalize(form))[0]?.name, '궁정빌리지');
      },
    ),
    { seed: 3, numRuns: 1000 },
  );
});

test('any text gives distinct places, exact ones first', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ...'청운동 산 번지 호 층 로 길 - ( [ \\ * # 0 89 17'.split(' '),
      ' ',
    ),
    fc.integer({ min: 0x3131, max: 0x3163 }).map(String.fromCharCode),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 30 }), pieces => {
      const hits = find(pieces.join(''));
      assert.equal(new Set(hits.map(hit => hit.id)).size, hits.length);
      assert.deepEqual(
        hits,
        hits.toSorted((a, b) => b.exact - a.exact),
      );
    }),
    { seed: 3, numRuns: 5000 },
  );
});
