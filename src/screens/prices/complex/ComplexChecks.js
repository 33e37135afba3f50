import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, MenuRow } from '../../../components';

// An average is shown in whole 만 원.
const asShown = priceKrw => priceKrw - (priceKrw % 10_000);

const ComplexChecks = ({ complex, unit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, dongCode, regionName, lot } = complex;
  const area = unit && { areaM2: unit.areaM2 };
  const home = {
    type,
    ...area,
    ...(dongCode && { dongCode }),
    ...(unit?.priceKrw && { priceKrw: asShown(unit.priceKrw) }),
  };
  return (
    <Card>
      <MenuRow
        icon="calculator"
        title={t('prices.complex.calculate')}
        onPress={() => navigation.navigate('Calculator', home)}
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
