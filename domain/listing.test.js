import { listingForm } from './listing.js';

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
