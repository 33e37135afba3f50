import { useTranslation } from 'react-i18next';
import { MAX_AREA_M2, MIN_AREA_M2 } from '../../../domain/fields';
import { useFormat } from '../../hooks';

export const useRequestWords = request => {
  const { t } = useTranslation();
  const format = useFormat();
  const { areaMin, areaMax } = request;

  // An end that is 0 is open.
  const range = (write, min, max) => {
    const ends = { min: write(min), max: write(max) };
    if (!min || !max) {
      return min ? t('requests.atLeast', ends) : t('requests.upTo', ends);
    }
    return min === max ? ends.max : t('requests.range', ends);
  };
  const budget = range(format.won, request.budgetMin, request.budgetMax);
  const smallest = areaMin > MIN_AREA_M2 ? areaMin : 0;
  const largest = areaMax < MAX_AREA_M2 ? areaMax : 0;

  return {
    kind: t('requests.kind', {
      type: t(`common.propertyType.${request.type}`),
      deal: t(`common.dealType.${request.dealType}`),
    }),
    dongs: request.dongs.map(dong => dong.name).join(', '),
    budget:
      request.dealType === 'monthly'
        ? t('requests.perMonth', { rent: budget })
        : budget,
    area:
      smallest || largest
        ? range(format.area, smallest, largest)
        : t('requests.anySize'),
    rooms: request.rooms && t('requests.roomsOrMore', { rooms: request.rooms }),
  };
};
