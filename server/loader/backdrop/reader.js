import { bumpVersion } from '../../db/versions.js';
import { cleanText } from '../cells.js';
import { LIMITS } from '../limits.js';
import { asDamage, checkCount, checkSize, Refusal } from '../problems.js';
import { storeRows, sweepRows } from '../storeRows.js';
import { readFeature } from './features.js';

const MAX_CREDIT_LENGTH = 100;
const MOST_COMMAS_PER_POINT = 3;
const CREDIT_BY_TRACE = [
  [/openstreetmap|odbl|overpass|"osm_id"/i, '© OpenStreetMap contributors'],
  [/data\.seoul\.go\.kr/, '서울특별시'],
  [/"(SIG|EMD)_KOR_NM"/, '행정안전부 도로명주소'],
];

// A file's own `attribution` goes before what its contents give away.
const creditOf = ({ attribution }, text) =>
  typeof attribution === 'string'
    ? cleanText(attribution).slice(0, MAX_CREDIT_LENGTH)
    : CREDIT_BY_TRACE.find(([trace]) => trace.test(text))?.[1];

const countOf = (pattern, text) => {
  let count = 0;
  while (pattern.test(text)) {
    count += 1;
  }
  return count;
};

const parse = text => {
  // Parsed, a list, object or number takes many times the room of its text.
  const points = Math.max(
    countOf(/[[{]/g, text),
    countOf(/,/g, text) / MOST_COMMAS_PER_POINT,
  );
  checkCount('The GeoJSON file', 'points', points, LIMITS.geoJsonPoints);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw asDamage(error);
  }
};

export const backdropReader = {
  kind: 'backdrop',
  recognises: text => /^\s*\{/.test(text) && /"(Feature|features)"/.test(text),
  async stage(job, table) {
    checkSize('The GeoJSON file', table.bytes, LIMITS.geoJsonBytes);
    const text = await table.text();
    const document = parse(text);
    const features =
      document.type === 'Feature' ? [document] : document.features;
    if (!Array.isArray(features)) {
      throw new Refusal(
        'unknown_kind',
        'This JSON is not a GeoJSON FeatureCollection',
      );
    }
    const credit = creditOf(document, text);
    // A rejected feature is reported by its number, in place of a line.
    const records = features
      .map((feature, index) => table.attempt(readFeature, feature, index + 1))
      .filter(Boolean)
      .map(record => ({ ...record, credit }));
    const columns = ['layer', 'json', 'credit'];
    return {
      added: await storeRows(job, 'backdropFeatures', columns, [records]),
    };
  },
  publish: trx => bumpVersion(trx, 'backdrop'),
  sweep: sweepRows('backdropFeatures'),
};
