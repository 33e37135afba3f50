// Turns a finder query into ranges over the columns.
import { pyeongToM2, toCm2 } from '../../domain/area.js';
import { CRITERIA, queryNameOf, REVERSED } from '../../domain/finder.js';
import { invalidInput } from '../http/errors.js';
import { readBbox } from '../map/bbox.js';
import { dongNumber, typeNumber } from './columns.js';

const range = (column, min, max = min) => ({ column, min, max });

const pyeongToCm2 = pyeong => toCm2(pyeongToM2(pyeong));

// The other criteria have a column of their own name.
const CONVERSIONS = {
  areaPyeong: (min, max) =>
    range('areaCm2', pyeongToCm2(min), pyeongToCm2(max)),
  ageYears: (min, max, year) => range('completionYear', year - max, year - min),
};

const criterionRanges = (query, year) =>
  Object.keys(CRITERIA).flatMap(name => {
    const min = query[queryNameOf(name, 'min')] ?? -Infinity;
    const max = query[queryNameOf(name, 'max')] ?? Infinity;
    if (min > max) {
      throw invalidInput({ [queryNameOf(name, 'max')]: REVERSED });
    }
    if (min === -Infinity && max === Infinity) {
      return [];
    }
    return CONVERSIONS[name]?.(min, max, year) ?? range(name, min, max);
  });

export const rangesOf = (query, region, today) => {
  const box = query.bbox && readBbox(query.bbox);
  return [
    region?.level === 'dong' && range('dong', dongNumber(region.code)),
    box && range('lat', Math.fround(box.south), Math.fround(box.north)),
    box && range('lng', Math.fround(box.west), Math.fround(box.east)),
    query.type && range('type', typeNumber(query.type)),
    ...criterionRanges(query, Number(today.slice(0, 4))),
  ].filter(Boolean);
};
