import fc from 'fast-check';
import { areaTypeOf, toM2 } from './area.js';
import { areaText, m2Text, parseArea } from './areaText.js';

test('an area shows m² and pyeong', () => {
  expect(areaText(84.97, 'ko')).toBe('84.97m² (25.7평)');
  expect(areaText(33.058, 'en')).toBe('33.05m² (10 pyeong)');
});

test('a written area stays in its area type, within 0.01 m²', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100_000, max: 4_000_000 }), areaCm2 => {
      const shown = parseArea(m2Text(toM2(areaCm2)));
      return (
        Math.floor(shown) === areaTypeOf(areaCm2) &&
        toM2(areaCm2) - shown < 0.01
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [' 84.97 ', 84.97],
  ['84.97㎡', 84.97],
  ['84.', 84],
  ['10평', 33.06],
  // 34평형 names the supply area, which is not the exclusive one.
  ['34평형', NaN],
  ['84,97', NaN],
  ['', NaN],
])('"%s" reads as %d m²', (typed, areaM2) => {
  expect(parseArea(typed)).toBe(areaM2);
});
