// One row of a ministry deal file.
import { toCm2 } from '../../../domain/area.js';
import { isDate } from '../../../domain/dates.js';
import {
  badCell,
  choiceCell,
  cleanText,
  decimalCell,
  isEmptyCell,
  remembering,
  textCell,
  toWhole,
  wholeCell,
} from '../cells.js';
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
    : wholeCell(cell.replace(/^\((\d+)\)$/, '-$1'), '층', ...FLOOR_RANGE);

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

// The cells that describe the complex, as one text to look up.
export const joinComplexCells = (row, at) =>
  `${row[at.lot]}\0${row[at.mainNumber]}\0${row[at.subNumber]}\0${row[at.builtYear]}\0${row[at.road]}\0${row[at.name]}`;

// From that text to [lot, name, road, builtYear].
export const complexCells = joined => {
  const [lotCell, main, sub, built, road, nameCell, extra] = joined.split('\0');
  if (extra !== undefined) {
    throw new BadRow('The row holds a NUL character');
  }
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

// Gives a function from a row to a deal as DealPacker takes it.
export const dealReader = ({ at, has }) => {
  const month = remembering(monthCell);
  const dayOfMonth = remembering(cell => wholeCell(cell, '계약일', 1, 31));
  const area = remembering(cell =>
    toCm2(decimalCell(cell, '전용면적', ...AREA_RANGE_M2)),
  );
  const isRent = has('rentKind');
  const price = remembering(cell =>
    wholeCell(cell, isRent ? '보증금(만원)' : '거래금액(만원)', ...PRICE_RANGE),
  );
  const floor = remembering(floorCell);
  const cancelled = remembering(cancellationMark);
  const direct = choiceCell('거래유형', {
    '': 0,
    중개거래: 0,
    직거래: MARKS.direct,
  });
  const contract = choiceCell('계약구분', {
    '': 0,
    신규: MARKS.newContract,
    갱신: MARKS.renewal,
  });
  const isMonthly = choiceCell('전월세구분', { 전세: false, 월세: true });
  const realDays = new Set();

  return row => {
    const day = month(row[at.month]) * 100 + dayOfMonth(row[at.day]);
    if (!realDays.has(day)) {
      if (!isDate(dateOfDay(day))) {
        throw new BadRow(`There is no such day as ${dateOfDay(day)}`);
      }
      realDays.add(day);
    }
    const deal = { day, areaCm2: 0, price: 0, floor: 0, marks: 0 };
    if (!isRent || !isMonthly(row[at.rentKind])) {
      deal.areaCm2 = area(row[at.area]);
      deal.price = price(row[at.price]);
      deal.floor = floor(row[at.floor]);
      deal.marks = isRent
        ? contract(row[at.contract])
        : cancelled(row[at.cancelledOn]) + direct(row[at.brokerage]);
    }
    return deal;
  };
};
