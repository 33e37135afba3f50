import fc from 'fast-check';
import { addDays } from './dates.js';
import { closingDate, requestStatusOn } from './request.js';

test('a request is open until the Korean day that it names as its closing date', () => {
  const instants = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, instant => {
      const request = { status: 'open', createdAt: instant.toISOString() };
      const closesOn = closingDate(request.createdAt);
      expect(requestStatusOn(addDays(closesOn, -1), request)).toBe('open');
      expect(requestStatusOn(closesOn, request)).toBe('closed');
      expect(requestStatusOn(closesOn, { ...request, status: 'matched' })).toBe(
        'matched',
      );
    }),
    { seed: 1 },
  );
});

test('the 30 days count from the date in Korea', () => {
  expect(closingDate('2026-08-01T14:59:59.999Z')).toBe('2026-08-31');
  expect(closingDate('2026-08-01T15:00:00.000Z')).toBe('2026-09-01');
});
