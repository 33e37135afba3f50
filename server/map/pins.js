// Each square's best entry is a pin, and takes in the worse ones that it would cover.
import { EAST_STEP, latText, lngText } from './grid.js';
import { listBody } from './packedJson.js';
import { byBestEntry } from './quadtree.js';
import { absorb, groupBySquare } from './squares.js';

const MAX_SQUARES_ACROSS = 32;

const mergeCovered = (groups, width, height) => {
  const kept = [];
  for (const group of groups.sort(byBestEntry)) {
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
const placeJson = ({ best, west, south, east, north }) =>
  west < east || south < north
    ? `"bbox":[${lngText(west)},${latText(south)},${lngText(east)},${latText(north)}]`
    : `"complexId":${best.complexId},"complexName":${best.nameJson}`;

// Written by hand: JSON.stringify takes longer over the fractions than the search does.
const pinJson = group => {
  const { id, x, y, pct, priceKrw, backed } = group.best;
  return `{"id":${id},"lat":${latText(y)},"lng":${lngText(x)},"pct":${Math.round(pct)},"priceKrw":${priceKrw},"backed":${backed},"count":${group.count},"more":${group.more},${placeJson(group)}}`;
};

// `width` is that of the map on screen. It and the pin's size are in points.
export const pinsBody = (root, { box, filter, width, pinWidth, pinHeight }) => {
  const squarePoints = Math.sqrt(pinWidth * pinHeight);
  const across = Math.max(box.east - box.west, 1);
  const longest = Math.max(across, box.north - box.south);
  const unitsPerPoint = Math.max(
    across / width,
    longest / MAX_SQUARES_ACROSS / squarePoints,
  );
  const side = 2 ** Math.round(Math.log2(squarePoints * unitsPerPoint));
  const groups = groupBySquare(root, { box, filter, side });
  const pins = mergeCovered(
    groups,
    pinWidth * unitsPerPoint,
    pinHeight * unitsPerPoint * EAST_STEP,
  );
  return listBody(pins.map(pinJson), {
    next: null,
    total: pins.reduce((sum, pin) => sum + pin.count, 0),
    more: pins.some(pin => pin.more),
  });
};
