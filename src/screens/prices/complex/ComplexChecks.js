import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, MenuRow } from '../../../components';

const ComplexChecks = ({ complex: { type, regionName, lot }, unit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const area = unit && { areaM2: unit.areaM2 };
  const price = unit?.priceKrw && { priceKrw: unit.priceKrw };
  return (
    <Card>
      <MenuRow
        icon="calculator"
        title={t('prices.complex.calculate')}
        onPress={() =>
          navigation.navigate('Calculator', { type, ...area, ...price })
        }
      />
      {/* Officetels have no assessed price to check against. */}
      {type !== 'officetel' && (
        <MenuRow
          icon="shield-checkmark"
          title={t('prices.complex.checkJeonse')}
          onPress={() =>
            navigation.navigate('JeonseCheck', {
              query: `${regionName} ${lot}`,
              ...area,
            })
          }
        />
      )}
    </Card>
  );
};

export default ComplexChecks;
