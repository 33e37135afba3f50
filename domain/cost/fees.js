import { toCm2 } from '../area.js';
import { bandUnder, bandUpTo } from '../rates/bands.js';
import { MILLION, percentOf, toMillionths } from '../rates/percent.js';

export const brokerageCeiling = ({ type, areaM2, priceKrw }, { tables }) => {
  const { bands, officetel } = tables.brokerage;
  if (type !== 'officetel') {
    return bandUnder(bands, priceKrw);
  }
  const small = toCm2(areaM2) <= toCm2(officetel.smallToM2);
  return {
    ratePct: small ? officetel.smallPct : officetel.largePct,
    capKrw: null,
  };
};

const brokerageFee = (purchase, rates) => {
  const ceiling = brokerageCeiling(purchase, rates);
  const askedPct = purchase.agreedBrokeragePct ?? ceiling.ratePct;
  const ratePct = Math.min(askedPct, ceiling.ratePct);
  const uncappedKrw = percentOf(purchase.priceKrw, ratePct);
  const krw = Math.min(uncappedKrw, ceiling.capKrw ?? Infinity);
  return {
    krw,
    reasons: [
      ratePct < ceiling.ratePct
        ? { code: 'agreedRate', ratePct, ceilingPct: ceiling.ratePct }
        : { code: 'ceilingRate', ratePct },
      krw < uncappedKrw && { code: 'feeCapped', capKrw: krw },
      askedPct > ratePct && { code: 'agreedOverCeiling', ratePct: askedPct },
    ],
  };
};

export const brokerageLines = (purchase, rates) => {
  const fee = brokerageFee(purchase, rates);
  const ratePct = rates.tables.brokerage.vatPct;
  return {
    brokerageFee: fee,
    brokerageVat: purchase.vat && {
      krw: percentOf(fee.krw, ratePct),
      reasons: [{ code: 'ofFee', ratePct }],
    },
  };
};

const scrivenerFee = (priceKrw, { bands, extrasKrw, vatPct }) => {
  const { fromKrw, baseKrw, excessPct } = bandUpTo(bands, priceKrw);
  // In millionths of a won, so that the fraction is dropped once, after VAT.
  const base =
    BigInt(baseKrw) * MILLION +
    BigInt(priceKrw - fromKrw) * toMillionths(excessPct);
  const beforeVat = base + BigInt(extrasKrw) * MILLION;
  return {
    krw: Number(
      (beforeVat * (MILLION + toMillionths(vatPct))) / MILLION / MILLION,
    ),
    estimate: true,
    reasons: [
      {
        code: 'scrivenerScale',
        baseKrw: Number(base / MILLION),
        extrasKrw,
        vatPct,
      },
    ],
  };
};

export const filingLines = ({ priceKrw, type, selfFiling }, { tables }) => {
  const duties = tables.stampDuty[type === 'officetel' ? 'officetel' : 'home'];
  const { dutyKrw, fromKrw } = bandUpTo(duties, priceKrw);
  return {
    registration: {
      krw: tables.registration.flatKrw,
      estimate: true,
      reasons: [{ code: 'flatFee' }],
    },
    stampDuty: {
      krw: dutyKrw,
      reasons: [dutyKrw ? { code: 'dutyBand', fromKrw } : { code: 'noDuty' }],
    },
    scrivenerFee: selfFiling
      ? { krw: 0, reasons: [{ code: 'selfFiling' }] }
      : scrivenerFee(priceKrw, tables.registration),
  };
};
