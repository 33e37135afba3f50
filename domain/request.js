import { object } from 'yup';
import { addDays, koreanDate, startOfKoreanDay } from './dates.js';
import { bilingual } from './fieldMessages.js';
import {
  DEAL_TYPES,
  PROPERTY_TYPES,
  REQUIRED,
  amountField,
  areaField,
  choiceField,
  idField,
  priceField,
  textField,
} from './fields.js';
import { roomsField } from './listing.js';
import { clearable, dongCodesField } from './office.js';

export const MAX_OPEN_REQUESTS = 3;
export const REQUEST_DAYS = 30;
export const MAX_NOTE_LENGTH = 300;

const RANGE_REVERSED = bilingual(
  'The maximum cannot be less than the minimum',
  '최댓값은 최솟값보다 작을 수 없어요',
);
const CHOOSE_LISTING = bilingual('Choose a listing', '매물을 선택해 주세요');

const upperEnd = (field, lowerName) =>
  field
    .required(REQUIRED)
    .test(
      'ordered',
      RANGE_REVERSED,
      (upper, { parent }) => !(upper < parent[lowerName]),
    );

export const requestForm = object({
  dongCodes: dongCodesField().required(REQUIRED),
  type: choiceField(PROPERTY_TYPES).required(REQUIRED),
  dealType: choiceField(DEAL_TYPES).required(REQUIRED),
  budgetMin: amountField(),
  budgetMax: upperEnd(priceField(), 'budgetMin'),
  areaMin: areaField().required(REQUIRED),
  areaMax: upperEnd(areaField(), 'areaMin'),
  rooms: clearable(roomsField()),
  memo: clearable(textField(MAX_NOTE_LENGTH)),
});

// An edit names only what changes; the result must then pass `requestForm`.
export const requestEditForm = requestForm
  .partial()
  .shape({ status: choiceField(['open', 'closed']) });

export const proposalForm = object({
  requestId: idField().required(REQUIRED),
  listingId: idField().required(CHOOSE_LISTING),
  message: clearable(textField(MAX_NOTE_LENGTH)),
});

export const proposalAnswerForm = object({
  status: choiceField(['accepted', 'declined']).required(REQUIRED),
});

export const closingDate = createdAt =>
  addDays(koreanDate(createdAt), REQUEST_DAYS);

// A request made before this instant has reached its closing date.
export const openSince = today =>
  startOfKoreanDay(addDays(today, 1 - REQUEST_DAYS));

export const requestStatusOn = (today, { status, createdAt }) =>
  status === 'open' && createdAt < openSince(today) ? 'closed' : status;
