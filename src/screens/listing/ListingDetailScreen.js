import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Body, EmptyState, QueryState, Screen } from '../../components';
import PinMap from '../../components/map/PinMap';
import { radius, space, themedStyles } from '../../constants/theme';
import { useApiQuery } from '../../hooks';
import { fetchListing } from '../../services/listings';
import AdItems from './AdItems';
import Evidence from './Evidence';
import ListingActions from './ListingActions';
import ListingOffice from './ListingOffice';
import ListingSummary from './ListingSummary';
import RecentDeals from './RecentDeals';
import TodaysPrice from './TodaysPrice';

const MAP_ZOOM = 13;
const RISE = 30;
// The top is kept clear for the pin, which stands above its spot.
const MAP_COVERED = { top: 24, bottom: RISE };

const ListingPage = ({ listing }) => {
  const styles = useStyles();
  const { id, lat, lng } = listing;
  const placed = lat !== null;
  return (
    <>
      <Body contentStyle={styles.content}>
        {placed && (
          <PinMap
            interactive={false}
            pins={[{ id, lat, lng }]}
            camera={{ lat, lng, zoom: MAP_ZOOM }}
            covered={MAP_COVERED}
            style={styles.map}
          />
        )}
        <View style={[styles.page, placed && styles.risen]}>
          <ListingSummary listing={listing} />
          {listing.averageKrw !== null && <TodaysPrice listing={listing} />}
          {listing.comparableCount > 0 && <Evidence listing={listing} />}
          <RecentDeals listing={listing} />
          <AdItems listing={listing} />
          <ListingOffice office={listing.office} />
        </View>
      </Body>
      <ListingActions listing={listing} />
    </>
  );
};

const ListingDetailScreen = ({ route, navigation }) => {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const query = useApiQuery(['listing', listingId], call =>
    fetchListing(listingId, call),
  );

  if (query.error?.status === 404) {
    return (
      <Screen title={t('listing.title')}>
        <EmptyState
          icon="home-outline"
          title={t('listing.gone.title')}
          message={t('listing.gone.message')}
          action={{
            title: t('listing.gone.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen title={query.data?.complexName ?? t('listing.title')}>
      <QueryState query={query}>
        {listing => <ListingPage key={listing.id} listing={listing} />}
      </QueryState>
    </Screen>
  );
};

const useStyles = themedStyles(colors => ({
  content: { gap: 0, padding: 0, paddingBottom: radius.sheet },
  map: { height: 160 },
  page: {
    gap: space.xl,
    padding: space.gutter,
    backgroundColor: colors.page,
  },
  risen: {
    marginTop: -RISE,
    borderTopLeftRadius: RISE,
    borderTopRightRadius: RISE,
    boxShadow: `0 -6px 8px -2px ${colors.shadow}`,
  },
}));

export default ListingDetailScreen;
