import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { areaTypeOf, toCm2 } from '../../../domain/area';
import { Card, EmptyState, MenuRow, Section } from '../../components';
import DealRow from '../../components/charts/DealRow';
import { useFigureText } from '../prices/useFigureText';

const RecentDeals = ({ listing }) => {
  const { t } = useTranslation();
  const text = useFigureText();
  const navigation = useNavigation();
  const { complex, recentDeals, dealType, areaM2 } = listing;
  const openComplex = () =>
    navigation.navigate('Complex', {
      complexId: complex.id,
      areaType: areaTypeOf(toCm2(areaM2)),
    });

  return (
    <Section
      icon="receipt"
      title={t('listing.recent.title')}
      caption={
        dealType === 'sale'
          ? t('listing.recent.sales')
          : t('listing.recent.bothKinds')
      }
    >
      <Card testID="recent-deals">
        {recentDeals.map(deal => (
          <DealRow key={deal.id} deal={deal} />
        ))}
        {!recentDeals.length && (
          <EmptyState compact title={t('prices.complex.noDeals')} />
        )}
      </Card>
      <Card>
        <MenuRow
          icon="business"
          title={t('listing.recent.openComplex')}
          caption={text.facts(complex)}
          onPress={openComplex}
        />
      </Card>
    </Section>
  );
};

export default RecentDeals;
