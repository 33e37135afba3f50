import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { gapSize } from '../../domain/discount';
import { radius, space, themedStyles } from '../constants/theme';
import { useFormat } from '../hooks';
import { askingText, floorText } from '../screens/listing/listingText';
import VerdictTag from '../screens/listing/VerdictTag';
import { AppText, Card, Icon, Row, Tag, Touchable } from '.';

const Tile = ({ listing, rank }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { dealType, discountPct, bargain, estimate } = listing;
  const byToday = rank === 'today' && estimate?.verdict === 'below';
  const pct = byToday ? estimate.underPct : discountPct;
  const cheap = byToday || bargain;
  const text = {
    color: cheap ? 'link' : 'soft',
    align: 'center',
    maxFontSizeMultiplier: 1.2,
  };

  if (typeof pct !== 'number') {
    return (
      <View style={styles.tile}>
        <Icon
          name={dealType === 'sale' ? 'home-outline' : 'key-outline'}
          size={24}
          color="soft"
        />
        <AppText variant="caption" {...text}>
          {t(`common.dealType.${dealType}`)}
        </AppText>
      </View>
    );
  }
  const meaning =
    (byToday && 'underToday') || (pct < 0 ? 'overAverage' : 'underAverage');
  const shown = cheap || pct < 0 ? Math.round(Math.abs(pct)) : gapSize(pct);
  return (
    <View style={[styles.tile, cheap && styles.cheapTile]}>
      <AppText
        variant="title"
        numberOfLines={1}
        {...text}
      >{`${shown}%`}</AppText>
      <AppText variant="caption" style={styles.meaning} {...text}>
        {t(`map.row.tile.${meaning}`)}
      </AppText>
    </View>
  );
};

const Tags = ({ listing }) => {
  const { t } = useTranslation();
  const { checkPrice, estimate, status, tenantInPlace, type } = listing;
  const plain = [
    type !== 'apartment' && t(`common.propertyType.${type}`),
    status !== 'active' && t(`map.row.status.${status}`),
    tenantInPlace && t('map.row.tenant'),
  ].filter(Boolean);
  return (
    Boolean(checkPrice || estimate || plain.length) && (
      <Row gap="xs" wrap>
        {checkPrice && <Tag tone="caution" title={t('map.row.checkPrice')} />}
        <VerdictTag estimate={estimate} />
        {plain.map(title => (
          <Tag key={title} title={title} />
        ))}
      </Row>
    )
  );
};

// Any listing, in any list. `children` stand under it, on the same card. With
// `rank` set to "today", the tile measures against today's price.
const ListingRow = ({ listing, rank, onPress, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const navigation = useNavigation();

  const facts = `${format.area(listing.areaM2)} · ${floorText(t, listing.floor)}`;
  const open = () =>
    navigation.navigate('ListingDetail', { listingId: listing.id });

  // With no label of its own, a screen reader says all of the row's text.
  return (
    <Card style={styles.card}>
      <Touchable
        testID="listing-row"
        onPress={onPress ?? open}
        style={styles.row}
      >
        <Row gap="md">
          <Tile listing={listing} rank={rank} />
          <View style={styles.words}>
            <Row gap="xs" spread>
              <AppText
                variant="cardTitle"
                numberOfLines={1}
                style={styles.name}
              >
                {listing.complexName}
              </AppText>
              <AppText variant="small" color="muted">
                {listing.regionName?.split(' ').pop()}
              </AppText>
            </Row>
            <AppText variant="small" color="soft">
              {facts}
            </AppText>
            <Row wrap style={styles.prices}>
              <AppText variant="price" color="link">
                {askingText(t, format, listing)}
              </AppText>
              {Boolean(listing.averageKrw) && (
                <AppText variant="small" color="muted">
                  {rank === 'today' && listing.estimate
                    ? t('map.row.today', {
                        price: format.won(listing.estimate.priceKrw),
                      })
                    : t('map.row.average', {
                        price: format.won(listing.averageKrw),
                      })}
                </AppText>
              )}
            </Row>
          </View>
        </Row>
        <Tags listing={listing} />
      </Touchable>
      {children}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { padding: space.md },
  row: { gap: space.sm },
  tile: {
    width: 72,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  cheapTile: { backgroundColor: colors.wash },
  meaning: { fontSize: 11, lineHeight: 14 },
  words: { flex: 1, gap: 1 },
  name: { flexShrink: 1 },
  prices: { alignItems: 'baseline', rowGap: 0 },
}));

export default ListingRow;
