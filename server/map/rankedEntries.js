import TinyQueue from 'tinyqueue';
import { filterInTile, nextPassing, passes } from './entryFilter.js';
import { byBest, keyOf } from './entryTable.js';
import { EAST_STEP, WORLD } from './grid.js';
import { countThrough, FINEST, tilesIn } from './tiles.js';

// A list is read this far at a time, since the others may fill the page first.
const STRIDE = 64;

// The best `limit` entries in a box, after the entry `after` if there is one.
// The queue holds each tile's list, by the slot that it has been read up to.
export const bestEntries = (pyramid, search) => {
  const { table } = pyramid;
  const { box, after, limit } = search;
  const across = Math.max(box.east - box.west, box.north - box.south);
  const lists = tilesIn(pyramid, box, across).map(tile => ({
    tile,
    key: tile.key,
    best: tile.best,
    at: 0,
    ranges: null,
    passed: false,
  }));
  const queue = new TinyQueue(lists, byBest(table));

  const found = [];
  while (queue.length && found.length < limit) {
    const list = queue.pop();
    const { slots } = list.tile;
    if (list.passed) {
      found.push(table.entries[list.best]);
      list.at += 1;
    }
    const from =
      after && !list.ranges
        ? countThrough(table, slots, after.pct, after.id)
        : list.at;
    const end = Math.min(from + STRIDE, slots.length);
    list.ranges ??= filterInTile(table, list.tile, search);
    list.at = nextPassing(slots, from, list.ranges, end);
    list.passed = list.at < end;
    if (list.at < slots.length) {
      list.best = slots[list.at];
      list.key = keyOf(table, list.best);
      queue.push(list);
    }
  }
  return found;
};

const gap = (value, low, high) => Math.max(low - value, 0, value - high);

export const nearestEntries = (pyramid, { x, y, filter, limit }) => {
  const { table } = pyramid;
  const queue = new TinyQueue([], (a, b) => a.distance - b.distance);
  const offer = (tile, slot, dx, dy) =>
    queue.push({ tile, slot, distance: Math.hypot(dx * EAST_STEP, dy) });
  const offerTiles = (box, side) =>
    tilesIn(pyramid, box, side).forEach(tile =>
      offer(
        tile,
        0,
        gap(x, tile.west, tile.east),
        gap(y, tile.south, tile.north),
      ),
    );

  const found = [];
  offerTiles(WORLD, Infinity);
  while (queue.length && found.length < limit) {
    const { tile, slot } = queue.pop();
    if (!tile) {
      found.push(table.entries[slot]);
    } else if (tile.side === 2 ** FINEST) {
      tile.slots
        .filter(each => passes(each, filter))
        .forEach(each =>
          offer(null, each, table.x[each] - x, table.y[each] - y),
        );
    } else if (tile.slots.some(each => passes(each, filter))) {
      offerTiles(tile, tile.side / 2);
    }
  }
  return found;
};
