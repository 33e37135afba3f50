import { area, date, group, percent, won } from '../../rates/tableFields.js';

const maxPriceKrw = won(['Price up to', '취득가액 상한']);
const capKrw = won(['Most relief', '감면 한도']);

export const taxRelief = {
  title: { en: 'Tax relief', ko: '취득세 감면' },
  schema: group({
    firstHome: group(
      {
        maxPriceKrw,
        capKrw,
        depopulatingCapKrw: won([
          'Most relief in a depopulating area',
          '인구감소지역 감면 한도',
        ]),
        lastDay: date(['Last day', '적용 기한']),
      },
      ['First home', '생애최초'],
    ),
    smallFirstHome: group(
      {
        maxAreaM2: area(['Area up to', '전용면적 상한']),
        maxPriceKrw,
        capitalMaxPriceKrw: won([
          'Price in the capital area up to',
          '수도권 취득가액 상한',
        ]),
        capKrw,
      },
      ['Small first home, not an apartment', '생애최초 소형주택(아파트 제외)'],
    ),
    childbirth: group({ maxPriceKrw, capKrw }, ['Childbirth', '출산·양육']),
    ruralSharePct: percent(
      ['Share of relief due as rural tax', '감면분 농어촌특별세'],
      { max: 100 },
    ),
  }),
  editions: [
    {
      effectiveFrom: '2026-09-30',
      values: {
        firstHome: {
          maxPriceKrw: 1200e6,
          capKrw: 2e6,
          depopulatingCapKrw: 3e6,
          lastDay: '2028-12-31',
        },
        smallFirstHome: {
          maxAreaM2: 60,
          maxPriceKrw: 300e6,
          capitalMaxPriceKrw: 600e6,
          capKrw: 3e6,
        },
        childbirth: { maxPriceKrw: 1200e6, capKrw: 5e6 },
        ruralSharePct: 20,
      },
    },
  ],
};
