// One row of a ministry deal file.
import { toCm2 } from '../../../domain/area.js';
import { isDate } from '../../../domain/dates.js';
import {
  badCell,
  choiceCell,
  cleanText,
  decimalCell,
  isEmptyCell,
  textCell,
  toWhole,
  wholeCell,
} from '../cells.js';
import { remembering } from '../files/remembering.js';
import { lotOf, roadOf } from '../places/addresses.js';
import { BadRow } from '../problems.js';
import { provinceKey } from '../../regions/regionKey.js';
import { dateOfDay, MARKS, NO_FLOOR } from './packedDeals.js';

// Wider than any real home, and narrow enough to catch a wrong unit.
const PRICE_RANGE = [1, 10_000_000];
const AREA_RANGE_M2 = [3, 3000];
const FLOOR_RANGE = [-20, 200];
const YEAR_AND_MONTH = /^(20\d\d) ?(?:[-/년] ?(\d\d?)|\.? ?(\d\d))(\D|$)/;

export const regionCell = cell => {
  const name = textCell(cell, '시군구');
  if (!name.includes(' ') || !provinceKey(name.split(' ')[0])) {
    throw badCell(
      '시군구',
      cell,
      'expected a name such as 서울특별시 종로구 청운동',
    );
  }
  return name;
};

const monthCell = cell => {
  const [, year, month, twoDigits] =
    YEAR_AND_MONTH.exec(cleanText(cell)) ??
    YEAR_AND_MONTH.exec(toWhole(cell)) ??
    [];
  const number = Number(month ?? twoDigits);
  if (!(number >= 1 && number <= 12)) {
    throw badCell('계약년월', cell, 'expected a month such as 202601');
  }
  return year * 100 + number;
};

const floorCell = cell =>
  isEmptyCell(cell)
    ? NO_FLOOR
    : wholeCell(
        cell.replace(/^\((\d+)\)$|^(\d+)-$/, '-$1$2'),
        '층',
        ...FLOOR_RANGE,
      );

// Only the presence of the date matters, so any spelling of one will do.
const cancellationMark = cell => {
  if (isEmptyCell(cell)) {
    return 0;
  }
  if (!/(\d.*){3}/.test(cell.normalize('NFKC').slice(0, 40))) {
    throw badCell('해제사유발생일', cell, 'expected a date or "-"');
  }
  return MARKS.cancelled;
};

export const COMPLEX_CELLS = [
  'lot',
  'mainNumber',
  'subNumber',
  'builtYear',
  'road',
  'name',
];

// From those cells to [lot, name, road, builtYear].
export const complexCells = (lotCell, main, sub, built, road, nameCell) => {
  const lot = lotOf(lotCell, main, sub);
  const name = textCell(nameCell, '단지명');
  if (!name && !lot) {
    throw new BadRow('The row has neither a name nor a lot');
  }
  const year = String(toWhole(built));
  return [
    lot,
    name || `(${lot})`,
    roadOf(road),
    /^(19|20)\d\d$/.test(year) ? year : '',
  ];
};

const dayCells = (month, dayOfMonth) => {
  const day = monthCell(month) * 100 + wholeCell(dayOfMonth, '계약일', 1, 31);
  if (!isDate(dateOfDay(day))) {
    throw new BadRow(`There is no such day as ${dateOfDay(day)}`);
  }
  return day;
};

// Gives a function from a Row to a deal as DealPacker takes it.
export const dealReader = ({ at, has }) => {
  const isRent = has('rentKind');
  const choice = (column, heading, choices) =>
    remembering(column, cell => choiceCell(cell, heading, choices));
  const day = remembering([at.month, at.day], dayCells);
  const area = remembering(at.area, cell =>
    toCm2(decimalCell(cell, '전용면적', ...AREA_RANGE_M2)),
  );
  const price = remembering(at.price, cell =>
    wholeCell(cell, isRent ? '보증금(만원)' : '거래금액(만원)', ...PRICE_RANGE),
  );
  const floor = remembering(at.floor, floorCell);
  const dealWith = (row, marks) => ({
    day: day(row),
    areaCm2: area(row),
    price: price(row),
    floor: floor(row),
    marks,
  });

  if (isRent) {
    const isMonthly = choice(at.rentKind, '전월세구분', {
      전세: false,
      월세: true,
    });
    const contract = choice(at.contract, '계약구분', {
      '': 0,
      신규: MARKS.newContract,
      갱신: MARKS.renewal,
    });
    return row =>
      isMonthly(row)
        ? { day: day(row), areaCm2: 0, price: 0, floor: 0, marks: 0 }
        : dealWith(row, contract(row));
  }
  const cancelled = remembering(at.cancelledOn, cancellationMark);
  const direct = choice(at.brokerage, '거래유형', {
    '': 0,
    중개거래: 0,
    직거래: MARKS.direct,
  });
  return row => dealWith(row, cancelled(row) + direct(row));
};
