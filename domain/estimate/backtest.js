// Walks forward a month at a time, and scores the 12-month average and today's
// price on the same sales. A complex is {type, regionName, completionYear,
// sales}, with its uncancelled sales.
import { addDays, addMonths } from '../dates.js';
import {
  BARGAIN_PCT,
  comparablePeriod,
  comparableSales,
  MIN_COMPARABLES,
  tallyOf,
  wholePctUnder,
} from '../discount.js';
import { groupBy } from '../groupBy.js';
import { addEvidence, noEvidence } from './evidence.js';
import { fitProvince, marketOf, provincesOf } from './market.js';
import { meanOf, medianOf } from './statistics.js';
import { pricerFor } from './todaysPrice.js';

const salesIn = ({ sales }, { from, to }) =>
  sales.filter(({ dealDate }) => dealDate >= from && dealDate <= to);

// Each ordinary sale of the month that starts on `cutOff`, with the tally of its
// comparables and its estimate. It is priced for its contract day, as a server
// last loaded at the cut-off would price it.
export const predictMonth = (complexes, cutOff) => {
  const known = { ...comparablePeriod(cutOff), to: addDays(cutOff, -1) };
  const month = { from: cutOff, to: addDays(addMonths(cutOff, 1), -1) };

  const asKnown = complex => ({ ...complex, sales: salesIn(complex, known) });
  const evidenceOf = district => {
    const evidence = noEvidence(cutOff);
    for (const complex of district.complexes) {
      addEvidence(evidence, asKnown(complex));
    }
    return evidence;
  };
  const predict = (complex, model) => {
    const history = asKnown(complex);
    const priceOf = pricerFor(model, history, known);
    return salesIn(complex, month)
      .filter(sale => !sale.direct)
      .map(sale => ({
        sale,
        tally: tallyOf(comparableSales(history.sales, sale.areaCm2, known)),
        estimate: priceOf(sale, sale.dealDate),
      }))
      .filter(({ tally }) => tally.count >= MIN_COMPARABLES);
  };

  return provincesOf(groupBy(complexes, marketOf)).flatMap(districts =>
    fitProvince(districts.map(evidenceOf)).flatMap((model, index) =>
      districts[index].complexes.flatMap(complex => predict(complex, model)),
    ),
  );
};

const asPct = share => Math.round(share * 10_000) / 100;

const pctWhere = (items, holds) =>
  items.length ? asPct(meanOf(items, item => Number(holds(item)))) : null;

const accuracyOf = (predictions, referenceOf) => {
  const results = predictions.map(prediction => {
    const { priceKrw } = prediction.sale;
    const reference = referenceOf(prediction);
    return {
      error: Math.abs(reference.sumKrw / reference.count / priceKrw - 1),
      flagged: wholePctUnder(priceKrw, reference) >= BARGAIN_PCT,
    };
  });
  return {
    medianErrorPct: asPct(medianOf(results, ({ error }) => error)),
    flaggedPct: pctWhere(results, ({ flagged }) => flagged),
  };
};

// Where the estimate declines, the average's error and flag count against it.
export const scoreOf = predictions => ({
  sales: predictions.length,
  average: accuracyOf(predictions, ({ tally }) => tally),
  estimate: {
    ...accuracyOf(predictions, ({ estimate, tally }) =>
      estimate ? tallyOf([estimate]) : tally,
    ),
    rangeCoveragePct: pctWhere(
      predictions.filter(({ estimate }) => estimate),
      ({ sale, estimate }) =>
        sale.priceKrw >= estimate.lowKrw && sale.priceKrw <= estimate.highKrw,
    ),
    declinedPct: pctWhere(predictions, ({ estimate }) => !estimate),
  },
});

// `from` and `to` are YYYY-MM. Gives null if no sale can be scored.
export const backtest = (complexes, { from, to }) => {
  const months = new Set(
    complexes.flatMap(({ sales }) =>
      sales.map(sale => sale.dealDate.slice(0, 7)),
    ),
  );
  const predictions = [...months]
    .filter(month => month >= from && month <= to)
    .flatMap(month => predictMonth(complexes, `${month}-01`));
  return predictions.length ? scoreOf(predictions) : null;
};
