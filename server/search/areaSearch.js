// Regions have no position in the public files, so each is given the box around
// its complexes. One with no placed complex is not offered.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { placeSearch } from '../textIndex/placeSearch.js';

const SAME_STATION_DEGREES = 0.01;
const RANK = { province: 4, district: 3, station: 2, dong: 1 };

const widen = (box, [west, south, east, north] = box) => [
  Math.min(box[0], west),
  Math.min(box[1], south),
  Math.max(box[2], east),
  Math.max(box[3], north),
];

const dongBoxes = (db, district) =>
  db
    .selectFrom('regions')
    .innerJoin('complexes', 'dongCode', 'code')
    .select(({ fn }) => [
      'code',
      fn.min('lng').as('west'),
      fn.min('lat').as('south'),
      fn.max('lng').as('east'),
      fn.max('lat').as('north'),
    ])
    .where('parentCode', '=', district.code)
    .where('lat', 'is not', null)
    .groupBy('code')
    .execute();

const readRegions = async db => {
  const regions = await db.selectFrom('regions').selectAll().execute();
  const boxes = new Map();
  for (const district of regions.filter(({ level }) => level === 'district')) {
    for (const dong of await dongBoxes(db, district)) {
      const box = [dong.west, dong.south, dong.east, dong.north];
      for (const code of [dong.code, district.code, district.parentCode]) {
        boxes.set(code, widen(box, boxes.get(code)));
      }
    }
    await nextTurn();
  }
  return regions
    .filter(({ code }) => boxes.has(code))
    .map(({ code, level, name, fullName }) => ({
      id: Number(code),
      kind: level,
      name,
      fullName,
      bbox: boxes.get(code),
    }));
};

// The backdrop has a point for each line that stops at a station.
const readStations = async db => {
  const rows = await db
    .selectFrom('backdropFeatures')
    .innerJoin('loads', 'loads.id', 'loadId')
    .select('json')
    .where('state', '=', 'published')
    .where('layer', '=', 'stations')
    .execute();
  const stations = [];
  for (const { properties, geometry } of rows.map(row =>
    JSON.parse(row.json),
  )) {
    const [lng, lat] = geometry.coordinates.flat();
    const name = properties.name?.replace(/역?(\(.*\))?$/, '역$1');
    const isSame = other =>
      other.name === name &&
      Math.hypot(other.bbox[0] - lng, other.bbox[1] - lat) <
        SAME_STATION_DEGREES;
    if (name && !stations.some(isSame)) {
      stations.push({
        id: stations.length + 1,
        kind: 'station',
        name,
        fullName: '',
        bbox: [lng, lat, lng, lat],
      });
    }
  }
  return stations;
};

export const areaSearch = app => {
  let areas = new Map();
  const search = placeSearch(
    app,
    ['complexes', 'regions', 'backdrop'],
    async function* (db) {
      const found = [...(await readRegions(db)), ...(await readStations(db))];
      areas = new Map(found.map(area => [area.id, area]));
      yield found.map(area => ({
        id: area.id,
        regions: [area.fullName],
        lot: '',
        roads: [],
        // 잠실역(송파구청) is looked for as 잠실역 or just 잠실.
        names: [...new Set([area.name, area.name.replace(/역(\(.*\))?$/, '')])],
        rank: RANK[area.kind],
      }));
    },
  );

  return async ({ q, limit }) =>
    (await search(q, limit)).flatMap(({ id }) => areas.get(id) ?? []);
};
