import { wonText } from '../../../domain/wonText';

const EOK = 100_000_000;

// To three digits, as 13.5억 or ₩1.35B, since a pin has little room.
export const pinPriceText = (krw, language) => {
  const rounded = Number(krw.toPrecision(3));
  return language === 'ko' && rounded >= EOK
    ? `${rounded / EOK}억`
    : wonText(rounded, language);
};
