// The index keeps positions as whole millionths of a degree (about 10 cm) from
// the world's south-west corner.

const PER_DEGREE = 1e6;

export const WORLD_SIZE = 2 ** 29;

// In Korea, a step east covers this much of the ground that a step north does.
export const EAST_STEP = 0.8;

export const toX = lng => Math.round((lng + 180) * PER_DEGREE);
export const toY = lat => Math.round((lat + 90) * PER_DEGREE);
export const toLng = x => (x - 180 * PER_DEGREE) / PER_DEGREE;
export const toLat = y => (y - 90 * PER_DEGREE) / PER_DEGREE;

export const holds = (box, { x, y }) =>
  x >= box.west && x <= box.east && y >= box.south && y <= box.north;

export const overlaps = (a, b) =>
  a.west <= b.east &&
  a.east >= b.west &&
  a.south <= b.north &&
  a.north >= b.south;

export const encloses = (outer, inner) =>
  outer.west <= inner.west &&
  outer.east >= inner.east &&
  outer.south <= inner.south &&
  outer.north >= inner.north;

export const extend = (box, west, south, east, north) => {
  box.west = Math.min(box.west, west);
  box.south = Math.min(box.south, south);
  box.east = Math.max(box.east, east);
  box.north = Math.max(box.north, north);
};
