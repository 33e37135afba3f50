import { areaTypeOf, toM2 } from '../../domain/area.js';
import { pageOf, readCursor } from '../http/paging.js';
import { anyOf } from '../loader/anyOf.js';
import { askedRegion } from '../prices/regionScope.js';
import { districtCodeOf, provinceCodeOf } from '../regions/codes.js';
import { COMPLEX_FIELDS } from '../db/complexColumns.js';
import { rangesOf } from './ranges.js';
import { scan } from './scan.js';

const districtsIn = (districts, region) => {
  if (!region) {
    return districts.values();
  }
  const codes =
    region.level === 'province'
      ? [...districts.keys()].filter(
          code => provinceCodeOf(code) === region.code,
        )
      : [districtCodeOf(region.code)];
  return codes.flatMap(code => districts.get(code) ?? []);
};

// An unknown figure is NaN here, and null once it is JSON.
const presentAreaTypes = ({ columns, rows }) =>
  rows
    .filter(row => !Number.isNaN(columns.areaCm2.values[row]))
    .map(row => ({
      areaType: areaTypeOf(columns.areaCm2.values[row]),
      areaM2: toM2(columns.areaCm2.values[row]),
      priceKrw: columns.priceKrw.values[row],
      jeonseRatio: columns.jeonseRatio.values[row],
      gapKrw: columns.gapKrw.values[row],
      rooms: columns.rooms.values[row],
      roomsEstimated: Boolean(columns.roomsEstimated[row]),
    }));

// A complex that was just deleted is in the rows until the next refresh.
const presentMatches = async (db, matches) => {
  const ids = matches.map(match => match.id);
  const rows = await db
    .selectFrom('complexes')
    .select(COMPLEX_FIELDS)
    .where(anyOf(db, 'id', ids))
    .execute();
  const complexes = new Map(rows.map(row => [row.id, row]));
  return matches
    .filter(match => complexes.has(match.id))
    .map(match => ({
      ...complexes.get(match.id),
      areaTypes: presentAreaTypes(match),
    }));
};

export const findComplexes = async ({ db, clock }, districts, query) => {
  const region = await askedRegion(db, query.dongCode);
  const cursor = readCursor(query.cursor, ['integer', 'integer']);
  const { count, page } = scan(
    districtsIn(districts, region),
    rangesOf(query, region, clock.today()),
    {
      after: cursor && { households: cursor[0], id: cursor[1] },
      size: query.limit + 1,
    },
  );
  const { items, next } = pageOf(page, query.limit, match => [
    match.households,
    match.id,
  ]);
  return { count, items: await presentMatches(db, items), next };
};
