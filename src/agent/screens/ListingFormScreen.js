import { useTranslation } from 'react-i18next';
import {
  Body,
  ChoiceField,
  Form,
  QueryState,
  SubmitButton,
} from '../../components';
import { useApiQuery } from '../../hooks';
import { fetchListing } from '../../services/listings';
import AdItemFields from '../components/AdItemFields';
import AgentScreen from '../components/AgentScreen';
import HomeFields from '../components/HomeFields';
import PriceFields from '../components/PriceFields';
import { useListingForm } from '../hooks/useListingForm';

const ListingFields = ({ listing }) => {
  const { t } = useTranslation();
  const form = useListingForm(listing);
  return (
    <Form form={form}>
      <Body
        footer={
          <SubmitButton
            title={listing ? t('common.save') : t('agent.form.post')}
          />
        }
      >
        <HomeFields listing={listing} />
        <PriceFields />
        <ChoiceField
          optional
          name="tenantInPlace"
          label={t('agent.form.tenant')}
          options={[
            { value: false, label: t('agent.form.noTenant') },
            { value: true, label: t('agent.form.hasTenant') },
          ]}
        />
        <AdItemFields startOpen={Boolean(listing)} />
      </Body>
    </Form>
  );
};

// Never from a cache: saving would write old values back.
const ExistingListing = ({ id }) => {
  const query = useApiQuery(
    ['listingToEdit', id],
    call => fetchListing(id, call),
    {
      gcTime: 0,
      subscribed: true,
      meta: { persist: false },
    },
  );
  return (
    <QueryState query={query}>
      {listing => <ListingFields listing={listing} />}
    </QueryState>
  );
};

const ListingFormScreen = ({ route }) => {
  const { t } = useTranslation();
  const id = route.params?.listingId;
  return (
    <AgentScreen title={id ? t('agent.form.edit') : t('agent.form.new')}>
      {id ? <ExistingListing id={id} /> : <ListingFields />}
    </AgentScreen>
  );
};

export default ListingFormScreen;
