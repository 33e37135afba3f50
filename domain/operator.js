import { object } from 'yup';
import { addMonths } from './dates.js';
import { bilingual } from './fieldMessages.js';
import { numberField, REQUIRED } from './fields.js';

// The largest public file, the national assessed prices, is 3.4 GB unzipped.
const MAX_UPLOAD_GB = 8;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_GB * 1024 ** 3;
export const MAX_UPLOAD_FILES = 500;

export const UPLOAD_LIMIT = bilingual(
  `One upload takes up to ${MAX_UPLOAD_FILES} files and ${MAX_UPLOAD_GB} GB`,
  `한 번에 파일 ${MAX_UPLOAD_FILES}개, ${MAX_UPLOAD_GB}GB까지 올릴 수 있어요`,
);

export const SERVER_STOPPED = bilingual(
  'The server stopped before the work was done',
  '작업이 끝나기 전에 서버가 멈췄어요',
);

export const DISK_FULL = bilingual(
  "The server's disk is full. Free some space and try again",
  '서버 디스크가 가득 찼어요. 공간을 확보한 뒤 다시 시도해 주세요',
);

const degreesInKorea = (min, max) => {
  const range = bilingual(
    `In Korea this is ${min} to ${max}`,
    `대한민국은 ${min}~${max} 사이예요`,
  );
  return numberField().min(min, range).max(max, range).required(REQUIRED);
};

export const positionForm = object({
  lat: degreesInKorea(33, 39),
  lng: degreesInKorea(124, 132),
});

// Map sites copy a position as one line, such as "37.58, 126.97". In Korea the
// latitude is the smaller number, so either order is clear.
export const splitPosition = text => {
  const [lat, lng, ...rest] = (text.match(/-?\d+\.\d+/g) ?? []).sort(
    (a, b) => a - b,
  );
  return lng && rest.length === 0 ? { lat, lng } : null;
};

// Sorted months as [first, last], or as [month] where one stands alone.
export const monthSpans = months => {
  const spans = [];
  for (const month of months) {
    const span = spans.at(-1);
    if (span && addMonths(`${span.at(-1)}-01`, 1).startsWith(month)) {
      span[1] = month;
    } else {
      spans.push([month]);
    }
  }
  return spans;
};
