// A summary holds a place's sale totals and rankings. A complex enters each
// ranking once, so a region's summary is the merge of its parts' summaries.
import { toM2, toPyeong } from '../../domain/area.js';
import { tallyOf } from '../../domain/discount.js';
import {
  dealsIn,
  largestRise,
  RANKING_LENGTH,
  rankingPeriods,
} from '../../domain/prices.js';

const dearestFirst = (a, b) =>
  b.priceKrw - a.priceKrw || Date.parse(b.dealDate) - Date.parse(a.dealDate);

const ORDERS = {
  topPrice: dearestFirst,
  biggestRise: (a, b) => b.risePct - a.risePct,
  mostTrades: (a, b) => b.saleCount - a.saleCount,
};

const sumOf = (items, name) => items.reduce((sum, item) => sum + item[name], 0);

// Nothing for a complex with no sale in the year.
export const summariseComplex = (complex, deals, periods) => {
  const sales = deals.filter(deal => deal.kind === 'sale');
  const ofYear = dealsIn(sales, periods.year);
  if (!ofYear.length) {
    return undefined;
  }
  const entry = figures => ({
    complexId: complex.id,
    complexName: complex.name,
    regionName: complex.regionName,
    type: complex.type,
    ...figures,
  });
  const top = ofYear.reduce((a, b) => (dearestFirst(a, b) > 0 ? b : a));
  const rise = largestRise(sales, periods);
  const recent = dealsIn(ofYear, periods.recent);
  const trades = {
    saleCount: recent.length,
    directCount: sumOf(recent, 'direct'),
  };
  return {
    ...tallyOf(ofYear),
    sumCm2: sumOf(ofYear, 'areaCm2'),
    lastDays: [periods.year.to],
    topPrice: [
      entry({
        priceKrw: top.priceKrw,
        areaM2: toM2(top.areaCm2),
        floor: top.floor,
        dealDate: top.dealDate,
        direct: Boolean(top.direct),
      }),
    ],
    biggestRise: rise ? [entry(rise)] : [],
    mostTrades: recent.length ? [entry(trades)] : [],
  };
};

export const mergeSummaries = parts => {
  const best = ranking =>
    parts
      .flatMap(part => part[ranking])
      .sort((a, b) => ORDERS[ranking](a, b) || a.complexId - b.complexId)
      .slice(0, RANKING_LENGTH);
  return {
    count: sumOf(parts, 'count'),
    sumKrw: sumOf(parts, 'sumKrw'),
    sumCm2: sumOf(parts, 'sumCm2'),
    lastDays: [...new Set(parts.flatMap(part => part.lastDays))].sort(),
    topPrice: best('topPrice'),
    biggestRise: best('biggestRise'),
    mostTrades: best('mostTrades'),
  };
};

export const pricePerPyeong = ({ count, sumKrw, sumCm2 }) =>
  count ? Math.round(sumKrw / toPyeong(toM2(sumCm2))) : null;

// Where the parts' data ends on different days, each period spans them all.
export const periodsOf = ({ lastDays }, today) => {
  const first = rankingPeriods(lastDays[0] ?? today);
  const last = rankingPeriods(lastDays.at(-1) ?? today);
  return Object.fromEntries(
    Object.keys(first).map(name => [
      name,
      { from: first[name].from, to: last[name].to },
    ]),
  );
};
