// Whether a jeonse deposit is likely to come back, by HUG's standard.
import { MILLION, toMillionths } from './rates/percent.js';

// Faults on the title or the building ledger. Any one rules out a guarantee.
export const DEFECTS = ['titleEncumbered', 'illegalBuilding', 'nonResidential'];

export const SAFE_PCT = 80;

// Amounts are scaled up so that three percentages in a row leave nothing to round.
const SCALE = MILLION * MILLION * MILLION;
const exact = krw => BigInt(krw) * SCALE;
const share = (amount, pct) => (amount * toMillionths(pct)) / MILLION;
const wholeWon = amount => Math.max(0, Number(amount / SCALE));

const riskOf = (exposure, limit) => {
  if (exposure > limit) {
    return 'danger';
  }
  return exposure > share(limit, SAFE_PCT) ? 'caution' : 'safe';
};

const guaranteeOf = (refusals, claimsKnown) => {
  if (refusals.length > 0) {
    return 'refused';
  }
  return claimsKnown ? 'possible' : 'unknown';
};

// A missing `seniorClaimsKrw` is unknown, which is not the same as none.
export const assessJeonse = (facts, table) => {
  const { assessedKrw, depositKrw, seniorClaimsKrw, capitalArea } = facts;
  const homeValue = share(exact(assessedKrw), table.priceFactorPct);
  const limit = share(homeValue, table.coverPct);
  const claims = exact(seniorClaimsKrw ?? 0);
  const exposure = exact(depositKrw) + claims;
  const ceilingKrw = capitalArea
    ? table.capitalCeilingKrw
    : table.otherCeilingKrw;

  const defects = DEFECTS.filter(defect => facts[defect]);
  const claimsTooHigh = claims > share(limit, table.seniorClaimsPct);
  const refusals = [
    ...defects,
    exposure > limit && 'overLimit',
    claimsTooHigh && 'claimsTooHigh',
    depositKrw > ceilingKrw && 'overCeiling',
  ].filter(Boolean);

  // No smaller deposit cures a defect or the claims.
  const largestDeposit = room =>
    defects.length > 0 || claimsTooHigh
      ? 0
      : Math.min(wholeWon(room - claims), ceilingKrw);

  return {
    homeValueKrw: wholeWon(homeValue),
    limitKrw: wholeWon(limit),
    ceilingKrw,
    ratio: Number((exposure * SCALE) / limit) / Number(SCALE),
    risk: defects.length > 0 ? 'danger' : riskOf(exposure, limit),
    guarantee: guaranteeOf(refusals, typeof seniorClaimsKrw === 'number'),
    refusals,
    maxSafeDepositKrw: largestDeposit(share(limit, SAFE_PCT)),
    maxGuaranteedDepositKrw: largestDeposit(limit),
  };
};

// The same check once HUG makes its announced cut; null if none is pending.
export const assessAfterCut = (facts, table) => {
  const coverPct = table.plannedCoverPct;
  if (coverPct === null || coverPct >= table.coverPct) {
    return null;
  }
  const { limitKrw, ratio, risk, guarantee } = assessJeonse(facts, {
    ...table,
    coverPct,
  });
  return { coverPct, limitKrw, ratio, risk, guarantee };
};

// Two decimals. A ratio just past a mark never reads as the mark itself.
export const ratioText = ratio => {
  const passed = [1, SAFE_PCT / 100].find(mark => ratio > mark);
  return (passed ? Math.max(ratio, passed + 0.01) : ratio).toFixed(2);
};
