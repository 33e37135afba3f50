import { setImmediate as nextTurn } from 'node:timers/promises';
import { COMPLEX_FIELDS } from '../db/complexColumns.js';
import { placeSearch } from '../textIndex/placeSearch.js';

const PAGE = 300;
// How far down the matches to look for complexes of one type.
const WIDE_SEARCH = 600;

// The files say 은마 where people type 은마아파트.
const TYPE_WORDS = {
  apartment: '아파트',
  officetel: '오피스텔',
  villa: '빌라',
};

const namesOf = ({ name, type }) =>
  name.endsWith(TYPE_WORDS[type]) ? [name] : [name, name + TYPE_WORDS[type]];

async function* readComplexes(db) {
  for (let after = 0; after !== undefined;) {
    const page = await db
      .selectFrom('complexes')
      .select([
        'id',
        'name',
        'type',
        'regionName',
        'lot',
        'roadAddress',
        'households',
      ])
      .where('id', '>', after)
      .orderBy('id')
      .limit(PAGE)
      .execute();
    yield page.map(complex => ({
      id: complex.id,
      regions: [complex.regionName],
      lot: complex.lot,
      roads: [complex.roadAddress],
      names: namesOf(complex),
      rank: complex.households,
    }));
    after = page[PAGE - 1]?.id;
    await nextTurn();
  }
}

// One index for each server, however many routes search it.
const searches = new WeakMap();

export const complexSearch = app => {
  if (!searches.has(app.versions)) {
    searches.set(app.versions, placeSearch(app, ['complexes'], readComplexes));
  }
  const search = searches.get(app.versions);

  const find = async (text, type, limit) => {
    const ids = (await search(text, limit)).map(hit => hit.id);
    if (!ids.length) {
      return [];
    }
    const rows = await app.db
      .selectFrom('complexes')
      .select(COMPLEX_FIELDS)
      .where('id', 'in', ids)
      .$if(Boolean(type), query => query.where('type', '=', type))
      .execute();
    const byId = new Map(rows.map(row => [row.id, row]));
    return ids.flatMap(id => byId.get(id) ?? []);
  };

  return async ({ q, type, limit }) => {
    const found = await find(q, type, limit);
    return type && found.length < limit
      ? (await find(q, type, WIDE_SEARCH)).slice(0, limit)
      : found;
  };
};
