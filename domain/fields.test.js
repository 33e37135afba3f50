import { messageIn } from './fieldMessages.js';
import {
  amountField,
  areaField,
  dateField,
  priceField,
  textField,
} from './fields.js';

const errorOf = (field, value) =>
  field.validate(value).then(
    () => null,
    error => error.message,
  );

test.each([
  [0, false],
  [1, true],
  [1.5, false],
  [1e11, true],
  [1e11 + 1, false],
  ['abc', false],
])('a price of %j is valid: %s', (price, valid) => {
  expect(priceField().isValidSync(price)).toBe(valid);
});

test.each([
  [9.99, false],
  [10, true],
  [400, true],
  [400.01, false],
])('an area of %d m² is valid: %s', (area, valid) => {
  expect(areaField().isValidSync(area)).toBe(valid);
});

test('a cleared field is missing, never zero', () => {
  expect(amountField().cast('')).toBeUndefined();
  expect(dateField().cast('')).toBeUndefined();
});

test('decomposed Hangul is composed before its length is counted', () => {
  expect(textField(2).validateSync(' 자이 '.normalize('NFD'))).toBe('자이');
});

test('a message reads in either language', async () => {
  const message = await errorOf(areaField(), 5);
  expect(messageIn('en', message)).toBe('Area must be 10–400 m²');
  expect(messageIn('ko', message)).toBe('면적은 10~400m² 사이로 입력해 주세요');
});
