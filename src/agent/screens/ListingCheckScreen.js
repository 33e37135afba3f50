import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Note, Section } from '../../components';
import AgentScreen from '../components/AgentScreen';
import Deviations from '../components/Deviations';
import ManagedListings from '../components/ManagedListings';
import WarningNote from '../components/WarningNote';
import { useListingCheck } from '../hooks/useListingCheck';

const Findings = ({ listing }) => {
  const { t } = useTranslation();
  const { warnings } = listing;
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

const Summary = ({ check: { items, officeWarning } }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      {officeWarning && (
        <>
          <WarningNote warning={officeWarning} />
          <Button
            compact
            variant="secondary"
            title={t('agent.office.title')}
            onPress={() => navigation.navigate('OfficeApplication')}
          />
        </>
      )}
      <Section
        title={t('agent.check.summary', {
          warned: items.filter(({ warnings }) => warnings.length).length,
          all: items.length,
        })}
        caption={t('agent.check.order')}
      />
    </>
  );
};

const CheckedListings = () => {
  const { t } = useTranslation();
  const check = useListingCheck();
  return (
    <ManagedListings
      query={check}
      Details={Findings}
      emptyTitle={t('agent.check.none')}
      header={check.items.length > 0 && <Summary check={check} />}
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
