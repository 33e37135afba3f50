// A month's deals reach nearly every locality and change few of its complexes.
// Describing only those few is most of what keeps such a load short.
import { groupBy } from '../../../domain/groupBy.js';

const addressesOf = spellings =>
  spellings.flatMap(({ place, lot, road }) => [
    `${place.localityId} ${lot}`,
    ...(road ? [road] : []),
  ]);

// Takes each complex's spellings while a deal file is being added, and gives
// those complexes whose rows cannot differ from the ones on show.
export const settledComplexes = complexes => {
  const before = groupBy(complexes.flat(), ({ complexId }) => complexId);
  // Which spelling names a complex depends on their last days.
  const isAsBefore = spellings =>
    before.get(spellings[0].complexId).length === spellings.length &&
    spellings.every(
      ({ complexId, lastDay, lastDayBefore }) =>
        complexId === spellings[0].complexId &&
        lastDayBefore &&
        (lastDay === lastDayBefore || spellings.length === 1),
    );
  const sorted = groupBy(complexes, isAsBefore);
  // A newcomer at its address can contest a complex's register entry.
  const contested = new Set(sorted.get(false)?.flatMap(addressesOf));
  return new Set(
    sorted
      .get(true)
      ?.filter(each => !addressesOf(each).some(one => contested.has(one))),
  );
};
