import { useTranslation } from 'react-i18next';
import { gapSize } from '../../../domain/discount';
import { FigureTiles } from '../../components';
import { useFormat } from '../../hooks';

// An asking price against the complex average and against today's price.
const Deviations = ({ figures: { averageKrw, discountPct, estimate } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  const against = (label, referenceKrw, underPct) => {
    if (!referenceKrw) {
      return { label, value: '–', caption: t('agent.deviation.unknown') };
    }
    const pct = gapSize(underPct);
    const side = underPct > 0 ? 'below' : 'above';
    return {
      label,
      value: Number(pct)
        ? t(`agent.deviation.${side}`, { pct })
        : t('agent.deviation.level'),
      caption: format.won(referenceKrw),
    };
  };

  return (
    <FigureTiles
      figures={[
        against(t('agent.deviation.average'), averageKrw, discountPct),
        against(
          t('agent.deviation.estimate'),
          estimate?.priceKrw,
          estimate?.underPct,
        ),
      ]}
    />
  );
};

export default Deviations;
