import Papa from 'papaparse';
import { notFound } from '../http/errors.js';
import { pageOf, readCursor } from '../http/paging.js';
import { rejectedRowsOf } from '../loader/queries.js';
import { READERS } from '../loader/readers.js';

const KINDS = READERS.filter(({ refusal }) => !refusal).map(({ kind }) => kind);
// Papa's own pattern misses a cell of several lines.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

export const findLoad = (db, id) =>
  db
    .selectFrom('loads')
    .select(['id', 'file'])
    .where('id', '=', id)
    .where('state', '!=', 'removed')
    .executeTakeFirstOrThrow(() => notFound('Load'));

// Excel reads Korean in UTF-8 only after the byte order mark.
export const rejectedRowsCsv = async (db, { id, file }) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(
    (await rejectedRowsOf(db, id)).map(row => ({ file, ...row })),
    { escapeFormulae: FORMULA },
  );

const lastFailures = db =>
  db
    .selectFrom('loads')
    .select(['id', 'kind', 'file', 'errorCode', 'error', 'finishedAt'])
    .where(
      'id',
      'in',
      db
        .selectFrom('loads')
        .select(db.fn.max('id').as('id'))
        .where('state', '=', 'failed')
        .groupBy('kind'),
    )
    .execute();

// A year's prices come as one file, so a load's first row tells its year.
export const assessedYears = async db => {
  const loads = await db
    .selectFrom('loads')
    .select(({ selectFrom }) =>
      selectFrom('assessedBuildings')
        .select('year')
        .whereRef('loadId', '=', 'loads.id')
        .limit(1)
        .as('year'),
    )
    .where('kind', '=', 'assessedPrices')
    .where('state', '=', 'published')
    .execute();
  return [...new Set(loads.map(({ year }) => year))].filter(Boolean).sort();
};

// Every kind of public file, loaded or not.
export const dataSets = async db => {
  const published = await db
    .selectFrom('loads')
    .select(({ fn, eb, ref }) => [
      'kind',
      fn.sum(eb('rows', '-', ref('rejected'))).as('rows'),
      fn.countAll().as('fileCount'),
      fn.max('finishedAt').as('lastUpdatedAt'),
    ])
    .where('state', '=', 'published')
    .groupBy('kind')
    .execute();
  const failures = await lastFailures(db);
  return KINDS.map(kind => ({
    kind,
    fileCount: 0,
    rows: 0,
    lastUpdatedAt: null,
    ...published.find(set => set.kind === kind),
    lastFailure: failures.find(load => load.kind === kind) ?? null,
  }));
};

export const loggedActions = async (db, { limit, cursor }) => {
  const [before] = readCursor(cursor, ['integer']) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('operatorLog')
    .selectAll()
    .where('id', '<', before)
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const actions = rows.map(row => ({
    ...row,
    details: JSON.parse(row.details),
  }));
  return pageOf(actions, limit, ({ id }) => [id]);
};
