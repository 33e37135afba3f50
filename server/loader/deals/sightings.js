// Stores what a deal file says: each way it spells a complex, and the deals
// under each spelling.
import { bulkInsert } from '../../db/bulkInsert.js';
import { anyOf } from '../anyOf.js';
import { batchesOf } from '../batchesOf.js';
import { remembering } from '../files/remembering.js';
import {
  COMPLEX_CELLS,
  complexCells,
  dealReader,
  regionCell,
} from './dealCells.js';
import { createMonthTally } from './loadedMonths.js';
import { DealPacker } from './packedDeals.js';

// These bound the memory of a load. A larger file is stored in several rounds.
const DEALS_PER_ROUND = 2_600_000;
const SPELLINGS_PER_ROUND = 400_000;
const ROOM_FOR_A_BATCH = 50_000;
const BYTES_OF_A_SHORT_ROW = 50;
const SPELLINGS_PER_WRITE = 2000;

const DESCRIPTION = ['regionName', 'lot', 'name', 'road', 'builtYear'];

// Gives each group its `spellingId`, storing the spellings that are new.
const numberSpellings = async ({ db, type }, groups) => {
  const regionNames = [...new Set(groups.map(({ region }) => region.name))];
  const stored = await db
    .selectFrom('spellings')
    .select(['id', ...DESCRIPTION])
    .where(anyOf(db, 'regionName', regionNames))
    .where('type', '=', type)
    .execute();
  const ids = new Map(
    stored.map(row => [DESCRIPTION.map(name => row[name]).join('\t'), row.id]),
  );
  let { lastId } = await db
    .selectFrom('spellings')
    .select(db.fn.max('id').as('lastId'))
    .executeTakeFirst();
  const fresh = [];
  for (const group of groups) {
    const key = `${group.region.name}\t${group.description}`;
    if (!ids.has(key)) {
      ids.set(key, ++lastId);
      fresh.push([lastId, type, ...key.split('\t')]);
    }
    group.spellingId = ids.get(key);
    group.description = '';
  }
  await bulkInsert(db, 'spellings', ['id', 'type', ...DESCRIPTION], fresh);
};

// A region has a `name` and `groups`: those of the packer, one for each spelling.
const storeRound = async (job, regions, packer) => {
  const sizeOf = ({ groups }) => groups.length;
  for (const batch of batchesOf(regions, sizeOf, SPELLINGS_PER_WRITE)) {
    const groups = batch.flatMap(region => region.groups);
    await numberSpellings(
      job,
      groups.filter(({ spellingId }) => !spellingId),
    );
    await bulkInsert(
      job.db,
      'sightings',
      ['loadId', 'kind', 'spellingId', 'firstDay', 'lastDay', 'deals'],
      groups
        .filter(({ lastDay }) => lastDay)
        .map(group => [
          job.loadId,
          job.dealKind,
          group.spellingId,
          ...packer.take(group),
        ]),
    );
  }
  packer.clear();
};

// `groupOf(row)` finds the row's group, or adds one to `regions`.
const createGrouping = ({ at }, months, capacity) => {
  const regions = new Map();
  const regionOf = cell => {
    if (!regions.has(cell)) {
      const name = regionCell(cell);
      regions.set(cell, { name, groups: [], noteDay: months.of(name) });
    }
    return regions.get(cell);
  };
  const addGroup = (regionText, ...cells) => {
    const region = regionOf(regionText);
    const group = {
      region,
      description: complexCells(...cells).join('\t'),
      spellingId: 0,
      count: 0,
      latest: 0,
      firstDay: 0,
      lastDay: 0,
    };
    region.groups.push(group);
    grouping.size += 1;
    return group;
  };
  const columns = ['region', ...COMPLEX_CELLS].map(name => at[name]);
  const grouping = {
    regions,
    size: 0,
    groupOf: remembering(columns, addGroup, capacity),
  };
  return grouping;
};

export const storeSightings = async (job, table) => {
  const mostRows = Math.ceil(table.bytes / BYTES_OF_A_SHORT_ROW);
  const mostDeals = Math.min(mostRows, DEALS_PER_ROUND);
  const mostSpellings = Math.min(mostRows, SPELLINGS_PER_ROUND);
  const packer = new DealPacker(mostDeals + ROOM_FOR_A_BATCH);
  const months = createMonthTally();
  const dealIn = dealReader(table);
  let grouping = createGrouping(table, months, mostSpellings);

  const batches = table.read(row => {
    const deal = dealIn(row);
    const group = grouping.groupOf(row);
    packer.add(group, deal);
    group.region.noteDay(deal.day);
  });
  try {
    while (!(await batches.next()).done) {
      const isCrowded = grouping.size >= mostSpellings;
      if (isCrowded || packer.size >= mostDeals) {
        await storeRound(job, grouping.regions.values(), packer);
      }
      if (isCrowded) {
        grouping = createGrouping(table, months, mostSpellings);
      }
    }
  } finally {
    await batches.return();
  }
  await storeRound(job, grouping.regions.values(), packer);
  await months.store(job);
};
