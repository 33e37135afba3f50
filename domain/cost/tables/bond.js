import { bandRows, bandsUnder } from '../../rates/bands.js';
import { group, percent, regions } from '../../rates/tableFields.js';

// 서울, 부산, 대구, 인천, 광주 (its code until July 2026), 대전, 울산
const CITIES = ['11', '26', '27', '28', '29', '30', '31'];
// Province 12 joins 광주 and 전남, so the city's five districts are named singly.
const GWANGJU = ['12210', '12240', '12270', '12300', '12330'];

const METRO = ['Seoul and metropolitan cities', '서울·광역시'];

export const bond = {
  title: { en: 'National housing bond', ko: '국민주택채권' },
  schema: group({
    bands: bandsUnder(['Face value by assessed price', '공시가격별 매입률'], {
      metroPct: percent(METRO, { max: 10 }),
      elsewherePct: percent(['Elsewhere', '그 외 지역'], { max: 10 }),
    }),
    metroCodes: regions(METRO),
    estimatePct: percent(
      ['Cost with no assessed price', '공시가격을 모를 때(매매가 대비)'],
      { max: 5 },
    ),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        bands: bandRows(
          ['metroPct', 'elsewherePct'],
          [
            [0, 0, 0],
            [20e6, 1.3, 1.3],
            [50e6, 1.9, 1.4],
            [100e6, 2.1, 1.6],
            [160e6, 2.3, 1.8],
            [260e6, 2.6, 2.1],
            [600e6, 3.1, 2.6],
          ],
        ),
        metroCodes: [...CITIES, ...GWANGJU],
        estimatePct: 0.3,
      },
    },
  ],
};

// A table of its own, because the market moves it every day.
export const bondDiscount = {
  title: { en: 'Bond discount rate', ko: '채권 할인율' },
  schema: group({
    discountPct: percent(['Discount rate', '할인율'], { max: 50 }),
  }),
  editions: [{ effectiveFrom: '2026-09-18', values: { discountPct: 16.1343 } }],
};
