import { textOf } from './indexBuilder.js';
import { exactKey, numbered, VOCABULARY_HASHES } from './keys.js';
import { parseQuery, takesNumber } from './parseQuery.js';
import { hasKey, placesUnder } from './postings.js';
import { joinWords } from './spelling.js';
import { termMatcher } from './termMatcher.js';

// A vague query is ranked among its first matches only, so that its cost does
// not grow with the data.
const MATCHES_RANKED_PER_RESULT = 3;
const MAX_PLACES_READ = 2000;
// A province, a district, a dong or road, and a number.
const TERMS_IN_FULL_ADDRESS = 4;

// Places that hold every term, and `exact` as a whole word if given, best first.
const matching = (index, terms, limit, exact) => {
  if (exact && !hasKey(index, exactKey(exact))) {
    return [];
  }
  const matchers = terms.map(termMatcher);
  const keys = matchers.flatMap(matcher => matcher.keys);
  const found = [];
  let read = 0;
  for (const place of placesUnder(
    index,
    exact ? [exactKey(exact), ...keys] : keys,
  )) {
    const text = textOf(index, place);
    const scores = matchers.map(matcher => matcher.score(text));
    if (scores.every(Boolean) && (!exact || text.includes(` ${exact} `))) {
      found.push({ place, score: scores.reduce((a, b) => a + b, 0) });
    }
    if (
      found.length === limit * MATCHES_RANKED_PER_RESULT ||
      ++read === MAX_PLACES_READ
    ) {
      break;
    }
  }
  return found.sort((a, b) => b.score - a.score).map(({ place }) => place);
};

// Each number with the word that it may belong to.
const numberedWords = terms =>
  terms.flatMap((term, at) => {
    if (term.kind !== 'number') {
      return [];
    }
    const owners = takesNumber(terms[at - 1])
      ? [terms[at - 1]]
      : terms.filter(other => other.kind !== 'number');
    return owners.map(owner => numbered(owner.text, term.text));
  });

const nameAmong = terms =>
  joinWords(terms.filter(term => term.kind === 'name').map(term => term.text));

const exactMatches = (index, { name, typed, split, address }, limit) => {
  // The last reading drops whatever was pasted after an address, such as a
  // building name that the public file spells another way.
  for (const [terms, words] of [
    [split, numberedWords(split)],
    [[], address.length > 0 ? [] : [name]],
    [typed, address.length > 0 ? [] : [nameAmong(typed)]],
    [address, numberedWords(address)],
  ]) {
    const places = words
      .filter(Boolean)
      .flatMap(word => matching(index, terms, limit, word));
    if (places.length > 0) {
      return places;
    }
  }
  return [];
};

// Gives [{ id, exact, elsewhere }], best first. `elsewhere` marks a place that
// only resembles an address which the query spelled out in full.
export const findPlaces = (index, query, limit) => {
  const parsed = parseQuery(query, word =>
    VOCABULARY_HASHES.every(hash => hasKey(index, hash(word))),
  );
  const { typed, split, address } = parsed;
  const exact = new Set(exactMatches(index, parsed, limit));
  const places = new Set(exact);
  for (const terms of split.length > typed.length ? [typed, split] : [typed]) {
    if (places.size < limit) {
      matching(index, terms, limit).forEach(place => places.add(place));
    }
  }
  return [...places].slice(0, limit).map(place => ({
    id: index.ids[place],
    exact: exact.has(place),
    elsewhere: !exact.has(place) && address.length >= TERMS_IN_FULL_ADDRESS,
  }));
};
