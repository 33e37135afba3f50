import { object } from 'yup';
import { bilingual } from '../fieldMessages.js';
import {
  amountField,
  areaField,
  choiceField,
  flagField,
  priceField,
  PROPERTY_TYPES,
  REQUIRED,
  wholeField,
} from '../fields.js';
import { percentField } from '../rates/tableFields.js';

const LOAN_OVER_PRICE = bilingual(
  'The loan cannot be more than the price',
  '대출금은 매매가보다 클 수 없어요',
);
const RATE_RANGE = bilingual(
  'Enter a percentage from 0 to 3, such as 0.3',
  '0.3처럼 0~3 사이의 요율(%)을 입력해 주세요',
);

const optionalFlag = () => flagField().nullable();

export const purchaseForm = object({
  priceKrw: priceField().required(REQUIRED),
  areaM2: areaField().required(REQUIRED),
  regulated: flagField().required(REQUIRED),
  homesAfter: wholeField(1, 999).required(REQUIRED),
  loanKrw: amountField()
    .nullable()
    .test(
      'withinPrice',
      LOAN_OVER_PRICE,
      (loanKrw, { parent }) =>
        !(parent.priceKrw > 0 && loanKrw > parent.priceKrw),
    ),
  vat: optionalFlag(),
  type: choiceField(PROPERTY_TYPES).nullable(),
  firstTime: optionalFlag(),
  childbirth: optionalFlag(),
  temporaryTwoHomes: optionalFlag(),
  sellingOldHome: optionalFlag(),
  depopulatingArea: optionalFlag(),
  redevelopmentZone: optionalFlag(),
  assessedKrw: priceField().nullable(),
  agreedBrokeragePct: percentField()
    .min(0, RATE_RANGE)
    .max(3, RATE_RANGE)
    .nullable(),
  selfFiling: optionalFlag(),
  // Left out, these two mean "unknown" rather than "no".
  metro: optionalFlag(),
  capitalArea: optionalFlag(),
});
