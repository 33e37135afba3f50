import fc from 'fast-check';
import {
  addDays,
  addMonths,
  daysBetween,
  isDate,
  koreanDate,
  startOfKoreanDay,
} from './dates.js';

test('the Korean date turns at 15:00 UTC', () => {
  expect(koreanDate('2026-08-20T14:59:59.999Z')).toBe('2026-08-20');
  expect(koreanDate('2026-08-20T15:00:00.000Z')).toBe('2026-08-21');
  expect(startOfKoreanDay('2026-08-21')).toBe('2026-08-20T15:00:00.000Z');
});

test.each([
  ['2026-08-21', -12, '2025-08-21'],
  ['2028-02-29', -12, '2027-02-28'],
  ['2026-05-31', -3, '2026-02-28'],
  ['2026-12-31', 1, '2027-01-31'],
])('%s moved by %i months is %s', (date, months, moved) => {
  expect(addMonths(date, months)).toBe(moved);
});

test.each(['2026-02-30', '2026-13-01', '20260821', ''])(
  '%j is no date',
  text => {
    expect(isDate(text)).toBe(false);
  },
);

test('daysBetween undoes addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), days => {
      expect(daysBetween('2026-08-21', addDays('2026-08-21', days))).toBe(days);
    }),
    { seed: 1 },
  );
});
