import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MIN_COMPARABLES, SUSPICIOUS_PCT } from '../../../domain/discount';
import { AppText, Card, Note, Row, Tag } from '../../components';
import { radius, space, themedStyles } from '../../constants/theme';
import { useFormat } from '../../hooks';
import {
  askingText,
  floorText,
  gapPctText,
  shownAverage,
  sideOf,
} from './listingText';
import VerdictTag from './VerdictTag';

const Discount = ({ listing }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { priceKrw, discountPct, bargain } = listing;

  if (listing.averageKrw === null) {
    return (
      <Note title={t('listing.fewDeals.title')}>
        {t('listing.fewDeals.message', {
          needed: MIN_COMPARABLES,
          found: listing.comparableCount,
        })}
      </Note>
    );
  }
  const averageKrw = shownAverage(listing.averageKrw);
  return (
    <Row accessible wrap style={[styles.discount, bargain && styles.bargain]}>
      <AppText variant="title" color={bargain ? 'link' : 'soft'}>
        {gapPctText(discountPct)}
      </AppText>
      <View style={styles.discountWords}>
        <AppText variant="strong">
          {t(`listing.againstAverage.${sideOf(priceKrw, averageKrw)}`, {
            gap: format.won(Math.abs(averageKrw - priceKrw)),
          })}
        </AppText>
        <AppText variant="small" color="soft">
          {`${t('listing.average')} ${format.won(averageKrw)}`}
        </AppText>
      </View>
    </Row>
  );
};

const ListingSummary = ({ listing }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { complex, dealType, status } = listing;
  const facts = [
    format.area(listing.areaM2),
    floorText(t, listing.floor),
    t('prices.rooms', { count: listing.rooms }),
  ];

  return (
    <Card testID="listing-summary" style={styles.card}>
      {!listing.available && (
        <Note tone="caution" title={t('listing.unavailable')} />
      )}
      <Row gap="xs" wrap>
        <Tag tone="info" title={t(`common.dealType.${dealType}`)} />
        <Tag title={t(`common.propertyType.${listing.type}`)} />
        {status !== 'active' && (
          <Tag tone="caution" title={t(`map.row.status.${status}`)} />
        )}
        {listing.tenantInPlace && <Tag title={t('map.row.tenant')} />}
      </Row>
      <View>
        <AppText variant="section">{complex.name}</AppText>
        <AppText selectable variant="small" color="muted">
          {`${complex.regionName} ${complex.lot}`}
        </AppText>
      </View>
      <View>
        <AppText
          variant={dealType === 'monthly' ? 'title' : 'figure'}
          color="link"
        >
          {askingText(t, format, listing)}
        </AppText>
        <AppText variant="strong" color="soft">
          {facts.join(' · ')}
        </AppText>
      </View>
      {dealType === 'sale' && <Discount listing={listing} />}
      <VerdictTag estimate={listing.estimate} />
      {listing.checkPrice && (
        <Note tone="caution" title={t('map.row.checkPrice')}>
          {t('listing.checkPrice', { pct: SUSPICIOUS_PCT })}
        </Note>
      )}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { gap: space.md },
  discount: {
    columnGap: space.md,
    rowGap: 0,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  bargain: { backgroundColor: colors.wash },
  discountWords: { flexGrow: 1, flexBasis: 160 },
}));

export default ListingSummary;
