// When two names mean one complex.

export const nameKey = name =>
  name.normalize('NFKC').toLowerCase().replace(/\s/g, '');

// The ministry's CSV has "?" for a syllable that its XLSX spells, such as 샾.
export const differOnlyByLostLetters = (a, b) =>
  a.length === b.length &&
  [...a].every(
    (letter, at) => letter === b[at] || [letter, b[at]].includes('?'),
  );

export const coreName = key =>
  key.replace(/아파트|오피스텔|[^\p{L}\p{N}]/gu, '');

// What sets a complex apart from its neighbours: 1단지 and 2단지, 가동 and 나동.
const ordinals = key => String(key.match(/\d+|임대|[가나다라마바a-z]동/g));

// 산운마을12단지 stays, whichever brand is put after it.
const numberedEstate = key => /^.+\d단지/.exec(key)?.[0];

// 백현마을2단지(주공) and 백현마을2단지, or 삼성 and 옥수삼성아파트.
export const areAlike = (a, b) => {
  const [short, long] = [a, b]
    .map(coreName)
    .sort((x, y) => x.length - y.length);
  const stem = numberedEstate(short) ?? short;
  return stem.length >= 2 && long.includes(stem) && ordinals(a) === ordinals(b);
};
