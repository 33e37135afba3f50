import { complexCounts } from './queries.js';
import { READERS } from './readers.js';

// Reads every deal, so it is for the end of a load and not for a route.
export const storeTotals = async db => {
  const countWhere = (column, value) =>
    db.fn.countAll().filterWhere(column, '=', value);
  const totals = {
    ...(await db
      .selectFrom('deals')
      .select([
        countWhere('kind', 'sale').as('sales'),
        countWhere('cancelled', 1).as('cancelledSales'),
        countWhere('kind', 'jeonse').as('jeonse'),
      ])
      .executeTakeFirst()),
    assessedUnits: 0,
    ...(await complexCounts(db)),
  };
  for (const reader of READERS) {
    Object.assign(totals, await reader.totals?.(db));
  }
  return totals;
};
