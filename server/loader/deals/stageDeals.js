// Writes the difference between the deals on show and those that the loads add
// up to, as the next edition.
import { bulkInsert, slicesOf } from '../../db/bulkInsert.js';
import { anyOf } from '../anyOf.js';
import { batchesOf } from '../batchesOf.js';
import { groupBy } from '../../../domain/groupBy.js';
import { endRowsAt, nextEdition } from './editions.js';
import { hasMark, mergeDeals } from './mergeDeals.js';
import {
  BYTES_PER_DEAL,
  dateOfDay,
  MARKS,
  NO_FLOOR,
  unpackDeals,
  WON_PER_PRICE_UNIT,
} from './packedDeals.js';

const COMPLEXES_PER_SURVEY = 5000;
const DEALS_PER_BATCH = 8000;
const COLUMNS = [
  'complexId',
  'kind',
  'dealDate',
  'areaCm2',
  'floor',
  'priceKrw',
  'cancelled',
  'direct',
  'renewal',
];

const dates = new Map();

// The values of COLUMNS, then the edition.
const rowOf = (complexId, kind, deal, edition) => [
  complexId,
  kind,
  dates.get(deal.day) ?? dates.set(deal.day, dateOfDay(deal.day)).get(deal.day),
  deal.areaCm2,
  deal.floor === NO_FLOOR ? null : deal.floor,
  deal.price * WON_PER_PRICE_UNIT,
  Number(hasMark(deal, MARKS.cancelled)),
  Number(hasMark(deal, MARKS.direct)),
  Number(hasMark(deal, MARKS.renewal)),
  edition,
];

const sightingsOf = ({ db }, complexes, period) =>
  db
    .selectFrom('sightings')
    .select('spellingId')
    .where(
      anyOf(
        db,
        'spellingId',
        complexes.flatMap(each => each.spellingIds),
      ),
    )
    .where('kind', '=', period.kind)
    .where('lastDay', '>=', period.firstDay)
    .where('firstDay', '<=', period.lastDay);

const wantedRows = async (job, complexes, period, edition) => {
  const sightings = groupBy(
    await sightingsOf(job, complexes, period)
      .select(['loadId', 'deals'])
      .where('loadId', '!=', job.removedId)
      .execute(),
    ({ spellingId }) => spellingId,
  );
  const rows = [];
  for (const { id, spellingIds } of complexes) {
    const deals = [];
    for (const spellingId of spellingIds) {
      sightings.get(spellingId)?.forEach(each => unpackDeals(each, deals));
    }
    for (const deal of mergeDeals(deals)) {
      if (deal.day >= period.firstDay && deal.day <= period.lastDay) {
        rows.push(rowOf(id, period.kind, deal, edition));
      }
    }
  }
  return rows;
};

const stageBatch = async (job, complexes, period, { edition, changedIds }) => {
  const { db } = job;
  const shown = groupBy(
    await db
      .selectFrom('deals')
      .selectAll()
      .where(
        anyOf(
          db,
          'complexId',
          complexes.map(({ id }) => id),
        ),
      )
      .where('kind', '=', period.kind)
      .where('dealDate', '>=', dateOfDay(period.firstDay))
      .where('dealDate', '<=', dateOfDay(period.lastDay))
      .execute(),
    deal => `${COLUMNS.map(name => deal[name])},${edition}`,
  );
  const wanted = await wantedRows(job, complexes, period, edition);
  const fresh = shown.size
    ? wanted.filter(row => !shown.get(row.join())?.pop())
    : wanted;
  const unwanted = [...shown.values()].flat();

  await bulkInsert(db, 'dealRows', [...COLUMNS, 'since'], fresh);
  await endRowsAt(
    db,
    unwanted.map(({ id }) => id),
    edition,
  );
  fresh.forEach(row => changedIds.add(row[0]));
  unwanted.forEach(({ complexId }) => changedIds.add(complexId));
  return fresh.length - unwanted.length;
};

// Merges the deals of `complexes`, each {id, spellingIds}, within `period`,
// which is {kind, firstDay, lastDay}. Adds those that differ to `changedIds`,
// and gives the number of deals gained.
export const stageDeals = async (job, complexes, period, changedIds) => {
  const change = { edition: await nextEdition(job.db), changedIds };
  let gained = 0;
  for (const slice of slicesOf(complexes, COMPLEXES_PER_SURVEY)) {
    const sizes = await sightingsOf(job, slice, period)
      .select(({ fn }) => fn.sum(fn('length', ['deals'])).as('bytes'))
      .groupBy('spellingId')
      .execute();
    const counts = new Map(
      sizes.map(row => [row.spellingId, row.bytes / BYTES_PER_DEAL]),
    );
    const sizeOf = ({ spellingIds }) =>
      spellingIds.reduce((sum, id) => sum + (counts.get(id) ?? 0), 0);
    for (const batch of batchesOf(slice, sizeOf, DEALS_PER_BATCH)) {
      gained += await stageBatch(job, batch, period, change);
    }
  }
  return gained;
};
