// Dates are YYYY-MM-DD strings, which sort and compare as text.

const DAY_MS = 86_400_000;
const KOREA_OFFSET_MS = 9 * 3_600_000;

const dateAt = ms => new Date(ms).toISOString().slice(0, 10);

export const koreanDate = instant =>
  dateAt(new Date(instant).getTime() + KOREA_OFFSET_MS);

export const startOfKoreanDay = date =>
  new Date(Date.parse(date) - KOREA_OFFSET_MS).toISOString();

export const addDays = (date, days) => dateAt(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

// A day that the target month lacks becomes that month's last.
export const addMonths = (date, months) => {
  const [year, month, day] = date.split('-').map(Number);
  const sameDay = Date.UTC(year, month - 1 + months, day);
  const lastDay = Date.UTC(year, month + months, 0);
  return dateAt(Math.min(sameDay, lastDay));
};

export const isDate = text =>
  /^\d{4}-\d{2}-\d{2}$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dateAt(Date.parse(text)) === text;
