import { addDays } from '../../domain/dates.js';

const JEONSE_SHARE = { apartment: 0.54, officetel: 0.85, villa: 0.72 };
const ASSESSED_SHARE = 0.64;

const floorFactor = floor =>
  [0.93, 0.97, 0.97][floor - 1] ?? (floor >= 10 ? 1.01 : 1);

const worthOf = (complex, areaM2, floor) =>
  complex.wonPerM2 * areaM2 * floorFactor(floor);

// From -8% to +12% a year, so that the sample has falling and rising districts.
const yearlyTrendOf = ({ code }) =>
  ((Number(code.slice(0, 5)) % 11) * 2 - 8) / 100;

export const datesBack = (today, days) =>
  Array.from({ length: days }, (_, daysAgo) => addDays(today, -daysAgo));

// `turnover` is deals of this kind per home per year.
export function* inventDeals(dice, complex, { kind, dates, turnover }) {
  const count = Math.floor(
    ((complex.households + 8) * turnover * dates.length) / 365 +
      dice.fraction(),
  );
  const share =
    kind === 'sale' ? 1 : JEONSE_SHARE[complex.type] * dice.around(1, 0.08);
  const trend = yearlyTrendOf(complex.dong);
  for (let made = 0; made < count; made += 1) {
    const daysAgo = dice.whole(0, dates.length - 1);
    const areaM2 = dice.pick(complex.areas);
    const floor = dice.whole(1, complex.floors);
    const direct = kind === 'sale' && dice.chance(0.05);
    const renewal = kind === 'jeonse' && dice.chance(0.35);
    const market = (1 + trend) ** (-daysAgo / 365);
    const haggling = dice.around(direct || renewal ? 0.92 : 1, 0.022);
    yield {
      date: dates[daysAgo],
      areaM2,
      floor,
      priceKrw: worthOf(complex, areaM2, floor) * share * market * haggling,
      direct,
      renewal,
      cancelled: kind === 'sale' && dice.chance(0.04),
    };
  }
}

export function* inventAssessedUnits(complex) {
  for (let building = 1; building <= complex.buildings; building += 1) {
    for (let floor = 1; floor <= complex.floors; floor += 1) {
      for (let line = 1; line <= complex.lines; line += 1) {
        const areaM2 = complex.areas[line % complex.areas.length];
        const millions = Math.round(
          (worthOf(complex, areaM2, floor) * ASSESSED_SHARE) / 1_000_000,
        );
        yield {
          building,
          unit: floor * 100 + line,
          areaM2,
          priceKrw: millions * 1_000_000,
        };
      }
    }
  }
}
