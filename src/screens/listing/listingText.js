import { BARGAIN_PCT } from '../../../domain/discount';

export const floorText = (t, floor) =>
  floor < 0
    ? t('map.row.basement', { floor: -floor })
    : t('map.row.floor', { floor });

export const askingText = (t, format, { dealType, priceKrw, depositKrw }) =>
  dealType === 'monthly'
    ? t('map.row.monthlyPrice', {
        deposit: format.won(depositKrw),
        rent: format.won(priceKrw),
      })
    : format.won(priceKrw);

// The size of a gap, to one decimal. 4.96% is no bargain, so it never reads as 5.0%.
export const gapPctText = pct => {
  const size = Math.abs(pct);
  const shown = size < BARGAIN_PCT ? Math.min(size, BARGAIN_PCT - 0.1) : size;
  return `${shown.toFixed(1)}%`;
};

export const sideOf = (priceKrw, referenceKrw) =>
  ['under', 'level', 'over'][Math.sign(priceKrw - referenceKrw) + 1];

// The average as prices are written, in whole 만, so that gaps from it add up.
export const shownAverage = averageKrw => averageKrw - (averageKrw % 10_000);
