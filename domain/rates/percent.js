// A table's percentages have at most four decimals, so each is a whole number
// of millionths and every product below is exact.

export const MILLION = 1_000_000n;

export const toMillionths = pct => BigInt(Math.round(pct * 10_000));

export const toPercent = millionths => Number(millionths) / 10_000;

// Drops fractions of a won.
export const percentOf = (amountKrw, pct) =>
  Number((BigInt(amountKrw) * toMillionths(pct)) / MILLION);

export const divideHalfUp = (dividend, divisor) =>
  (2n * dividend + divisor) / (2n * divisor);
