// Turns an address as people type or paste it into terms to look for.
import { assemble, disassemble } from 'es-hangul';
import { fold, joinWords, wordsOf } from './spelling.js';

const MAX_TERMS = 16;
const LONGEST_PLACE_WORD = 16;

const REWRITES = [
  [/\s+/g, ' '],
  // Headings, the country and the postal code, old or new.
  [/(?<![가-힣])(?:주소지?|소재지|대지위치|도로명|지번)+(?![가-힣])/g, ''],
  [/^ ?\(?\d{3}-\d{3}\)?(?=.*[동리가로길] ?산? ?\d)/g, ' '],
  [/대한민국|(?<![\p{L}\d-])(?:우\)? ?)?\d{5}(?![\p{L}\d-])/gu, ' '],
  // 89의 17, 89번지의 17, 89 - 17 and 89-17호 are all lot 89-17.
  [/(?<=\d) ?(?:-|(?:번지 ?)?의) ?(?=\d)/g, '-'],
  [/(?<=(?:[가-힣]\d?[동리]|[가산]) ?\d+-\d+)(?:-\d+호?|호)/g, ' '],
  [/(?<=\d) ?(?:번지|번(?![가-힣]))/g, ' '],
  // 0089-0017 and 634-0, as registers print them.
  [/(?<=[동리가산] ?|\d-)0+(?=\d)/g, ''],
  [/(?<=\d)-0(?!\d)/g, ''],
  // 자하문로 28길, 금호동 4가, 산 19-4 and 을지로 지하 12.
  [/(?<=[가-힣]) ?(\d+) ?(?=[가-힣]{0,2}길(?![가-힣]))/g, '$1'],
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

// 면목본동 is filed under 면목동. Seoul's 12길 is 12번길 elsewhere, and people mix them.
const OTHER_SPELLINGS = [
  [/[가-힣]{2}본동/g, dong => dong.replace('본동', '동')],
  [
    /[가-힣]+\d+번?길/g,
    road => road.replace(/번?길$/, end => (end === '길' ? '번길' : '길')),
  ],
];

const respellPlaces = (typed, isPlace) =>
  OTHER_SPELLINGS.reduce(
    (text, [pattern, respell]) =>
      text.replace(pattern, written =>
        !isPlace(written) && isPlace(respell(written))
          ? respell(written)
          : written,
      ),
    typed,
  );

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

// Also those that have no data, so that 인천's 논현동 is not taken for Seoul's.
const WIDE_REGION =
  /^(?:서울|부산|대구|인천|광주|대전|울산|세종|경기|강원|제주|[충전경][남북]|[가-힣]{1,7}[시군구]|[가-힣]*(?:경기|강원|[남북]|자치)도)$/;

// 89번지 17호, 89.17 and 89 17.
const TWO_NUMBERS =
  /(?<=(?:[가-힣]\d?[동리]|[가산]) ?\d+)(?: ?번지? ?(\d+)호|(?: ?번지?|[^\p{L}\d-]) ?(\d+)(?=번지|[ ,(]|$))/u;
const LIKE_A_DOOR = /^\d{1,2}[01]\d$/;

// Two numbers are a lot's two parts, but 89번지 201호 may also be a door on lot 89.
// Gives the query's one or two readings.
export const readingsOf = query => {
  const text = fold(mendJamo(query)).replace(/\s+/g, ' ');
  const [written, ...seconds] = TWO_NUMBERS.exec(text) ?? [];
  if (!written) {
    return [text];
  }
  const second = seconds.find(Boolean);
  const asLot = text.replace(TWO_NUMBERS, `-${second} `);
  return LIKE_A_DOOR.test(second) && !/\d호/.test(asLot)
    ? [asLot, text]
    : [asLot];
};

// Takes one reading. `isPlace` says whether a word is a known region or road. Gives:
// - name: the whole query as one building name;
// - typed: its words as they stand, and split: with missing spaces put back;
// - address: only what leads up to a lot or building number, if it has one;
// - laterRegions: the provinces and districts that are named after that number.
export const parseQuery = (reading, isPlace) => {
  const termOf = text => {
    if (NUMBER.test(text)) {
      return { text, kind: 'number' };
    }
    return { text, kind: isPlace(text) ? 'place' : 'name' };
  };
  const termsOf = words => words.slice(0, MAX_TERMS).map(termOf);
  const splitTerms = text =>
    termsOf(wordsOf(text).flatMap(word => splitWord(word, isPlace)));

  const cleaned = respellPlaces(
    REWRITES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      settleNumberedDongs(reading, isPlace),
    ),
    isPlace,
  );
  const split = splitTerms(cleaned);
  const unbracketed = cleaned.replace(/[([][^)\]]*[)\]]?/g, ' ');
  const outside = unbracketed === cleaned ? split : splitTerms(unbracketed);
  const numberAt = outside.findIndex(
    (term, at) => term.kind === 'number' && takesNumber(outside[at - 1]),
  );
  const typed = termsOf(wordsOf(cleaned));
  const address = outside.slice(0, numberAt + 1);
  // After a district, such a word is more likely the end of a name: 더 갤럭시.
  const namesDistrict = address.some(term => /[군구]$/.test(term.text));
  return {
    name: joinWords(wordsOf(reading)),
    typed,
    split,
    address,
    laterRegions: namesDistrict
      ? []
      : typed.filter(term => WIDE_REGION.test(term.text)),
  };
};
