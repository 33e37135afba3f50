// Rows that share out every amount from 0 upward. The law puts an edge in the
// upper band for some charges (이상, 미만) and in the lower for others (초과, 이하).
import { bilingual } from '../fieldMessages.js';
import { group, list, won, wonOrNone } from './tableFields.js';

const MAX_BANDS = 30;

const NO_BANDS = bilingual(
  'Add at least one band',
  '구간을 하나 이상 추가해 주세요',
);
const GAP_AT_START = bilingual(
  'Gap: the first band must start at 0',
  '빈 구간: 첫 구간은 0원에서 시작해야 해요',
);
const GAP = bilingual(
  'Gap: this band starts above the end of the one before',
  '빈 구간: 앞 구간의 끝보다 높은 금액에서 시작해요',
);
const GAP_AT_END = bilingual(
  'Gap: leave the end of the last band blank',
  '빈 구간: 마지막 구간의 끝은 비워 두세요',
);
const OVERLAP = bilingual(
  'Overlap: this band starts before the one before it ends',
  '구간 겹침: 앞 구간이 끝나기 전에 시작해요',
);
const BACKWARDS = bilingual(
  'A band must end above its start',
  '구간의 끝은 시작보다 커야 해요',
);

const faultOf = (band, index, bands) => {
  const start = index === 0 ? 0 : (bands[index - 1]?.toKrw ?? Infinity);
  const end = band?.toKrw ?? Infinity;
  if (band?.fromKrw > start) {
    return ['fromKrw', index === 0 ? GAP_AT_START : GAP];
  }
  if (band?.fromKrw < start) {
    return ['fromKrw', OVERLAP];
  }
  if (end <= band?.fromKrw) {
    return ['toKrw', BACKWARDS];
  }
  return index === bands.length - 1 && end < Infinity
    ? ['toKrw', GAP_AT_END]
    : null;
};

const coversEveryAmount = (bands, { path, createError }) => {
  const faults = (bands ?? []).map(faultOf);
  const index = faults.findIndex(Boolean);
  if (index < 0) {
    return true;
  }
  const [field, message] = faults[index];
  return createError({ path: `${path}[${index}].${field}`, message });
};

const bandsBetween = (fromLabel, toLabel) => (label, columns) =>
  list(
    'bands',
    group({ fromKrw: won(fromLabel), toKrw: wonOrNone(toLabel), ...columns }),
    MAX_BANDS,
    label,
  )
    .min(1, NO_BANDS)
    .test('cover', coversEveryAmount);

export const bandsUnder = bandsBetween(['From', '이상'], ['Under', '미만']);

export const bandUnder = (bands, amountKrw) =>
  bands.find(({ toKrw }) => toKrw === null || amountKrw < toKrw);

export const bandsUpTo = bandsBetween(['Over', '초과'], ['Up to', '이하']);

export const bandUpTo = (bands, amountKrw) =>
  bands.find(({ toKrw }) => toKrw === null || amountKrw <= toKrw);

// Writes bands from rows of [start, ...one value for each of `columns`].
export const bandRows = (columns, rows) =>
  rows.map(([fromKrw, ...cells], index) => ({
    fromKrw,
    toKrw: rows[index + 1]?.[0] ?? null,
    ...Object.fromEntries(columns.map((name, at) => [name, cells[at]])),
  }));
