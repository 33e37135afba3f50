import fc from 'fast-check';
import { officeApplicationForm } from './office.js';

const read = (name, typed) =>
  officeApplicationForm.validateSyncAt(name, { [name]: typed });

test.each([
  ['02-123-4567', '02-123-4567'],
  ['02)1234-5678', '02-1234-5678'],
  ['(031) 123 4567', '031-123-4567'],
  ['01012345678', '010-1234-5678'],
  ['010.1234.5678', '010-1234-5678'],
  ['０１０–1234–5678', '010-1234-5678'],
  ['+82 10-1234-5678', '010-1234-5678'],
  ['+82 (0)2 123 4567', '02-123-4567'],
  ['\u202d010-1234-5678\u202c', '010-1234-5678'],
  ['050712345678', '0507-1234-5678'],
  ['15881234', '1588-1234'],
])('the phone %s is stored as %s', (typed, stored) => {
  expect(read('phone', typed)).toBe(stored);
});

test.each([
  '',
  '123-4567',
  '010-1234',
  '*23#01012345678',
  '02-123-4567,,1',
  '060-700-1234',
])('the phone "%s" is refused', typed => {
  expect(() => read('phone', typed)).toThrow('area code');
});

test.each([
  ['11110-2015-00040', '11110-2015-00040'],
  ['92200000-0890', '92200000-0890'],
  ['가92200000-64', '가92200000-64'],
  ['제 가 92200000－64 호', '가92200000-64'],
  ['제주-1234', '제주-1234'],
])('the registration number %s is stored as %s', (typed, stored) => {
  expect(read('registrationNo', typed)).toBe(stored);
});

test('no spacing or punctuation changes a phone number', () => {
  const digits = fc.stringMatching(/^\d{4}$/);
  const gap = fc.constantFrom('', ' ', '-', ' - ', '.', ')', '–', '\u00a0');
  fc.assert(
    fc.property(
      fc.constantFrom('02', '031', '064', '010', '070', '0507'),
      digits,
      digits,
      gap,
      gap,
      (prefix, middle, last, first, second) => {
        expect(read('phone', prefix + first + middle + second + last)).toBe(
          `${prefix}-${middle}-${last}`,
        );
      },
    ),
    { seed: 1 },
  );
});
