import { areaTypeOf } from '../area.js';
import { groupsOf } from './statistics.js';
import { floorTerm, monthOf } from './terms.js';

// Direct deals are often between relatives, at a price that no stranger gets.
const DIRECT_TRUST = 0.15;
// This many sales in one complex on one day are taken for a single block deal.
const BULK_SALES = 5;
const BULK_TRUST = 0.5;

// Within a complex, 1% more area costs about 0.5% more.
export const AREA_ELASTICITY = 0.5;

// The order is total, so that results never depend on the order of loading.
const oldestFirst = (a, b) =>
  a.month - b.month ||
  a.areaCm2 - b.areaCm2 ||
  a.floor - b.floor ||
  a.priceKrw - b.priceKrw;

export const isOrdinary = observation => observation.trust === 1;

export const byAreaType = observations =>
  groupsOf(observations, sale => areaTypeOf(sale.areaCm2));

// One complex's sales as the model sees them, oldest first.
export const observe = (sales, modelDate) =>
  groupsOf(sales, sale => sale.dealDate)
    .flatMap(sameDay => {
      const month = monthOf(sameDay[0].dealDate, modelDate);
      const share =
        sameDay.length >= BULK_SALES ? BULK_TRUST / sameDay.length : 1;
      return sameDay.map(sale => ({
        kind: sale.kind,
        dealDate: sale.dealDate,
        areaCm2: sale.areaCm2,
        floor: sale.floor,
        priceKrw: sale.priceKrw,
        month,
        floorTerm: floorTerm(sale.floor),
        logPrice: Math.log(sale.priceKrw),
        logArea: Math.log(sale.areaCm2),
        trust: share * (sale.direct ? DIRECT_TRUST : 1),
      }));
    })
    .sort(oldestFirst);
