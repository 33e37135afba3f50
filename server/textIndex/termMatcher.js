// For one term of a query: the keys of the places that may hold it, and how
// well a place's text does.
import { gramKey, numberKey, pairKeys } from './keys.js';
import { patternWithInitials } from './spelling.js';

const ABSENT = 0;
const INSIDE = 1;
const AT_START = 2;
const WHOLE = 3;

const inNumber = character =>
  character === '-' || (character >= '0' && character <= '9');

// 17 is the start of 17-3 and of 170, but no part of 89-17.
const numberMatcher = number => ({
  keys: [numberKey(number.replace('산', ''))],
  score: text => {
    let best = ABSENT;
    let at = text.indexOf(number);
    for (; at >= 0; at = text.indexOf(number, at + 1)) {
      if (!inNumber(text[at - 1])) {
        const next = text[at + number.length];
        if (!inNumber(next)) {
          return WHOLE;
        }
        best = Math.max(best, next === '-' ? AT_START : INSIDE);
      }
    }
    return best;
  },
});

const wordScorer = (word, kind) => {
  if (/[\u1100-\u1112]/.test(word) && /[가-힣]/.test(word)) {
    const pattern = patternWithInitials(word);
    return text => (pattern.test(text) ? INSIDE : ABSENT);
  }
  const start = ` ${word}`;
  const whole = ` ${word} `;
  // 면목동 is not 목동, nor is 강서구 서구.
  const isFullPlace = kind === 'place' && /[구군동리로길]$/.test(word);
  const endsAnother = text => isFullPlace && text.includes(`${word} `);
  return text => {
    if (!text.includes(start)) {
      return text.includes(word) && !endsAnother(text) ? INSIDE : ABSENT;
    }
    return text.includes(whole) ? WHOLE : AT_START;
  };
};

const wordMatcher = (word, kind) => {
  const keys = pairKeys(word);
  return {
    keys: keys.length > 0 ? keys : [gramKey(word, 0, 1)],
    score: wordScorer(word, kind),
  };
};

export const termMatcher = ({ kind, text }) =>
  kind === 'number' ? numberMatcher(text) : wordMatcher(text, kind);
