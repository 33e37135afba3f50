// Market prices and rankings, worked out from one complex's deals.
import { areaTypeOf } from './area.js';
import { addDays, addMonths } from './dates.js';
import { comparablePeriod, tallyOf } from './discount.js';
import { groupBy } from './groupBy.js';

export const RANKED_TYPES = ['apartment', 'officetel'];
export const DEAL_KINDS = ['sale', 'jeonse'];
export const OFFICE_SORTS = ['listings', 'staff', 'years'];
export const RANKING_LENGTH = 5;

const REPORTING_DAYS = 30;
const RECENT_MONTHS = 3;
const MIN_SALES_FOR_RISE = 2;

// Deals contracted on or after this day may not all be reported yet.
export const incompleteFrom = today => addDays(today, -REPORTING_DAYS);

export const rankingPeriods = lastDay => {
  const from = addMonths(lastDay, -RECENT_MONTHS);
  return {
    year: comparablePeriod(lastDay),
    recent: { from, to: lastDay },
    yearBefore: { from: addMonths(from, -12), to: addMonths(lastDay, -12) },
  };
};

export const dealsIn = (deals, { from, to }) =>
  deals.filter(({ dealDate }) => dealDate >= from && dealDate <= to);

const byAreaType = items => groupBy(items, item => areaTypeOf(item.areaCm2));

const meanPrice = deals =>
  deals.length ? Math.round(tallyOf(deals).sumKrw / deals.length) : null;

// The law caps a renewal's rise, so renewals run under the market.
const marketJeonse = deals => {
  const contracts = deals.filter(deal => deal.kind === 'jeonse');
  const fresh = contracts.filter(deal => !deal.renewal);
  return fresh.length ? fresh : contracts;
};

// One entry for each area type ever traded, smallest first. Prices are those of
// `period`. `olderAreas` are the sizes of deals too old to be among `deals`.
export const areaTypeFigures = ({ deals, olderAreas }, period) => {
  const current = byAreaType(dealsIn(deals, period));
  return Array.from(
    byAreaType(deals.concat(olderAreas)),
    ([areaType, units]) => {
      const own = current.get(areaType) ?? [];
      const sales = own.filter(deal => deal.kind === 'sale');
      const jeonse = marketJeonse(own);
      const priceKrw = meanPrice(sales);
      const jeonseKrw = meanPrice(jeonse);
      const hasBoth = priceKrw && jeonseKrw;
      return {
        areaType,
        areaCm2: units.reduce((max, unit) => Math.max(max, unit.areaCm2), 0),
        priceKrw,
        saleCount: sales.length,
        jeonseKrw,
        jeonseCount: jeonse.length,
        renewalsOnly: jeonse.some(deal => deal.renewal),
        jeonseRatio: hasBoth ? jeonseKrw / priceKrw : null,
        gapKrw: hasBoth ? priceKrw - jeonseKrw : null,
      };
    },
  ).sort((a, b) => a.areaType - b.areaType);
};

// The area type whose average rose most in a year, if any rose.
export const largestRise = (sales, { recent, yearBefore }) => {
  const earlierByType = byAreaType(dealsIn(sales, yearBefore));
  const rises = [];
  for (const [areaType, later] of byAreaType(dealsIn(sales, recent))) {
    const earlier = earlierByType.get(areaType) ?? [];
    const now = tallyOf(later).sumKrw * earlier.length;
    const then = tallyOf(earlier).sumKrw * later.length;
    const fewest = Math.min(later.length, earlier.length);
    if (fewest >= MIN_SALES_FOR_RISE && now > then) {
      rises.push({
        areaType,
        risePct: ((now - then) / then) * 100,
        priceKrw: meanPrice(later),
        saleCount: later.length,
        earlierPriceKrw: meanPrice(earlier),
        earlierSaleCount: earlier.length,
      });
    }
  }
  return rises.sort(
    (a, b) => b.risePct - a.risePct || a.areaType - b.areaType,
  )[0];
};

// A line for each kind through each month's average, which stands on the day of
// that month's middle deal. `deals` are of one area type, oldest first.
export const monthlyLines = deals =>
  Object.entries({
    sale: deals.filter(deal => deal.kind === 'sale'),
    jeonse: marketJeonse(deals),
  }).map(([kind, own]) => ({
    kind,
    points: Array.from(
      groupBy(own, deal => deal.dealDate.slice(0, 7)).values(),
      month => ({
        date: month[Math.floor(month.length / 2)].dealDate,
        priceKrw: meanPrice(month),
      }),
    ),
  }));
