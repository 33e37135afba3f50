import { koreanDate, startOfKoreanDay } from '../domain/dates.js';

// With a fixed date the time of day still runs, so records keep their order.
export const createClock = fixedDate => ({
  today: () => fixedDate ?? koreanDate(Date.now()),
  now() {
    const instant = Date.now();
    const sinceMidnight =
      instant - Date.parse(startOfKoreanDay(koreanDate(instant)));
    return new Date(
      fixedDate
        ? Date.parse(startOfKoreanDay(fixedDate)) + sinceMidnight
        : instant,
    ).toISOString();
  },
  inMinutes(minutes) {
    return new Date(Date.parse(this.now()) + minutes * 60_000).toISOString();
  },
});
