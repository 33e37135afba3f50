// Stores what a deal file says: each way it spells a complex, and the deals
// under each spelling.
import { bulkInsert } from '../../db/bulkInsert.js';
import { anyOf } from '../anyOf.js';
import { batchesOf } from '../batchesOf.js';
import { detached, remembering } from '../cells.js';
import {
  complexCells,
  dealReader,
  joinComplexCells,
  regionCell,
} from './dealCells.js';
import { createMonthTally } from './loadedMonths.js';
import { DealPacker } from './packedDeals.js';

// These bound the memory of a load. A larger file is stored in several rounds.
const DEALS_PER_ROUND = 2_600_000;
const SPELLINGS_PER_ROUND = 500_000;
const ROOM_FOR_A_BATCH = 100_000;
const SPELLINGS_PER_WRITE = 2000;

const DESCRIPTION = ['regionName', 'lot', 'name', 'road', 'builtYear'];

// The id of each description, storing those that are new.
const spellingIds = async ({ db, type }, regionNames, descriptions) => {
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
  const found = descriptions.map(description => {
    const key = description.join('\t');
    if (!ids.has(key)) {
      ids.set(key, ++lastId);
      fresh.push([lastId, type, ...description]);
    }
    return ids.get(key);
  });
  await bulkInsert(db, 'spellings', ['id', 'type', ...DESCRIPTION], fresh);
  return found;
};

// `regions` maps a region's name to its groups: the cells that describe a
// complex, joined, to that group's number in the packer.
const storeRound = async (job, { regions, packer, idOfGroup }) => {
  const sizeOf = ([, groups]) => groups.size;
  for (const batch of batchesOf(regions, sizeOf, SPELLINGS_PER_WRITE)) {
    const unnumbered = batch.flatMap(([regionName, groups]) =>
      [...groups]
        .filter(([, group]) => !idOfGroup[group])
        .map(([cells, group]) => ({
          group,
          description: [regionName, ...complexCells(cells)],
        })),
    );
    if (unnumbered.length) {
      const ids = await spellingIds(
        job,
        batch.map(([regionName]) => regionName),
        unnumbered.map(({ description }) => description),
      );
      unnumbered.forEach(({ group }, index) => (idOfGroup[group] = ids[index]));
    }
    await bulkInsert(
      job.db,
      'sightings',
      ['loadId', 'kind', 'spellingId', 'firstDay', 'lastDay', 'deals'],
      batch
        .flatMap(([, groups]) => [...groups.values()])
        .filter(group => packer.has(group))
        .map(group => [
          job.loadId,
          job.dealKind,
          idOfGroup[group],
          ...packer.pack(group),
        ]),
    );
  }
  packer.clear();
};

export const storeSightings = async (job, table) => {
  const { at } = table;
  const groupCapacity = SPELLINGS_PER_ROUND + ROOM_FOR_A_BATCH;
  const packer = new DealPacker(
    DEALS_PER_ROUND + ROOM_FOR_A_BATCH,
    groupCapacity,
  );
  const regions = new Map();
  const round = { regions, packer, idOfGroup: new Int32Array(groupCapacity) };
  const months = createMonthTally();
  let groupCount = 0;

  const dealIn = dealReader(table);
  const regionIn = remembering(cell => {
    const name = regionCell(cell);
    regions.set(name, regions.get(name) ?? new Map());
    return { groups: regions.get(name), noteDay: months.of(name) };
  });
  const readRow = row => {
    const { groups, noteDay } = regionIn(row[at.region]);
    const deal = dealIn(row);
    const cells = joinComplexCells(row, at);
    let group = groups.get(cells);
    if (group === undefined) {
      // Rejects the row now, while its line is known.
      complexCells(cells);
      group = groupCount++;
      groups.set(detached(cells), group);
    }
    packer.add(group, deal);
    noteDay(deal.day);
    return group;
  };

  const batches = table.read(readRow);
  try {
    while (!(await batches.next()).done) {
      if (packer.size >= DEALS_PER_ROUND || groupCount >= SPELLINGS_PER_ROUND) {
        await storeRound(job, round);
      }
      if (groupCount >= SPELLINGS_PER_ROUND) {
        regions.forEach(groups => groups.clear());
        round.idOfGroup.fill(0);
        groupCount = 0;
      }
    }
  } finally {
    await batches.return();
  }
  await storeRound(job, round);
  await months.store(job);
};
