import { amountTypedInManwon, listingForm } from './listing.js';

const read = approvalDate =>
  listingForm.validateSyncAt('approvalDate', { approvalDate });

test.each([
  '2004-06-03',
  '20040603',
  '2004.6.3',
  ' 2004. 06. 03. ',
  '2004/6/3',
  '2004년 6월 3일',
])('"%s" is 3 June 2004', typed => {
  expect(read(typed)).toBe('2004-06-03');
});

test.each(['2004113', '04.06.03', '2004.2.30', '2004.06'])(
  '"%s" is not guessed at',
  typed => {
    expect(() => read(typed)).toThrow('YYYY-MM-DD');
  },
);

test.each([
  [{ dealType: 'sale', priceKrw: 120_000 }, 120_000],
  [{ dealType: 'jeonse', budgetMax: 35_000 }, 35_000],
  [{ dealType: 'monthly', priceKrw: 80, depositKrw: 10_000_000 }, 80],
  [{ dealType: 'monthly', priceKrw: 800_000, depositKrw: 1000 }, 1000],
  [{ dealType: 'monthly', priceKrw: 300_000, depositKrw: 0 }, undefined],
  [{ dealType: 'sale', priceKrw: 9_000_000, depositKrw: null }, undefined],
])('of %j, the amount typed in 만원 is %s', (values, krw) => {
  expect(amountTypedInManwon(values)).toBe(krw);
});
