// What one home sells for today. Each comparable sale is moved to today, to the
// home's floor and to its area, and the results are averaged with most weight on
// the recent and the similar. Sums are in log price, so 0.05 is about 5%.
import { addMonths } from '../dates.js';
import {
  averageOf,
  comparableSales,
  MIN_COMPARABLES,
  tallyOf,
} from '../discount.js';
import {
  AREA_ELASTICITY,
  byAreaType,
  isOrdinary,
  observe,
} from './observations.js';
import { agreement, meanOf, medianOf, sumOf } from './statistics.js';
import {
  complexTraitsOf,
  floorTerm,
  levelAt,
  monthOf,
  traitsOf,
} from './terms.js';

const OLDEST_MARKET_MONTHS = 6;
const LONGEST_FORECAST_MONTHS = 1.5;

const OWN_TREND = { months: 2, stiffness: 2, reach: 0.1 };
const WEIGHT = {
  months: 9,
  marketMove: 0.2,
  areaCm2: 10_000,
  otherLayout: 0.5,
  reach: 0.1,
};
const OUTLIER = 0.2;
const SETTLING_ROUNDS = 3;
const RANGE = {
  scale: 1.25,
  marketSales: 2,
  monthlyDrift: 0.015,
  moveDoubt: 0.2,
  widest: 0.25,
};

// How far the complex, in all its sizes, has lately run ahead of its market.
// Gives that lead for any month.
const ownTrend = (model, sales, complexTraits, latestMonth) => {
  const recency = month =>
    Math.exp(Math.min(month - latestMonth, 0) / OWN_TREND.months);
  let covariance = 0;
  let variance = OWN_TREND.stiffness;
  for (const alike of byAreaType(sales)) {
    const traits = traitsOf(alike, complexTraits);
    const points = alike.map(sale => ({
      x: recency(sale.month),
      y:
        sale.logPrice -
        levelAt(model, sale.month, traits) -
        model.coefficients[sale.floorTerm],
      trust: sale.trust,
    }));
    const middle = medianOf(
      points,
      ({ y }) => y,
      ({ trust }) => trust,
    );
    const pullOf = ({ y, trust }) =>
      trust * agreement(y - middle, OWN_TREND.reach);
    const meanX = meanOf(points, ({ x }) => x, pullOf);
    for (const point of points) {
      covariance += pullOf(point) * (point.x - meanX) * (point.y - middle);
      variance += pullOf(point) * (point.x - meanX) ** 2;
    }
  }
  return month => (covariance / variance) * recency(month);
};

const logHeight = floor => Math.log(Math.max(floor ?? 1, 1));

// An area that is equal to the last decimal means the same floor plan.
const likeness = (sale, home) =>
  (sale.areaCm2 === home.areaCm2 ? 1 : WEIGHT.otherLayout) /
  (1 + Math.abs(sale.areaCm2 - home.areaCm2) / WEIGHT.areaCm2) /
  (1 + Math.abs(logHeight(sale.floor) - logHeight(home.floor)));

const valueOf = quote => quote.value;
const trustOf = quote => quote.trust;
const weightOf = quote => quote.weight;

// Outliers are judged against the ordinary sales, whatever their age, so that odd
// sales cannot set the price by being the latest or the most.
const withoutOutliers = quotes => {
  const middle = medianOf(quotes.filter(isOrdinary), valueOf);
  return quotes.filter(({ value }) => Math.abs(value - middle) < OUTLIER);
};

const centreOf = kept => {
  const settle = centre =>
    meanOf(
      kept,
      valueOf,
      ({ value, weight }) => weight * agreement(value - centre, WEIGHT.reach),
    );
  let centre = medianOf(kept, valueOf, weightOf);
  for (let round = 0; round < SETTLING_ROUNDS; round += 1) {
    centre = settle(centre);
  }
  return centre;
};

// Half the 80% range. It grows as the sales disagree, thin out and age, and the
// further they had to be moved.
const marginOf = (quotes, centre, model) => {
  const gaps = sumOf(
    quotes,
    ({ value, trust }) => trust * Math.min(Math.abs(value - centre), OUTLIER),
  );
  const scatter =
    (gaps + RANGE.marketSales * model.scatter) /
    (sumOf(quotes, trustOf) + RANGE.marketSales - 1);
  const thinness = meanOf(quotes, weightOf, weightOf) / sumOf(quotes, weightOf);
  const age = meanOf(quotes, quote => quote.age, weightOf);
  const move = meanOf(quotes, quote => Math.abs(quote.market), weightOf);
  return (
    RANGE.scale *
    Math.hypot(
      scatter * Math.sqrt(1 + thinness / 2),
      RANGE.monthlyDrift * Math.sqrt(age),
      RANGE.moveDoubt * move,
    )
  );
};

// More digits would claim a precision that the estimate does not have.
const roundingFor = averageKrw => {
  const stepKrw = averageKrw < 100_000_000 ? 100_000 : 1_000_000;
  return krw => Math.round(krw / stepKrw) * stepKrw || 0;
};

const priceFrom = (quotes, model) => {
  const kept = withoutOutliers(quotes);
  if (kept.filter(isOrdinary).length <= quotes.filter(isOrdinary).length / 2) {
    return null;
  }
  const centre = centreOf(kept);
  const margin = marginOf(quotes, centre, model);
  const averageKrw = averageOf(tallyOf(quotes));
  const round = roundingFor(averageKrw);
  const priceKrw = round(Math.exp(centre));
  if (margin > RANGE.widest || !priceKrw) {
    return null;
  }
  const averageMoved = moveOf =>
    meanOf(quotes, quote => quote.priceKrw * Math.exp(moveOf(quote)));
  const today = averageMoved(({ market }) => market);
  const onFloor = averageMoved(({ market, floor }) => market + floor);
  const marketKrw = round(today - averageKrw);
  const floorKrw = round(onFloor - today);
  return {
    priceKrw,
    lowKrw: round(Math.exp(centre - margin)),
    highKrw: round(Math.exp(centre + margin)),
    walk: {
      averageKrw,
      marketKrw,
      floorKrw,
      weightingKrw: priceKrw - averageKrw - marketKrw - floorKrw,
    },
  };
};

// `complex` is {completionYear, sales}, with its uncancelled sales of every size
// in `period`. Returns a function that prices a home ({areaCm2, floor}) there on
// a day, or gives null where the evidence is too little, too old or at odds.
export const pricerFor = (model, complex, period) => {
  if (!model?.latestSaleDate || complex.sales.length < MIN_COMPARABLES) {
    return () => null;
  }
  const observed = observe(complex.sales, model.date);
  const latestMonth = monthOf(model.latestSaleDate, model.date);
  const lastUsableDate = addMonths(model.latestSaleDate, OLDEST_MARKET_MONTHS);
  const complexTraits = complexTraitsOf(complex, model.date);
  const leadAt = ownTrend(model, observed, complexTraits, latestMonth);

  return (home, today) => {
    const comparables = comparableSales(observed, home.areaCm2, period);
    if (
      today > lastUsableDate ||
      comparables.length < MIN_COMPARABLES ||
      !comparables.some(isOrdinary)
    ) {
      return null;
    }
    const month = monthOf(today, model.date);
    const traits = traitsOf(comparables, complexTraits);
    const marketAt = when => levelAt(model, when, traits) + leadAt(when);
    const marketNow = marketAt(
      Math.min(month, latestMonth + LONGEST_FORECAST_MONTHS),
    );
    const ownFloor = model.coefficients[floorTerm(home.floor)];
    const logArea = Math.log(home.areaCm2);

    // What each sale says this home is worth.
    const quotes = comparables.map(sale => {
      const market = marketNow - marketAt(sale.month);
      const floor = ownFloor - model.coefficients[sale.floorTerm];
      const area = AREA_ELASTICITY * (logArea - sale.logArea);
      const age = month - sale.month;
      // A sale goes stale faster in a market that has moved.
      const staleness =
        age / WEIGHT.months + Math.abs(market) / WEIGHT.marketMove;
      return {
        priceKrw: sale.priceKrw,
        market,
        floor,
        age,
        value: sale.logPrice + market + floor + area,
        trust: sale.trust,
        weight: sale.trust * likeness(sale, home) * Math.exp(-staleness),
      };
    });
    return priceFrom(quotes, model);
  };
};
