import { LRUCache } from 'lru-cache';
import {
  exactKey,
  gramKey,
  numbered,
  numberKey,
  pairKeys,
  VOCABULARY_HASHES,
} from './keys.js';
import {
  fold,
  initialsOf,
  joinWords,
  shortFormsOf,
  spellLetters,
  stemOf,
  wordsOf,
} from './spelling.js';

const NUMBERS = /\d+(?:-\d+)?/g;
const ROAD_AND_NUMBER =
  /(\S+[로길리가]) +(?:지하 ?)?(\d+(?:-\d+)?)(?![\d가-힣])/;
const NAME_AND_NUMBER = /^(.*[^\d.-])(\d+(?:-\d+)?)$/;

const vocabularyKeys = word => VOCABULARY_HASHES.map(hash => hash(word));

const regions = new LRUCache({
  max: 30_000,
  memoMethod: fullName => {
    const written = wordsOf(fold(fullName));
    const dong = written.at(-1) ?? '';
    const words = [...written, ...written.flatMap(shortFormsOf)];
    return {
      dong,
      words: [...words, initialsOf(dong)],
      vocabulary: [...words, ...words.map(stemOf)].flatMap(vocabularyKeys),
    };
  },
});

const oneWord = text => joinWords(wordsOf(fold(text)));

const keysOf = (words, names, exacts, text) => {
  const keys = [];
  for (const word of words) {
    keys.push(gramKey(word, 0, 1), ...pairKeys(word));
  }
  for (const name of names) {
    keys.push(exactKey(name));
    for (let at = 1; at < name.length; at++) {
      keys.push(gramKey(name, at, at + 1));
    }
  }
  for (const exact of exacts) {
    keys.push(exactKey(exact));
  }
  for (const number of text.match(NUMBERS) ?? []) {
    for (let length = 1; length <= number.length; length++) {
      keys.push(numberKey(number, 0, length));
    }
  }
  return keys;
};

// A place's searchable text, with a space on both sides of each word, the keys
// to file it under, and the regions and roads that it adds to the vocabulary.
export const describePlace = place => {
  const words = new Set();
  const exacts = new Set();
  const vocabulary = [];

  const lot = oneWord(place.lot);
  for (const fullName of place.regions) {
    const region = regions.memo(fullName);
    region.words.forEach(word => words.add(word));
    vocabulary.push(...region.vocabulary);
    exacts.add(numbered(region.dong, lot));
  }
  // A block in a new town has a name for a lot.
  if (/[^산\d-]/.test(lot)) {
    words.add(lot);
  }
  for (const address of place.roads.filter(Boolean)) {
    const [, written, number] = ROAD_AND_NUMBER.exec(address) ?? [];
    if (written) {
      const road = oneWord(written);
      words.add(road);
      vocabulary.push(...vocabularyKeys(road));
      exacts.add(numbered(road, number));
    }
  }
  const names = place.names.map(oneWord).filter(Boolean);
  for (const name of names) {
    words.add(name).add(initialsOf(name)).add(spellLetters(name));
    const [, stem, number] = NAME_AND_NUMBER.exec(name) ?? [];
    // A building named after another lot must not pass for that lot.
    if (stem && !/[동리가로길]$/.test(stem)) {
      exacts.add(numbered(stem, number));
    }
  }

  const text = ` ${[...words, ...exacts].join(' ')} `;
  return { text, keys: keysOf(words, names, exacts, text), vocabulary };
};
