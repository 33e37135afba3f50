// A market model is one list of coefficients, all in log price:
//   the price index, month by month
//   for each trait of a home, how much more such homes moved, month by month
//   the effect of each band of floors
import { daysBetween } from '../dates.js';
import { meanOf } from './statistics.js';

const DAYS_PER_MONTH = 30.5;
const MONTHS_BACK = 12;
const FLOOR_BAND_TOPS = [0, 1, 2, 3, 5, 9, 14, 19, 29, Infinity];

const MIDDLING = {
  priceKrw: 650_000_000,
  areaCm2: 660_000,
  salesAYear: 20,
  ageYears: 18,
};
const DEAR_KRW = 1_000_000_000;

// The index and the five traits of `traitsOf`.
export const SERIES_COUNT = 6;
// Twelve months back, the model's date, and a month ahead.
export const MONTH_COUNT = MONTHS_BACK + 2;
export const FLOOR_START = SERIES_COUNT * MONTH_COUNT;
// The last band is for sales with no floor on record.
export const TERM_COUNT = FLOOR_START + FLOOR_BAND_TOPS.length + 1;

// A date's place among the months of a model made on `modelDate`.
export const monthOf = (date, modelDate) =>
  MONTHS_BACK + daysBetween(modelDate, date) / DAYS_PER_MONTH;

export const floorTerm = floor =>
  Number.isInteger(floor)
    ? FLOOR_START + FLOOR_BAND_TOPS.findIndex(top => floor <= top)
    : TERM_COUNT - 1;

// The traits that all homes of a complex share. New buildings and those old
// enough to be rebuilt move alike, and apart from the middle-aged.
export const complexTraitsOf = ({ sales, completionYear }, modelDate) => {
  const age = Number(modelDate.slice(0, 4)) - completionYear;
  return [
    Math.log(sales.length / MIDDLING.salesAYear) / 2,
    completionYear ? Math.abs(age - MIDDLING.ageYears) / 20 - 0.5 : 0,
  ];
};

// Dear and cheap, large and small, much and little traded homes do not move
// together. This is how much of each series applies to the homes of `sales`.
export const traitsOf = (sales, complexTraits) => {
  const logPrice = meanOf(sales, sale => sale.logPrice);
  return [
    1,
    logPrice - Math.log(MIDDLING.priceKrw),
    Math.max(logPrice - Math.log(DEAR_KRW), 0),
    meanOf(sales, sale => sale.logArea) - Math.log(MIDDLING.areaCm2),
    ...complexTraits,
  ];
};

// Calls `visit(term, share)` for each coefficient in the price level of such
// homes at a time. The level runs straight from one month to the next.
export const eachLevelTerm = (month, traits, visit) => {
  const before = Math.min(Math.max(Math.floor(month), 0), MONTH_COUNT - 2);
  const along = Math.min(Math.max(month - before, 0), 1);
  for (let series = 0; series < SERIES_COUNT; series += 1) {
    const term = series * MONTH_COUNT + before;
    visit(term, (1 - along) * traits[series]);
    visit(term + 1, along * traits[series]);
  }
};

export const levelAt = ({ coefficients }, month, traits) => {
  let level = 0;
  eachLevelTerm(month, traits, (term, share) => {
    level += coefficients[term] * share;
  });
  return level;
};
