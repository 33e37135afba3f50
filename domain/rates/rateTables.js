// Every dated table. Each has a `title`, the `schema` of its values, and the
// `editions` that ship with the product, oldest first.
import { object } from 'yup';
import { COST_TABLES } from '../cost/tables/index.js';
import { bilingual } from '../fieldMessages.js';
import { dateField, REQUIRED, textField } from '../fields.js';
import { guarantee } from '../jeonseTable.js';

export const RATE_TABLES = {
  ...COST_TABLES,
  guarantee,
};

// Refusals that take the store to decide.
export const NEVER_IN_FORCE = bilingual(
  'This would never apply: an edition with a later date is already in force',
  '시행일이 더 늦은 표가 이미 적용 중이어서 이 날짜로는 적용되지 않아요',
);
export const UNKNOWN_REGION = bilingual(
  'No current dong has a code that starts with these digits',
  '이 숫자로 시작하는 현행 법정동코드가 없어요',
);

export const editionForm = name =>
  object({
    effectiveFrom: dateField().required(REQUIRED),
    note: textField(200).default(''),
    values: RATE_TABLES[name].schema,
  });

// A table's shipped and saved editions, oldest first. Of two with one date,
// the one saved later comes last, and so wins.
export const editionsOf = (name, saved) =>
  [
    ...RATE_TABLES[name].editions,
    ...saved.filter(edition => edition.name === name),
  ].sort(
    (a, b) =>
      Date.parse(a.effectiveFrom) - Date.parse(b.effectiveFrom) ||
      (a.id ?? 0) - (b.id ?? 0),
  );

// The first shipped edition also covers the time before its date. A saved one
// never applies early.
export const editionOn = (day, name, saved) =>
  editionsOf(name, saved)
    .filter(({ effectiveFrom }) => effectiveFrom <= day)
    .pop() ?? RATE_TABLES[name].editions[0];

// What the rules work from: each table's values on a day, and each one's date.
export const ratesOn = (today, saved = []) => {
  const rates = { today, tables: {}, dates: {} };
  for (const name of Object.keys(RATE_TABLES)) {
    const { values, effectiveFrom } = editionOn(today, name, saved);
    rates.tables[name] = values;
    rates.dates[name] = effectiveFrom;
  }
  return rates;
};
