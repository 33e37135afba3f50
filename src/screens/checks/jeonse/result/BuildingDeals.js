import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RECENT_MONTHS } from '../../../../../domain/jeonseUnits';
import { AppText, Button, Card, Section } from '../../../../components';
import DealRow from '../../../../components/charts/DealRow';

const DealList = ({ kind, deals }) => {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="link">
        {t(`common.dealType.${kind}`)}
      </AppText>
      {deals.map((deal, index) => (
        <DealRow key={index} deal={deal} />
      ))}
      {deals.length === 0 && (
        <AppText color="soft">{t('jeonse.deals.none')}</AppText>
      )}
    </View>
  );
};

const BuildingDeals = ({ result: { recentSales, recentJeonse } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const complexId = (recentSales[0] ?? recentJeonse[0])?.complexId;
  return (
    <Section
      icon="stats-chart-outline"
      title={t('jeonse.deals.title')}
      caption={t('jeonse.deals.period', { months: RECENT_MONTHS })}
    >
      {complexId ? (
        <Card>
          <DealList kind="sale" deals={recentSales} />
          <DealList kind="jeonse" deals={recentJeonse} />
          <Button
            compact
            variant="secondary"
            title={t('jeonse.deals.all')}
            onPress={() => navigation.navigate('Complex', { complexId })}
          />
        </Card>
      ) : (
        <Card>
          <AppText color="soft">{t('jeonse.deals.noneAtAll')}</AppText>
        </Card>
      )}
    </Section>
  );
};

export default BuildingDeals;
