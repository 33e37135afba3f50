import { disassemble } from 'es-hangul';
import { textOf } from './indexBuilder.js';
import { exactKey, numbered, VOCABULARY_HASHES } from './keys.js';
import { parseQuery, readingsOf, takesNumber } from './parseQuery.js';
import { hasKey, placesUnder } from './postings.js';
import { initialsOf, joinWords, spellLetters } from './spelling.js';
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

const exactMatches = (index, parsed, limit) => {
  const { name, typed, split, address, laterRegions } = parsed;
  // The last reading drops whatever was pasted after an address, such as a
  // building name that the public file spells another way.
  for (const [terms, words] of [
    [split, numberedWords(split)],
    [[], address.length > 0 ? [] : [name]],
    [typed, address.length > 0 ? [] : [nameAmong(typed)]],
    [[...address, ...laterRegions], numberedWords(address)],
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

const partialMatches = (index, { typed, split }, limit) => {
  const places = matching(index, typed, limit);
  return places.length < limit && split.length > typed.length
    ? [...places, ...matching(index, split, limit)]
    : places;
};

// The files say 은마, 상계주공5 and 에스케이뷰 where people type 은마아파트 B동,
// 상계주공 5단지 and SK뷰.
const AFTER_A_NAME =
  /(?<=.\S)(?:(?<=\d)(?:차|단지))?(?: ?(?:아파트|apt|빌라))?(?: [가나다라마바a-z]동)? ?$/;

const renamed = (index, reading, parse, limit) => {
  const plainer = spellLetters(reading.replace(AFTER_A_NAME, ''));
  if (plainer === reading) {
    return [];
  }
  const parsed = parse(plainer);
  return [
    ...exactMatches(index, parsed, limit),
    ...partialMatches(index, parsed, limit),
  ];
};

// On the way to 빌리지 a keyboard shows 빌맂, whose keystrokes start the name's.
const whileComposing = (index, reading, parse, limit) => {
  const [word] = /[가-힣]{2,}$/.exec(reading) ?? [];
  if (!word) {
    return [];
  }
  const sofar = reading.slice(0, -1) + initialsOf(word.at(-1));
  const keystrokes = disassemble(word.slice(-2));
  const candidates = new RegExp(`${word.at(-2)}(?=(..?))`, 'g');
  return partialMatches(index, parse(sofar), limit).filter(place =>
    [...textOf(index, place).matchAll(candidates)].some(([first, rest]) =>
      disassemble(first + rest).startsWith(keystrokes),
    ),
  );
};

// The same dong or road and number, whatever was written around them.
const sameNumber = (index, { address }, limit) =>
  numberedWords(address.slice(-2)).flatMap(word =>
    matching(index, [], limit, word),
  );

// Gives [{ id, exact, elsewhere }], best first. `elsewhere` marks a place that
// only resembles an address which the query spelled out in full.
export const findPlaces = (index, query, limit) => {
  const isPlace = word =>
    VOCABULARY_HASHES.every(hash => hasKey(index, hash(word)));
  const parse = reading => parseQuery(reading, isPlace);
  const readings = readingsOf(query);
  const parsed = readings.map(parse);
  const [likeliest] = parsed;
  const elsewhere = likeliest.address.length >= TERMS_IN_FULL_ADDRESS;

  const hits = new Map();
  const add = (places, marks) => {
    for (const place of places.filter(each => !hits.has(each))) {
      hits.set(place, { id: index.ids[place], exact: false, ...marks });
    }
  };
  add(
    parsed.flatMap(each => exactMatches(index, each, limit)),
    { exact: true, elsewhere: false },
  );
  if (hits.size < limit) {
    add(partialMatches(index, likeliest, limit), { elsewhere });
  }
  for (const loosely of [renamed, whileComposing]) {
    if (hits.size === 0) {
      add(loosely(index, readings[0], parse, limit), { elsewhere });
    }
  }
  if (hits.size === 0) {
    add(sameNumber(index, likeliest, limit), { elsewhere: true });
  }
  return [...hits.values()].slice(0, limit);
};
