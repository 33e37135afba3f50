// The days that a deal file covers, by province and month, so that coverage and
// the data's date never need a scan of the deals.
import { bulkInsert } from '../../db/bulkInsert.js';
import { dateOfDay } from './packedDeals.js';

export const createMonthTally = () => {
  const provinces = new Map();
  return {
    // Gives a function that notes a deal's day in this region.
    of(regionName) {
      const [province] = regionName.split(' ');
      const months = provinces.get(province) ?? new Map();
      provinces.set(province, months);
      return day => {
        const month = Math.floor(day / 100);
        const span = months.get(month);
        if (span) {
          span[0] = Math.min(span[0], day);
          span[1] = Math.max(span[1], day);
        } else {
          months.set(month, [day, day]);
        }
      };
    },

    store: ({ db, loadId }) =>
      bulkInsert(
        db,
        'loadedMonths',
        ['loadId', 'province', 'firstDate', 'lastDate'],
        [...provinces].flatMap(([province, months]) =>
          [...months.values()].map(span => [
            loadId,
            province,
            ...span.map(dateOfDay),
          ]),
        ),
      ),
  };
};
