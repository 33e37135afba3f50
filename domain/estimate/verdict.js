import { BARGAIN_PCT, HIGHEST_LOW_FLOOR, wholePctUnder } from '../discount.js';

// A smaller step of the walk is not worth naming in a list row.
const LEAST_CAUSE_PCT = 2;

// The bargain rule's own test, against the estimate in place of the average.
const verdictOf = (askingKrw, estimateKrw) => {
  const under = wholePctUnder(askingKrw, { count: 1, sumKrw: estimateKrw });
  if (Math.abs(under) < BARGAIN_PCT) {
    return 'about';
  }
  return under > 0 ? 'below' : 'above';
};

// The largest step that pushes toward the verdict. Falling prices never explain
// why a home is cheap today, nor rising prices why it is dear.
const causeOf = (verdict, floor, { priceKrw, walk }) => {
  const direction = {
    below: 1,
    about: Math.sign(priceKrw - walk.averageKrw),
    above: -1,
  }[verdict];
  const marketPct = (walk.marketKrw / walk.averageKrw) * 100;
  const marketPush = marketPct * direction;
  const floorPush =
    direction < 0 && floor !== null && floor <= HIGHEST_LOW_FLOOR
      ? (-walk.floorKrw / walk.averageKrw) * 100
      : 0;
  if (Math.max(marketPush, floorPush) < LEAST_CAUSE_PCT) {
    return null;
  }
  return floorPush > marketPush
    ? { kind: 'floor', floor }
    : { kind: 'market', pct: Math.round(marketPct) };
};

// A listing's `estimate`, from what `pricerFor` gave for it.
export const judgeListing = (listing, price) => {
  const verdict = verdictOf(listing.priceKrw, price.priceKrw);
  return {
    priceKrw: price.priceKrw,
    lowKrw: price.lowKrw,
    highKrw: price.highKrw,
    underPct: ((price.priceKrw - listing.priceKrw) * 100) / price.priceKrw,
    verdict,
    cause: causeOf(verdict, listing.floor, price),
  };
};
