// The index keeps positions as whole millionths of a degree (about 10 cm) from
// the world's south-west corner.

const PER_DEGREE = 1e6;
const THREE_DIGITS = Array.from({ length: 1000 }, (_, number) =>
  String(number).padStart(3, '0'),
);

export const WORLD_SIZE = 2 ** 29;

// In Korea, a step east covers this much of the ground that a step north does.
export const EAST_STEP = 0.8;

export const toX = lng => Math.round((lng + 180) * PER_DEGREE);
export const toY = lat => Math.round((lat + 90) * PER_DEGREE);

export const WORLD = { west: 0, south: 0, east: toX(180), north: toY(90) };

const degreesText = millionths =>
  millionths < 0
    ? `-${degreesText(-millionths)}`
    : `${Math.floor(millionths / PER_DEGREE)}.${THREE_DIGITS[Math.floor(millionths / 1000) % 1000]}${THREE_DIGITS[millionths % 1000]}`;

export const lngText = x => degreesText(x - 180 * PER_DEGREE);
export const latText = y => degreesText(y - 90 * PER_DEGREE);

export const overlaps = (a, b) =>
  a.west <= b.east &&
  a.east >= b.west &&
  a.south <= b.north &&
  a.north >= b.south;

export const extend = (box, west, south, east, north) => {
  box.west = Math.min(box.west, west);
  box.south = Math.min(box.south, south);
  box.east = Math.max(box.east, east);
  box.north = Math.max(box.north, north);
};
