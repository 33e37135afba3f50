import { placeSearch } from '../textIndex/placeSearch.js';
import { addressKeyOf, readAddressKey } from './addressKey.js';
import { sizesIn } from './packedUnits.js';
import {
  ADDRESSES_TOPIC,
  buildingsAfter,
  buildingsOnLot,
  buildingsWithIds,
} from './queries.js';
import { readLineage } from './regionLineage.js';

const PAGE_ROWS = 250;

const firstOfEach = (items, keyOf) => {
  const seen = new Set();
  return items.filter(item => seen.size < seen.add(keyOf(item)).size);
};

async function* searchablePlaces(db, currentLineage) {
  const lineageOf = await currentLineage();
  let rows = [];
  while ((rows = await buildingsAfter(db, rows.at(-1), PAGE_ROWS)).length) {
    yield firstOfEach(rows, row =>
      [row.regionCode, row.lot, row.name, row.roadAddress].join('\n'),
    ).map(row => ({
      id: row.id,
      regions: [row.regionName, ...lineageOf(row.regionCode).names],
      lot: row.lot,
      roads: [row.roadAddress],
      names: [row.name],
    }));
  }
}

const presentAddress = (building, { codes, names }) => ({
  addressKey: addressKeyOf(codes[0], building.lot),
  address: `${names[0] ?? building.regionName} ${building.lot}`,
  buildingName: building.name,
  roadAddress: building.roadAddress,
});

// The addresses that have an assessed price.
export const openAddressBook = app => {
  const { db, versions } = app;
  const currentLineage = versions.cached(['regions'], () => readLineage(db));
  const findPlaces = placeSearch(app, [ADDRESSES_TOPIC, 'regions'], () =>
    searchablePlaces(db, currentLineage),
  );

  // `similar` holds the neighbours of a fully written address, apart from
  // `items`, so that no caller takes the house next door for the one asked for.
  const search = async (query, limit) => {
    const hits = await findPlaces(query, limit);
    const rows = await buildingsWithIds(
      db,
      hits.map(hit => hit.id),
    );
    const lineageOf = await currentLineage();
    const matches = hits.flatMap(({ id, ...match }) => {
      const row = rows.find(candidate => candidate.id === id);
      return row
        ? { ...presentAddress(row, lineageOf(row.regionCode)), ...match }
        : [];
    });
    const found = { items: [], similar: [], next: null };
    for (const { elsewhere, ...address } of firstOfEach(
      matches,
      match => match.addressKey,
    )) {
      found[elsewhere ? 'similar' : 'items'].push(address);
    }
    return found;
  };

  // The lot as its newest year has it, or null.
  const findLot = async addressKey => {
    const key = readAddressKey(addressKey);
    if (!key) {
      return null;
    }
    const lineage = (await currentLineage())(key.regionCode);
    const rows = await buildingsOnLot(db, lineage.codes, key.lot);
    if (rows.length === 0) {
      return null;
    }
    const year = Math.max(...rows.map(row => row.year));
    return {
      regionCode: lineage.codes[0],
      regionName: lineage.names[0] ?? rows[0].regionName,
      number: key.lot,
      year,
      sizes: sizesIn(rows.filter(row => row.year === year)),
      addressOf: building => presentAddress(building, lineage),
    };
  };

  return { search, findLot };
};
