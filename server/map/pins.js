// Entries are grouped by the squares of a fixed grid, so that pins hold still
// while the map pans. Then each pin takes in the worse ones that it would cover.
import { NO_FILTER } from './entryFilter.js';
import {
  EAST_STEP,
  encloses,
  extend,
  holds,
  overlaps,
  toLat,
  toLng,
  WORLD_SIZE,
} from './grid.js';
import { byRank } from './quadtree.js';

const SQUARE_POINTS = 50;
const MAX_SQUARES_ACROSS = 32;
// Under a filter, entries are counted one by one. After this many, each square
// counts only a few and says that it has more, so a wide view stays quick.
const ENTRIES_READ_IN_FULL = 3000;
const ENOUGH_IN_A_SQUARE = 10;

const newGroup = () => ({
  west: WORLD_SIZE,
  south: WORLD_SIZE,
  east: 0,
  north: 0,
  count: 0,
  more: false,
  best: null,
});

const keepBetter = (group, entry) => {
  if (!group.best || byRank(entry, group.best) < 0) {
    group.best = entry;
  }
};

// `part` is a node or another group.
const absorb = (group, part) => {
  extend(group, part.west, part.south, part.east, part.north);
  group.count += part.count;
};

const groupBySquare = (root, { box, filter, side }) => {
  const groups = new Map();
  let read = 0;
  const groupAt = (x, y) => {
    const column = Math.floor(x / side) - Math.floor(box.west / side);
    const row = Math.floor(y / side) - Math.floor(box.south / side);
    const square = row * 2 * MAX_SQUARES_ACROSS + column;
    if (!groups.has(square)) {
      groups.set(square, newGroup());
    }
    return groups.get(square);
  };

  const visit = (node, parentGroup) => {
    if (!overlaps(box, node) || !filter.mayHold(node)) {
      return;
    }
    const group =
      parentGroup ??
      (node.size <= side ? groupAt(node.west, node.south) : null);
    const outranked = group?.best && node.key < group.best.key;
    if (filter === NO_FILTER) {
      if (group && encloses(box, node)) {
        absorb(group, node);
        if (!outranked) {
          keepBetter(group, node.best);
        }
        return;
      }
    } else if (
      outranked &&
      read > ENTRIES_READ_IN_FULL &&
      group.count >= ENOUGH_IN_A_SQUARE
    ) {
      extend(group, node.west, node.south, node.east, node.north);
      group.more = true;
      return;
    }
    if (node.children) {
      for (const child of node.children) {
        visit(child, group);
      }
      return;
    }
    read += node.count;
    for (const entry of node.entries) {
      if (holds(box, entry) && filter.passes(entry)) {
        const { x, y } = entry;
        const own = group ?? groupAt(x, y);
        extend(own, x, y, x, y);
        own.count += 1;
        keepBetter(own, entry);
      }
    }
  };

  visit(root, null);
  return [...groups.values()].filter(group => group.count);
};

const mergeCovered = (groups, width, height) => {
  const kept = [];
  for (const group of groups.sort((a, b) => byRank(a.best, b.best))) {
    const { x, y } = group.best;
    const cover = kept.find(
      ({ best }) =>
        Math.abs(best.x - x) < width && Math.abs(best.y - y) < height,
    );
    if (cover) {
      absorb(cover, group);
      cover.more ||= group.more;
    } else {
      kept.push(group);
    }
  }
  return kept;
};

// A pin for one spot names its complex. A cluster gives the box to zoom to.
const presentPin = ({ best, count, more, west, south, east, north }) => {
  const cluster = west < east || south < north;
  return {
    id: best.id,
    lat: toLat(best.y),
    lng: toLng(best.x),
    pct: Math.round(best.pct),
    priceKrw: best.priceKrw,
    backed: best.backed,
    count,
    more,
    complexId: cluster ? null : best.complexId,
    complexName: cluster ? null : best.complexName,
    bbox: cluster
      ? [toLng(west), toLat(south), toLng(east), toLat(north)]
      : null,
  };
};

// `width` is that of the map on screen. It and the pin's size are in points.
export const pinsIn = (root, { box, filter, width, pinWidth, pinHeight }) => {
  const across = Math.max(box.east - box.west, 1);
  const longest = Math.max(across, box.north - box.south);
  const unitsPerPoint = Math.max(
    across / width,
    longest / MAX_SQUARES_ACROSS / SQUARE_POINTS,
  );
  const side = 2 ** Math.round(Math.log2(SQUARE_POINTS * unitsPerPoint));
  const groups = groupBySquare(root, { box, filter, side });
  const items = mergeCovered(
    groups,
    pinWidth * unitsPerPoint,
    pinHeight * unitsPerPoint * EAST_STEP,
  ).map(presentPin);
  return {
    items,
    next: null,
    total: items.reduce((sum, pin) => sum + pin.count, 0),
    more: items.some(pin => pin.more),
  };
};
