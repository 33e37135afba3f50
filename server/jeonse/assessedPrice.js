import { toCm2, toM2 } from '../../domain/area.js';
import { UNKNOWN_UNIT } from '../../domain/jeonseForm.js';
import { matchingArea } from '../../domain/jeonseUnits.js';
import {
  unitKeyOf,
  unitsOf,
  withoutRepeats,
} from '../addresses/packedUnits.js';
import { ApiError, invalidInput } from '../http/errors.js';

const inDoorOrder = new Intl.Collator('ko', { numeric: true }).compare;

export const areasOf = lot =>
  [...new Set(lot?.sizes.map(size => size.areaCm2))]
    .sort((a, b) => a - b)
    .map(toM2);

const unitsOfArea = (lot, areaM2) => {
  const sizes = matchingArea(lot?.sizes ?? [], toCm2(areaM2));
  if (sizes.length === 0) {
    throw new ApiError(
      404,
      'no_assessed_price',
      'No assessed price for this address',
      { areas: areasOf(lot) },
    );
  }
  // Only separate rows can repeat a unit.
  return sizes.every(size => size.building === sizes[0].building)
    ? unitsOf(sizes)
    : withoutRepeats(unitsOf(sizes), unitKeyOf);
};

const cheapest = units =>
  units.reduce((low, unit) => (unit.priceKrw < low.priceKrw ? unit : low));

const presentUnit = unit => ({
  unitKey: unitKeyOf(unit),
  buildingName: unit.building.name,
  block: unit.block,
  door: unit.door,
  areaM2: toM2(unit.areaCm2),
  priceKrw: unit.priceKrw,
});

export const listUnits = (lot, areaM2) =>
  withoutRepeats(unitsOfArea(lot, areaM2), unitKeyOf)
    .map(presentUnit)
    .sort((a, b) => inDoorOrder(a.unitKey, b.unitKey));

// Until a unit is named, the lowest price answers: any other could make an
// unsafe deposit look safe.
export const assessedPriceOf = (lot, { areaM2, unitKey }) => {
  const units = unitsOfArea(lot, areaM2);
  const meant = unitKey
    ? units.filter(unit => unitKeyOf(unit) === unitKey)
    : units;
  if (meant.length === 0) {
    throw invalidInput({ unitKey: UNKNOWN_UNIT });
  }
  const unit = cheapest(meant);
  return {
    ...lot.addressOf(unit.building),
    // A lot can hold several buildings, and the tenant may mean any of them.
    ...(meant.some(({ building }) => building.name !== unit.building.name) && {
      buildingName: '',
    }),
    areaM2: toM2(unit.areaCm2),
    priceKrw: unit.priceKrw,
    year: lot.year,
    lowestAssessedKrw: cheapest(units).priceKrw,
    highestAssessedKrw: units.reduce(
      (high, { priceKrw }) => Math.max(high, priceKrw),
      0,
    ),
    unit: unitKey ? presentUnit(unit) : null,
  };
};
