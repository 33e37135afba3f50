import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import { useRegion } from '../../../components/region';
import { useFormat } from '../../../hooks';
import { joinFacts, useFigureText } from '../useFigureText';

const ConditionsSummary = ({ conditions: { dongCode, type, criteria } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useFigureText();
  const region = useRegion(dongCode);

  const writers = {
    priceKrw: format.won,
    gapKrw: format.won,
    jeonseRatio: text.ratio,
  };
  const rangeText = ([criterion, range]) => {
    const write = value =>
      writers[criterion]?.(value) ??
      t('finder.amount', { value, unit: t(`finder.units.${criterion}`) });
    const ends = Object.keys(range);
    return t(`finder.range.${ends.length > 1 ? 'both' : ends[0]}`, {
      name: t(`finder.criteria.${criterion}`),
      ...Object.fromEntries(ends.map(end => [end, write(range[end])])),
    });
  };

  return (
    <AppText variant="small" color="soft">
      {joinFacts([
        dongCode ? region.data?.fullName : t('prices.nationwide'),
        type && t(`common.propertyType.${type}`),
        ...Object.entries(criteria).map(rangeText),
      ])}
    </AppText>
  );
};

export default ConditionsSummary;
