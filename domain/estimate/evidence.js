// What a district's sales say about its market. Each sale is compared with the
// sales just before it of the same complex and area type, so a change in the mix
// of homes sold is never taken for a change in prices. Only the sums that least
// squares needs are kept: the size is the same for ten sales as for a million.
import {
  AREA_ELASTICITY,
  byAreaType,
  isOrdinary,
  observe,
} from './observations.js';
import { agreement, meanOf } from './statistics.js';
import {
  complexTraitsOf,
  eachLevelTerm,
  TERM_COUNT,
  traitsOf,
} from './terms.js';

const EARLIER_SALES = 8;
// A larger jump in log price is a slip or a special deal, and not the market.
const LARGEST_CHANGE = 0.5;
// A change of this size counts half. It grows with the time between the sales.
const DOUBTFUL_CHANGE = { atOnce: 0.15, perMonth: 0.03 };

const zeros = () => new Float64Array(TERM_COUNT);

export const noEvidence = date => ({
  date,
  latestSaleDate: '',
  comparisons: 0,
  changeSum: 0,
  // Symmetric, so only the lower triangle is filled.
  termProducts: Array.from({ length: TERM_COUNT }, zeros),
  changeProducts: zeros(),
});

// Shared by every comparison, since there are millions of them.
const scratch = zeros();
const usedTerms = new Int32Array(TERM_COUNT);

const compare = (sale, earlier, traits) => {
  const terms = scratch.fill(0);
  let change = 0;
  const add = ({ month, floorTerm, logPrice, logArea }, sign) => {
    change += sign * (logPrice - AREA_ELASTICITY * logArea);
    terms[floorTerm] += sign;
    eachLevelTerm(month, traits, (term, share) => {
      terms[term] += sign * share;
    });
  };
  add(sale, 1);
  earlier.forEach(other => add(other, -1 / earlier.length));
  const months = sale.month - meanOf(earlier, other => other.month);
  const doubtful = DOUBTFUL_CHANGE.atOnce + DOUBTFUL_CHANGE.perMonth * months;
  // The mean of more sales is less noisy.
  const precision = earlier.length / (earlier.length + 1);
  return { terms, change, weight: precision * agreement(change, doubtful) };
};

const record = (evidence, { terms, change, weight }) => {
  evidence.comparisons += 1;
  evidence.changeSum += Math.abs(change);
  let count = 0;
  for (let row = 0; row < TERM_COUNT; row += 1) {
    if (terms[row]) {
      usedTerms[count++] = row;
      const weighted = weight * terms[row];
      const products = evidence.termProducts[row];
      evidence.changeProducts[row] += weighted * change;
      for (let at = 0; at < count; at += 1) {
        products[usedTerms[at]] += weighted * terms[usedTerms[at]];
      }
    }
  }
};

// Adds a complex, with its sales of the 12 months before the evidence's date.
export const addEvidence = (evidence, complex) => {
  const complexTraits = complexTraitsOf(complex, evidence.date);
  const ordinary = observe(complex.sales, evidence.date).filter(isOrdinary);
  if (ordinary.at(-1)?.dealDate > evidence.latestSaleDate) {
    evidence.latestSaleDate = ordinary.at(-1).dealDate;
  }
  for (const alike of byAreaType(ordinary)) {
    const traits = traitsOf(alike, complexTraits);
    for (let index = 1; index < alike.length; index += 1) {
      const earlier = alike.slice(Math.max(index - EARLIER_SALES, 0), index);
      const comparison = compare(alike[index], earlier, traits);
      if (Math.abs(comparison.change) <= LARGEST_CHANGE) {
        record(evidence, comparison);
      }
    }
  }
};
