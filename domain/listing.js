import { object } from 'yup';
import { bilingual } from './fieldMessages.js';
import {
  DEAL_TYPES,
  REQUIRED,
  amountField,
  areaField,
  choiceField,
  dateField,
  flagField,
  idField,
  priceField,
  textField,
  wholeField,
} from './fields.js';
import { clearable } from './office.js';

export const LISTING_STATUSES = ['active', 'reserved', 'closed'];

export const MIN_FLOOR = -5;
export const MAX_FLOOR = 130;
export const MAX_ROOMS = 20;

export const DIRECTIONS = [
  'south',
  'southeast',
  'southwest',
  'east',
  'west',
  'northeast',
  'northwest',
  'north',
];

const CHOOSE_COMPLEX = bilingual('Choose a complex', '단지를 선택해 주세요');
export const UNKNOWN_COMPLEX = bilingual(
  'This complex is not known; search for it again',
  '찾을 수 없는 단지예요. 다시 검색해 주세요',
);
export const COMPLEX_IS_FIXED = bilingual(
  'A listing cannot move to another complex; post a new one',
  '단지는 바꿀 수 없어요. 새 매물로 등록해 주세요',
);
const NO_FLOOR_ZERO = bilingual(
  'The ground floor is 1, and the first basement is -1',
  '1층은 1, 지하 1층은 -1로 입력해 주세요',
);
const ABOVE_THE_ROOF = bilingual(
  "Total floors cannot be fewer than the listing's floor",
  '총 층수는 해당 층보다 작을 수 없어요',
);

export const roomsField = () => wholeField(1, MAX_ROOMS);

const DATE_SPELLINGS = /^(\d{4})(?:(\d\d)(\d\d)|\D+(\d\d?)\D+(\d\d?)[.일]?)$/;

// A number pad has no hyphen, and registers print 2004.6.30 or 2004년 6월 30일.
const typedDateField = () =>
  dateField().transform(text => {
    const parts = DATE_SPELLINGS.exec(text?.trim?.())?.slice(1).filter(Boolean);
    return parts?.map(part => part.padStart(2, '0')).join('-') ?? text;
  });

// What 공인중개사법 article 18-2 wants in an ad, besides the required fields.
const adItems = {
  totalFloors: clearable(wholeField(1, MAX_FLOOR)).test(
    'holdsFloor',
    ABOVE_THE_ROOF,
    (total, { parent }) => !(total && total < parent.floor),
  ),
  approvalDate: clearable(typedDateField()),
  direction: clearable(choiceField(DIRECTIONS)),
  bathrooms: clearable(wholeField(0, MAX_ROOMS)),
  moveInDate: clearable(typedDateField()),
  parking: clearable(textField(50)),
  maintenanceFeeKrw: clearable(amountField()),
};

export const LISTING_AD_ITEMS = Object.keys(adItems);

const listingFields = object({
  complexId: idField().required(CHOOSE_COMPLEX),
  areaM2: areaField().required(REQUIRED),
  rooms: roomsField().required(REQUIRED),
  floor: wholeField(MIN_FLOOR, MAX_FLOOR)
    .notOneOf([0], NO_FLOOR_ZERO)
    .required(REQUIRED),
  dealType: choiceField(DEAL_TYPES).required(REQUIRED),
  priceKrw: priceField().required(REQUIRED),
  depositKrw: clearable(amountField()),
  tenantInPlace: clearable(flagField()),
  confirmPrice: flagField(),
  ...adItems,
});

const JEONSE_DEPOSIT_IS_PRICE = bilingual(
  'Only a monthly listing has a separate deposit; a jeonse deposit is its price',
  '보증금은 월세 매물에만 따로 입력해요',
);

export const listingForm = listingFields.shape({
  depositKrw: listingFields.fields.depositKrw.when('dealType', {
    is: 'monthly',
    then: deposit => deposit.required(REQUIRED),
    otherwise: deposit =>
      deposit.test(
        'oneDeposit',
        JEONSE_DEPOSIT_IS_PRICE,
        (krw, { parent }) =>
          parent.dealType !== 'jeonse' || !krw || krw === parent.priceKrw,
      ),
  }),
});

// An edit names only what changes; the result must then pass `listingForm`.
export const listingEditForm = listingFields
  .partial()
  .shape({ status: choiceField(LISTING_STATUSES) });

export const statusMayBecome = (from, to) =>
  LISTING_STATUSES.indexOf(to) >= LISTING_STATUSES.indexOf(from);

export const MANWON = 10_000;
const SMALLEST_LUMP_SUM_KRW = 1_000_000;

// Other listing sites take 만원, so 35000 gets typed for 3억 5,000만 and 80 for a
// rent. Gives a listing's or request's first amount that is too small for won.
export const amountTypedInManwon = values => {
  const asked = values.dealType === 'monthly' ? MANWON : SMALLEST_LUMP_SUM_KRW;
  const smallest = {
    depositKrw: SMALLEST_LUMP_SUM_KRW,
    priceKrw: asked,
    budgetMax: asked,
    maintenanceFeeKrw: MANWON,
  };
  return Object.keys(smallest)
    .filter(name => values[name] > 0 && values[name] < smallest[name])
    .map(name => values[name])[0];
};
