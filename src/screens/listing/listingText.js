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
