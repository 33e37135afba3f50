import { groupBy } from '../groupBy.js';

export const sumOf = (items, valueOf) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

export const meanOf = (items, valueOf, weightOf = () => 1) =>
  sumOf(items, item => weightOf(item) * valueOf(item)) / sumOf(items, weightOf);

export const medianOf = (items, valueOf, weightOf = () => 1) => {
  let remaining = sumOf(items, weightOf) / 2;
  return valueOf(
    [...items]
      .sort((a, b) => valueOf(a) - valueOf(b))
      .find(item => (remaining -= weightOf(item)) <= 0),
  );
};

export const groupsOf = (items, keyOf) => [...groupBy(items, keyOf).values()];

// Full weight to a value that agrees, half at a gap of `reach`, then ever less.
export const agreement = (gap, reach) => 1 / (1 + (gap / reach) ** 2);
