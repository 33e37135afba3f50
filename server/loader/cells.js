// Cell values as publishers write them and as spreadsheets write them back.
// `heading` names the column in the reason for rejecting a row.
import { addDays, isDate } from '../../domain/dates.js';
import { BadRow } from './problems.js';

const MAX_TEXT_LENGTH = 200;
const NOTHING = /^(|[-–—]|null|none|nan|#?n\/?a)$/i;
const AS_PUBLISHED = /^(?:\d+|\d{1,3}(?:,\d{3})+)$/;
const GROUPED = /^\d{1,3}([,. '’])\d{3}(\1\d{3})*$/;
const DECIMAL = /^[-+]?(\d+(\.\d*)?|\.\d+)(e[-+]?\d+)?$/i;
const YEAR_FIRST = /^(\d{4}) ?[-./년] ?(\d\d?) ?[-./월] ?(\d\d?)(\D|$)/;
const YEAR_LAST =
  /^(\d\d?|[a-z]{3,9})[-./ ]{1,2}(\d\d?|[a-z]{3,9})[-./, ]{1,2}(\d{4})(\D|$)/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ALREADY_CLEAN = /^(?:[!-~가-힣]+(?: [!-~가-힣]+)*)?$/;
const SPREADSHEET_DAY_ZERO = '1899-12-30';

export const cleanText = cell =>
  ALREADY_CLEAN.test(cell)
    ? cell
    : cell
        .normalize('NFC')
        .replace(/\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim();

export const badCell = (heading, cell, expected) =>
  new BadRow(`${heading} is "${cleanText(cell).slice(0, 40)}": ${expected}`);

export const isEmptyCell = cell =>
  cell === '-' || cell === '' || NOTHING.test(cell.trim());

export const textCell = (cell, heading) => {
  const text = cleanText(cell);
  if (text.length > MAX_TEXT_LENGTH) {
    throw badCell(heading, cell, `over ${MAX_TEXT_LENGTH} characters long`);
  }
  if (text.includes('\ufffd')) {
    throw badCell(heading, cell, 'some of its characters are damaged');
  }
  return isEmptyCell(text) ? '' : text;
};

// Without what a spreadsheet puts around a number: ="12", '12, ₩12, 12㎡.
const bareNumber = cell =>
  cleanText(cell.normalize('NFKC'))
    .replace(/^(="|'|₩ ?)|("| ?m2)$/g, '')
    .replace('−', '-');

const numberIn = text => (DECIMAL.test(text) ? Number(text) : NaN);

export const toWhole = cell => {
  if (AS_PUBLISHED.test(cell)) {
    return Number(cell.replaceAll(',', ''));
  }
  const text = bareNumber(cell).replace(/[.,]00?$/, '');
  return numberIn(GROUPED.test(text) ? text.replace(/\D/g, '') : text);
};

export const wholeCell = (cell, heading, min, max) => {
  const value = toWhole(cell);
  if (!Number.isInteger(value) || value < min || value > max) {
    throw badCell(heading, cell, `expected a whole number, ${min} to ${max}`);
  }
  return value;
};

// Areas and degrees stay under 1,000, so a lone comma is a decimal mark.
const toDecimal = cell => {
  if (DECIMAL.test(cell)) {
    return Number(cell);
  }
  const text = bareNumber(cell);
  const [, whole, fraction] = /^(.*)[.,](\d+)$/.exec(text) ?? [];
  return fraction && GROUPED.test(whole)
    ? numberIn(`${toWhole(whole)}.${fraction}`)
    : numberIn(text.replace(',', '.'));
};

export const decimalCell = (cell, heading, min, max) => {
  const value = toDecimal(cell);
  if (!(value >= min && value <= max)) {
    throw badCell(heading, cell, `expected a number, ${min} to ${max}`);
  }
  return value;
};

// Each [year, month, day] that the text could mean.
const readingsOf = text => {
  const yearFirst =
    YEAR_FIRST.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(toWhole(text));
  if (yearFirst) {
    return [yearFirst.slice(1, 4)];
  }
  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  const monthOf = word =>
    MONTHS.indexOf(word.slice(0, 3).toLowerCase()) + 1 || word;
  return year
    ? [
        [year, monthOf(first), second],
        [year, monthOf(second), first],
      ]
    : [];
};

export const dateCell = (cell, heading) => {
  const text = bareNumber(cell);
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return addDays(SPREADSHEET_DAY_ZERO, Math.floor(text));
  }
  const [date, other] = new Set(
    readingsOf(text)
      .map(parts => parts.map(part => `${part}`.padStart(2, '0')).join('-'))
      .filter(isDate),
  );
  if (!date || other) {
    throw badCell(
      heading,
      cell,
      date
        ? `write ${date} or ${other}, as it could be either`
        : 'expected a date such as 2026-01-31',
    );
  }
  return date;
};

// The year of a date is plain in whichever order its day and month stand.
export const yearCell = (cell, heading) => {
  if (isEmptyCell(cell)) {
    return null;
  }
  const year = /(?<!\d)(19|20)\d\d(?!\d)/.exec(cell)?.[0];
  return parseInt(year ?? dateCell(cell, heading), 10);
};

// The value of the cell's text in `choices`.
export const choiceCell = (cell, heading, choices) => {
  const text = textCell(cell, heading);
  if (!Object.hasOwn(choices, text)) {
    const names = Object.keys(choices).filter(Boolean).join(' or ');
    throw badCell(heading, cell, `expected ${names}`);
  }
  return choices[text];
};
