import { bond, bondDiscount } from './bond.js';
import { brokerage, registration, stampDuty } from './fees.js';
import { loanCosts, loanLimit } from './loan.js';
import { regulatedAreas } from './regulatedAreas.js';
import { taxRelief } from './relief.js';
import { acquisitionTax, surcharge } from './tax.js';

export const COST_TABLES = {
  acquisitionTax,
  surcharge,
  taxRelief,
  regulatedAreas,
  brokerage,
  bond,
  bondDiscount,
  registration,
  stampDuty,
  loanCosts,
  loanLimit,
};
