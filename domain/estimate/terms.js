// A market model is one list of coefficients, all in log price:
//   the price index, month by month
//   how much more dear homes moved than cheap ones, month by month
//   the effect of each band of floors
import { daysBetween } from '../dates.js';

const DAYS_PER_MONTH = 30.5;
const MONTHS_BACK = 12;
const FLOOR_BAND_TOPS = [0, 1, 2, 3, 5, 9, 14, 19, 29, Infinity];

// Twelve months back, the model's date, and a month ahead.
export const MONTH_COUNT = MONTHS_BACK + 2;
export const INDEX_START = 0;
export const TIER_START = MONTH_COUNT;
export const FLOOR_START = 2 * MONTH_COUNT;
// The last band is for sales with no floor on record.
export const TERM_COUNT = FLOOR_START + FLOOR_BAND_TOPS.length + 1;

// A date's place among the months of a model made on `modelDate`.
export const monthOf = (date, modelDate) =>
  MONTHS_BACK + daysBetween(modelDate, date) / DAYS_PER_MONTH;

export const floorTerm = floor =>
  Number.isInteger(floor)
    ? FLOOR_START + FLOOR_BAND_TOPS.findIndex(top => floor <= top)
    : TERM_COUNT - 1;

// Calls `visit(term, share)` for each coefficient in the price level of a tier at
// a time. The level runs straight from one month to the next.
export const eachLevelTerm = (month, tier, visit) => {
  const before = Math.min(Math.max(Math.floor(month), 0), MONTH_COUNT - 2);
  const along = Math.min(Math.max(month - before, 0), 1);
  visit(INDEX_START + before, 1 - along);
  visit(INDEX_START + before + 1, along);
  visit(TIER_START + before, (1 - along) * tier);
  visit(TIER_START + before + 1, along * tier);
};

export const levelAt = ({ coefficients }, month, tier) => {
  let level = 0;
  eachLevelTerm(month, tier, (term, share) => {
    level += coefficients[term] * share;
  });
  return level;
};
