// The yup fields that forms and routes build their schemas from.
import { boolean, number, string } from 'yup';
import { isDate } from './dates.js';
import { bilingual } from './fieldMessages.js';

export const PROPERTY_TYPES = ['apartment', 'officetel', 'villa'];
export const DEAL_TYPES = ['sale', 'jeonse', 'monthly'];
export const MAX_PRICE_KRW = 100_000_000_000;
export const MIN_AREA_M2 = 10;
export const MAX_AREA_M2 = 400;

export const REQUIRED = bilingual('This is required', '필수 항목이에요');
const NOT_A_NUMBER = bilingual('Enter a number', '숫자로 입력해 주세요');
const NOT_WHOLE = bilingual(
  'Enter a whole number',
  '소수점 없이 입력해 주세요',
);
const NOT_TEXT = bilingual('Enter plain text', '일반 문자만 입력해 주세요');
const NOT_A_DATE = bilingual(
  'Enter a date as YYYY-MM-DD',
  '날짜를 2027-01-31처럼 입력해 주세요',
);
const AREA_RANGE = bilingual(
  `Area must be ${MIN_AREA_M2}–${MAX_AREA_M2} m²`,
  `면적은 ${MIN_AREA_M2}~${MAX_AREA_M2}m² 사이로 입력해 주세요`,
);

// A cleared form field is an empty string, which means "not given".
const blankAsMissing = (value, typed) => (typed === '' ? undefined : value);

export const numberField = () =>
  number().transform(blankAsMissing).typeError(NOT_A_NUMBER);

export const wholeField = (min, max) => {
  const range = bilingual(
    `Enter ${min} to ${max}`,
    `${min}~${max} 사이로 입력해 주세요`,
  );
  return numberField().integer(NOT_WHOLE).min(min, range).max(max, range);
};

export const idField = () => wholeField(1, Number.MAX_SAFE_INTEGER);

export const amountField = () =>
  numberField()
    .integer(NOT_WHOLE)
    .min(
      0,
      bilingual('The amount cannot be negative', '0원 이상으로 입력해 주세요'),
    )
    .max(
      MAX_PRICE_KRW,
      bilingual(
        'The amount must be no more than ₩100B',
        '1,000억 원 이하로 입력해 주세요',
      ),
    );

export const priceField = () =>
  amountField().min(
    1,
    bilingual(
      'The amount must be greater than 0',
      '0원보다 큰 금액을 입력해 주세요',
    ),
  );

export const areaField = () =>
  numberField().min(MIN_AREA_M2, AREA_RANGE).max(MAX_AREA_M2, AREA_RANGE);

export const textField = maxLength =>
  string()
    .typeError(NOT_TEXT)
    .transform(text =>
      typeof text === 'string' ? text.normalize('NFC').trim() : text,
    )
    // PostgreSQL cannot store a NUL.
    .test('storable', NOT_TEXT, text => !text?.includes('\0'))
    .max(
      maxLength,
      bilingual(
        `Use at most ${maxLength} characters`,
        `${maxLength}자 이내로 입력해 주세요`,
      ),
    );

export const choiceField = choices => {
  const message = bilingual(
    `Choose one of: ${choices.join(', ')}`,
    '목록에서 선택해 주세요',
  );
  return string()
    .transform(blankAsMissing)
    .typeError(message)
    .oneOf(choices, message);
};

export const flagField = () =>
  boolean().typeError(
    bilingual('Answer true or false', '예 또는 아니요를 선택해 주세요'),
  );

export const dateField = () =>
  string()
    .transform(blankAsMissing)
    .typeError(NOT_A_DATE)
    .test('date', NOT_A_DATE, text => !text || isDate(text));
