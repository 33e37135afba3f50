import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { packRows, unpackRows } from './columns.js';
import { scan } from './scan.js';

const districtOf = members => unpackRows(packRows(members));

const member = (id, households, areaTypes) => ({
  complex: { id, households, type: 'apartment', dongCode: '1111010100' },
  areaTypes,
});

// Few values, so that ties and hits on a range's very ends are common.
const anyValue = fc.integer({ min: -3, max: 12 });
const anyUnit = fc.record({
  priceKrw: fc.option(anyValue),
  gapKrw: fc.option(anyValue),
});
// Some complexes have enough rows to cross two of a set's words.
const anyUnits = fc.oneof(
  { weight: 9, arbitrary: fc.array(anyUnit, { minLength: 1, maxLength: 4 }) },
  fc.array(anyUnit, { minLength: 30, maxLength: 70, size: 'max' }),
);
const anyMembers = fc
  .array(fc.tuple(fc.option(fc.nat(12)), anyUnits), {
    maxLength: 80,
    size: 'max',
  })
  .map(all => all.map((fields, at) => member(at + 1, ...fields)));
const anyRange = fc
  .record({
    column: fc.constantFrom('priceKrw', 'gapKrw', 'households'),
    min: fc.option(anyValue, { nil: -Infinity }),
    max: fc.option(anyValue, { nil: Infinity }),
  })
  .filter(({ min, max }) => min <= max);

test('the index finds what testing every row finds', () => {
  const agrees = (members, ranges) => {
    const passes = row =>
      ranges.every(
        ({ column, min, max }) =>
          row[column] !== null && row[column] >= min && row[column] <= max,
      );
    const expected = members
      .toSorted((a, b) => b.complex.households - a.complex.households)
      .map(({ complex, areaTypes }) => [
        complex.id,
        areaTypes.filter(unit => passes({ ...complex, ...unit })).length,
      ])
      .filter(([, matching]) => matching);
    const districts = [0, 1].map(half =>
      districtOf(members.filter(({ complex }) => complex.id % 2 === half)),
    );
    const { count, page } = scan(districts, ranges, { size: 30 });
    assert.equal(count, expected.length);
    assert.deepEqual(
      page.map(({ id, rows }) => [id, rows.length]),
      expected.slice(0, 30),
    );
  };
  fc.assert(
    fc.property(anyMembers, fc.array(anyRange, { maxLength: 3 }), agrees),
    { seed: 7, numRuns: 200 },
  );
});

test('a district may have more rows than 16 bits count', () => {
  const members = Array.from({ length: 66_000 }, (unused, at) =>
    member(at + 1, null, [{ priceKrw: at + 1 }]),
  );
  const { count, page } = scan(
    [districtOf(members)],
    [{ column: 'priceKrw', min: 65_901, max: Infinity }],
    { size: 1 },
  );
  assert.deepEqual([count, page[0].id], [100, 65_901]);
});
