import { useTranslation } from 'react-i18next';
import { Note } from '../../components';
import { usePagedQuery } from '../../hooks';
import AgentScreen from '../components/AgentScreen';
import Deviations from '../components/Deviations';
import ManagedListings from '../components/ManagedListings';
import WarningNote from '../components/WarningNote';
import { fetchListingCheck } from '../services/listings';

// It is the same for every listing, so it is said once, above them.
const concernsOffice = warning => warning.kind === 'officeItemsMissing';

const Findings = ({ listing }) => {
  const { t } = useTranslation();
  const warnings = listing.warnings.filter(warning => !concernsOffice(warning));
  return (
    <>
      {listing.dealType === 'sale' && <Deviations figures={listing} />}
      {warnings.map(warning => (
        <WarningNote key={warning.kind} warning={warning} />
      ))}
      {warnings.length === 0 && (
        <Note tone="safe" title={t('agent.check.fine')} />
      )}
    </>
  );
};

const CheckedListings = () => {
  const { t } = useTranslation();
  const query = usePagedQuery(['listingCheck'], fetchListingCheck);
  const officeWarning = query.items[0]?.warnings.find(concernsOffice);
  return (
    <ManagedListings
      query={query}
      Details={Findings}
      emptyTitle={t('agent.check.none')}
      header={officeWarning && <WarningNote warning={officeWarning} />}
    />
  );
};

const ListingCheckScreen = () => {
  const { t } = useTranslation();
  return (
    <AgentScreen title={t('agent.check.title')}>
      <CheckedListings />
    </AgentScreen>
  );
};

export default ListingCheckScreen;
