import { bandRows, bandsUpTo } from '../../rates/bands.js';
import { count, group, percent, won } from '../../rates/tableFields.js';

export const loanCosts = {
  title: { en: 'Mortgage bond', ko: '근저당 설정 채권' },
  schema: group({
    registeredPct: percent(
      ['Registered share of the loan', '채권최고액(대출금 대비)'],
      { min: 100, max: 200 },
    ),
    bondFromKrw: won(['Bond due from', '매입 대상 설정액 하한']),
    bondPct: percent(['Face value', '매입률'], { max: 10 }),
    maxFaceKrw: won(['Largest face value', '매입 한도']),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        registeredPct: 120,
        bondFromKrw: 20e6,
        bondPct: 1,
        maxFaceKrw: 1000e6,
      },
    },
  ],
};

const share = label => percent(label, { max: 100 });

const loanToValue = label =>
  group(
    {
      regulated: share(['Regulated area', '규제지역']),
      capital: share(['Other capital area', '그 외 수도권']),
      elsewhere: share(['Elsewhere', '그 외 지역']),
    },
    label,
  );

export const loanLimit = {
  title: { en: 'Loan limit', ko: '대출 한도' },
  schema: group({
    onlyHome: loanToValue([
      'Loan-to-value: no other home, or selling it',
      'LTV: 무주택·처분 조건부',
    ]),
    firstHome: loanToValue(['Loan-to-value: first home', 'LTV: 생애최초']),
    extraHome: loanToValue([
      'Loan-to-value: keeping another home',
      'LTV: 기존 주택 보유',
    ]),
    caps: bandsUpTo(
      [
        'Cap by price, in the capital area and regulated areas',
        '수도권·규제지역의 주택 가격별 한도',
      ],
      { capKrw: won(['Largest loan', '대출 한도']) },
    ),
    sellWithinMonths: count(
      ['Months to sell the old home', '기존 주택 처분 기한(개월)'],
      60,
    ),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        onlyHome: { regulated: 40, capital: 70, elsewhere: 70 },
        firstHome: { regulated: 70, capital: 70, elsewhere: 80 },
        extraHome: { regulated: 0, capital: 0, elsewhere: 60 },
        caps: bandRows(
          ['capKrw'],
          [
            [0, 600e6],
            [1500e6, 400e6],
            [2500e6, 200e6],
          ],
        ),
        sellWithinMonths: 6,
      },
    },
  ],
};
