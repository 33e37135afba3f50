import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks';
import { floorText } from '../../screens/listing/listingText';
import { AppText, Row, Tag } from '..';

const DealRow = ({ deal, style }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    deal.kind === 'jeonse' && t('common.dealType.jeonse'),
    deal.areaM2 && format.m2(deal.areaM2),
    deal.floor && floorText(t, deal.floor),
  ];
  return (
    <Row wrap accessible testID="deal-row" style={[styles.row, style]}>
      <View style={styles.words}>
        <AppText>{format.date(deal.dealDate)}</AppText>
        <AppText variant="small" color="soft">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View>
        {Boolean(deal.direct) && <Tag title={t('listing.deal.direct')} />}
        {Boolean(deal.renewal) && <Tag title={t('listing.deal.renewal')} />}
      </View>
      <AppText variant="cardTitle">{format.won(deal.priceKrw)}</AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: 48, alignContent: 'center' },
  words: { flexGrow: 1, flexShrink: 1 },
});

export default DealRow;
