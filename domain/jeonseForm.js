import { object } from 'yup';
import { bilingual } from './fieldMessages.js';
import {
  amountField,
  areaField,
  flagField,
  priceField,
  REQUIRED,
  textField,
} from './fields.js';
import { DEFECTS } from './jeonse.js';

const MAX_KEY_LENGTH = 200;

export const MAX_SAVED_CHECKS = 1000;

export const REGISTER_QUESTIONS = ['seniorClaimsKrw', ...DEFECTS];

export const UNKNOWN_UNIT = bilingual(
  'This address has no such unit of that area. Choose the unit again',
  '이 면적에 해당하는 동·호수가 아니에요. 다시 선택해 주세요',
);

export const jeonseCheckForm = object({
  addressKey: textField(MAX_KEY_LENGTH).required(
    bilingual(
      'Search for the address and choose it from the list',
      '주소를 검색한 뒤 목록에서 선택해 주세요',
    ),
  ),
  areaM2: areaField().required(REQUIRED),
  depositKrw: priceField().required(REQUIRED),
  unitKey: textField(MAX_KEY_LENGTH).nullable(),
  seniorClaimsKrw: amountField().nullable(),
  ...Object.fromEntries(DEFECTS.map(name => [name, flagField().nullable()])),
});

// The inputs within a form or a result, with null for each one unanswered.
export const inputsOf = check =>
  Object.fromEntries(
    Object.keys(jeonseCheckForm.fields).map(name => [
      name,
      check[name] ?? null,
    ]),
  );

export const isSameHome = (one, other) =>
  one.addressKey === other?.addressKey && one.areaM2 === other.areaM2;

// The optional answers of an earlier check that still hold for new inputs.
// Another area may be a corrected slip or another unit, so only bad news stays.
export const answersKept = (earlier, inputs) => {
  if (isSameHome(inputs, earlier)) {
    return inputsOf(earlier);
  }
  return inputs.addressKey === earlier?.addressKey
    ? Object.fromEntries(
        REGISTER_QUESTIONS.map(name => [name, earlier[name] || null]),
      )
    : {};
};
