import { gapSize } from '../../../domain/discount';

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

export const gapPctText = pct => `${gapSize(pct)}%`;

export const sideOf = (priceKrw, referenceKrw) =>
  ['under', 'level', 'over'][Math.sign(priceKrw - referenceKrw) + 1];

// The average as prices are written, in whole 만, so that gaps from it add up.
export const shownAverage = averageKrw => averageKrw - (averageKrw % 10_000);
