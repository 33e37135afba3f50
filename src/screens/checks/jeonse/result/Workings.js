import { useTranslation } from 'react-i18next';
import { ratioText } from '../../../../../domain/jeonse';
import { Card, Section, ValueRow } from '../../../../components';
import { useFigures } from './useFigures';

const Workings = ({ result }) => {
  const { t } = useTranslation();
  const { priceFactorPct, coverPct } = result.standard;
  return (
    <Section
      icon="calculator-outline"
      title={t('jeonse.sum.title')}
      caption={t('jeonse.sum.inWords', { priceFactorPct, coverPct })}
    >
      <Card>
        {useFigures(result).workings.map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
        <ValueRow
          total
          label={t('jeonse.result.ratio')}
          value={ratioText(result.ratio)}
          caption={t('jeonse.sum.formula')}
        />
      </Card>
    </Section>
  );
};

export default Workings;
