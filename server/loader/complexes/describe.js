// A complex's row, from its spellings and what other files say of its addresses.
import { distance } from 'geokdbush';
import { lastWord } from '../../regions/regionKey.js';
import { anyOf } from '../anyOf.js';
import { groupBy } from '../../../domain/groupBy.js';
import { isProvisionalLot } from '../places/addresses.js';
import { areAlike, coreName, nameKey } from './names.js';

// Most trusted first.
const SOURCES = ['register', 'coordinates', 'entrances', 'seoulFacts'];
const WIDEST_SITE_KM = 1;

const compareText = (a, b) => Number(a > b) - Number(a < b);

const flaws = ({ name, lot, place }) =>
  name.includes('?') + isProvisionalLot(lot) + place.isFormer;

const wording = ({ name, lot, road, builtYear, regionName }) =>
  [name, lot, road, builtYear, regionName].join('\t');

// The spellings that count, best first. Ties never fall back on the order of loading.
const ranked = spellings => {
  const live = spellings.filter(({ lastDay }) => lastDay);
  return (live.length ? live : spellings).sort(
    (a, b) =>
      flaws(a) - flaws(b) ||
      b.lastDay - a.lastDay ||
      compareText(wording(a), wording(b)),
  );
};

// Lots come first: neighbours often share a road address.
const addressesOf = spellings => {
  const addresses = new Set();
  for (const { place, regionName, lot } of spellings) {
    addresses.add(`${lastWord(place.regionName)} ${lot}`);
    addresses.add(`${lastWord(regionName)} ${lot}`);
  }
  spellings.forEach(({ road }) => road && addresses.add(road));
  return [...addresses];
};

// 서울 종로구 청운동 lies in 서울 종로구, and in 서울.
const keysAbove = key =>
  Array.from(key.matchAll(/ /g), ({ index }) => key.slice(0, index + 1));

const attachFacts = async ({ db, removedId }, subjects) => {
  const places = new Set(
    subjects.flatMap(({ spellings }) => spellings.map(({ place }) => place)),
  );
  const regionKeys = [...places].flatMap(({ keys }) => keys.flatMap(keysAbove));
  const byAddress = groupBy(
    await db
      .selectFrom('addressFacts')
      .selectAll()
      .where(
        anyOf(
          db,
          'address',
          subjects.flatMap(each => each.addresses),
        ),
      )
      .where(anyOf(db, 'regionKey', regionKeys))
      .where('loadId', '!=', removedId)
      .execute(),
    ({ address }) => address,
  );
  for (const subject of subjects) {
    const { addresses, spellings } = subject;
    const isHere = ({ regionKey }) =>
      spellings.some(({ place }) =>
        place.keys.some(key => key.startsWith(regionKey)),
      );
    subject.facts = addresses
      .flatMap(address => byAddress.get(address)?.filter(isHere) ?? [])
      .sort(
        (a, b) =>
          SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source) ||
          addresses.indexOf(a.address) - addresses.indexOf(b.address) ||
          b.completionYear - a.completionYear ||
          b.households - a.households ||
          a.lat - b.lat ||
          a.lng - b.lng,
      );
    for (const fact of subject.facts) {
      if (fact.type === spellings[0].type && spellings[0].lastDay) {
        fact.claims = (fact.claims ?? 0) + 1;
      }
    }
  }
};

// The register entry of this very complex. An address alone settles it only
// where one entry meets one complex.
const ownEntry = ({ spellings, facts }) => {
  const entries = facts.filter(({ type }) => type === spellings[0].type);
  const isNamed = isSame => entry =>
    entry.names
      .split('\t')
      .some(key => spellings.some(({ name }) => isSame(key, nameKey(name))));
  const isAloneIn = rivals => entry =>
    rivals.every(
      ({ source, names }) => source !== entry.source || names === entry.names,
    );
  const exact = entries.find(isNamed((a, b) => coreName(a) === coreName(b)));
  const alike = exact ? [exact] : entries.filter(isNamed(areAlike));
  return (
    alike.find(isAloneIn(alike)) ??
    entries.filter(({ claims }) => claims === 1).find(isAloneIn(entries))
  );
};

const contradict = (a, b) =>
  a.source === b.source &&
  a.address === b.address &&
  distance(a.lng, a.lat, b.lng, b.lat) > WIDEST_SITE_KM;

// Where one source puts an address in two places, choosing either is a guess.
const positionOf = ({ placed, facts }) => {
  const located = facts.filter(({ lat }) => lat !== null);
  return placed
    ? { lat: placed.placedLat, lng: placed.placedLng }
    : located.find(fact => !located.some(other => contradict(fact, other)));
};

const describe = (subject, distanceToSchool) => {
  const { spellings } = subject;
  const [{ type, name, lot, place }] = spellings;
  const road = spellings.find(each => each.road)?.road;
  const builtYear = spellings.find(each => each.builtYear)?.builtYear;
  const position = positionOf(subject);
  const entry = ownEntry(subject);
  return {
    type,
    name,
    dongCode: place.dongCode,
    regionName: place.regionName,
    lot,
    roadAddress: road ? place.regionName.replace(/\S+$/, () => road) : null,
    lat: position?.lat ?? null,
    lng: position?.lng ?? null,
    households: entry?.households ?? null,
    completionYear: Number(builtYear) || (entry?.completionYear ?? null),
    nearestElementaryM: position ? distanceToSchool(position) : null,
  };
};

// `complexes` holds each complex's spellings. Gives a row for each.
export const describeComplexes = async (job, complexes, distanceToSchool) => {
  const subjects = complexes.map(all => {
    const spellings = ranked(all);
    return {
      spellings,
      placed: all.find(({ placedLat }) => placedLat !== null),
      addresses: addressesOf(spellings),
      facts: null,
    };
  });
  await attachFacts(job, subjects);
  return subjects.map(subject => describe(subject, distanceToSchool));
};
