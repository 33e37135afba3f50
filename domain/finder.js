// The complex finder's criteria, and the form that saves them.
import { object } from 'yup';
import { bilingual } from './fieldMessages.js';
import {
  choiceField,
  MAX_PRICE_KRW,
  numberField,
  PROPERTY_TYPES,
  REQUIRED,
  textField,
  wholeField,
} from './fields.js';

export const MAX_SAVED_FILTERS = 20;
const MAX_FILTER_NAME = 30;

// What each end of a criterion may be. The jeonse ratio is a fraction. A gap is
// negative where jeonse costs more than buying.
export const CRITERIA = {
  areaPyeong: { type: 'number', minimum: 0, maximum: 1000 },
  priceKrw: { type: 'integer', minimum: 0, maximum: MAX_PRICE_KRW },
  ageYears: { type: 'integer', minimum: 0, maximum: 200 },
  households: { type: 'integer', minimum: 0, maximum: 100_000 },
  jeonseRatio: { type: 'number', minimum: 0, maximum: 3 },
  gapKrw: { type: 'integer', minimum: -MAX_PRICE_KRW, maximum: MAX_PRICE_KRW },
  rooms: { type: 'integer', minimum: 0, maximum: 20 },
  schoolM: { type: 'integer', minimum: 0, maximum: 100_000 },
};

export const REVERSED = bilingual(
  'The maximum is under the minimum',
  '최댓값이 최솟값보다 작아요',
);
const NOT_A_RANGE = bilingual(
  'Give a range as min, max or both',
  '최솟값이나 최댓값을 입력해 주세요',
);
const UNKNOWN_CRITERION = bilingual(
  `The criteria are ${Object.keys(CRITERIA).join(', ')}`,
  '지원하지 않는 조건이에요',
);
const NOT_A_REGION = bilingual(
  'Give a 10-digit region code',
  '목록에서 지역을 선택해 주세요',
);
const LIMITS_WITH_UNITS = {
  priceKrw: bilingual('Enter ₩0 to ₩100B', '0~1,000억 원 사이로 입력해 주세요'),
  gapKrw: bilingual(
    'Enter -₩100B to ₩100B',
    '-1,000억~1,000억 원 사이로 입력해 주세요',
  ),
  areaPyeong: bilingual(
    'Enter 0 to 1000 pyeong',
    '0~1000평 사이로 입력해 주세요',
  ),
  jeonseRatio: bilingual(
    'Enter 0% to 300% (a ratio of 0 to 3)',
    '0~300% 사이로 입력해 주세요',
  ),
};

// The smallest area types that commonly have 2, 3 and 4 rooms.
const ROOM_STEPS_M2 = [33, 57, 105];

export const estimatedRooms = areaType =>
  ROOM_STEPS_M2.reduce((rooms, step) => rooms + Number(areaType >= step), 1);

const isReversed = ({ min, max }) => (min ?? -Infinity) > (max ?? Infinity);

const endField = name => {
  const { type, minimum, maximum } = CRITERIA[name];
  const field =
    type === 'integer' ? wholeField(minimum, maximum) : numberField();
  const message = LIMITS_WITH_UNITS[name];
  return (
    message ? field.min(minimum, message).max(maximum, message) : field
  ).nullable();
};

// A misspelt key would otherwise be dropped, and the filter would match more
// than its author meant.
const onlyThese = (shape, message) =>
  object(shape)
    .typeError(message)
    .default(undefined)
    .test('known', message, (value, { originalValue }) =>
      Object.keys(originalValue ?? {}).every(key => key in shape),
    );

const rangeField = name =>
  onlyThese(
    {
      min: endField(name),
      max: endField(name).test(
        'ordered',
        REVERSED,
        (max, { parent }) => !isReversed(parent),
      ),
    },
    NOT_A_RANGE,
  ).nullable();

const criteriaField = onlyThese(
  Object.fromEntries(
    Object.keys(CRITERIA).map(name => [name, rangeField(name)]),
  ),
  UNKNOWN_CRITERION,
);

export const savedFilterForm = object({
  name: textField(MAX_FILTER_NAME).required(REQUIRED),
  criteria: criteriaField.required(REQUIRED),
  dongCode: textField(10)
    .matches(/^\d{10}$/, NOT_A_REGION)
    .nullable(),
  type: choiceField(PROPERTY_TYPES).nullable(),
});

// What is left out stays as it was.
export const filterChangeForm = savedFilterForm.shape({
  name: textField(MAX_FILTER_NAME).min(1, REQUIRED),
  criteria: criteriaField,
});

// Drops open ends, and criteria with both ends open.
export const setCriteria = criteria =>
  Object.fromEntries(
    Object.keys(CRITERIA).flatMap(name => {
      const ends = ['min', 'max']
        .map(end => [end, criteria[name]?.[end]])
        .filter(([, value]) => Number.isFinite(value));
      return ends.length ? [[name, Object.fromEntries(ends)]] : [];
    }),
  );

// In a query string, the two ends of `priceKrw` are minPriceKrw and maxPriceKrw.
export const queryNameOf = (name, end) =>
  end + name[0].toUpperCase() + name.slice(1);
