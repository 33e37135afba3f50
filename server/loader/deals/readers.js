// The land ministry's downloads of actual transactions.
import { bulkDelete } from '../../db/bulkInsert.js';
import { publishChange } from '../complexes/publishChange.js';
import { readSurroundings, stageChange } from '../complexes/stageChange.js';
import { notCovered, propertyType } from './propertyType.js';
import { storeSightings } from './sightings.js';

const WHERE_AND_WHEN = {
  region: ['시군구'],
  month: ['계약년월'],
  day: ['계약일'],
};

const NO_CANCELLATIONS =
  'The file has no 해제사유발생일 column, so none of its sales is marked as cancelled';

// Only the places and days that the load covers are worked out again.
const stageWhatLoadCovers = async (job, kind) => {
  const { db, loadId, run = {} } = job;
  const covered = await db
    .selectFrom('sightings')
    .innerJoin('spellings', 'spellings.id', 'spellingId')
    .select(['regionName', 'type'])
    .select(db.fn.min('firstDay').as('firstDay'))
    .select(db.fn.max('lastDay').as('lastDay'))
    .where('loadId', '=', loadId)
    .groupBy(['regionName', 'type'])
    .execute();
  const days = covered.flatMap(row => [row.firstDay, row.lastDay]).sort();
  // Regions and schools load before any deals, so one reading serves a whole run.
  run.surroundings ??= await readSurroundings(job);
  return stageChange(job, {
    surroundings: run.surroundings,
    addsDeals: !job.removedId,
    type: covered[0]?.type,
    regionNames: covered.map(({ regionName }) => regionName),
    period: days.length
      ? { kind, firstDay: days[0], lastDay: days.at(-1) }
      : null,
  });
};

const dealFile = (dealKind, { columns, optionalColumns, ...names }) => ({
  ...names,
  columns: {
    ...WHERE_AND_WHEN,
    lot: ['번지', '지번', '본번'],
    name: ['단지명', '건물명'],
    area: ['전용면적(㎡)', '전용면적', '전용면적(?)'],
    floor: ['층'],
    ...columns,
  },
  optionalColumns: {
    mainNumber: ['본번'],
    subNumber: ['부번'],
    builtYear: ['건축년도'],
    road: ['도로명'],
    ...optionalColumns,
  },
  propertyType,
  async stage(job, table) {
    await storeSightings({ ...job, dealKind }, table);
    const isUnmarked = dealKind === 'sale' && !table.has('cancelledOn');
    return {
      ...(await stageWhatLoadCovers(job, dealKind)),
      warning: isUnmarked ? NO_CANCELLATIONS : undefined,
    };
  },
  remove: job => stageWhatLoadCovers(job, dealKind),
  publish: publishChange,
  async sweep({ db, loadId }) {
    await bulkDelete(db, 'sightings', 'loadId', '=', loadId);
    await bulkDelete(db, 'loadedMonths', 'loadId', '=', loadId);
    await bulkDelete(db, 'spellings', 'complexId', 'is', null);
  },
});

export const salesReader = dealFile('sale', {
  kind: 'sales',
  title: 'a file of sales',
  columns: { price: ['거래금액(만원)', '거래금액'] },
  optionalColumns: { cancelledOn: ['해제사유발생일'], brokerage: ['거래유형'] },
});

export const rentsReader = dealFile('jeonse', {
  kind: 'rents',
  title: 'a file of rents',
  columns: { rentKind: ['전월세구분'], price: ['보증금(만원)', '보증금'] },
  optionalColumns: { contract: ['계약구분'] },
});

export const housesRefusal = {
  kind: 'houses',
  title: 'a file of 단독다가구 deals',
  columns: { ...WHERE_AND_WHEN, roadWidth: ['도로조건'], type: ['주택유형'] },
  refusal: notCovered('단독다가구'),
};
