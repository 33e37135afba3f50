// A set of rows is an Int32Array with a bit for each row.
/* eslint-disable no-bitwise */

export const wordsFor = rowCount => (rowCount + 31) >>> 5;

export const flipRow = (set, row) => {
  set[row >>> 5] ^= 1 << row;
};

// The set's first row from `row` on, or else `rowCount`.
export const nextRow = (set, row, rowCount) => {
  for (let from = row; from < rowCount; from = (from | 31) + 1) {
    const bits = set[from >>> 5] >> from;
    if (bits) {
      return Math.min(from + 31 - Math.clz32(bits & -bits), rowCount);
    }
  }
  return rowCount;
};

const countBits = bits => {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
};

// How many runs of rows have a row in `set`; `lastRows` holds the end of each
// run. Adding ones over a run's other rows carries any member into its last row.
export const countRuns = (set, lastRows) => {
  let count = 0;
  let carry = 0;
  for (let word = 0; word < lastRows.length; word += 1) {
    const inner = ~lastRows[word];
    const members = set[word] & inner;
    const sum = (members + inner + carry) | 0;
    carry = (members | (inner & ~sum)) >>> 31;
    count += countBits((sum | set[word]) & ~inner);
  }
  return count;
};
