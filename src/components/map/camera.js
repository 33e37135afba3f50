// Web Mercator arithmetic, done here and not by the map, so that the view is
// known, and the list works, where no map can be drawn. A camera is
// { lat, lng, zoom }. A frame is the map's { width, height }, and how much of its
// { top, bottom } is covered.

export const CENTRAL_SEOUL = { lat: 37.5665, lng: 126.978, zoom: 11.5 };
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

export const limitZoom = (zoom, closest = MAX_ZOOM) =>
  Math.max(MIN_ZOOM, Math.min(closest, zoom));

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
  const scale = degreesPerPoint(zoom);
  return {
    lat: rounded(lat),
    lng: rounded(lng),
    zoom: rounded(zoom),
    width: Math.round(width),
    bbox: [
      lng - (width / 2) * scale,
      unstretch(stretch(lat) - Math.max(height / 2 - bottom, 1) * scale),
      lng + (width / 2) * scale,
      unstretch(stretch(lat) + Math.max(height / 2 - top, 1) * scale),
    ].map(rounded),
  };
};

export const cameraToFit = ({ bbox, maxZoom = SINGLE_SPOT_ZOOM }, frame) => {
  const [west, south, east, north] = bbox;
  const top = frame.top + MARGIN.top;
  const bottom = frame.bottom + MARGIN.bottom;
  const needed = Math.max(
    (east - west) / Math.max(frame.width - 2 * MARGIN.side, 1),
    (stretch(north) - stretch(south)) /
      Math.max(frame.height - top - bottom, frame.height / 3),
  );
  const zoom = limitZoom(Math.log2(degreesPerPoint(0) / needed), maxZoom);
  const middle = (stretch(north) + stretch(south)) / 2;
  return {
    lat: unstretch(middle + ((top - bottom) / 2) * degreesPerPoint(zoom)),
    lng: (west + east) / 2,
    zoom,
  };
};
