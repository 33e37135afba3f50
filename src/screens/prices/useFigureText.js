import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks';

export const joinFacts = facts => facts.filter(Boolean).join(' · ');

// Wording that the rankings, the complex view and the finder share.
export const useFigureText = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    period: ({ from, to }) =>
      t('prices.period', { from: format.date(from), to: format.date(to) }),
    deals: count =>
      t('prices.dealCount', { count, shown: format.count(count) }),
    ratio: ratio => (ratio === null ? '–' : `${(ratio * 100).toFixed(1)}%`),
    rooms: ({ rooms, roomsEstimated }) =>
      roomsEstimated
        ? t('prices.estimatedRooms', { count: rooms })
        : t('prices.rooms', { count: rooms }),
    facts: ({ type, households, completionYear, nearestElementaryM }) =>
      joinFacts([
        t(`common.propertyType.${type}`),
        households &&
          t('prices.households', { shown: format.count(households) }),
        completionYear && t('prices.built', { year: completionYear }),
        nearestElementaryM !== null &&
          t('prices.school', { shown: format.count(nearestElementaryM) }),
      ]),
  };
};
