const MAN = 10_000;
const EOK = 100_000_000;
const MILLION = 1_000_000;
const BILLION = 1_000_000_000;

export const groupDigits = whole =>
  String(whole).replace(/\B(?=(\d{3})+$)/g, ',');

const signed = write => (krw, language) => {
  const whole = Math.round(krw);
  return (whole < 0 ? '-' : '') + write(Math.abs(whole), language);
};

const inKoreanUnits = krw =>
  [
    [Math.floor(krw / EOK), '억'],
    [Math.floor((krw % EOK) / MAN), '만'],
    [krw % MAN, '원'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, unit]) => groupDigits(count) + unit)
    .join(' ') || '0원';

const inEnglishUnits = krw => {
  if (krw < MILLION || krw % MAN > 0) {
    return `₩${groupDigits(krw)}`;
  }
  return krw < BILLION ? `₩${krw / MILLION}M` : `₩${krw / BILLION}B`;
};

// 5,000,000원 or ₩5,000,000.
export const fullWonText = signed((krw, language) =>
  language === 'ko' ? `${groupDigits(krw)}원` : `₩${groupDigits(krw)}`,
);

// 2억 160만 1원: in units, with nothing dropped.
export const exactWonText = signed((krw, language) =>
  language === 'ko' ? inKoreanUnits(krw) : inEnglishUnits(krw),
);

// 4억 5,000만 or ₩450M. It drops under 0.1% and never rounds up, so a limit
// read from the screen is within the true one.
export const wonText = signed((krw, language) => {
  const step = language !== 'ko' && krw >= BILLION ? MILLION : MAN;
  return exactWonText(krw < 1000 * step ? krw : krw - (krw % step), language);
});

// The decimal point moves in the text, since 4.35 * 1e8 is not a whole float.
const shifted = (digits, zeros) =>
  /^\d+(\.\d+)?$/.test(digits) ? Number(`${digits}e${zeros}`) : NaN;

// What stands before 억 or 만: 5000, 4.5 or 2천5백.
const readCount = (text, zeros) => {
  const parts = text.match(
    /^(?:([\d.]*)천)?(?:([\d.]*)백)?(?:([\d.]*)십)?([\d.]+)?$/,
  );
  return parts
    ? parts
        .slice(1)
        .map((digits, place) =>
          digits === undefined ? 0 : shifted(digits || '1', zeros + 3 - place),
        )
        .reduce((sum, part) => sum + part)
    : NaN;
};

const readKorean = text => {
  const parts = text.match(/^(?:([^억만]+)억)?(?:([^억만]+)만)?([^원]*)(원)?$/);
  if (!parts || text === '원') {
    return NaN;
  }
  const [, eok = '', man = '', rest, saysWon] = parts;
  const upper = readCount(eok, 8) + readCount(man, 4);
  // A bare 5천 is said for both 5,000 and 50,000,000; so is the end of 4억5천원.
  if (!man && /[천백십]/.test(rest) && Boolean(eok) === Boolean(saysWon)) {
    return NaN;
  }
  // After 억, people leave the 만 out: 4억5천 and 4억 5,000 are both 450,000,000.
  const impliesMan = eok && !man && !saysWon && readCount(rest, 0) < MAN;
  // 4억5 is said for 4억 5,000만, but written it could be 4억 5만.
  if (impliesMan && /^\d{1,2}$/.test(rest)) {
    return NaN;
  }
  return upper + readCount(rest, impliesMan ? 4 : 0);
};

// Whole won, or NaN where the text is not one clear amount.
export const parseWon = typed => {
  const spelled = typed.normalize('NFKC');
  const text = spelled.replace(/[\s,₩]|krw/gi, '');
  if (!text || /,(?!\d{3})/.test(spelled)) {
    return NaN;
  }
  const zeros = { M: 6, B: 9 }[text.slice(-1).toUpperCase()];
  const krw = zeros ? shifted(text.slice(0, -1), zeros) : readKorean(text);
  return Number.isSafeInteger(krw) ? krw : NaN;
};
