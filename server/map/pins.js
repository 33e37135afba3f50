import { clustersIn } from './clusters.js';
import { EAST_STEP, latText, lngText } from './grid.js';
import { listBody } from './packedJson.js';

const MAX_SQUARES_ACROSS = 32;

// A pin for one spot names its complex. A cluster gives the box to zoom to.
const placeJson = ({ west, south, east, north }, best) =>
  west < east || south < north
    ? `"bbox":[${lngText(west)},${latText(south)},${lngText(east)},${latText(north)}]`
    : `"complexId":${best.complexId},"complexName":${best.nameJson}`;

// Written by hand: JSON.stringify takes longer over the fractions than the search does.
const pinJson = (table, group) => {
  const best = table.entries[group.best];
  const { id, pct, priceKrw, backed } = best;
  return `{"id":${id},"lat":${latText(group.y)},"lng":${lngText(group.x)},"pct":${Math.round(pct)},"priceKrw":${priceKrw},"backed":${backed},"count":${group.count},"more":${group.more},${placeJson(group, best)}}`;
};

// `width` is that of the map on screen. It and the pin's size are in points.
export const pinsBody = (pyramid, search) => {
  const { table } = pyramid;
  const { box, width, pinWidth, pinHeight } = search;
  const squarePoints = Math.sqrt(pinWidth * pinHeight);
  const across = Math.max(box.east - box.west, 1);
  const longest = Math.max(across, box.north - box.south);
  const unitsPerPoint = Math.max(
    across / width,
    longest / MAX_SQUARES_ACROSS / squarePoints,
  );
  const pins = clustersIn(pyramid, search, {
    side: 2 ** Math.max(0, Math.round(Math.log2(squarePoints * unitsPerPoint))),
    width: Math.ceil(pinWidth * unitsPerPoint),
    height: Math.ceil(pinHeight * unitsPerPoint * EAST_STEP),
  });
  return listBody(
    pins.map(pin => pinJson(table, pin)),
    {
      next: null,
      total: pins.reduce((sum, pin) => sum + pin.count, 0),
      more: pins.some(pin => pin.more),
    },
  );
};
