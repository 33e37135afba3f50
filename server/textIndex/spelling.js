// One spelling for stored places and typed queries alike.

const FIRST_SYLLABLE = 0xac00;
const FIRST_INITIAL = 0x1100;
const INITIALS = 19;
const SYLLABLES_PER_INITIAL = 588;

export const isInitial = code =>
  code >= FIRST_INITIAL && code < FIRST_INITIAL + INITIALS;

export const isSyllable = code =>
  code >= FIRST_SYLLABLE &&
  code < FIRST_SYLLABLE + INITIALS * SYLLABLES_PER_INITIAL;

// NFKC also turns a typed ㄱ into the initial consonant U+1100.
export const fold = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    // Pasted text can carry invisible marks.
    .replace(/\p{Cf}/gu, '')
    // On a Korean keypad the vowel ㅡ is nearer to hand than a dash.
    .replace(/[‐-―−]|(?<=\d)[\u1173~_](?=\d)/g, '-')
    // Roads named after a date: 4.19로, 3·15대로.
    .replace(/(?<=\d)[.·](?=\d+[가-힣]*로)/g, '');

// Only a dash after a digit belongs to a word.
export const wordsOf = folded =>
  folded.match(/(?:\d-(?=\d|$)|[\p{L}\d])+/gu) ?? [];

// A name as one word. A dot keeps neighbouring numbers apart.
export const joinWords = words =>
  words
    .join(' ')
    .replace(/(?<=\d) (?=\d)/g, '.')
    .replaceAll(' ', '');

const LETTER_NAMES =
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'.split(
    ' ',
  );

// 에스케이 for sk, 이편한 for e편한. A longer run of letters is a word.
export const spellLetters = folded =>
  folded.replace(/(?<![a-z])[a-z]{1,3}(?![a-z])/g, letters =>
    [...letters]
      .map(letter => LETTER_NAMES[parseInt(letter, 36) - 10])
      .join(''),
  );

export const initialsOf = word =>
  word.normalize('NFD').replace(/[\u1160-\u11ff]/g, '');

// Matches a word in which some syllables are given by their initial alone.
export const patternWithInitials = word =>
  new RegExp(
    word.replace(/[\u1100-\u1112]/g, initial => {
      const first =
        FIRST_SYLLABLE +
        (initial.charCodeAt(0) - FIRST_INITIAL) * SYLLABLES_PER_INITIAL;
      const last = first + SYLLABLES_PER_INITIAL - 1;
      return `[${String.fromCharCode(first)}-${String.fromCharCode(last)}]`;
    }),
  );

const SHORT_FORMS = [
  [/^(..)(?:특별|광역|특별자치)시$/, '$1시'],
  [/^(..)특별자치도$/, '$1도'],
  [/^(.).([남북])도$/, '$1$2'],
];

// 서울시 for 서울특별시, 충북 for 충청북도.
export const shortFormsOf = regionWord =>
  SHORT_FORMS.filter(([pattern]) => pattern.test(regionWord)).map(
    ([pattern, short]) => regionWord.replace(pattern, short),
  );

// 대치 for 대치동.
export const stemOf = regionWord =>
  regionWord.replace(/(?<=..)[도시군구읍면동리]$/, '');
