// The guarantee agency's (HUG's) standard, as a dated table.
import { group, percent, won } from './rates/tableFields.js';

// The lower bounds refuse a factor, such as 0.9, typed for a percentage.
const SHARE = { min: 10, max: 100 };

export const guarantee = {
  title: { en: 'Jeonse guarantee (HUG)', ko: '전세보증금 반환보증(HUG)' },
  schema: group({
    priceFactorPct: percent(
      ['Home value, of the assessed price', '공시가격 적용 비율'],
      { min: 50, max: 200 },
    ),
    coverPct: percent(['Limit, of the home value', '담보인정비율'], SHARE),
    plannedCoverPct: percent(
      ['Announced lower limit, if any', '인하 예고된 담보인정비율(선택)'],
      SHARE,
    )
      .nullable()
      .default(null),
    seniorClaimsPct: percent(
      ['Most senior claims, of the limit', '선순위채권 상한(보증 한도 대비)'],
      SHARE,
    ),
    capitalCeilingKrw: won([
      'Largest deposit, capital area',
      '보증금 상한(수도권)',
    ]),
    otherCeilingKrw: won([
      'Largest deposit, elsewhere',
      '보증금 상한(그 외 지역)',
    ]),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        priceFactorPct: 140,
        coverPct: 90,
        plannedCoverPct: 80,
        seniorClaimsPct: 60,
        capitalCeilingKrw: 700e6,
        otherCeilingKrw: 500e6,
      },
    },
  ],
};
