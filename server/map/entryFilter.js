// A filter is a list of ranges, each over one column of an entry table.
import { toCm2 } from '../../domain/area.js';
import { HIGHEST_LOW_FLOOR } from '../../domain/discount.js';

const range = (column, min = -Infinity, max = Infinity) => ({
  column,
  min,
  max,
});

export const entryFilter = (table, query) =>
  [
    range(table.wholePct, query.minDiscountPct),
    range(table.priceKrw, query.minPriceKrw, query.maxPriceKrw),
    range(
      table.areaCm2,
      toCm2(query.minAreaM2 ?? -Infinity),
      toCm2(query.maxAreaM2 ?? Infinity),
    ),
    range(table.floor, query.noLowFloors ? HIGHEST_LOW_FLOOR + 1 : -Infinity),
    range(table.tenantInPlace, -Infinity, query.noTenant ? 0 : Infinity),
  ].filter(({ min, max }) => min > -Infinity || max < Infinity);

// The filter, and those edges of the box that cut through the tile.
export const filterInTile = (table, tile, { box, filter }) => {
  let ranges = filter;
  if (tile.west < box.west || tile.east > box.east) {
    ranges = [range(table.x, box.west, box.east), ...ranges];
  }
  if (tile.south < box.south || tile.north > box.north) {
    ranges = [range(table.y, box.south, box.north), ...ranges];
  }
  return ranges;
};

export const passes = (slot, ranges) => {
  for (let index = 0; index < ranges.length; index += 1) {
    const { column, min, max } = ranges[index];
    if (column[slot] < min || column[slot] > max) {
      return false;
    }
  }
  return true;
};

// The first place from `at` on whose slot passes, or else `end`.
export const nextPassing = (slots, at, ranges, end = slots.length) => {
  while (at < end && !passes(slots[at], ranges)) {
    at += 1;
  }
  return at;
};
