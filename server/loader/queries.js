// What the console, the command and the app ask about loaded data.
import { addMonths } from '../../domain/dates.js';
import { pageOf, readCursor } from '../http/paging.js';
import { provinceKey } from '../regions/regionKey.js';
import { groupBy } from '../../domain/groupBy.js';

// Newest first. `state` is loading, published, failed or removed.
export const listLoads = async (db, { limit = 20, cursor } = {}) => {
  const [before] = readCursor(cursor, ['integer']) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('loads')
    .select(['id', 'file', 'kind', 'type', 'state', 'rows', 'added'])
    .select(['rejected', 'errorCode', 'error', 'startedAt', 'finishedAt'])
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit, ({ id }) => [id]);
};

// A load keeps its first LIMITS.keptRejections.
export const rejectedRowsOf = (db, loadId) =>
  db
    .selectFrom('rejectedRows')
    .select(['line', 'reason', 'text'])
    .where('loadId', '=', loadId)
    .orderBy('id')
    .execute();

const publishedMonths = db =>
  db
    .selectFrom('loadedMonths')
    .innerJoin('loads', 'loads.id', 'loadId')
    .where('state', '=', 'published');

const monthsMissing = spans => {
  const months = new Set(spans.map(({ firstDate }) => firstDate.slice(0, 7)));
  const missing = [];
  for (
    let date = `${spans[0].firstDate.slice(0, 7)}-01`;
    date < spans.at(-1).firstDate;
    date = addMonths(date, 1)
  ) {
    if (!months.has(date.slice(0, 7))) {
      missing.push(date.slice(0, 7));
    }
  }
  return missing;
};

// For each province, property type and kind of deal file: its first and last
// contract date, and the months between them with no row.
export const coverage = async db => {
  const spans = await publishedMonths(db)
    .select(['province', 'type', 'kind', 'firstDate', 'lastDate'])
    .orderBy('firstDate')
    .execute();
  const groups = groupBy(spans, ({ province, type, kind }) =>
    [provinceKey(province), type, kind].join(),
  );
  return [...groups.keys()].sort().map(key => {
    const own = groups.get(key);
    return {
      ...own.at(-1),
      firstDate: own[0].firstDate,
      lastDate: own
        .map(({ lastDate }) => lastDate)
        .sort()
        .at(-1),
      missingMonths: monthsMissing(own),
    };
  });
};

// Those with listings come first, since their listings are missing from the map.
export const unplacedComplexes = async (db, { limit = 20, cursor } = {}) => {
  const after = readCursor(cursor, ['integer', 'integer']);
  const countIn = (table, name, owner) => eb =>
    eb
      .selectFrom(table)
      .select(eb.fn.countAll().as('count'))
      .whereRef('complexId', '=', `${owner}.id`)
      .as(name);
  const unplaced = db
    .selectFrom('complexes')
    .select([
      'id',
      'type',
      'name',
      'dongCode',
      'regionName',
      'lot',
      'roadAddress',
    ])
    .select(countIn('listings', 'listingCount', 'complexes'))
    .where('lat', 'is', null);
  const inOrder = query =>
    query.orderBy('listingCount', 'desc').orderBy('id', 'desc');
  const page = inOrder(db.selectFrom(unplaced.as('unplaced')).selectAll())
    .$if(Boolean(after), query =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(refTuple('listingCount', 'id'), '<', tuple(after[0], after[1])),
      ),
    )
    .limit(limit + 1);
  const rows = await inOrder(db.selectFrom(page.as('page')).selectAll())
    .select(countIn('deals', 'dealCount', 'page'))
    .execute();
  return pageOf(rows, limit, ({ listingCount, id }) => [listingCount, id]);
};

// How many complexes there are, and how many lack a position or a dong code.
export const complexCounts = async db => {
  const { complexes, placed, coded } = await db
    .selectFrom('complexes')
    .select(({ fn }) => [
      fn.countAll().as('complexes'),
      fn.count('lat').as('placed'),
      fn.count('dongCode').as('coded'),
    ])
    .executeTakeFirst();
  return {
    complexes,
    unplacedComplexes: complexes - placed,
    uncodedComplexes: complexes - coded,
  };
};

// A failure stands until a later load of its kind succeeds, or it is removed.
export const dataFreshness = async db => {
  const loads = await db
    .selectFrom('loads')
    .select(['state', 'kind'])
    .select(({ fn }) => [
      fn.max('id').as('id'),
      fn.max('finishedAt').as('finishedAt'),
    ])
    .groupBy(['state', 'kind'])
    .orderBy('finishedAt')
    .execute();
  const { latestDealDate } = await publishedMonths(db)
    .select(db.fn.max('lastDate').as('latestDealDate'))
    .executeTakeFirst();
  const published = loads.filter(({ state }) => state === 'published');
  const isMadeGood = failed =>
    published.some(
      ({ id, kind }) => id > failed.id && kind === (failed.kind ?? kind),
    );
  return {
    latestDealDate,
    lastUpdatedAt: published.at(-1)?.finishedAt ?? null,
    refreshFailed: loads.some(
      load => load.state === 'failed' && !isMadeGood(load),
    ),
  };
};
