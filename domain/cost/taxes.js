import { toCm2 } from '../area.js';
import {
  divideHalfUp,
  MILLION,
  toMillionths,
  toPercent,
} from '../rates/percent.js';

const HUNDREDTH_OF_A_PERCENT = 100n;
const NO_RELIEF = { capKrw: 0 };

// Adds [amount, percent] parts exactly, then drops what is under 10 won.
const taxOn = (...parts) => {
  const exact = parts.reduce(
    (sum, [amountKrw, pct]) => sum + BigInt(amountKrw) * toMillionths(pct),
    0n,
  );
  return Number(exact / (10n * MILLION)) * 10;
};

// An unknown region gets the limit that holds everywhere.
const limitIn = (capitalArea, capitalKrw, elsewhereKrw) => {
  if (typeof capitalArea !== 'boolean') {
    return Math.min(capitalKrw, elsewhereKrw);
  }
  return capitalArea ? capitalKrw : elsewhereKrw;
};

const standardRate = (priceKrw, { lowPct, lowToKrw, highPct, highOverKrw }) => {
  if (priceKrw <= lowToKrw) {
    return { code: 'lowRate', ratePct: lowPct, lowToKrw };
  }
  if (priceKrw > highOverKrw) {
    return { code: 'highRate', ratePct: highPct, highOverKrw };
  }
  const hundredths = divideHalfUp(
    toMillionths(lowPct) * BigInt(highOverKrw - priceKrw) +
      toMillionths(highPct) * BigInt(priceKrw - lowToKrw),
    BigInt(highOverKrw - lowToKrw) * HUNDREDTH_OF_A_PERCENT,
  );
  const ratePct = toPercent(hundredths * HUNDREDTH_OF_A_PERCENT);
  return { code: 'slidingRate', ratePct, lowToKrw, highOverKrw };
};

// Why a relief that the buyer claims does not apply, if it does not.
const firstHomeRefusal = ({ priceKrw }, { today, tables }) => {
  const { maxPriceKrw, lastDay } = tables.taxRelief.firstHome;
  if (today > lastDay) {
    return { code: 'firstHomeEnded', lastDay };
  }
  return priceKrw > maxPriceKrw && { code: 'firstHomeTooDear', maxPriceKrw };
};

const childbirthRefusal = ({ priceKrw, homesAfter }, { tables }) => {
  const { maxPriceKrw } = tables.taxRelief.childbirth;
  return (
    (homesAfter > 1 || priceKrw > maxPriceKrw) && {
      code: 'childbirthRefused',
      maxPriceKrw,
    }
  );
};

const isFirstHome = (purchase, rates) =>
  purchase.firstTime && !firstHomeRefusal(purchase, rates);

const isSmallHome = ({ type, areaM2, priceKrw, capitalArea }, small) =>
  type === 'villa' &&
  toCm2(areaM2) <= toCm2(small.maxAreaM2) &&
  priceKrw <= limitIn(capitalArea, small.capitalMaxPriceKrw, small.maxPriceKrw);

// Reliefs do not stack, so the largest is taken.
const bestRelief = (purchase, rates) => {
  const { firstHome, smallFirstHome, childbirth } = rates.tables.taxRelief;
  const first = isFirstHome(purchase, rates);
  return [
    first && { code: 'firstHomeRelief', capKrw: firstHome.capKrw },
    first &&
      isSmallHome(purchase, smallFirstHome) && {
        code: 'smallHomeRelief',
        capKrw: smallFirstHome.capKrw,
      },
    first &&
      purchase.depopulatingArea && {
        code: 'depopulatingRelief',
        capKrw: firstHome.depopulatingCapKrw,
      },
    purchase.childbirth &&
      !childbirthRefusal(purchase, rates) && {
        code: 'childbirthRelief',
        capKrw: childbirth.capKrw,
      },
  ]
    .filter(Boolean)
    .reduce(
      (best, next) => (next.capKrw > best.capKrw ? next : best),
      NO_RELIEF,
    );
};

const surchargeTier = ({ homesAfter, regulated }, surcharge) => {
  if (homesAfter === 1) {
    return 'standard';
  }
  const row = { 2: 'twoHomes', 3: 'threeHomes' }[homesAfter] ?? 'moreHomes';
  return surcharge[row][regulated ? 'regulated' : 'elsewhere'];
};

const surchargeExemption = (purchase, rates) => {
  const { homesAfter, assessedKrw, capitalArea } = purchase;
  const { capitalKrw, elsewhereKrw } = rates.tables.surcharge.exemptAssessed;
  const limitKrw = limitIn(capitalArea, capitalKrw, elsewhereKrw);
  if (isFirstHome(purchase, rates)) {
    return { code: 'exemptFirstHome' };
  }
  if (assessedKrw && assessedKrw <= limitKrw && !purchase.redevelopmentZone) {
    return { code: 'exemptLowAssessed', limitKrw };
  }
  // A sale in time for the lender is also in time for the tax office.
  const sellsInTime = purchase.temporaryTwoHomes || purchase.sellingOldHome;
  return homesAfter === 2 && sellsInTime && { code: 'exemptTemporary' };
};

const shareOfPrice = (priceKrw, ratePct, reason = { code: 'ofPrice' }) => ({
  krw: taxOn([priceKrw, ratePct]),
  reasons: [{ ...reason, ratePct }],
});

const flatTaxes = (priceKrw, { taxPct, educationPct, ruralPct }, reason) => ({
  acquisitionTax: shareOfPrice(priceKrw, taxPct, reason),
  educationTax: shareOfPrice(priceKrw, educationPct),
  ruralTax: shareOfPrice(priceKrw, ruralPct),
});

const standardTaxes = (purchase, rates, exemption) => {
  const { priceKrw } = purchase;
  const { standard } = rates.tables.acquisitionTax;
  const { ruralSharePct } = rates.tables.taxRelief;
  const rate = standardRate(priceKrw, standard);
  const fullKrw = taxOn([priceKrw, rate.ratePct]);
  const relief = bestRelief(purchase, rates);
  const dueKrw = taxOn([Math.max(fullKrw - relief.capKrw, 0), 100]);
  const reliefKrw = fullKrw - dueKrw;
  return {
    acquisitionTax: {
      krw: dueKrw,
      reliefKrw,
      reasons: [
        rate,
        exemption,
        reliefKrw > 0 && { code: relief.code, reliefKrw },
        purchase.firstTime && firstHomeRefusal(purchase, rates),
        purchase.childbirth && childbirthRefusal(purchase, rates),
      ],
    },
    // How a relief carries over to these two has weak support.
    educationTax: {
      krw: taxOn([dueKrw, standard.educationSharePct]),
      estimate: reliefKrw > 0,
      reasons: [{ code: 'ofTax', ratePct: standard.educationSharePct }],
    },
    ruralTax: {
      krw: taxOn([priceKrw, standard.ruralPct], [reliefKrw, ruralSharePct]),
      estimate: reliefKrw > 0,
      reasons: [
        { code: 'ofPrice', ratePct: standard.ruralPct },
        reliefKrw > 0 && { code: 'ofRelief', ratePct: ruralSharePct },
      ],
    },
  };
};

const homeTaxes = (purchase, rates) => {
  const { surcharge } = rates.tables;
  const tier = surchargeTier(purchase, surcharge);
  const exemption = tier !== 'standard' && surchargeExemption(purchase, rates);
  if (tier === 'standard' || exemption) {
    return standardTaxes(purchase, rates, exemption);
  }
  const lines = flatTaxes(purchase.priceKrw, surcharge[tier], {
    code: purchase.regulated ? 'surchargeRegulated' : 'surchargeElsewhere',
    homes: purchase.homesAfter,
  });
  if (purchase.homesAfter === 2) {
    lines.acquisitionTax.reasons.push({ code: 'mayBeTemporary' });
  }
  return lines;
};

export const taxLines = (purchase, rates) => {
  const { officetel, ruralOverM2 } = rates.tables.acquisitionTax;
  if (purchase.type === 'officetel') {
    return flatTaxes(purchase.priceKrw, officetel, { code: 'officetelRate' });
  }
  const lines = homeTaxes(purchase, rates);
  return toCm2(purchase.areaM2) > toCm2(ruralOverM2)
    ? lines
    : {
        ...lines,
        ruralTax: { krw: 0, reasons: [{ code: 'ruralExempt', ruralOverM2 }] },
      };
};
