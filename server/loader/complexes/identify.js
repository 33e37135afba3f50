// Decides which spellings are one complex. The answer depends only on which
// loads count, never on their order.
//
// Spellings of one type, locality, lot and name are a namesake group. Two groups
// that some file lists side by side are neighbours. Two that no file does are one
// renamed complex if they share a deal, or if each is the other's only likeness.
import { anyOf } from '../anyOf.js';
import { compareDeals } from '../deals/mergeDeals.js';
import { unpackDeals } from '../deals/packedDeals.js';
import { groupBy } from '../../../domain/groupBy.js';
import { isProvisionalLot } from '../places/addresses.js';
import { areAlike, differOnlyByLostLetters, nameKey } from './names.js';

// A lot with more names than this is a placeholder, and says nothing.
const MAX_NAMES_ON_A_LOT = 40;

const pairsIn = groups =>
  [...groups.values()]
    .filter(({ length }) => length > 1 && length <= MAX_NAMES_ON_A_LOT)
    .flatMap(members =>
      members.flatMap((a, index) => members.slice(index + 1).map(b => [a, b])),
    );

// A complex rebuilt on its lot is another complex.
const mayBeOfOneAge = (a, b) =>
  !a.years.length || !b.years.length || a.years.some(y => b.years.includes(y));

// A new estate is filed under a block number until its lot is registered.
const gotItsLot = (a, b) => isProvisionalLot(a.lot) !== isProvisionalLot(b.lot);

// A lot that is numbered anew keeps its road address.
const mayBeOnOneSite = (a, b) =>
  a.lot === b.lot ||
  gotItsLot(a, b) ||
  a.roads.some(road => b.roads.includes(road));

const candidatePairs = groups => [
  ...pairsIn(groupBy(groups, ({ site, lot }) => site + lot)),
  ...pairsIn(groupBy(groups, ({ site, key }) => site + key)).filter(
    ([a, b]) => gotItsLot(a, b) || mayBeOfOneAge(a, b),
  ),
];

// Gives a function from a group in `pairs` to its sightings.
const readSightings = async ({ db, removedId }, pairs, columns) => {
  const ids = [...new Set(pairs.flat())].flatMap(group => group.liveIds);
  const bySpelling = groupBy(
    await db
      .selectFrom('sightings')
      .select(['spellingId', 'loadId', ...columns])
      .where(anyOf(db, 'spellingId', ids))
      .where('loadId', '!=', removedId)
      .execute(),
    ({ spellingId }) => spellingId,
  );
  return group => group.liveIds.flatMap(id => bySpelling.get(id));
};

const neverSideBySide = async (job, pairs) => {
  const sightingsOf = await readSightings(job, pairs, []);
  return pairs.filter(([a, b]) => {
    const loadIds = new Set(sightingsOf(a).map(({ loadId }) => loadId));
    return !sightingsOf(b).some(({ loadId }) => loadIds.has(loadId));
  });
};

const sharingADeal = async (job, pairs) => {
  const sightingsOf = await readSightings(job, pairs, ['deals']);
  return pairs.filter(pair =>
    pair
      .flatMap((group, side) =>
        sightingsOf(group).flatMap(({ deals }) =>
          unpackDeals({ deals, loadId: side }, []),
        ),
      )
      .sort(compareDeals)
      .some(
        (deal, index, all) =>
          index > 0 &&
          deal.loadId !== all[index - 1].loadId &&
          !compareDeals(deal, all[index - 1]),
      ),
  );
};

const unrivalled = pairs => {
  const appearances = groupBy(pairs.flat(), group => group);
  return pairs.filter(pair =>
    pair.every(group => appearances.get(group).length === 1),
  );
};

const namesakeGroups = spellings =>
  Array.from(
    groupBy(
      spellings,
      ({ type, place, lot, name }) =>
        `${type}${place.localityId}\t${lot}\t${nameKey(name)}`,
    ),
    ([identity, members]) => {
      const [site, lot, key] = identity.split('\t');
      const live = members.filter(({ lastDay }) => lastDay);
      return {
        site: `${site} `,
        lot,
        key,
        members,
        liveIds: live.map(({ id }) => id),
        years: live.map(({ builtYear }) => builtYear).filter(Boolean),
        roads: live.map(({ road }) => road).filter(Boolean),
        joinedTo: null,
      };
    },
  );

const rootOf = group => (group.joinedTo ? rootOf(group.joinedTo) : group);

// Takes all spellings of some localities, and gives those of each complex.
// A spelling that no load lists any more has no `lastDay`.
export const identifyComplexes = async (job, spellings) => {
  const groups = namesakeGroups(spellings);
  const pairs = candidatePairs(groups.filter(({ liveIds }) => liveIds.length));
  const apart = await neverSideBySide(job, pairs);
  const joins = [
    ...unrivalled(
      pairs.filter(
        ([a, b]) => a.lot === b.lot && differOnlyByLostLetters(a.key, b.key),
      ),
    ),
    ...(await sharingADeal(job, apart)),
    ...unrivalled(
      pairs.filter(
        ([a, b]) =>
          areAlike(a.key, b.key) && mayBeOfOneAge(a, b) && mayBeOnOneSite(a, b),
      ),
    ).filter(pair => apart.includes(pair)),
  ];
  for (const pair of joins) {
    const [a, b] = pair.map(rootOf);
    b.joinedTo = a === b ? null : a;
  }
  return Array.from(groupBy(groups, rootOf).values(), joined =>
    joined.flatMap(({ members }) => members),
  );
};
