import { array, object, string } from 'yup';
import { bilingual } from './fieldMessages.js';
import { REQUIRED, textField, wholeField } from './fields.js';

export const MAX_DONGS = 10;

const CHOOSE_DONGS = bilingual(
  `Choose 1 to ${MAX_DONGS} dongs`,
  `동을 1~${MAX_DONGS}곳 선택해 주세요`,
);
export const UNKNOWN_DONG = bilingual(
  'Choose dongs from the list',
  '목록에 있는 동을 선택해 주세요',
);
export const FUTURE_YEAR = bilingual(
  'The year cannot be in the future',
  '올해 또는 그 이전 연도를 입력해 주세요',
);
const BAD_PHONE = bilingual(
  'Enter a phone number with its area code, such as 02-123-4567',
  '02-123-4567처럼 지역번호부터 입력해 주세요',
);
const BAD_REGISTRATION = bilingual(
  'Enter the number as it is on the registration certificate',
  '중개사무소 등록증에 적힌 번호를 그대로 입력해 주세요',
);

// Pasted numbers bring full-width digits, typographic dashes and unseen marks.
const tidied = tidy => text =>
  typeof text === 'string'
    ? tidy(
        text
          .normalize('NFKC')
          .replace(/[‐-―−]/g, '-')
          .replace(/[\u200b-\u200f\u202a-\u202e]/g, ''),
      )
    : text;

// An area, mobile or 050x relay prefix, or a nationwide number such as 1588.
const PHONE =
  /^(?:(02|050\d|0[13-578]\d|06[1-4])(\d{3,4})|(1[568]\d\d))(\d{4})$/;

const phoneParts = text =>
  PHONE.exec(text.replace(/[\s().-]/g, '').replace(/^\+820?/, '0'))
    ?.slice(1)
    .filter(Boolean);

const phoneField = () =>
  textField(30)
    .transform(tidied(text => phoneParts(text)?.join('-') ?? text))
    .test('phone', BAD_PHONE, text => text === undefined || !!phoneParts(text));

// Certificates print the number inside 제…호, and its form varies by decade.
export const tidyRegistrationNo = tidied(text =>
  text.replace(/\s/g, '').replace(/^제(?!주|천)|호$/g, ''),
);

export const dongCodesField = () =>
  array(
    string()
      .typeError(UNKNOWN_DONG)
      .required(UNKNOWN_DONG)
      .matches(/^\d{10}$/, UNKNOWN_DONG),
  )
    .typeError(CHOOSE_DONGS)
    .min(1, CHOOSE_DONGS)
    .max(MAX_DONGS, CHOOSE_DONGS);

// In an edit a missing field keeps its value, and a blank one clears it.
export const clearable = field =>
  field
    .nullable()
    .transform((value, typed) => (typed === '' || value === '' ? null : value));

const adItems = {
  address: clearable(textField(200)),
  brokerName: clearable(textField(30)),
};

const rankedFacts = {
  staffCount: clearable(wholeField(1, 999)),
  foundedYear: clearable(wholeField(1950, 2100)),
};

export const officeApplicationForm = object({
  name: textField(60).required(REQUIRED),
  registrationNo: textField(40)
    .transform(tidyRegistrationNo)
    .required(REQUIRED)
    .matches(/^(?=.*\d)[0-9A-Za-z가-힣()-]{4,}$/, {
      message: BAD_REGISTRATION,
      excludeEmptyString: true,
    }),
  dongCodes: dongCodesField().required(CHOOSE_DONGS),
  phone: phoneField().required(BAD_PHONE),
  ...adItems,
  ...rankedFacts,
});

export const officeEditForm = object({
  phone: phoneField(),
  dongCodes: dongCodesField(),
  ...adItems,
});

export const officeCorrectionForm = object({ ...adItems, ...rankedFacts });

export const rejectionForm = object({
  reason: textField(300).required(REQUIRED),
});

export const revocationForm = object({ reason: clearable(textField(300)) });

export const OFFICE_AD_ITEMS = Object.keys(adItems);

export const OPERATOR_CHANGES_THIS = bilingual(
  'Only the operator can change this once it is given',
  '한 번 입력한 뒤에는 운영자만 바꿀 수 있어요',
);
