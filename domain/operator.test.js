import fc from 'fast-check';
import { monthSpans, positionForm, splitPosition } from './operator.js';

test('a pasted position reads the same in either order, whatever parts it', () => {
  const degrees = (min, max) =>
    fc
      .integer({ min: min * 1e6, max: max * 1e6 })
      .map(n => (n / 1e6).toFixed(6));
  const between = fc.constantFrom(',', ', ', ' ', '\t', '°, ', ' / ');
  fc.assert(
    fc.property(
      degrees(33, 39),
      degrees(124, 132),
      between,
      (lat, lng, gap) => {
        expect(splitPosition(lat + gap + lng)).toEqual({ lat, lng });
        expect(splitPosition(`(${lng}${gap}${lat})`)).toEqual({ lat, lng });
        expect(positionForm.isValidSync({ lat, lng })).toBe(true);
        expect(positionForm.isValidSync({ lat: lng, lng: lat })).toBe(false);
      },
    ),
    { seed: 1 },
  );
});

test.each(['', '37.5665', '청운동 1-15', '37.5, 126.9, 15.5'])(
  '"%s" is no position',
  text => expect(splitPosition(text)).toBeNull(),
);

test('months in a row make one span, also across a new year', () => {
  expect(monthSpans(['2025-11', '2025-12', '2026-01', '2026-03'])).toEqual([
    ['2025-11', '2026-01'],
    ['2026-03'],
  ]);
});
