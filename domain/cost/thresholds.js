// Edges just under the price, where a little bargaining changes a rule.
import { percentOf } from '../rates/percent.js';
import { brokerageCeiling, brokerageLines, filingLines } from './fees.js';
import { loanLimitOf } from './loan.js';
import { taxLines } from './taxes.js';

const NEARBY_PCT = 5;

const edgesOf = bands => bands.slice(1).map(({ fromKrw }) => fromKrw);

// `worth` is what the rule gives the buyer at a price; a charge is negative.
const thresholdKinds = rates => {
  const { brokerage, taxRelief, stampDuty, loanLimit } = rates.tables;
  return [
    {
      code: 'brokerage',
      edges: edgesOf(brokerage.bands),
      exclusive: true,
      worth: at => -brokerageLines(at, rates).brokerageFee.krw,
      details: at => ({ ratePct: brokerageCeiling(at, rates).ratePct }),
    },
    {
      code: 'relief',
      edges: [
        taxRelief.firstHome.maxPriceKrw,
        taxRelief.childbirth.maxPriceKrw,
        taxRelief.smallFirstHome.maxPriceKrw,
        taxRelief.smallFirstHome.capitalMaxPriceKrw,
      ],
      worth: at => taxLines(at, rates).acquisitionTax.reliefKrw ?? 0,
    },
    {
      code: 'stampDuty',
      edges: [...edgesOf(stampDuty.home), ...edgesOf(stampDuty.officetel)],
      worth: at => -filingLines(at, rates).stampDuty.krw,
    },
    {
      code: 'loanCap',
      edges: edgesOf(loanLimit.caps),
      worth: at => loanLimitOf(at, rates)?.krw ?? 0,
    },
  ];
};

export const nearbyThresholds = (purchase, rates) => {
  const { priceKrw } = purchase;
  const lowestKrw = priceKrw - percentOf(priceKrw, NEARBY_PCT);
  return thresholdKinds(rates).flatMap(
    ({ code, edges, exclusive, worth, details }) =>
      [...new Set(edges)].flatMap(edgeKrw => {
        const insideKrw = exclusive ? edgeKrw - 1 : edgeKrw;
        if (insideKrw >= priceKrw || edgeKrw < lowestKrw) {
          return [];
        }
        // One won either side, to measure the rule's step and not the lower price.
        const inside = { ...purchase, priceKrw: insideKrw };
        const gainKrw =
          worth(inside) - worth({ ...purchase, priceKrw: insideKrw + 1 });
        // A single won is rounding, not a step.
        return gainKrw > 1
          ? [{ code, edgeKrw, gainKrw, ...details?.(inside) }]
          : [];
      }),
  );
};
