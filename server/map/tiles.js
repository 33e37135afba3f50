/* eslint-disable no-bitwise -- `| 0` has V8 store a number inside its object */
// A pyramid of square tiles in several sizes. Each tile lists its slots best
// first, so at any zoom a search reads the heads of a few lists.
import { compareRank, keyOf } from './entryTable.js';
import { extend, overlaps, WORLD_SIZE } from './grid.js';

// A tile's side is 2^level: from about 900 m to 58 km.
export const FINEST = 13;
const COARSEST = 19;
const TILES_PER_COLUMN = 2 ** 15;

export const createPyramid = table => ({
  table,
  levels: Array.from({ length: COARSEST - FINEST + 1 }, (_, step) => ({
    side: 1 << (FINEST + step),
    tiles: new Map(),
  })),
});

const keyAt = (x, y, side) =>
  Math.floor(x / side) * TILES_PER_COLUMN + Math.floor(y / side);

// The number of slots that rank no lower than `pct` and `id`.
export const countThrough = (table, slots, pct, id) => {
  let [low, high] = [0, slots.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compareRank(table, slots[middle], pct, id) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

// A tile is the box around its entries. `x`, `y` and `key` are its `best` slot's.
const createTile = side => ({
  west: WORLD_SIZE,
  south: WORLD_SIZE,
  east: 0,
  north: 0,
  count: 0,
  best: 0,
  x: 0,
  y: 0,
  key: 0,
  side,
  slots: null,
  more: false,
});

export const enclose = (tile, table, slot) => {
  const x = table.x[slot] | 0;
  const y = table.y[slot] | 0;
  extend(tile, x, y, x, y);
};

export const leadWith = (tile, table, slot) => {
  tile.best = slot;
  tile.x = table.x[slot] | 0;
  tile.y = table.y[slot] | 0;
  tile.key = keyOf(table, slot);
  return tile;
};

const summarise = (tile, table) => {
  tile.count = tile.slots.length;
  leadWith(tile, table, tile.slots[0] ?? 0);
};

export const addSlot = ({ table, levels }, slot) => {
  for (const { side, tiles } of levels) {
    const key = keyAt(table.x[slot], table.y[slot], side);
    const tile = tiles.get(key) ?? tiles.set(key, createTile(side)).get(key);
    tile.slots ??= [];
    tile.slots.splice(
      countThrough(table, tile.slots, table.pct[slot], table.id[slot]),
      0,
      slot,
    );
    enclose(tile, table, slot);
    summarise(tile, table);
  }
};

export const removeSlot = ({ table, levels }, slot) => {
  const [x, y] = [table.x[slot], table.y[slot]];
  for (const { side, tiles } of levels) {
    const key = keyAt(x, y, side);
    const tile = tiles.get(key);
    tile.slots.splice(
      countThrough(table, tile.slots, table.pct[slot], table.id[slot]) - 1,
      1,
    );
    summarise(tile, table);
    if (!tile.count) {
      tiles.delete(key);
    } else if (
      x === tile.west ||
      x === tile.east ||
      y === tile.south ||
      y === tile.north
    ) {
      tile.west = tile.south = WORLD_SIZE;
      tile.east = tile.north = 0;
      tile.slots.forEach(other => enclose(tile, table, other));
    }
  }
};

// The tiles that reach into a box, of the largest size that is within `most`.
export const tilesIn = ({ levels }, box, most) => {
  const { side, tiles } =
    levels.findLast(level => level.side <= most) ?? levels[0];
  const [first, last] = [
    keyAt(box.west, box.south, side),
    keyAt(box.east, box.south, side),
  ];
  const rows = keyAt(box.west, box.north, side) - first + 1;
  if (((last - first) / TILES_PER_COLUMN + 1) * rows > tiles.size) {
    return [...tiles.values()].filter(tile => overlaps(box, tile));
  }
  const found = [];
  for (let column = first; column <= last; column += TILES_PER_COLUMN) {
    for (let row = 0; row < rows; row += 1) {
      const tile = tiles.get(column + row);
      if (tile && overlaps(box, tile)) {
        found.push(tile);
      }
    }
  }
  return found;
};
