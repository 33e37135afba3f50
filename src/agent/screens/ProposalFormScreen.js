import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, proposalForm } from '../../../domain/request';
import {
  Body,
  Button,
  Card,
  EmptyState,
  Form,
  PagedList,
  Row,
  Section,
  SubmitButton,
  Tag,
  TextField,
} from '../../components';
import ListingRow from '../../components/ListingRow';
import { useDiscardGuard, useForm, usePagedQuery } from '../../hooks';
import RequestSummary from '../../screens/requests/RequestSummary';
import { notify } from '../../stores/overlays';
import AgentScreen from '../components/AgentScreen';
import { fetchCandidates, sendProposal } from '../services/proposals';

const Candidate = ({ listing, onPress }) => {
  const { t } = useTranslation();
  return (
    <ListingRow listing={listing} onPress={onPress}>
      <Row gap="xs" wrap>
        {listing.mismatches.length === 0 && (
          <Tag tone="safe" title={t('agent.propose.matches')} />
        )}
        {listing.mismatches.map(name => (
          <Tag
            key={name}
            tone="caution"
            title={t(`agent.propose.misses.${name}`)}
          />
        ))}
      </Row>
    </ListingRow>
  );
};

// Two steps: choose the listing, then write to the seeker.
const ProposalSteps = ({ requestId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['candidates', requestId], call =>
    fetchCandidates(requestId, call),
  );
  const form = useForm({
    schema: proposalForm,
    initialValues: { requestId, listingId: '', message: '' },
    saves: true,
    onSubmit: async values => {
      await sendProposal(values);
      notify(t('agent.propose.sent'));
      navigation.goBack();
    },
  });
  useDiscardGuard({ ...form, dirty: Boolean(form.values.message) });

  const choose = listingId => form.setFieldValue('listingId', listingId);
  const chosen = query.items.find(({ id }) => id === form.values.listingId);
  const request = query.data && (
    <Card>
      <RequestSummary request={query.data.pages[0].request} />
    </Card>
  );

  return chosen ? (
    <Form form={form}>
      <Body footer={<SubmitButton title={t('agent.propose.send')} />}>
        <Section
          title={t('agent.propose.listing')}
          action={
            <Button
              compact
              variant="text"
              title={t('agent.propose.change')}
              onPress={() => choose('')}
            />
          }
        >
          <Candidate listing={chosen} />
        </Section>
        <TextField
          multiline
          name="message"
          label={t('agent.propose.message')}
          hint={t('agent.propose.messageHint', {
            typed: form.values.message.length,
            max: MAX_NOTE_LENGTH,
          })}
        />
        {request}
      </Body>
    </Form>
  ) : (
    <PagedList
      query={query}
      header={
        <>
          {request}
          {query.items.length > 0 && (
            <Section
              title={t('agent.propose.choose')}
              caption={t('agent.propose.order')}
            />
          )}
        </>
      }
      empty={
        <EmptyState
          icon="home-outline"
          title={t('agent.listings.none.active')}
          message={t('agent.propose.postFirst')}
          action={{
            title: t('agent.listings.title'),
            onPress: () => navigation.navigate('MyListings'),
          }}
        />
      }
      renderItem={({ item }) => (
        <Candidate listing={item} onPress={() => choose(item.id)} />
      )}
    />
  );
};

const ProposalFormScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <AgentScreen title={t('agent.propose.title')}>
      <ProposalSteps requestId={route.params.requestId} />
    </AgentScreen>
  );
};

export default ProposalFormScreen;
