/* eslint-disable no-bitwise -- squares align to powers of two */
// The best entry in each square of a fixed grid is a pin, unless a better pin
// covers it and takes it in. So pins hold still while the map pans.
import TinyQueue from 'tinyqueue';
import { filterInTile, nextPassing } from './entryFilter.js';
import { byBest } from './entryTable.js';
import { extend, WORLD_SIZE } from './grid.js';
import { enclose, leadWith, tilesIn } from './tiles.js';

// At the view's edge and under a filter, entries are counted one by one. In a
// crowded view a pin stops once it has a fair count, and says that it has `more`.
const CROWDED_VIEW = 2000;
const FAIR_COUNT = 20;

// Shaped like a tile, so that the queue compares one kind of object. Made by the
// same function, these would be allocated by V8 as long-lived too.
const newGroup = () => ({
  west: WORLD_SIZE,
  south: WORLD_SIZE,
  east: 0,
  north: 0,
  count: 0,
  best: 0,
  x: 0,
  y: 0,
  key: 0,
  side: 0,
  slots: null,
  more: false,
});

const takeIn = (group, part, count, more) => {
  extend(group, part.west, part.south, part.east, part.north);
  group.count += count;
  group.more ||= more;
};

// A tile's entries that pass `ranges`, as a group for each square.
const groupsIn = (table, tile, ranges, side, most) => {
  const { slots } = tile;
  const groups = [];
  let at = nextPassing(slots, 0, ranges);
  for (; at < slots.length; at = nextPassing(slots, at + 1, ranges)) {
    const slot = slots[at];
    let group = groups.find(
      ({ x, y }) => ((x ^ table.x[slot]) | (y ^ table.y[slot])) < side,
    );
    if (!group) {
      group = leadWith(newGroup(), table, slot);
      groups.push(group);
    } else if (group.count === most) {
      takeIn(group, tile, 0, true);
      break;
    }
    group.count += 1;
    enclose(group, table, slot);
  }
  return groups;
};

// `side` is the squares'. `width` and `height` are what a pin covers.
export const clustersIn = (pyramid, search, { side, width, height }) => {
  const { table } = pyramid;
  const tiles = tilesIn(pyramid, search.box, side);
  const crowded =
    tiles[0]?.side <= side &&
    tiles.reduce((sum, tile) => sum + tile.count, 0) > CROWDED_VIEW;
  const queue = new TinyQueue(tiles, byBest(table));
  const pins = [];
  while (queue.length) {
    const part = queue.pop();
    const cover = pins.find(
      ({ x, y }) =>
        Math.abs(x - part.x) < width && Math.abs(y - part.y) < height,
    );
    const ranges = part.slots && filterInTile(table, part, search);
    if (!ranges || (!ranges.length && part.side <= side)) {
      const pin = cover ?? leadWith(newGroup(), table, part.best);
      takeIn(pin, part, part.count, part.more);
      if (!cover) {
        pins.push(pin);
      }
    } else if (crowded && cover?.count >= FAIR_COUNT) {
      takeIn(cover, part, 0, true);
    } else {
      const isOneSpot = part.west === part.east && part.south === part.north;
      groupsIn(
        table,
        part,
        ranges,
        side,
        crowded && !isOneSpot ? FAIR_COUNT : part.count,
      ).forEach(group => queue.push(group));
    }
  }
  return pins;
};
