import { bandUnder } from '../rates/bands.js';
import {
  divideHalfUp,
  MILLION,
  percentOf,
  toMillionths,
} from '../rates/percent.js';

const FACE_UNIT_KRW = 10_000n;

// Buyers sell the bond back at once, and so pay only its discount.
export const soldAtDiscount = (faceKrw, { tables, dates }, ...reasons) => {
  const ratePct = tables.bondDiscount.discountPct;
  return {
    krw: percentOf(faceKrw, ratePct),
    faceKrw,
    estimate: faceKrw > 0,
    reasons: faceKrw
      ? [...reasons, { code: 'bondSold', ratePct, date: dates.bondDiscount }]
      : [{ code: 'noBond' }],
  };
};

export const bondLine = ({ priceKrw, assessedKrw, type, metro }, rates) => {
  const { bands, estimatePct } = rates.tables.bond;
  if (!assessedKrw || type === 'officetel') {
    return {
      krw: percentOf(priceKrw, estimatePct),
      estimate: true,
      reasons: [
        { code: 'ofPrice', ratePct: estimatePct },
        type !== 'officetel' && { code: 'assessedUnknown' },
      ],
    };
  }
  const { metroPct, elsewherePct } = bandUnder(bands, assessedKrw);
  const ratePct = metro === false ? elsewherePct : metroPct;
  const units = divideHalfUp(
    BigInt(assessedKrw) * toMillionths(ratePct),
    MILLION * FACE_UNIT_KRW,
  );
  const faceKrw = Number(units * FACE_UNIT_KRW);
  return soldAtDiscount(
    faceKrw,
    rates,
    { code: 'bondFace', faceKrw, ratePct },
    typeof metro !== 'boolean' && { code: 'metroAssumed' },
  );
};
