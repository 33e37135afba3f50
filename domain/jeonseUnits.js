// Which of a building's units a typed area means.
import { toCm2 } from './area.js';

// 0.01 m², and failing that 1 m².
const SAME_AREA_CM2 = 100;
const TOLERANCES_CM2 = [SAME_AREA_CM2, 10_000];

// A villa sells seldom, so its deals are looked at over two years.
export const RECENT_MONTHS = 24;

export const isSameArea = (oneM2, otherM2) =>
  Math.abs(toCm2(oneM2) - toCm2(otherM2)) <= SAME_AREA_CM2;

export const matchingArea = (units, areaCm2) =>
  TOLERANCES_CM2.map(tolerance =>
    units.filter(unit => Math.abs(unit.areaCm2 - areaCm2) <= tolerance),
  ).find(matches => matches.length > 0) ?? [];
