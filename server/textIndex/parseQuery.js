// Turns an address as people type or paste it into terms to look for.
import { assemble, disassemble } from 'es-hangul';
import { fold, joinWords, wordsOf } from './spelling.js';

const MAX_TERMS = 16;
const LONGEST_PLACE_WORD = 16;

const REWRITES = [
  [/\s+/g, ' '],
  // The country and the postal code.
  [/대한민국|(?<![\p{L}\d-])(?:우\)? ?)?\d{5}(?![\p{L}\d-])/gu, ' '],
  // 89의 17, 89 - 17, 89번지 17호 and 89 17 are all lot 89-17.
  [/(?<=\d) ?(?:-|의) ?(?=\d)/g, '-'],
  [/(?<![\d-])(\d+) ?번지 ?(\d{1,2})호/g, '$1-$2'],
  [/(?<=[동리가산] ?\d+) (?=\d{1,2}(?: |$))/g, '-'],
  [/(?<=\d) ?(?:번지|번(?![가-힣]))/g, ' '],
  // 0089-0017 and 634-0, as registers print them.
  [/(?<=[동리가산] ?|\d-)0+(?=\d)/g, ''],
  [/(?<=\d)-0(?!\d)/g, ''],
  // 자하문로 28길, 금호동 4가, 산 19-4 and 을지로 지하 12.
  [/(?<=[로길]) (?=\d+ ?[가-힣]{0,2}길)(\d+) ?/g, '$1'],
  [/(?<=[동로]) (?=\d가(?![가-힣]))/g, ''],
  [/(?<=(?:^|[ 동리가])산) (?=\d)/g, ''],
  [/(?<=[로길]) ?지하 ?(?=\d+(?![\d층호]))/g, ' '],
  // The unit: 101동, 가동 201호, 지하 1층, 제비01호.
  [/ [가나다라마바a-z]동(?= ?제?[b비]?\d+호)/g, ' '],
  [
    /(?:(?<![가-힣])(?:제|지하 ?|지층 ?)?[b비지]?)?(?:\d+-)?\d+(?:[층호]|(?<![가-힣](?<! 제)\d+)동)(?![가-힣])/g,
    ' ',
  ],
  [/ (?:반?지하|지층)(?![가-힣])/g, ' '],
];

const NUMBER = /^산?\d+(?:-\d*)?$/;
// 2차 and 3단지 are parts of a name.
const LEADING_NUMBER = /^산?\d+(?:-\d*)?(?![\d-]|차|단지)/;
const TRAILING_NUMBER = /\d+(?:-\d*)?$/;

// Keystrokes that a keyboard left apart (ㄱㅜㅇ) or ran together (ㅄ for ㅂㅅ).
const mendJamo = text =>
  text.replace(/[ㄱ-ㅣ]+/g, run => {
    const keystrokes = disassemble(run);
    return /[ㅏ-ㅣ]/.test(run)
      ? keystrokes.replace(
          /[ㄱ-ㅎ][ㅏ-ㅣ]{1,2}[ㄱ-ㅎ]{0,2}(?![ㅏ-ㅣ])/g,
          syllable => assemble([...syllable]),
        )
      : keystrokes;
  });

// Two syllables at the end of a longer word are too often a place by chance.
const endsWithPlace = (text, isPlace) =>
  isPlace(text) || [...text.slice(2)].some((_, at) => isPlace(text.slice(at)));

// 상도1동 is a legal dong with lots of its own, 화곡1동 is an administrative
// dong filed under 화곡동, and 현대1동 is a block of 현대.
const settleNumberedDongs = (text, isPlace) =>
  text.replace(/([가-힣]{1,4}?)제?\d+동/g, (written, before) => {
    if (endsWithPlace(written, isPlace) || before === '제') {
      return written;
    }
    return endsWithPlace(`${before}동`, isPlace) ? `${before}동` : `${before} `;
  });

const placeAtStart = (text, isPlace) => {
  for (let end = Math.min(text.length, LONGEST_PLACE_WORD); end > 1; end--) {
    if (isPlace(text.slice(0, end))) {
      return text.slice(0, end);
    }
  }
  return undefined;
};

// A name runs until a region or road is spelled out, or a last number starts.
const nameAtStart = (text, isPlace) => {
  for (let end = 2; end < text.length - 2; end++) {
    if (placeAtStart(text.slice(end), isPlace)?.length > 2) {
      return text.slice(0, end);
    }
  }
  return text.replace(TRAILING_NUMBER, '') || text;
};

// Puts back the spaces in 종로구청운동89-17.
const splitWord = (word, isPlace) => {
  const pieces = [];
  for (let rest = word; rest; rest = rest.slice(pieces.at(-1).length)) {
    pieces.push(
      placeAtStart(rest, isPlace) ??
        LEADING_NUMBER.exec(rest)?.[0] ??
        nameAtStart(rest, isPlace),
    );
  }
  return pieces;
};

// Whether a number after this term is its lot or building number.
export const takesNumber = term =>
  term?.kind === 'place' && /[동리가로길]$/.test(term.text);

// `isPlace` says whether a word is a known region or road. Gives:
// - name: the whole query as one building name;
// - typed: its words as they stand, and split: with missing spaces put back;
// - address: only what leads up to a lot or building number, if it has one.
export const parseQuery = (query, isPlace) => {
  const termOf = text => {
    if (NUMBER.test(text)) {
      return { text, kind: 'number' };
    }
    return { text, kind: isPlace(text) ? 'place' : 'name' };
  };
  const termsOf = words => words.slice(0, MAX_TERMS).map(termOf);
  const splitTerms = text =>
    termsOf(wordsOf(text).flatMap(word => splitWord(word, isPlace)));

  const folded = fold(mendJamo(query));
  const cleaned = REWRITES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    settleNumberedDongs(folded, isPlace),
  );
  const split = splitTerms(cleaned);
  const unbracketed = cleaned.replace(/[([][^)\]]*[)\]]?/g, ' ');
  const outside = unbracketed === cleaned ? split : splitTerms(unbracketed);
  const numberAt = outside.findIndex(
    (term, at) => term.kind === 'number' && takesNumber(outside[at - 1]),
  );
  return {
    name: joinWords(wordsOf(folded)),
    typed: termsOf(wordsOf(cleaned)),
    split,
    address: outside.slice(0, numberAt + 1),
  };
};
