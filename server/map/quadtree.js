// A quadtree of map entries. Each node knows its best entry and the extent of
// its entries, so a query opens only the nodes that can change its answer.
// Adding and removing are cheap: they only mark a path for `summarise`.
import { extend, WORLD_SIZE } from './grid.js';

const LEAF_SIZE = 16;

// `key` is `pct` as a small integer, which V8 compares without a memory fetch.
export const byRank = (a, b) => b.key - a.key || b.pct - a.pct || a.id - b.id;

export const byBestEntry = (a, b) => b.key - a.key || byRank(a.best, b.best);

export const rankOf = (pct, id) => ({ key: Math.round(pct * 1e6), pct, id });

// `size` is the side of the node's square. Squares align to their size.
export const createNode = (size = WORLD_SIZE) => ({
  west: 0,
  south: 0,
  east: 0,
  north: 0,
  count: 0,
  key: 0,
  best: null,
  children: null,
  entries: [],
  size,
  changed: false,
  minArea: 0,
  maxArea: 0,
  minPrice: 0,
  maxPrice: 0,
});

const childFor = ({ children, size }, { x, y }) =>
  children[Number(x % size >= size / 2) + 2 * Number(y % size >= size / 2)];

const markPathTo = (root, entry) => {
  let node = root;
  node.changed = true;
  while (node.children) {
    node = childFor(node, entry);
    node.changed = true;
  }
  return node;
};

export const addEntry = (root, entry) => {
  markPathTo(root, entry).entries.push(entry);
};

export const removeEntry = (root, entry) => {
  const { entries } = markPathTo(root, entry);
  entries.splice(entries.indexOf(entry), 1);
};

const isOverfull = ({ entries }) =>
  entries?.length > LEAF_SIZE &&
  entries.some(({ x, y }) => x !== entries[0].x || y !== entries[0].y);

const split = node => {
  const { entries } = node;
  node.entries = null;
  node.children = Array.from({ length: 4 }, () => createNode(node.size / 2));
  entries.forEach(entry => addEntry(node, entry));
};

const widenRanges = (node, minArea, maxArea, minPrice, maxPrice) => {
  const first = node.count === 0;
  node.minArea = first ? minArea : Math.min(node.minArea, minArea);
  node.maxArea = first ? maxArea : Math.max(node.maxArea, maxArea);
  node.minPrice = first ? minPrice : Math.min(node.minPrice, minPrice);
  node.maxPrice = first ? maxPrice : Math.max(node.maxPrice, maxPrice);
};

const includeEntry = (node, entry) => {
  const { x, y, areaCm2, priceKrw } = entry;
  extend(node, x, y, x, y);
  widenRanges(node, areaCm2, areaCm2, priceKrw, priceKrw);
  node.count += 1;
  node.best ??= entry;
};

const includeChild = (node, child) => {
  extend(node, child.west, child.south, child.east, child.north);
  widenRanges(
    node,
    child.minArea,
    child.maxArea,
    child.minPrice,
    child.maxPrice,
  );
  node.count += child.count;
  if (!node.best || byRank(child.best, node.best) < 0) {
    node.best = child.best;
  }
};

export const summarise = node => {
  if (!node.changed) {
    return;
  }
  if (isOverfull(node)) {
    split(node);
  }
  node.changed = false;
  node.west = node.south = WORLD_SIZE;
  node.east = node.north = node.count = 0;
  node.best = null;
  node.entries?.sort(byRank).forEach(entry => includeEntry(node, entry));
  node.children?.forEach(child => {
    summarise(child);
    if (child.count) {
      includeChild(node, child);
    }
  });
  node.key = node.best?.key ?? 0;
};
