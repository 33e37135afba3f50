// A listing against the average of its comparable sales. The average is kept as
// a tally, { count, sumKrw }, so that every threshold is decided in integers.
import { addDays, addMonths, startOfKoreanDay } from './dates.js';

export const MIN_COMPARABLES = 3;
export const BARGAIN_PCT = 5;
export const SUSPICIOUS_PCT = 40;
export const LISTING_LIFE_DAYS = 90;
export const HIGHEST_LOW_FLOOR = 3;
export const AREA_TOLERANCE_CM2 = 30_000;

export const comparablePeriod = today => ({
  from: addMonths(today, -12),
  to: today,
});

// `deals` are those of one complex.
export const comparableSales = (deals, areaCm2, { from, to }) =>
  deals.filter(
    deal =>
      Math.abs(deal.areaCm2 - areaCm2) <= AREA_TOLERANCE_CM2 &&
      deal.kind === 'sale' &&
      !deal.cancelled &&
      deal.dealDate >= from &&
      deal.dealDate <= to,
  );

export const tallyOf = sales => ({
  count: sales.length,
  sumKrw: sales.reduce((sum, sale) => sum + sale.priceKrw, 0),
});

export const averageOf = ({ count, sumKrw }) =>
  count < MIN_COMPARABLES ? null : Math.round(sumKrw / count);

// The discount in percent, times the tally's sum.
const scaledGap = (priceKrw, { count, sumKrw }) =>
  (BigInt(sumKrw) - BigInt(priceKrw) * BigInt(count)) * 100n;

export const wholePctUnder = (priceKrw, tally) =>
  Number(scaledGap(priceKrw, tally) / BigInt(tally.sumKrw));

export const discountOf = (priceKrw, tally) => {
  const averageKrw = averageOf(tally);
  if (averageKrw === null) {
    return { averageKrw, discountPct: null, bargain: false, checkPrice: false };
  }
  const sum = BigInt(tally.sumKrw);
  const gap = scaledGap(priceKrw, tally);
  return {
    averageKrw,
    discountPct: Number(gap) / tally.sumKrw,
    bargain: gap >= sum * BigInt(BARGAIN_PCT),
    checkPrice: (gap < 0n ? -gap : gap) > sum * BigInt(SUSPICIOUS_PCT),
  };
};

// A gap's size as text, to one decimal. 4.96% is no bargain, so it never reads 5.0.
export const gapSize = pct => {
  const size = Math.abs(pct);
  return (
    size < BARGAIN_PCT ? Math.min(size, BARGAIN_PCT - 0.1) : size
  ).toFixed(1);
};

// A listing last updated before this instant is hidden from seekers.
export const oldestShownUpdate = today =>
  startOfKoreanDay(addDays(today, -LISTING_LIFE_DAYS));
