import { isCapitalArea } from '../../domain/cost/regionStatus.js';
import { assessAfterCut, assessJeonse } from '../../domain/jeonse.js';
import { inputsOf } from '../../domain/jeonseForm.js';
import { watchRates } from '../cost/rates.js';
import { assessedPriceOf } from './assessedPrice.js';
import { dealsOnLot } from './buildingDeals.js';

// Gives `check(form)`, the whole result for a validated jeonseCheckForm.
export const createChecker = (app, addresses) => {
  const currentRates = watchRates(app);

  return async form => {
    const lot = await addresses.findLot(form.addressKey);
    const { priceKrw, areaM2, year, ...home } = assessedPriceOf(lot, form);
    const { today, tables, dates } = await currentRates();
    const table = tables.guarantee;
    const facts = {
      ...form,
      assessedKrw: priceKrw,
      capitalArea: isCapitalArea(lot.regionCode),
    };
    const verdict = assessJeonse(facts, table);
    const riskAt = assessedKrw =>
      assessedKrw === priceKrw
        ? verdict.risk
        : assessJeonse({ ...facts, assessedKrw }, table).risk;

    return {
      ...inputsOf(form),
      ...home,
      assessedKrw: priceKrw,
      assessedAreaM2: areaM2,
      assessedYear: year,
      ...verdict,
      levelDependsOnUnit:
        riskAt(home.lowestAssessedKrw) !== riskAt(home.highestAssessedKrw),
      afterCut: assessAfterCut(facts, table),
      standard: { ...table, effectiveFrom: dates.guarantee },
      checkedOn: today,
      ...(await dealsOnLot(app.db, today, lot, form)),
    };
  };
};
