import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, SignInGate } from '../../components';
import { usePagedQuery } from '../../hooks';
import { fetchProposals } from '../../services/requests';
import ReceivedProposal from './ReceivedProposal';

const Proposals = ({ requestId }) => {
  const { t } = useTranslation();
  const query = usePagedQuery(['proposals', requestId], call =>
    fetchProposals(requestId, call),
  );
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('requests.proposalCount', { count: 0 })}
        />
      }
      renderItem={({ item }) => <ReceivedProposal proposal={item} />}
    />
  );
};

const RequestProposalsScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('requests.proposals')}>
      <SignInGate>
        <Proposals requestId={route.params.requestId} />
      </SignInGate>
    </Screen>
  );
};

export default RequestProposalsScreen;
