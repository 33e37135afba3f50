// Finds a column's rows inside a range without reading the column. `order` lists
// the rows by rising value, unknown last. `marks` holds the set of rows before
// each sixteenth of that order. The rows before any other position differ from
// the nearest mark by the few that lie between.
/* eslint-disable no-bitwise */
import { flipRow, wordsFor } from './rowSets.js';

const STEPS = 16;

// The kind and length of each array in an index.
export const indexLayout = rowCount => ({
  marks: [Int32Array, (STEPS + 1) * wordsFor(rowCount)],
  order: [rowCount > 2 ** 16 ? Uint32Array : Uint16Array, rowCount],
});

const positionOfMark = (mark, rowCount) =>
  Math.round((mark * rowCount) / STEPS);

const flipRows = (set, order, one, other) => {
  for (let at = Math.min(one, other); at < Math.max(one, other); at += 1) {
    flipRow(set, order[at]);
  }
};

export const fillIndex = ({ values, order, marks }) => {
  const keys = values.map(value => (Number.isNaN(value) ? Infinity : value));
  order.set(order.map((zero, row) => row).sort((a, b) => keys[a] - keys[b]));
  const before = new Int32Array(wordsFor(order.length));
  for (let mark = 1; mark <= STEPS; mark += 1) {
    const from = positionOfMark(mark - 1, order.length);
    flipRows(before, order, from, positionOfMark(mark, order.length));
    marks.set(before, mark * before.length);
  }
};

const countUnder = ({ values, order }, limit, orEqual) => {
  let low = 0;
  let high = order.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const value = values[order[middle]];
    if (value < limit || (orEqual && value === limit)) {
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
  const from = min === -Infinity ? 0 : countUnder(column, min, false);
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
