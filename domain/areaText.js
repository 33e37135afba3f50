import { pyeongToM2, toCm2, toPyeong } from './area.js';

// Cut, not rounded, as on a contract: 84.9984 m² must not read as 85.
export const m2Text = areaM2 => `${Math.floor(toCm2(areaM2) / 100) / 100}m²`;

export const pyeongText = (areaM2, language) =>
  Number(toPyeong(areaM2).toFixed(1)) + (language === 'ko' ? '평' : ' pyeong');

export const areaText = (areaM2, language) =>
  `${m2Text(areaM2)} (${pyeongText(areaM2, language)})`;

// m² from 84.97, 84.97㎡ or 25.7평; NaN from anything else.
export const parseArea = typed => {
  const [, digits, unit] =
    typed
      .normalize('NFKC')
      .trim()
      .toLowerCase()
      .match(/^(\d+\.?\d*)\s*(m2|제곱미터|평|pyeong)?$/) ?? [];
  return unit === '평' || unit === 'pyeong'
    ? Number(pyeongToM2(Number(digits)).toFixed(2))
    : Number(digits);
};
