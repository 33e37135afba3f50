// Finds the complexes that have a row inside every range. Each range narrows a
// list of row numbers, reading one column from end to end.
import { largestFirst } from './columns.js';

// Shared between scans, which never wait and so never overlap.
let everyRow = new Int32Array(0);
let keptRows = new Int32Array(0);

// Counting without a branch is several times quicker on unpredictable values.
const narrow = (values, min, max, rows, count, kept) => {
  let keptCount = 0;
  for (let at = 0; at < count; at += 1) {
    const row = rows[at];
    kept[keptCount] = row;
    keptCount += +(values[row] >= min) * +(values[row] <= max);
  }
  return keptCount;
};

const matchingRows = (columns, ranges) => {
  let count = columns.complexId.length;
  if (everyRow.length < count) {
    everyRow = new Int32Array(2 * count).map((zero, row) => row);
    keptRows = new Int32Array(everyRow.length);
  }
  let rows = everyRow;
  for (const { column, min, max } of ranges) {
    count = narrow(columns[column], min, max, rows, count, keptRows);
    rows = keptRows;
  }
  return rows.subarray(0, count);
};

const countComplexes = ({ complexId }, rows) => {
  let count = 0;
  let previous = 0;
  for (let at = 0; at < rows.length; at += 1) {
    const id = complexId[rows[at]];
    count += +(id !== previous);
    previous = id;
  }
  return count;
};

// Merges a district's matches into `page`, which stays sorted and within `size`.
const addToPage = (page, columns, rows, { after, size }) => {
  let match;
  for (let at = 0; at < rows.length; at += 1) {
    const row = rows[at];
    const id = columns.complexId[row];
    if (id !== match?.id) {
      const households = columns.households[row] || 0;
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
    count += countComplexes(columns, rows);
    addToPage(page, columns, rows, paging);
  }
  return { count, page };
};
