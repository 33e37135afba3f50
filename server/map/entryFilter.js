import { toCm2 } from '../../domain/area.js';
import { HIGHEST_LOW_FLOOR } from '../../domain/discount.js';

export const NO_FILTER = {
  passes: () => true,
  mayHold: node => node.count > 0,
};

// `passes` tests an entry. `mayHold` rules out nodes in which none can pass.
export const entryFilter = ({
  minPriceKrw = 0,
  maxPriceKrw = Infinity,
  minAreaM2 = 0,
  maxAreaM2 = Infinity,
  minDiscountPct = 0,
  noLowFloors = false,
  noTenant = false,
}) => {
  const narrows =
    minPriceKrw ||
    minAreaM2 ||
    minDiscountPct ||
    noLowFloors ||
    noTenant ||
    Math.min(maxPriceKrw, maxAreaM2) < Infinity;
  if (!narrows) {
    return NO_FILTER;
  }
  const minArea = toCm2(minAreaM2);
  const maxArea = toCm2(maxAreaM2);
  return {
    passes: entry =>
      entry.areaCm2 >= minArea &&
      entry.areaCm2 <= maxArea &&
      !(noLowFloors && entry.floor <= HIGHEST_LOW_FLOOR) &&
      !(noTenant && entry.tenantInPlace) &&
      entry.priceKrw >= minPriceKrw &&
      entry.priceKrw <= maxPriceKrw &&
      entry.wholePct >= minDiscountPct,
    mayHold: node =>
      node.count > 0 &&
      node.maxArea >= minArea &&
      node.minArea <= maxArea &&
      node.maxPrice >= minPriceKrw &&
      node.minPrice <= maxPriceKrw &&
      node.best.wholePct >= minDiscountPct,
  };
};
