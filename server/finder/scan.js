// Finds the complexes that have a row inside every range.
import { largestFirst } from './columns.js';
import { keepWithin } from './rangeIndex.js';
import { countRuns, nextRow } from './rowSets.js';

const EVERY_BIT = -1;

// Shared between scans, which never wait and so never overlap.
let kept = new Int32Array(0);
let spare = new Int32Array(0);

// The set of matching rows, or false where one range alone rules them all out.
const matchingRows = (columns, ranges) => {
  const words = columns.lastRows.length;
  if (kept.length < words) {
    kept = new Int32Array(2 * words);
    spare = new Int32Array(2 * words);
  }
  kept.fill(EVERY_BIT, 0, words);
  const narrow = range => keepWithin(columns[range.column], range, kept, spare);
  return ranges.every(narrow) && kept;
};

// Merges a district's matches into `page`, which stays sorted and within `size`.
const addToPage = (page, columns, rows, { after, size }) => {
  const end = columns.complexId.length;
  let match;
  let row = nextRow(rows, 0, end);
  for (; row < end; row = nextRow(rows, row + 1, end)) {
    const id = columns.complexId[row];
    if (id !== match?.id) {
      const households = columns.households.values[row] || 0;
      match = { id, households, columns, rows: [] };
      if (page.length === size && largestFirst(page.at(-1), match) < 0) {
        return;
      }
      if (!after || largestFirst(after, match) < 0) {
        const before = page.findLastIndex(one => largestFirst(one, match) < 0);
        page.splice(before + 1, 0, match);
        page.splice(size);
      }
    }
    match.rows.push(row);
  }
};

// The number of matching complexes, and the first `size` of them past `after`.
export const scan = (districts, ranges, paging) => {
  const page = [];
  let count = 0;
  for (const columns of districts) {
    const rows = matchingRows(columns, ranges);
    if (rows) {
      count += countRuns(rows, columns.lastRows);
      addToPage(page, columns, rows, paging);
    }
  }
  return { count, page };
};
