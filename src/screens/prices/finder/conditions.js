// The finder's conditions are { dongCode, type, criteria }, as in a saved filter.
import { setCriteria } from '../../../../domain/finder';

const inEok = amounts => amounts.map(eok => eok * 100_000_000);

// Where each slider can rest. They lie closer together among common values.
export const STOPS = {
  areaPyeong: [5, 10, 12, 15, 18, 20, 22, 25, 28, 30, 35, 40, 50, 60],
  priceKrw: inEok([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 15, 20, 25, 30, 50]),
  ageYears: [1, 3, 5, 10, 15, 20, 25, 30, 40],
  households: [50, 100, 200, 300, 500, 700, 1000, 1500, 2000, 3000],
  jeonseRatio: [0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9, 1],
  gapKrw: inEok([0, 0.25, 0.5, 1, 1.5, 2, 3, 4, 5, 7, 10, 15]),
  rooms: [1, 2, 3, 4, 5],
  schoolM: [100, 200, 300, 400, 500, 700, 1000, 1500],
};

// Buyers name a size by its supply area. These cover 59 m² and 84 m² exclusive.
export const SIZE_PRESETS = [
  { name: 24, areaM2: 59, range: { min: 17.8, max: 18.2 } },
  { name: 34, areaM2: 84, range: { min: 25.4, max: 25.8 } },
];

export const conditionsOf = ({ dongCode, type, criteria }) => ({
  dongCode: dongCode ?? null,
  type: type ?? null,
  criteria: setCriteria(criteria),
});

export const sameConditions = (a, b) =>
  JSON.stringify(conditionsOf(a)) === JSON.stringify(conditionsOf(b));
