// Keeps the market models current, one property type and province at a time.
import { createHash } from 'node:crypto';
import { comparablePeriod } from '../../domain/discount.js';
import { addEvidence, noEvidence } from '../../domain/estimate/evidence.js';
import {
  fitProvince,
  marketOf,
  provinceOf,
  provincesOf,
} from '../../domain/estimate/market.js';
import { groupBy } from '../../domain/groupBy.js';
import { slicesOf } from '../db/bulkInsert.js';
import { salesByComplex } from '../figures/computeFigures.js';

const NAMES_PER_READ = 5000;
const COMPLEXES_PER_READ = 500;

// Read a page at a time, and kept as ids: the nation's rows would fill the heap.
const readProvinces = async db => {
  const markets = new Map();
  let rows = [{ id: 0 }];
  while (rows.length) {
    rows = await db
      .selectFrom('complexes')
      .select(['id', 'type', 'regionName'])
      .where('id', '>', rows.at(-1).id)
      .orderBy('id')
      .limit(NAMES_PER_READ)
      .execute();
    for (const [market, members] of groupBy(rows, marketOf)) {
      const ids = members.map(({ id }) => id);
      markets.set(market, markets.get(market)?.concat(ids) ?? ids);
    }
  }
  return provincesOf(markets);
};

const readEvidence = async (db, { complexes }, today) => {
  const evidence = noEvidence(today);
  for (const some of slicesOf(complexes, COMPLEXES_PER_READ)) {
    const sales = await salesByComplex(db, some, comparablePeriod(today));
    const rows = await db
      .selectFrom('complexes')
      .select(['id', 'completionYear'])
      .where('id', 'in', some)
      .orderBy('id')
      .execute();
    for (const { id, completionYear } of rows) {
      addEvidence(evidence, { completionYear, sales: sales.get(id) });
    }
  }
  return evidence;
};

const hashOf = ({ termProducts, ...rest }) =>
  termProducts
    .reduce((hash, row) => hash.update(row), createHash('sha1'))
    .update(JSON.stringify(rest))
    .digest('base64');

const forget = (db, rows) =>
  db
    .deleteFrom('markets')
    .where(
      'market',
      'in',
      rows.map(row => row.market),
    )
    .execute();

const refit = async (db, districts, { evidenceOf, staleVersion }) => {
  const evidence = [];
  for (const district of districts) {
    evidence.push(await evidenceOf(district));
  }
  const rows = fitProvince(evidence).map((model, index) => ({
    market: districts[index].market,
    model: JSON.stringify(model),
    complexCount: districts[index].complexes.length,
    evidenceHash: hashOf(evidence[index]),
    staleVersion,
  }));
  await db.transaction().execute(async trx => {
    await forget(trx, rows);
    await trx.insertInto('markets').values(rows).execute();
  });
};

// Fits a province again if its sales changed, and says whether it did. A complex
// is also stale when only its name, position or rents changed.
const refreshProvince = async (db, districts, job) => {
  const read = new Map();
  const evidenceOf = async district => {
    if (!read.has(district)) {
      read.set(district, await readEvidence(db, district, job.today));
    }
    return read.get(district);
  };
  const isCurrent = async district => {
    const row = job.trusted.get(district.market);
    // The count shows that a complex was deleted, or moved to another district.
    const touched =
      row?.complexCount !== district.complexes.length ||
      district.complexes.some(id => job.stale.has(id));
    return !touched || row?.evidenceHash === hashOf(await evidenceOf(district));
  };

  for (const district of districts) {
    if (!(await isCurrent(district))) {
      await refit(db, districts, {
        evidenceOf,
        staleVersion: job.staleVersion,
      });
      return true;
    }
  }
  return false;
};

// Returns every complex whose model was fitted again, since one district's
// sales move the estimates of its whole province.
export default async ({ db, clock }, complexIds) => {
  const marks = await db
    .selectFrom('staleComplexes')
    .select(({ fn }) => [
      fn.min('version').as('oldest'),
      fn.max('version').as('newest'),
    ])
    .executeTakeFirst();
  const stored = await db
    .selectFrom('markets')
    .select(['market', 'complexCount', 'evidenceHash', 'staleVersion'])
    .execute();
  const provinces = await readProvinces(db);

  const present = new Set(provinces.flat().map(({ market }) => market));
  const emptied = stored.filter(({ market }) => !present.has(market));
  const shrunk = new Set(emptied.map(({ market }) => provinceOf(market)));
  // Marks that outlive the fit made for them mean that its listings were not reached.
  const wasCutShort = row => row.staleVersion >= (marks.oldest ?? Infinity);
  const trusted = stored.filter(
    row =>
      complexIds && !wasCutShort(row) && !shrunk.has(provinceOf(row.market)),
  );
  const job = {
    today: clock.today(),
    stale: new Set(complexIds),
    staleVersion: marks.newest ?? 0,
    trusted: new Map(trusted.map(row => [row.market, row])),
  };

  const refitted = [];
  for (const districts of provinces) {
    if (await refreshProvince(db, districts, job)) {
      refitted.push(...districts);
    }
  }
  if (emptied.length) {
    await forget(db, emptied);
  }
  return refitted.flatMap(({ complexes }) => complexes);
};
