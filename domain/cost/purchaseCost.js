import { bondLine } from './bond.js';
import { brokerageLines, filingLines } from './fees.js';
import { loanLimitOf, loanLines } from './loan.js';
import { COST_TABLES } from './tables/index.js';
import { taxLines } from './taxes.js';
import { nearbyThresholds } from './thresholds.js';

export const TOTAL_LINES = [
  'acquisitionTax',
  'educationTax',
  'ruralTax',
  'brokerageFee',
  'brokerageVat',
  'bondCost',
  'registration',
];

export const CLOSING_LINES = [
  'stampDuty',
  'scrivenerFee',
  'mortgageBondCost',
  'loanStampDuty',
];

const LINES = [...TOTAL_LINES, ...CLOSING_LINES];

const byName = (names, valueOf) =>
  Object.fromEntries(names.map(name => [name, valueOf(name)]));

export const sumOfLines = (amounts, names) =>
  names.reduce((sum, name) => sum + amounts[name], 0);

// `purchase` has passed `purchaseForm`, and `rates` comes from `ratesOn`. A line
// that does not arise, such as VAT that was not chosen, is 0 with no reasons.
export const purchaseCost = (purchase, rates) => {
  const lines = {
    ...taxLines(purchase, rates),
    ...brokerageLines(purchase, rates),
    bondCost: bondLine(purchase, rates),
    ...filingLines(purchase, rates),
    ...loanLines(purchase, rates),
    maxLoan: loanLimitOf(purchase, rates),
  };
  const amounts = byName(LINES, name => lines[name]?.krw ?? 0);
  const total = sumOfLines(amounts, TOTAL_LINES);
  const closingCosts = sumOfLines(amounts, CLOSING_LINES);
  const loanKrw = purchase.loanKrw ?? 0;
  const maxLoan = lines.maxLoan?.krw ?? null;
  const loanShortfall = Math.max(loanKrw - (maxLoan ?? loanKrw), 0);
  return {
    ...amounts,
    taxRelief: lines.acquisitionTax.reliefKrw ?? 0,
    bondFace: lines.bondCost.faceKrw,
    total,
    closingCosts,
    cashNeeded: purchase.priceKrw - loanKrw + total + closingCosts,
    maxLoan,
    loanShortfall,
    // A smaller loan also has a smaller bond and duty.
    cashAtLoanLimit: loanShortfall
      ? purchaseCost({ ...purchase, loanKrw: maxLoan }, rates).cashNeeded
      : null,
    reasons: byName(
      [...LINES, 'maxLoan'],
      name => lines[name]?.reasons?.filter(Boolean) ?? [],
    ),
    estimates: LINES.filter(name => lines[name]?.estimate),
    thresholds: nearbyThresholds(purchase, rates),
    // The daily discount rate must not make the legal tables look fresh.
    tablesDate: Object.keys(COST_TABLES)
      .filter(name => name !== 'bondDiscount')
      .map(name => rates.dates[name])
      .sort()
      .pop(),
  };
};

// Whether a yes-or-no question is worth asking about this purchase.
export const changesAnswer = (question, purchase, rates) => {
  const [yes, no] = [true, false].map(answer =>
    purchaseCost({ ...purchase, [question]: answer }, rates),
  );
  return yes.cashNeeded !== no.cashNeeded || yes.maxLoan !== no.maxLoan;
};
