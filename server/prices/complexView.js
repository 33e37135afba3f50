import { toCm2, toM2 } from '../../domain/area.js';
import { addMonths } from '../../domain/dates.js';
import { comparablePeriod } from '../../domain/discount.js';
import {
  areaTypeFigures,
  incompleteFrom,
  monthlyLines,
} from '../../domain/prices.js';
import { readListedRooms, roomsOf } from '../finder/rooms.js';
import { notFound } from '../http/errors.js';
import { pageOf, readCursor } from '../http/paging.js';
import { COMPLEX_FIELDS } from '../db/complexColumns.js';
import { readHistories, selectLiveDeals } from './dealHistory.js';

const CHART_MONTHS = 36;
const MAX_CHART_DEALS = 300;

const findComplex = (db, id) =>
  db
    .selectFrom('complexes')
    .select(COMPLEX_FIELDS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('Complex'));

export const complexView = async ({ db, clock }, id) => {
  const complex = await findComplex(db, id);
  const period = comparablePeriod(clock.today());
  const historyOf = await readHistories(db, [id], period);
  const listed = (await readListedRooms(db, [id])).get(id);
  return {
    ...complex,
    period,
    incompleteFrom: incompleteFrom(clock.today()),
    areaTypes: areaTypeFigures(historyOf(id), period).map(
      ({ areaCm2, ...figures }) => ({
        ...figures,
        areaM2: toM2(areaCm2),
        ...roomsOf(listed, figures.areaType),
      }),
    ),
  };
};

const selectDeals = ({ db, clock }, id, { areaType, kind }) =>
  selectLiveDeals(db, [id], kind && [kind])
    .select(['id', 'complexId', 'kind', 'dealDate', 'areaCm2'])
    .select(['floor', 'priceKrw', 'direct', 'renewal'])
    .where('dealDate', '<=', clock.today())
    .$if(areaType !== undefined, query =>
      query
        .where('areaCm2', '>=', toCm2(areaType))
        .where('areaCm2', '<', toCm2(areaType + 1)),
    );

const presentDeal = ({ areaCm2, direct, renewal, ...deal }) => ({
  ...deal,
  areaM2: toM2(areaCm2),
  direct: Boolean(direct),
  renewal: Boolean(renewal),
});

export const complexDeals = async (store, id, query) => {
  await findComplex(store.db, id);
  const after = readCursor(query.cursor, ['string', 'integer']);
  const rows = await selectDeals(store, id, query)
    .$if(Boolean(after), deals =>
      deals.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('dealDate', 'id'), '<', tuple(after[0], after[1])),
      ),
    )
    .orderBy('dealDate', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1)
    .execute();
  return pageOf(rows.map(presentDeal), query.limit, deal => [
    deal.dealDate,
    deal.id,
  ]);
};

// The lines average every deal. Where there are too many to draw, the dots are
// every nth, counted back from the newest.
export const complexChart = async (store, id, { areaType }) => {
  await findComplex(store.db, id);
  const today = store.clock.today();
  const deals = await selectDeals(store, id, { areaType })
    .where('dealDate', '>=', addMonths(today, -CHART_MONTHS))
    .orderBy('dealDate')
    .orderBy('id')
    .execute();
  const step = Math.ceil(deals.length / MAX_CHART_DEALS);
  const [from] = [comparablePeriod(today).from, deals[0]?.dealDate].sort();
  return {
    from,
    to: today,
    incompleteFrom: incompleteFrom(today),
    dealCount: deals.length,
    deals: deals
      .filter((deal, index) => (deals.length - 1 - index) % step === 0)
      .map(presentDeal),
    lines: monthlyLines(deals),
  };
};
