// Finds a column's rows inside a range without reading the column. `order` lists
// the rows by rising value, unknown last. `marks` holds the set of rows before
// each sixteenth of that order. The rows before any other position differ from
// the nearest mark by the few that lie between. `fences` holds the value at each
// mark, side by side, which spares a search most of its cache misses.
/* eslint-disable no-bitwise */
import { flipRow, wordsFor } from './rowSets.js';

const STEPS = 16;

// `allot` gives an array of a kind and a length.
export const indexedColumn = (Values, rowCount, allot) => ({
  values: allot(Values, rowCount),
  fences: allot(Values, STEPS),
  marks: allot(Int32Array, (STEPS + 1) * wordsFor(rowCount)),
  order: allot(rowCount > 2 ** 16 ? Uint32Array : Uint16Array, rowCount),
});

const positionOfMark = (mark, rowCount) => ((mark * rowCount) / STEPS) | 0;

const flipRows = (set, order, one, other) => {
  const end = Math.max(one, other);
  for (let at = Math.min(one, other); at < end; at += 1) {
    flipRow(set, order[at]);
  }
};

export const fillIndex = ({ values, fences, marks, order }) => {
  const keys = values.map(value => (Number.isNaN(value) ? Infinity : value));
  order.set(order.map((zero, row) => row).sort((a, b) => keys[a] - keys[b]));
  const before = new Int32Array(wordsFor(order.length));
  for (let mark = 1; mark <= STEPS; mark += 1) {
    const from = positionOfMark(mark - 1, order.length);
    fences[mark - 1] = values[order[from]];
    flipRows(before, order, from, positionOfMark(mark, order.length));
    marks.set(before, mark * before.length);
  }
};

const isUnder = (value, limit, orEqual) =>
  value < limit || (orEqual && value === limit);

const countUnder = ({ values, fences, order }, limit, orEqual) => {
  let mark = 0;
  while (mark < STEPS && isUnder(fences[mark], limit, orEqual)) {
    mark += 1;
  }
  let low = positionOfMark(Math.max(mark - 1, 0), order.length);
  let high = positionOfMark(mark, order.length);
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isUnder(values[order[middle]], limit, orEqual)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

// Clears the bits of `kept` whose rows lie outside the range. `spare` is as long
// as `kept`, and all zeros before and after. False if the range holds no row.
export const keepWithin = (column, { min, max }, kept, spare) => {
  const { order, marks } = column;
  const from = countUnder(column, min, false);
  const to = countUnder(column, max, true);
  if (from === to) {
    return false;
  }
  const words = wordsFor(order.length);
  const first = Math.round((from * STEPS) / order.length);
  const last = Math.round((to * STEPS) / order.length);
  flipRows(spare, order, from, positionOfMark(first, order.length));
  flipRows(spare, order, to, positionOfMark(last, order.length));
  for (let word = 0; word < words; word += 1) {
    kept[word] &=
      marks[first * words + word] ^ marks[last * words + word] ^ spare[word];
    spare[word] = 0;
  }
  return true;
};
