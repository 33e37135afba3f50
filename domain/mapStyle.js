// The MapLibre styles of the web maps, for the app and the console.
import { koreaOutline } from './koreaOutline.js';

export const mapboxStyleName = colors =>
  colors.isDark ? 'mapbox/dark-v11' : 'mapbox/streets-v12';

export const tileStyle = (token, colors) => ({
  version: 8,
  sources: {
    tiles: {
      type: 'raster',
      tileSize: 512,
      tiles: [
        `https://api.mapbox.com/styles/v1/${mapboxStyleName(colors)}/tiles/512/{z}/{x}/{y}@2x?access_token=${token}`,
      ],
      attribution:
        '<a href="https://www.mapbox.com/about/maps">© Mapbox</a> <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>',
    },
  },
  layers: [{ id: 'tiles', type: 'raster', source: 'tiles' }],
});

const centroidOf = ring => {
  const [x0, y0] = ring[0];
  let [area, x, y] = [0, 0, 0];
  for (let at = 1; at < ring.length; at++) {
    const [x1, y1] = [ring[at - 1][0] - x0, ring[at - 1][1] - y0];
    const [x2, y2] = [ring[at][0] - x0, ring[at][1] - y0];
    const cross = x1 * y2 - x2 * y1;
    area += cross;
    x += (x1 + x2) * cross;
    y += (y1 + y2) * cross;
  }
  return area ? [x0 + x / (3 * area), y0 + y / (3 * area)] : [x0, y0];
};

const mainRingOf = ({ type, coordinates }) =>
  (type === 'Polygon' ? [coordinates] : coordinates)
    .map(([outline = []]) => outline)
    .reduce((a, b) => (b.length > a.length ? b : a), []);

// A polygon would be labelled once in every tile that it touches.
const labelPoints = ({ features }) => ({
  type: 'FeatureCollection',
  features: features.flatMap(feature => {
    const ring = feature.geometry?.type.endsWith('Polygon')
      ? mainRingOf(feature.geometry)
      : [];
    return ring.length
      ? {
          ...feature,
          geometry: { type: 'Point', coordinates: centroidOf(ring) },
        }
      : [];
  }),
});

const byZoom = (...stops) => ['interpolate', ['linear'], ['zoom'], ...stops];

const layer = (source, type, paint, rest) => ({
  id: `${source}-${type}`,
  source,
  type,
  paint,
  ...rest,
});

const backdropLayers = (colors, language) => {
  const label = (source, color, layout, zooms) =>
    layer(
      source,
      'symbol',
      {
        'text-color': color,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1.5,
      },
      {
        ...zooms,
        layout: {
          'text-field': [
            'coalesce',
            ['get', language === 'en' ? 'nameEn' : 'name'],
            ['get', 'name'],
          ],
          'text-font': ['Pretendard Variable'],
          ...layout,
        },
      },
    );

  return [
    layer('country', 'fill', { 'fill-color': colors.mapOutside }),
    layer('districts', 'fill', { 'fill-color': colors.mapLand }),
    layer('water', 'fill', { 'fill-color': colors.mapWater }),
    layer(
      'dongs',
      'line',
      {
        'line-color': colors.mapBorder,
        'line-opacity': byZoom(11.5, 0, 13, 0.5),
      },
      { minzoom: 11.5 },
    ),
    layer(
      'districts',
      'line',
      {
        'line-color': colors.mapBorder,
        'line-width': byZoom(9, 0.6, 14, 1.8),
      },
      { minzoom: 7.5 },
    ),
    layer(
      'lines',
      'line',
      {
        'line-color': [
          'to-color',
          ['coalesce', ['get', 'color'], ''],
          colors.fieldEdge,
        ],
        'line-width': byZoom(9, 0.6, 15, 3.5),
        'line-opacity': byZoom(10, 0.2, 13, 0.5),
      },
      { minzoom: 9.5, layout: { 'line-join': 'round', 'line-cap': 'round' } },
    ),
    layer(
      'stations',
      'circle',
      {
        'circle-color': colors.card,
        'circle-radius': byZoom(11, 1.5, 15, 4.5),
        'circle-stroke-color': colors.muted,
        'circle-stroke-width': 1.2,
      },
      { minzoom: 11.5 },
    ),
    label(
      'dongNames',
      colors.muted,
      { 'text-size': 11, 'text-padding': 14 },
      { minzoom: 12.5 },
    ),
    label(
      'stations',
      colors.soft,
      {
        'text-size': byZoom(12, 10, 15, 13),
        'text-anchor': 'top',
        'text-offset': [0, 0.6],
        'text-padding': 10,
      },
      { minzoom: 11.8 },
    ),
    label(
      'districtNames',
      colors.soft,
      { 'text-size': byZoom(9, 10, 12, 15) },
      { minzoom: 8.5, maxzoom: 14 },
    ),
    label(
      'cities',
      colors.soft,
      { 'text-size': 12, 'text-anchor': 'top' },
      { maxzoom: 8.5 },
    ),
  ];
};

// `backdrop` is the answer of GET /map/backdrop, or undefined until it comes.
export const backdropStyle = (backdrop, colors, language) => {
  const ground = {
    id: 'ground',
    type: 'background',
    // The rough coast would mislead from near, so there the sea fades into land.
    paint: {
      'background-color': byZoom(9, colors.mapWater, 10.5, colors.mapOutside),
    },
  };
  if (!backdrop) {
    return { version: 8, sources: {}, layers: [ground] };
  }
  const collections = {
    ...koreaOutline(),
    ...backdrop.layers,
    districtNames: labelPoints(backdrop.layers.districts),
    dongNames: labelPoints(backdrop.layers.dongs),
  };
  return {
    version: 8,
    sources: Object.fromEntries(
      Object.entries(collections).map(([name, data]) => [
        name,
        { type: 'geojson', data },
      ]),
    ),
    layers: [ground, ...backdropLayers(colors, language)],
  };
};
