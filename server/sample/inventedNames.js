const WORDS =
  '가람 누리 다솜 라온 마루 미리내 새솔 아람 여울 온새 윤슬 이든 초롱 하람 한결 해솔 늘봄 별하 나린 도담'.split(
    ' ',
  );

const ENDINGS = {
  apartment: [
    '마을',
    '파크',
    '숲',
    '하이츠',
    '타운',
    '1단지',
    '2단지',
    '리버뷰',
  ],
  officetel: ['타워', '시티', '스퀘어', '오피스텔'],
  villa: ['빌라', '빌리지', '하우스', '맨션'],
};

const placeOf = dong => dong.name.replace(/(?<=..)동(\d가)?$/, '');

export const inventComplexName = (dice, dong, type) =>
  `${dice.chance(0.6) ? placeOf(dong) : ''}${dice.pick(WORDS)}${dice.pick(ENDINGS[type])}`;

export const inventRoadName = (dice, dong) =>
  `${placeOf(dong)}${dice.pick(WORDS)}길`;

// Taken in turn, so that neighbours have different names.
export const inventOfficeName = (dice, turn) =>
  `${WORDS[turn % WORDS.length]}${dice.pick(['공인중개사사무소', '부동산중개'])}`;

export const inventPersonName = dice =>
  `${dice.pick([...'김이박최정강조윤'])}${dice.pick(WORDS)}`;
