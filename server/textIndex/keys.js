// The index files each place under 32-bit keys made from pieces of its text.
// Two pieces can share a key, so a place found by key is then checked by text.
/* eslint-disable no-bitwise */
import { isInitial, isSyllable } from './spelling.js';

const MULTIPLIER = 0x9e3779b1;

const hashWith =
  seed =>
  (text, from = 0, to = text.length) => {
    let hash = seed;
    for (let at = from; at < to; at++) {
      hash = Math.imul(hash ^ text.charCodeAt(at), MULTIPLIER);
      hash ^= hash >>> 15;
    }
    return hash;
  };

// One or two neighbouring characters.
export const gramKey = hashWith(0x1b873593);
// The start of a number.
export const numberKey = hashWith(0x2c1b3c6d);
// A whole name, or a dong or road with its number.
export const exactKey = hashWith(0x297a2d39);
// A region or road that some place has. No place is filed under these, so no
// text can confirm them: it takes both keys to make a chance match negligible.
export const VOCABULARY_HASHES = [hashWith(0x5bd1e995), hashWith(0x68e31da4)];

export const numbered = (word, number) => `${word}#${number}`;

// Stored text has no syllable beside an initial, so such a pair has no key.
export const pairKeys = word => {
  const keys = [];
  for (let at = 1; at < word.length; at++) {
    const left = word.charCodeAt(at - 1);
    const right = word.charCodeAt(at);
    if (
      !(isSyllable(left) && isInitial(right)) &&
      !(isInitial(left) && isSyllable(right))
    ) {
      keys.push(gramKey(word, at - 1, at + 1));
    }
  }
  return keys;
};
