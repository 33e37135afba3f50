import fc from 'fast-check';
import { exactWonText, fullWonText, parseWon, wonText } from './wonText.js';

const amounts = fc
  .tuple(fc.integer({ min: 0, max: 100_000_000_000 }), fc.nat(9), fc.nat(8))
  .map(
    ([krw, shrink, zeros]) =>
      Math.floor(krw / 10 ** (shrink + zeros)) * 10 ** zeros,
  );
const forAllAmounts = rule =>
  fc.assert(fc.property(amounts, fc.constantFrom('ko', 'en'), rule), {
    seed: 1,
    numRuns: 2000,
  });

test.each([
  [450_000_000, '4억 5,000만', '₩450M'],
  [201_600_000, '2억 160만', '₩201.6M'],
  [999_999_999, '9억 9,999만', '₩999.99M'],
  [1_234_560_000, '12억 3,456만', '₩1.234B'],
  [100_000_000_000, '1,000억', '₩100B'],
  [655_000, '65만 5,000원', '₩655,000'],
  [-30_000_000, '-3,000만', '-₩30M'],
  [0, '0원', '₩0'],
])('%d reads %s and %s', (krw, korean, english) => {
  expect([wonText(krw, 'ko'), wonText(krw, 'en')]).toEqual([korean, english]);
});

test('a short price is never above the true one, nor 0.1% under it', () =>
  forAllAmounts((krw, language) => {
    const shown = parseWon(wonText(krw, language));
    return shown <= krw && (krw - shown) * 1000 <= krw;
  }));

test('exact and full amounts read back to the won', () =>
  forAllAmounts((krw, language) =>
    [exactWonText, fullWonText].every(
      write => parseWon(write(krw, language)) === krw,
    ),
  ));

test.each([
  ['4억5천', 450_000_000],
  ['4.5억', 450_000_000],
  ['4.35억', 435_000_000],
  ['4억 5,000', 450_000_000],
  ['4억 5천만 원', 450_000_000],
  ['4억5천'.normalize('NFD'), 450_000_000],
  ['1억 2천5백', 125_000_000],
  ['1억2천500', 125_000_000],
  ['45,000만원', 450_000_000],
  ['천만', 10_000_000],
  ['1만5천', 15_000],
  ['5천원', 5000],
  ['￦４５０，０００', 450_000],
  ['1.2b KRW', 1_200_000_000],
])('%s is %d won', (typed, krw) => {
  expect(parseWon(typed)).toBe(krw);
});

test.each([
  '',
  '원',
  '억',
  '5천',
  '4억5',
  '4억5천원',
  '4,5억',
  '1.5',
  '-3억',
  '3만2억',
  '1e9',
  '450.000.000',
  '4억~5억',
  '9'.repeat(30),
])('"%s" is not one clear amount', typed => {
  expect(parseWon(typed)).toBeNaN();
});

test('any text gives whole won or NaN', () => {
  const texts = fc.string({
    unit: fc.constantFrom(...'0159.,억만천백십원M -'),
  });
  fc.assert(
    fc.property(
      texts.map(parseWon),
      krw => Number.isNaN(krw) || (Number.isSafeInteger(krw) && krw >= 0),
    ),
    { seed: 1, numRuns: 5000 },
  );
});
