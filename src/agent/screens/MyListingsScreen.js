import { useTranslation } from 'react-i18next';
import { LISTING_STATUSES } from '../../../domain/listing';
import { hidingWarning, lastShownDate } from '../../../domain/listingWarnings';
import { AppText, IconButton, Segments } from '../../components';
import { useFormat, usePagedQuery, useStatus } from '../../hooks';
import AgentScreen from '../components/AgentScreen';
import ManagedListings from '../components/ManagedListings';
import WarningNote from '../components/WarningNote';
import { fetchOwnListings } from '../services/listings';

const Visibility = ({ listing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useStatus()?.today;
  if (listing.status === 'closed') {
    return null;
  }
  const warning = today && hidingWarning(listing, today);
  return warning ? (
    <WarningNote warning={warning} />
  ) : (
    <AppText variant="small" color="muted">
      {t('agent.listings.shownUntil', {
        date: format.date(lastShownDate(listing)),
      })}
    </AppText>
  );
};

const Listings = ({ status, onStatusChange }) => {
  const { t } = useTranslation();
  const query = usePagedQuery(['ownListings', status], call =>
    fetchOwnListings(status, call),
  );
  return (
    <ManagedListings
      query={query}
      Details={Visibility}
      emptyTitle={t(`agent.listings.none.${status}`)}
      header={
        <Segments
          label={t('agent.listings.title')}
          options={LISTING_STATUSES.map(value => ({
            value,
            label: t(`agent.listings.status.${value}`),
          }))}
          value={status}
          onChange={onStatusChange}
        />
      }
    />
  );
};

const MyListingsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  return (
    <AgentScreen
      title={t('agent.listings.title')}
      action={
        <IconButton
          icon="add"
          label={t('agent.listings.add')}
          onPress={() => navigation.navigate('ListingForm')}
        />
      }
    >
      <Listings
        status={route.params?.status ?? 'active'}
        onStatusChange={status => navigation.setParams({ status })}
      />
    </AgentScreen>
  );
};

export default MyListingsScreen;
