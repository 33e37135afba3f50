// Which of a building's units a typed area means.

// 0.01 m², and failing that 1 m².
const TOLERANCES_CM2 = [100, 10_000];

export const AREA_REACH_CM2 = Math.max(...TOLERANCES_CM2);

export const matchingArea = (units, areaCm2) =>
  TOLERANCES_CM2.map(tolerance =>
    units.filter(unit => Math.abs(unit.areaCm2 - areaCm2) <= tolerance),
  ).find(matches => matches.length > 0) ?? [];
