// Works out the complexes and deals that the loads add up to, and stages the
// difference from what is on show. Loading and removing both come down to this,
// which is why the order of loads cannot matter.
import { bulkInsert, slicesOf } from '../../db/bulkInsert.js';
import { COMPLEX_COLUMNS } from '../../db/complexColumns.js';
import { createGazetteer } from '../../regions/gazetteer.js';
import { readRegionTables } from '../../regions/regionTables.js';
import { anyOf } from '../anyOf.js';
import { batchesOf } from '../batchesOf.js';
import { stageDeals } from '../deals/stageDeals.js';
import { groupBy } from '../../../domain/groupBy.js';
import { readSchoolDistances } from '../places/schoolDistance.js';
import { createIdLedger, isListed } from './complexIds.js';
import { describeComplexes } from './describe.js';
import { identifyComplexes } from './identify.js';
import { settledComplexes } from './settled.js';

const SPELLINGS_PER_BATCH = 2000;
const ALL_TIME = ['sale', 'jeonse'].map(kind => ({
  kind,
  firstDay: 1000_01_01,
  lastDay: 9999_12_31,
}));

// What describing a complex needs to know of the regions and the schools.
export const readSurroundings = async (job, regionTables) => ({
  locate: createGazetteer(regionTables ?? (await readRegionTables(job.db))),
  distanceToSchool: await readSchoolDistances(job),
});

// Each locality in scope, as the list of region names under which it is stored.
const localitiesIn = async (db, locate, { type, regionNames }) => {
  const regions = await db
    .selectFrom('spellings')
    .select(['regionName', db.fn.countAll().as('size')])
    .$if(Boolean(type), query => query.where('type', '=', type))
    .groupBy('regionName')
    .orderBy('regionName')
    .execute();
  const wanted = regionNames && new Set(regionNames);
  const localities = groupBy(
    regions.map(({ regionName, size }) => ({
      ...locate(regionName),
      storedName: regionName,
      size,
    })),
    ({ locality }) => locality,
  );
  return [...localities.values()].filter(
    places =>
      !wanted || places.some(({ storedName }) => wanted.has(storedName)),
  );
};

const readSpellings = async ({ db, loadId, removedId }, localities, type) => {
  const lastDayWithout = id =>
    db
      .selectFrom('sightings')
      .select(db.fn.max('lastDay').as('day'))
      .whereRef('spellingId', '=', 'spellings.id')
      .where('loadId', '!=', id);
  const places = new Map(
    localities.flatMap((names, localityId) =>
      names.map(place => [place.storedName, { ...place, localityId }]),
    ),
  );
  const spellings = await db
    .selectFrom('spellings')
    .selectAll()
    .select(lastDayWithout(removedId).as('lastDay'))
    .select(lastDayWithout(loadId).as('lastDayBefore'))
    .where(anyOf(db, 'regionName', [...places.keys()]))
    .$if(Boolean(type), query => query.where('type', '=', type))
    .execute();
  spellings.forEach(each => (each.place = places.get(each.regionName)));
  return spellings.sort((a, b) => a.id - b.id);
};

const readShown = async (db, spellings) => {
  const ids = spellings.map(({ complexId }) => complexId).filter(Boolean);
  const rows = await db
    .selectFrom('complexes')
    .selectAll()
    .where(anyOf(db, 'id', ids))
    .execute();
  return new Map(rows.map(row => [row.id, row]));
};

const stageComplexes = async (job, spellings, change) => {
  const { db } = job;
  const identified = await identifyComplexes(job, spellings);
  const settled = change.addsDeals ? settledComplexes(identified) : new Set();
  const note = (id, members) =>
    change.complexes.push({ id, spellingIds: members.map(each => each.id) });
  settled.forEach(members => note(members[0].complexId, members));
  // When a complex splits, its oldest part that is still listed keeps the id.
  const complexes = identified
    .filter(members => !settled.has(members))
    .sort((a, b) => isListed(b) - isListed(a));
  const shown = await readShown(db, complexes.flat());
  const rows = await describeComplexes(job, complexes, change.distanceToSchool);
  const changedRows = [];
  const movedSpellings = [];
  complexes.forEach((members, index) => {
    const id = change.ids.claim(members, shown);
    for (const spelling of members.filter(each => each.complexId !== id)) {
      movedSpellings.push([spelling.id, id]);
    }
    const [before, after] = [shown.get(id), rows[index]];
    if (!isListed(members)) {
      if (!before) {
        return;
      }
      change.unlistedIds.push(id);
    }
    note(id, members);
    if (!before || COMPLEX_COLUMNS.some(name => before[name] !== after[name])) {
      changedRows.push([id, ...COMPLEX_COLUMNS.map(name => after[name])]);
      change.staleIds.add(id);
    }
  });
  await bulkInsert(
    db,
    'stagedComplexes',
    ['id', ...COMPLEX_COLUMNS],
    changedRows,
  );
  await bulkInsert(db, 'stagedSpellings', ['id', 'complexId'], movedSpellings);
  change.complexesChanged ||= changedRows.length > 0;
};

// `scope` narrows the work, and is empty for everything:
//   type, regionNames  only these complexes
//   period             {kind, firstDay, lastDay} in which their deals may differ
//   addsDeals          whether a new deal file is all that changes
//   surroundings       from readSurroundings, if the caller has them
export const stageChange = async (job, scope = {}) => {
  const { db } = job;
  const { locate, distanceToSchool } =
    scope.surroundings ?? (await readSurroundings(job));
  const change = {
    ids: await createIdLedger(db),
    distanceToSchool,
    addsDeals: scope.addsDeals,
    complexes: [],
    unlistedIds: [],
    staleIds: new Set(),
    complexesChanged: false,
  };
  const sizeOf = places => places.reduce((sum, { size }) => sum + size, 0);
  const localities = await localitiesIn(db, locate, scope);
  for (const batch of batchesOf(localities, sizeOf, SPELLINGS_PER_BATCH)) {
    await stageComplexes(
      job,
      await readSpellings(job, batch, scope.type),
      change,
    );
  }

  const { complexes, staleIds, unlistedIds, complexesChanged } = change;
  const { lastId, reshaped, mergers } = change.ids.close();
  const absorbed = mergers.map(([id]) => ({ id, spellingIds: [] }));
  const wholly = complexes
    .filter(({ id }) => reshaped.has(id))
    .concat(absorbed);
  let gained = 0;
  for (const period of ALL_TIME) {
    gained += await stageDeals(job, wholly, period, staleIds);
  }
  if (scope.period) {
    const partly = complexes.filter(({ id }) => !reshaped.has(id));
    gained += await stageDeals(job, partly, scope.period, staleIds);
  }

  const leavingIds = unlistedIds.concat(absorbed.map(({ id }) => id));
  leavingIds.forEach(id => staleIds.add(id));
  for (const ids of slicesOf([...staleIds])) {
    await bulkInsert(
      db,
      'stagedStaleComplexes',
      ['id'],
      ids.map(id => [id]),
    );
  }
  return {
    added: Math.max(gained, 0),
    lastId,
    mergers,
    leavingIds,
    complexesChanged,
  };
};
