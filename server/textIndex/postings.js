// Sorted lists of places, one list a key, in typed arrays that can move
// between threads without a copy.

// The first position from `low` up to `high` whose value is at least `wanted`.
const lowerBound = (values, wanted, low, high) => {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (values[middle] < wanted) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

// The same, quicker where the answer is near `low`.
const gallop = (values, wanted, low, high) => {
  let step = 1;
  while (low + step < high && values[low + step] < wanted) {
    low += step;
    step *= 2;
  }
  return lowerBound(values, wanted, low, Math.min(low + step, high));
};

// `keysByPlace` holds each place's distinct keys. `bareKeys` get empty lists.
export const buildPostings = (keysByPlace, bareKeys) => {
  const lists = new Map();
  const listOf = key =>
    lists.get(key) ?? lists.set(key, { size: 0, next: 0 }).get(key);
  bareKeys.forEach(listOf);
  for (const placeKeys of keysByPlace) {
    placeKeys.forEach(key => listOf(key).size++);
  }

  const keys = Int32Array.from(lists.keys()).sort();
  const starts = new Int32Array(keys.length + 1);
  keys.forEach((key, slot) => {
    const list = lists.get(key);
    list.next = starts[slot];
    starts[slot + 1] = starts[slot] + list.size;
  });

  const places = new Int32Array(starts.at(-1));
  keysByPlace.forEach((placeKeys, place) => {
    for (const key of placeKeys) {
      places[lists.get(key).next++] = place;
    }
  });
  return { keys, starts, places };
};

const rangeOf = ({ keys, starts }, key) => {
  const slot = lowerBound(keys, key, 0, keys.length);
  return keys[slot] === key
    ? { at: starts[slot], end: starts[slot + 1] }
    : null;
};

export const hasKey = (postings, key) => rangeOf(postings, key) !== null;

// Yields, in order, each place that is filed under every one of the keys.
export function* placesUnder(postings, keys) {
  const lists = [...new Set(keys)].map(key => rangeOf(postings, key));
  if (lists.length === 0 || lists.includes(null)) {
    return;
  }
  lists.sort((a, b) => a.end - a.at - (b.end - b.at));
  const { places } = postings;
  let candidate = 0;
  let agreeing = 0;
  for (;;) {
    const list = lists[agreeing];
    list.at = gallop(places, candidate, list.at, list.end);
    if (list.at === list.end) {
      return;
    }
    const found = places[list.at];
    agreeing = found === candidate || agreeing === 0 ? agreeing + 1 : 0;
    candidate = found;
    if (agreeing === lists.length) {
      yield candidate++;
      agreeing = 0;
    }
  }
}
