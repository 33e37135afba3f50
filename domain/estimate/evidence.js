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
  termProducts: Array.from({ length: TERM_COUNT }, zeros),
  changeProducts: zeros(),
});

// Shared by every comparison, since there are millions of them.
const scratch = zeros();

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
  const used = [];
  for (let term = 0; term < TERM_COUNT; term += 1) {
    if (terms[term]) {
      used.push(term);
    }
  }
  for (const row of used) {
    const weighted = weight * terms[row];
    const products = evidence.termProducts[row];
    evidence.changeProducts[row] += weighted * change;
    for (const column of used) {
      products[column] += weighted * terms[column];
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
