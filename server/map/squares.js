// Groups entries by the squares of a fixed grid, so that pins hold still while
// the map pans. The squares are the quadtree's own, so one that lies wholly in
// view is read from its node alone.
import { NO_FILTER } from './entryFilter.js';
import { encloses, extend, holds, overlaps, WORLD_SIZE } from './grid.js';
import { byRank } from './quadtree.js';

// At the view's edge and under a filter, entries are counted one by one. In a
// crowded view a square stops once it has its best entry and a fair count, and
// says that it has `more`.
const CROWDED_VIEW = 1000;
const ENOUGH_UNDER_FILTER = 10;

const newGroup = () => ({
  west: WORLD_SIZE,
  south: WORLD_SIZE,
  east: 0,
  north: 0,
  count: 0,
  key: 0,
  best: null,
  more: false,
});

const keepBetter = (group, key, entry) => {
  if (key > group.key || (key === group.key && byRank(entry, group.best) < 0)) {
    group.key = key;
    group.best = entry;
  }
};

// `part` is a node or another group.
export const absorb = (group, part) => {
  extend(group, part.west, part.south, part.east, part.north);
  group.count += part.count;
  keepBetter(group, part.key, part.best);
};

// Each is one square, or a leaf that spans several.
const collectSquares = (node, search, found) => {
  if (overlaps(search.box, node) && search.filter.mayHold(node)) {
    if (node.size > search.side && node.children) {
      for (const child of node.children) {
        collectSquares(child, search, found);
      }
    } else {
      found.push(node);
    }
  }
  return found;
};

// `side` is a power of two.
export const groupBySquare = (root, { box, filter, side }) => {
  const nodes = collectSquares(root, { box, filter, side }, []);
  const crowded =
    nodes.reduce((sum, node) => sum + node.count, 0) > CROWDED_VIEW;
  const unfiltered = filter === NO_FILTER;

  const stepsFrom = (edge, value) =>
    Math.floor(value / side) - Math.floor(edge / side);
  const columns = stepsFrom(box.west, box.east) + 1;
  const grid = new Array(columns * (stepsFrom(box.south, box.north) + 1));
  const groupAt = (x, y) =>
    (grid[stepsFrom(box.south, y) * columns + stepsFrom(box.west, x)] ??=
      newGroup());

  const canLeaveOut = (node, group) =>
    crowded &&
    node.key < group.key &&
    group.count >= (unfiltered ? node.count : ENOUGH_UNDER_FILTER);
  const isWhole = node => unfiltered && encloses(box, node);

  const readLeaf = ({ entries }, group) => {
    for (const entry of entries) {
      if (holds(box, entry) && (unfiltered || filter.passes(entry))) {
        const { x, y } = entry;
        const own = group ?? groupAt(x, y);
        extend(own, x, y, x, y);
        own.count += 1;
        keepBetter(own, entry.key, entry);
      }
    }
  };

  const read = (node, group) => {
    if (!overlaps(box, node) || !(unfiltered || filter.mayHold(node))) {
      return;
    }
    if (isWhole(node)) {
      absorb(group, node);
    } else if (canLeaveOut(node, group)) {
      extend(group, node.west, node.south, node.east, node.north);
      group.more = true;
    } else if (node.children) {
      // Those read first are the likeliest to let the others be left out.
      for (const first of [true, false]) {
        for (const child of node.children) {
          if (
            (unfiltered ? isWhole(child) : child.key === node.key) === first
          ) {
            read(child, group);
          }
        }
      }
    } else {
      readLeaf(node, group);
    }
  };

  for (const node of nodes) {
    if (node.size > side) {
      readLeaf(node, null);
    } else {
      read(node, groupAt(node.west, node.south));
    }
  }
  return grid.filter(group => group.count);
};
