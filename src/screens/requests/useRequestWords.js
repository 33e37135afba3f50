import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';

export const useRequestWords = request => {
  const { t } = useTranslation();
  const format = useFormat();
  const range = (write, min, max) =>
    min === max
      ? write(max)
      : t(min ? 'requests.range' : 'requests.upTo', {
          min: write(min),
          max: write(max),
        });

  return {
    kind: t('requests.kind', {
      type: t(`common.propertyType.${request.type}`),
      deal: t(`common.dealType.${request.dealType}`),
    }),
    dongs: request.dongs.map(dong => dong.name).join(', '),
    budget: range(format.won, request.budgetMin, request.budgetMax),
    area: range(format.area, request.areaMin, request.areaMax),
    rooms: request.rooms && t('requests.roomsOrMore', { rooms: request.rooms }),
  };
};
