// The parts that a rate table's schema is made of. Each carries its kind and
// its label as [English, Korean], from which the console draws the table's form.
import { array, object, string } from 'yup';
import { bilingual } from '../fieldMessages.js';
import {
  amountField,
  areaField,
  choiceField,
  dateField,
  numberField,
  REQUIRED,
  wholeField,
} from '../fields.js';

const MAX_REGIONS = 500;

const NOT_A_GROUP = bilingual(
  'Give an object of named values',
  '항목별 값을 입력해 주세요',
);
const NOT_A_LIST = bilingual('Give a list', '목록으로 입력해 주세요');
const TOO_PRECISE = bilingual(
  'Use at most four decimals',
  '소수점 넷째 자리까지 입력해 주세요',
);
const NOT_A_REGION = bilingual(
  'Use the first 2, 5 or 8 digits of a legal dong code',
  '법정동코드의 앞 2자리, 5자리 또는 8자리를 입력해 주세요',
);
const REPEATED_REGION = bilingual(
  'Overlap: another entry already covers this region',
  '중복: 다른 항목에 이미 포함된 지역이에요',
);

const described = (schema, kind, [en, ko] = [], more) =>
  schema.required(REQUIRED).meta({ kind, label: en && { en, ko }, ...more });

export const group = (fields, label) =>
  described(
    object(fields).default(undefined).typeError(NOT_A_GROUP),
    'group',
    label,
  );

export const list = (kind, entry, maxLength, label) =>
  described(
    array(entry)
      .typeError(NOT_A_LIST)
      .max(
        maxLength,
        bilingual(
          `Use at most ${maxLength} entries`,
          `${maxLength}개까지 입력할 수 있어요`,
        ),
      ),
    kind,
    label,
  );

export const percentField = () =>
  numberField().test(
    'decimals',
    TOO_PRECISE,
    pct => !pct || +pct.toFixed(4) === pct,
  );

export const percent = (label, { min = 0, max }) => {
  const impossible = bilingual(
    `Impossible rate: enter ${min}% to ${max}%`,
    `있을 수 없는 비율이에요. ${min}~${max}% 사이로 입력해 주세요`,
  );
  return described(
    percentField().min(min, impossible).max(max, impossible),
    'percent',
    label,
  );
};

export const won = label => described(amountField(), 'won', label);

// Blank means "no limit", and is stored as null.
export const wonOrNone = label => won(label).nullable().default(null);

export const area = label => described(areaField(), 'area', label);

export const date = label => described(dateField(), 'date', label);

export const count = (label, max) =>
  described(wholeField(1, max), 'count', label);

// `options` maps each value to its label.
export const choice = (label, options) =>
  described(choiceField(Object.keys(options)), 'choice', label, {
    options: Object.entries(options).map(([value, [en, ko]]) => ({
      value,
      label: { en, ko },
    })),
  });

const withoutRepeats = (codes, { path, createError }) => {
  const repeated = (codes ?? []).findIndex((code, index) =>
    codes.some((other, at) => at !== index && String(code).startsWith(other)),
  );
  return (
    repeated < 0 ||
    createError({ path: `${path}[${repeated}]`, message: REPEATED_REGION })
  );
};

// Provinces, districts and dongs, each by the digits that its dongs' codes share.
export const regions = label =>
  list(
    'regions',
    string()
      .typeError(NOT_A_REGION)
      .required(NOT_A_REGION)
      .matches(/^\d{2}(\d{3}){0,2}$/, NOT_A_REGION),
    MAX_REGIONS,
    label,
  ).test(
    'repeats',
    (codes, context) =>
      codes?.length > MAX_REGIONS || withoutRepeats(codes, context),
  );

// A group's test that its field `upper` is not below its field `lower`.
export const inOrder =
  (lower, upper, message) =>
  (values, { path, createError }) =>
    !(values?.[upper] < values?.[lower]) ||
    createError({ path: `${path}.${upper}`, message });
