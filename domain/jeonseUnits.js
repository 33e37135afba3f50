// Which of a building's units a typed area means.

// 0.01 m², and failing that 1 m².
const TOLERANCES_CM2 = [100, 10_000];

// A villa sells seldom, so its deals are looked at over two years.
export const RECENT_MONTHS = 24;

export const matchingArea = (units, areaCm2) =>
  TOLERANCES_CM2.map(tolerance =>
    units.filter(unit => Math.abs(unit.areaCm2 - areaCm2) <= tolerance),
  ).find(matches => matches.length > 0) ?? [];
