// Sorts GeoJSON features into the backdrop's layers, and strips them to what the
// map draws.
import { cleanText } from '../cells.js';
import { isInKorea, roundDegrees } from '../places/addresses.js';
import { BadRow } from '../problems.js';

export const LAYERS = ['districts', 'dongs', 'water', 'lines', 'stations'];

// About a metre.
const DECIMALS = 5;
const MAX_NAME_LENGTH = 60;
const SMALLEST_RING = 4;
const NESTING = new Map([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);
const NAME_KEYS = [
  'emd_kor_nm',
  'emd_nm',
  'adm_nm',
  'sig_kor_nm',
  'sgg_nm',
  'name',
  'line_name',
];
const ENGLISH_NAME_KEYS = [
  'emd_eng_nm',
  'sig_eng_nm',
  'name_eng',
  'name_en',
  'name:en',
];

const roundPoint = ([lng, lat]) => {
  if (![lng, lat].every(Number.isFinite) || !isInKorea({ lat, lng })) {
    throw new BadRow(
      'A point is not a longitude and latitude in Korea (WGS 84)',
    );
  }
  return [roundDegrees(lng, DECIMALS), roundDegrees(lat, DECIMALS)];
};

const rounded = (coordinates, nesting) => {
  if (!Array.isArray(coordinates) || !coordinates.length) {
    throw new BadRow('The coordinates do not fit the type of geometry');
  }
  if (!nesting) {
    return roundPoint(coordinates);
  }
  const parts = coordinates.map(part => rounded(part, nesting - 1));
  const distinct = parts.filter(
    (part, at) => nesting > 1 || String(part) !== String(parts[at - 1]),
  );
  return distinct.length >= SMALLEST_RING ? distinct : parts;
};

// Published water layers have no names, and boundaries always do.
const layerOfArea = (name, properties) => {
  if (/[시군구]$/.test(name)) {
    return 'districts';
  }
  if (/[동가로읍면리]$/.test(name)) {
    return 'dongs';
  }
  const described = [...properties]
    .flat()
    .filter(each => typeof each === 'string');
  if (
    !name ||
    /(강|천|호|호수|저수지)$/.test(name) ||
    /water|river|lake/i.test(described)
  ) {
    return 'water';
  }
  throw new BadRow(`"${name}" is not a district, a dong or water`);
};

// Gives {layer, json}.
export const readFeature = feature => {
  const { type, coordinates } = feature?.geometry ?? {};
  if (!NESTING.has(type)) {
    throw new BadRow('The feature is not a point, a line or a polygon');
  }
  const properties = new Map(
    Object.entries(feature.properties ?? {}).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
  const textOf = keys =>
    keys
      .map(key => properties.get(key))
      .filter(value => typeof value === 'string')
      .map(value => cleanText(value).slice(0, MAX_NAME_LENGTH))
      .find(Boolean);
  const name = textOf(NAME_KEYS);
  const pointsOrLines = type.endsWith('Point') ? 'stations' : 'lines';
  return {
    layer: type.endsWith('Polygon')
      ? layerOfArea(name, properties)
      : pointsOrLines,
    json: JSON.stringify({
      type: 'Feature',
      properties: {
        name,
        nameEn: textOf(ENGLISH_NAME_KEYS),
        color: /^#[\da-f]{6}$/i.exec(
          textOf(['color', 'colour', 'stroke']),
        )?.[0],
      },
      geometry: { type, coordinates: rounded(coordinates, NESTING.get(type)) },
    }),
  };
};
