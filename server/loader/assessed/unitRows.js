// One row of 주택 공시가격 정보 is one unit of an apartment block or villa.
import { toCm2 } from '../../../domain/area.js';
import { MAX_PRICE_KRW } from '../../../domain/fields.js';
import {
  badCell,
  decimalCell,
  isEmptyCell,
  textCell,
  wholeCell,
} from '../cells.js';
import { remembering } from '../files/remembering.js';

export const COLUMNS = {
  year: ['기준연도', '기준년도'],
  regionCode: ['법정동코드'],
  province: ['시도'],
  district: ['시군구'],
  dong: ['동리'],
  lotKind: ['특수지코드'],
  mainNumber: ['본번'],
  subNumber: ['부번'],
  door: ['호명'],
  area: ['전용면적', '전용면적(㎡)'],
  price: ['공시가격', '공시가격(원)'],
};

export const OPTIONAL_COLUMNS = {
  roadAddress: ['도로명주소'],
  township: ['읍면'],
  lotName: ['특수지명'],
  name: ['단지명'],
  block: ['동명'],
  blockCode: ['동코드'],
  doorCode: ['호코드'],
};

const HEADINGS = { ...COLUMNS, ...OPTIONAL_COLUMNS };
const REGION_COLUMNS = ['province', 'district', 'township', 'dong'];
const BUILDING_COLUMNS = [
  ...REGION_COLUMNS,
  'regionCode',
  'lotKind',
  'lotName',
  'mainNumber',
  'subNumber',
  'name',
  'roadAddress',
  'year',
];
const BUILDINGS_REMEMBERED = 10_000;
const LOT_PREFIXES = ['', '산'];
const MAX_LOT_NUMBER = 9999;
const MAX_AREA_M2 = 10_000;
// How a spreadsheet shortens a long number, dropping its last digits.
const SHORTENED = /^\d(\.\d{1,5})?e\+/i;

const longNumber = (cell, heading, min, max) => {
  if (SHORTENED.test(cell)) {
    throw badCell(heading, cell, 'a spreadsheet has rounded it');
  }
  return wholeCell(cell, heading, min, max);
};

const readBuilding = (...cells) => {
  const cellOf = name => cells[BUILDING_COLUMNS.indexOf(name)];
  const text = name => textCell(cellOf(name), HEADINGS[name][0]);
  const number = name =>
    isEmptyCell(cellOf(name))
      ? 0
      : wholeCell(cellOf(name), HEADINGS[name][0], 0, MAX_LOT_NUMBER);

  // Land that is still being developed has no lot number. Its buildings must
  // not share one address, so their names stand in for it.
  const lot = () => {
    const prefix = LOT_PREFIXES[number('lotKind')];
    if (prefix === undefined || number('mainNumber') === 0) {
      return `${text('lotName')} ${text('name') || text('roadAddress')}`.trim();
    }
    const subNumber = number('subNumber');
    return `${prefix}${number('mainNumber')}${subNumber ? `-${subNumber}` : ''}`;
  };

  const building = {
    regionCode: String(
      longNumber(cellOf('regionCode'), '법정동코드', 1e9, 1e10 - 1),
    ),
    lot: lot(),
    year: wholeCell(cellOf('year'), '기준연도', 1990, 2100),
    regionName: REGION_COLUMNS.map(text).filter(Boolean).join(' '),
    name: text('name'),
    roadAddress: text('roadAddress'),
  };
  if (!building.lot) {
    throw badCell('본번', cellOf('mainNumber'), 'the row names no address');
  }
  return building;
};

// A spreadsheet can write 201 as 201.0.
const labelCell = (cell, heading) =>
  textCell(cell, heading).replace(/\.0$/, '');

// Gives a function from a Row to a unit. Units of one building that stand near
// each other in the file share their `building` object.
export const unitReader = at => {
  const building = remembering(
    BUILDING_COLUMNS.map(name => at[name]),
    readBuilding,
    BUILDINGS_REMEMBERED,
  );
  const block = remembering(at.block, cell => labelCell(cell, '동명'));
  const door = remembering(at.door, cell => labelCell(cell, '호명'));
  const code = remembering([at.blockCode, at.doorCode], (ofBlock, ofDoor) =>
    [labelCell(ofBlock, '동코드'), labelCell(ofDoor, '호코드')].join('-'),
  );
  const area = remembering(at.area, cell =>
    toCm2(decimalCell(cell, '전용면적', 1, MAX_AREA_M2)),
  );
  const price = remembering(at.price, cell =>
    longNumber(cell, '공시가격', 1, MAX_PRICE_KRW),
  );
  return row => ({
    building: building(row),
    block: block(row),
    door: door(row),
    code: code(row),
    areaCm2: area(row),
    priceKrw: price(row),
  });
};
