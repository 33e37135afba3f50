import { bilingual } from '../../fieldMessages.js';
import {
  area,
  choice,
  count,
  group,
  inOrder,
  percent,
  won,
} from '../../rates/tableFields.js';

const BELOW_LOW_END = bilingual(
  'This cannot be below the low end of the scale',
  '최저 구간의 값보다 낮을 수 없어요',
);

const taxRate = label => percent(label, { max: 30 });
const ruralRate = percent(['Rural tax', '농어촌특별세'], { max: 5 });

const flatRates = label =>
  group(
    {
      taxPct: taxRate(['Acquisition tax', '취득세']),
      educationPct: percent(['Education tax', '지방교육세'], { max: 5 }),
      ruralPct: ruralRate,
    },
    label,
  );

export const acquisitionTax = {
  title: { en: 'Acquisition tax', ko: '취득세' },
  schema: group({
    standard: group(
      {
        lowPct: taxRate(['Lowest rate', '최저 세율']),
        lowToKrw: won(['Lowest rate up to', '최저 세율 적용 상한']),
        highPct: taxRate(['Highest rate', '최고 세율']),
        highOverKrw: won(['Highest rate over', '최고 세율 적용 기준']),
        educationSharePct: percent(
          ['Education tax, as a share of the tax', '지방교육세(취득세 대비)'],
          { max: 100 },
        ),
        ruralPct: ruralRate,
      },
      ['Standard rate', '표준세율'],
    )
      .test('rates', inOrder('lowPct', 'highPct', BELOW_LOW_END))
      .test('prices', inOrder('lowToKrw', 'highOverKrw', BELOW_LOW_END)),
    officetel: flatRates(['Officetel', '오피스텔']),
    ruralOverM2: area(['Homes pay rural tax over', '농어촌특별세 면제 면적']),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        standard: {
          lowPct: 1,
          lowToKrw: 600e6,
          highPct: 3,
          highOverKrw: 900e6,
          educationSharePct: 10,
          ruralPct: 0.2,
        },
        officetel: { taxPct: 4, educationPct: 0.4, ruralPct: 0.2 },
        ruralOverM2: 85,
      },
    },
  ],
};

const TIERS = {
  standard: ['Standard rate', '표준세율'],
  lower: ['Lower surcharge', '중과 1단계'],
  upper: ['Upper surcharge', '중과 2단계'],
};

const tierByZone = label =>
  group(
    {
      regulated: choice(['Regulated area', '조정대상지역'], TIERS),
      elsewhere: choice(['Elsewhere', '그 외 지역'], TIERS),
    },
    label,
  );

const surcharges = {
  lower: { taxPct: 8, educationPct: 0.4, ruralPct: 0.6 },
  upper: { taxPct: 12, educationPct: 0.4, ruralPct: 1 },
  twoHomes: { regulated: 'lower', elsewhere: 'standard' },
  threeHomes: { regulated: 'upper', elsewhere: 'lower' },
  moreHomes: { regulated: 'upper', elsewhere: 'upper' },
  exemptAssessed: { capitalKrw: 100e6, elsewhereKrw: 200e6 },
};

export const surcharge = {
  title: { en: 'Multi-home surcharge', ko: '다주택 중과' },
  schema: group({
    lower: flatRates(TIERS.lower),
    upper: flatRates(TIERS.upper),
    twoHomes: tierByZone(['2 homes after buying', '취득 후 2주택']),
    threeHomes: tierByZone(['3 homes after buying', '취득 후 3주택']),
    moreHomes: tierByZone(['4 or more after buying', '취득 후 4주택 이상']),
    exemptAssessed: group(
      {
        capitalKrw: won(['Capital area', '수도권']),
        elsewhereKrw: won(['Elsewhere', '그 외 지역']),
      },
      ['No surcharge up to this assessed price', '중과 제외 공시가격 상한'],
    ),
    sellWithin: group(
      {
        years: count(['Years', '기한(년)'], 10),
        regulatedYears: count(
          ['Years, when both are regulated', '모두 조정대상지역일 때(년)'],
          10,
        ),
      },
      ['Temporary second home: time to sell', '일시적 2주택 처분 기한'],
    ),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: { ...surcharges, sellWithin: { years: 3, regulatedYears: 3 } },
    },
    {
      effectiveFrom: '2026-10-01',
      values: { ...surcharges, sellWithin: { years: 3, regulatedYears: 2 } },
    },
  ],
};
