import { object } from 'yup';
import { bilingual } from './fieldMessages.js';
import { numberField, REQUIRED } from './fields.js';

// The largest public file, the national assessed prices, is 3.4 GB unzipped.
export const MAX_UPLOAD_GB = 8;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_GB * 1024 ** 3;
export const MAX_UPLOAD_FILES = 500;

export const UPLOAD_LIMIT = bilingual(
  `One upload takes up to ${MAX_UPLOAD_FILES} files and ${MAX_UPLOAD_GB} GB`,
  `한 번에 파일 ${MAX_UPLOAD_FILES}개, ${MAX_UPLOAD_GB}GB까지 올릴 수 있어요`,
);

const NOT_IN_KOREA = bilingual(
  'The position must be in Korea',
  '대한민국 안의 좌표를 입력해 주세요',
);

const degrees = max =>
  numberField().min(0, NOT_IN_KOREA).max(max, NOT_IN_KOREA).required(REQUIRED);

export const positionForm = object({ lat: degrees(90), lng: degrees(180) });
