import { bandUpTo } from '../rates/bands.js';
import { percentOf } from '../rates/percent.js';
import { soldAtDiscount } from './bond.js';

const mortgageBond = (loanKrw, rates) => {
  const { registeredPct, bondFromKrw, bondPct, maxFaceKrw } =
    rates.tables.loanCosts;
  const registeredKrw = percentOf(loanKrw, registeredPct);
  const faceKrw =
    registeredKrw < bondFromKrw
      ? 0
      : Math.min(percentOf(registeredKrw, bondPct), maxFaceKrw);
  return soldAtDiscount(faceKrw, rates, {
    code: 'mortgageFace',
    registeredPct,
    ratePct: bondPct,
    faceKrw,
  });
};

const loanStampDuty = (loanKrw, { loan, borrowerSharePct }) => {
  const { dutyKrw } = bandUpTo(loan, loanKrw);
  return {
    krw: percentOf(dutyKrw, borrowerSharePct),
    estimate: dutyKrw > 0,
    reasons: [
      dutyKrw
        ? { code: 'dutyShared', dutyKrw, ratePct: borrowerSharePct }
        : { code: 'noDuty' },
    ],
  };
};

export const loanLines = ({ loanKrw }, rates) =>
  loanKrw
    ? {
        mortgageBondCost: mortgageBond(loanKrw, rates),
        loanStampDuty: loanStampDuty(loanKrw, rates.tables.stampDuty),
      }
    : {};

// Lenders look at the whole household, so a first-time buyer whose household
// has another home does not get the first-home limit.
const borrowerOf = ({ homesAfter, firstTime, sellingOldHome }) => {
  if (homesAfter === 1) {
    return firstTime ? 'firstHome' : 'onlyHome';
  }
  return homesAfter === 2 && sellingOldHome ? 'onlyHome' : 'extraHome';
};

const zoneOf = ({ regulated, capitalArea }) => {
  if (regulated) {
    return 'regulated';
  }
  return capitalArea === false ? 'elsewhere' : 'capital';
};

// Null for an officetel, which these limits do not cover.
export const loanLimitOf = (purchase, { tables }) => {
  if (purchase.type === 'officetel') {
    return null;
  }
  const borrower = borrowerOf(purchase);
  const zone = zoneOf(purchase);
  const ratePct = tables.loanLimit[borrower][zone];
  const byValueKrw = percentOf(purchase.priceKrw, ratePct);
  const { capKrw } = bandUpTo(tables.loanLimit.caps, purchase.priceKrw);
  const capped = zone !== 'elsewhere' && capKrw < byValueKrw;
  return {
    krw: capped ? capKrw : byValueKrw,
    reasons: [
      { code: 'loanToValue', ratePct, borrower, zone },
      capped && { code: 'loanCapped', capKrw },
      zone === 'capital' && !purchase.capitalArea && { code: 'capitalAssumed' },
    ],
  };
};
