// Web Mercator arithmetic, done here and not by the map, so that the view is
// known, and the list works, where no map can be drawn. A camera is
// { lat, lng, zoom }. A frame is the map's { width, height }, and how much of its
// { top, bottom } is covered. A screen's cameras name the middle of what is not
// covered, and the canvas's name the middle of the whole map.

// From City Hall to the river.
export const CENTRAL_SEOUL = { lat: 37.551, lng: 126.984, zoom: 10.7 };
export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
export const MOVE_MS = 400;

const SINGLE_SPOT_ZOOM = 14;
const WORLD_POINTS = 512;
// Room for a pin, which stands above its position.
const MARGIN = { side: 56, top: 56, bottom: 16 };
const RADIANS = Math.PI / 180;

// Latitude stretched so that a degree is as long on screen as one of longitude.
const stretch = lat => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const unstretch = y => Math.atan(Math.sinh(y * RADIANS)) / RADIANS;

const degreesPerPoint = zoom => 360 / WORLD_POINTS / 2 ** zoom;

const northOf = (lat, points, zoom) =>
  unstretch(stretch(lat) + points * degreesPerPoint(zoom));

export const pointsFrom = (from, to, zoom) => ({
  right: (to.lng - from.lng) / degreesPerPoint(zoom),
  up: (stretch(to.lat) - stretch(from.lat)) / degreesPerPoint(zoom),
});

export const limitZoom = (zoom, min = MIN_ZOOM, max = MAX_ZOOM) =>
  Math.max(min, Math.min(max, zoom));

export const isInBox = ({ lat, lng }, [west, south, east, north]) =>
  lng >= west && lng <= east && lat >= south && lat <= north;

export const boxAround = places => {
  const lngs = places.map(place => place.lng);
  const lats = places.map(place => place.lat);
  return [
    Math.min(...lngs),
    Math.min(...lats),
    Math.max(...lngs),
    Math.max(...lats),
  ];
};

// To about a metre, so that the same view always has the same value.
const rounded = value => Number(value.toFixed(5));

export const viewOf = ({ lat, lng, zoom }, { width, height, top, bottom }) => {
  const middle = northOf(lat, (bottom - top) / 2, zoom);
  const halfHeight = Math.max((height - top - bottom) / 2, 1);
  const halfWidth = (width / 2) * degreesPerPoint(zoom);
  return {
    lat: rounded(middle),
    lng: rounded(lng),
    zoom: rounded(zoom),
    width: Math.round(width),
    bbox: [
      lng - halfWidth,
      northOf(middle, -halfHeight, zoom),
      lng + halfWidth,
      northOf(middle, halfHeight, zoom),
    ].map(rounded),
  };
};

const cameraToFit = ({ bbox, minZoom, maxZoom = SINGLE_SPOT_ZOOM }, frame) => {
  const [west, south, east, north] = bbox;
  const hidden = frame.top + MARGIN.top + frame.bottom + MARGIN.bottom;
  const needed = Math.max(
    (east - west) / Math.max(frame.width - 2 * MARGIN.side, 1),
    (stretch(north) - stretch(south)) /
      Math.max(frame.height - hidden, MARGIN.top),
  );
  const zoom = limitZoom(
    limitZoom(Math.log2(degreesPerPoint(0) / needed), minZoom, maxZoom),
  );
  const middle = unstretch((stretch(north) + stretch(south)) / 2);
  return {
    lat: northOf(middle, (MARGIN.top - MARGIN.bottom) / 2, zoom),
    lng: (west + east) / 2,
    zoom,
  };
};

export const canvasCamera = (camera, frame) => {
  const { lat, lng, zoom } = camera.bbox ? cameraToFit(camera, frame) : camera;
  return { lat: northOf(lat, (frame.top - frame.bottom) / 2, zoom), lng, zoom };
};
