// Fits a province first, then each district's departure from it. Both are held
// smooth, so a thin district follows its province, and a month with few or no
// sales yet carries on the trend before it, fading.
import { Matrix, solve } from 'ml-matrix';
import { groupsOf } from './statistics.js';
import { FLOOR_START, MONTH_COUNT, SERIES_COUNT, TERM_COUNT } from './terms.js';

// Assumed scatter of prices, which counts as this many comparisons.
const USUAL_SCATTER = 0.05;
const USUAL_SCATTER_WEIGHT = 10;

// `sales` is roughly how many it takes to bend a series, and `momentum` the share
// of a month's move that is expected again in the next.
const stiffness = ({ index, traits, floorSales }) => {
  const matrix = Matrix.zeros(TERM_COUNT, TERM_COUNT).to2DArray();
  const holdNearZero = (weight, first, shares) =>
    shares.forEach((a, row) =>
      shares.forEach((b, column) => {
        matrix[first + row][first + column] += weight * a * b;
      }),
    );
  for (let series = 0; series < SERIES_COUNT; series += 1) {
    const { sales, momentum } = series ? traits : index;
    const start = series * MONTH_COUNT;
    holdNearZero(1, start, [1]);
    holdNearZero(sales * (1 - momentum ** 2), start, [-1, 1]);
    for (let month = 0; month < MONTH_COUNT - 2; month += 1) {
      holdNearZero(sales, start + month, [momentum, -1 - momentum, 1]);
    }
  }
  for (let term = FLOOR_START; term < TERM_COUNT; term += 1) {
    holdNearZero(floorSales, term, [1]);
  }
  return new Matrix(matrix);
};

const PROVINCE = stiffness({
  index: { sales: 30, momentum: 0.95 },
  traits: { sales: 100, momentum: 0.95 },
  floorSales: 2,
});
const DISTRICT = stiffness({
  index: { sales: 1000, momentum: 0.7 },
  traits: { sales: 3000, momentum: 0.95 },
  floorSales: 300,
});

// Read from the region's name, since deal files carry no codes. A district is
// "종로구" or "성남시 분당구"; Sejong has none.
export const marketOf = ({ type, regionName }) => {
  const [province, ...rest] = regionName.split(' ');
  const district = rest.slice(0, -1).filter(word => /[시군구]$/.test(word));
  return [type, province, ...district].join(' ');
};

export const provinceOf = market => market.split(' ', 2).join(' ');

// A map of each market's complexes as [[{market, complexes}, ...], ...]: the
// districts that are fitted together, for each property type and province.
export const provincesOf = markets =>
  groupsOf(
    Array.from(markets, ([market, complexes]) => ({ market, complexes })),
    ({ market }) => provinceOf(market),
  );

const productsOf = ({ termProducts }) =>
  new Matrix(
    termProducts.map((sums, row) =>
      sums.map((sum, column) =>
        column > row ? termProducts[column][row] : sum,
      ),
    ),
  );

const rounded = value => Math.round(value * 1e5) / 1e5;

// The model of each district, from the evidence of all in one province.
export const fitProvince = districts => {
  const products = PROVINCE.clone();
  const changes = Matrix.zeros(TERM_COUNT, 1);
  for (const evidence of districts) {
    products.add(productsOf(evidence));
    changes.add(Matrix.columnVector(evidence.changeProducts));
  }
  const shared = solve(products, changes);
  const latestSaleDate = districts
    .map(evidence => evidence.latestSaleDate)
    .sort()
    .at(-1);

  return districts.map(evidence => {
    const own = productsOf(evidence);
    const unexplained = Matrix.columnVector(evidence.changeProducts).sub(
      own.mmul(shared),
    );
    const departure = solve(own.add(DISTRICT), unexplained);
    return {
      date: evidence.date,
      latestSaleDate,
      coefficients: departure.add(shared).to1DArray().map(rounded),
      scatter: rounded(
        (evidence.changeSum + USUAL_SCATTER * USUAL_SCATTER_WEIGHT) /
          (evidence.comparisons + USUAL_SCATTER_WEIGHT),
      ),
    };
  });
};
