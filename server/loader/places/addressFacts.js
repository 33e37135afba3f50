// Files that say something about an address: where it is, or how many homes it has.
import proj4 from 'proj4';
import {
  badCell,
  decimalCell,
  isEmptyCell,
  textCell,
  toWhole,
  wholeCell,
  yearCell,
} from '../cells.js';
import { nameKey } from '../complexes/names.js';
import { publishChange } from '../complexes/publishChange.js';
import { stageChange } from '../complexes/stageChange.js';
import { BadRow } from '../problems.js';
import { storeRows, sweepRows } from '../storeRows.js';
import {
  addressCell,
  isInKorea,
  positionCells,
  roundDegrees,
} from './addresses.js';

const COLUMNS = [
  'source',
  'regionKey',
  'address',
  'lat',
  'lng',
  'type',
  'names',
  'households',
  'completionYear',
];
const MAX_HOUSEHOLDS = 100_000;
const MAX_METRES = 3_000_000;
const EPSG_5179 =
  '+proj=tmerc +lat_0=38 +lon_0=127.5 +k=0.9996 +x_0=1000000 +y_0=2000000 +ellps=GRS80';
const ENTRANCE_HEADER =
  '시군구코드|출입구일련번호|법정동코드|시도명|시군구명|읍면동명|도로명코드|도로명|지하여부|건물본번|건물부번|건물명|우편번호|건물용도분류|건물군여부|관할행정동|X좌표|Y좌표'.split(
    '|',
  );

const factFile = ({ readRow, ...reader }) => ({
  ...reader,
  async stage(job, table) {
    const facts = table.read(row =>
      Object.assign(readRow(row, table.at), { source: reader.kind }),
    );
    const added = await storeRows(job, 'addressFacts', COLUMNS, facts);
    return { ...(await stageChange(job)), added };
  },
  remove: stageChange,
  publish: publishChange,
  sweep: sweepRows('addressFacts'),
});

const complexFacts = (row, at, nameCells) => ({
  names: [...new Set(nameCells.map(cell => nameKey(textCell(cell, '단지명'))))]
    .filter(Boolean)
    .join('\t'),
  households: isEmptyCell(row.cell(at.households))
    ? null
    : wholeCell(row.cell(at.households), '세대수', 0, MAX_HOUSEHOLDS) || null,
  completionYear: yearCell(row.cell(at.approvedOn), '사용승인일'),
});

export const registerReader = factFile({
  kind: 'register',
  title: 'the complex register',
  columns: {
    address: ['주소'],
    name: ['단지명_공시가격'],
    type: ['단지종류'],
    households: ['세대수'],
  },
  optionalColumns: {
    ledgerName: ['단지명_건축물대장'],
    roadName: ['단지명_도로명주소'],
    approvedOn: ['사용승인일'],
  },
  readRow: (row, at) => ({
    ...addressCell(row.cell(at.address), '주소'),
    ...complexFacts(row, at, [
      row.cell(at.name),
      row.cell(at.ledgerName),
      row.cell(at.roadName),
    ]),
    type:
      wholeCell(row.cell(at.type), '단지종류', 1, 3) === 1
        ? 'apartment'
        : 'villa',
  }),
});

// A row with a blank or impossible position still tells the households.
const positionIfAny = (latCell, lngCell) => {
  try {
    return positionCells(latCell, lngCell);
  } catch {
    return {};
  }
};

export const seoulFactsReader = factFile({
  kind: 'seoulFacts',
  title: "Seoul's apartment facts",
  columns: {
    address: ['kapt도로명주소'],
    name: ['k-아파트명'],
    households: ['k-전체세대수'],
  },
  optionalColumns: {
    approvedOn: ['k-사용검사일-사용승인일'],
    lng: ['좌표X'],
    lat: ['좌표Y'],
  },
  readRow: (row, at) => ({
    ...addressCell(row.cell(at.address), 'kapt도로명주소'),
    ...complexFacts(row, at, [row.cell(at.name)]),
    ...positionIfAny(row.cell(at.lat), row.cell(at.lng)),
    type: 'apartment',
  }),
});

export const coordinatesReader = factFile({
  kind: 'coordinates',
  title: 'a table of coordinates',
  columns: {
    address: ['주소', '지번주소', '도로명주소', 'address'],
    lat: ['위도', 'lat', 'latitude'],
    lng: ['경도', 'lng', 'lon', 'longitude'],
  },
  readRow: (row, at) => ({
    ...addressCell(row.cell(at.address), '주소'),
    ...positionCells(row.cell(at.lat), row.cell(at.lng)),
  }),
});

const koreanGrid = proj4(EPSG_5179);

const entrancePosition = (xCell, yCell) => {
  const x = decimalCell(xCell, 'X좌표', 0, MAX_METRES);
  const y = decimalCell(yCell, 'Y좌표', 0, MAX_METRES);
  if (!x) {
    throw new BadRow('The entrance has no position');
  }
  const [lng, lat] = koreanGrid.inverse([x, y]).map(each => roundDegrees(each));
  if (!isInKorea({ lat, lng })) {
    throw badCell('X좌표', xCell, 'in EPSG:5179 that is outside Korea');
  }
  return { lat, lng };
};

export const entrancesReader = factFile({
  kind: 'entrances',
  title: 'a file of building entrances',
  columns: {
    province: ['시도명'],
    district: ['시군구명'],
    road: ['도로명'],
    underground: ['지하여부'],
    main: ['건물본번'],
    sub: ['건물부번'],
    x: ['X좌표'],
    y: ['Y좌표'],
  },
  // A row starts with a district's code, and its dong's code starts with that.
  impliedHeader: cells =>
    cells.length >= ENTRANCE_HEADER.length &&
    toWhole(cells[0]) >= 10_000 &&
    Math.floor(toWhole(cells[2]) / 100_000) === toWhole(cells[0])
      ? [...ENTRANCE_HEADER, '이동사유코드']
      : undefined,
  readRow(row, at) {
    const level =
      wholeCell(row.cell(at.underground), '지하여부', 0, 9) === 1 ? '지하' : '';
    const main = wholeCell(row.cell(at.main), '건물본번', 0, 99_999);
    const sub = wholeCell(row.cell(at.sub) || '0', '건물부번', 0, 99_999);
    return {
      ...addressCell(
        `${row.cell(at.province)} ${row.cell(at.district)} ${row.cell(at.road)} ${level}${main}-${sub}`,
        '도로명',
      ),
      ...entrancePosition(row.cell(at.x), row.cell(at.y)),
    };
  },
});
