import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Note, PagedList } from '../../components';
import { usePagedQuery } from '../../hooks';
import RequestSummary from '../../screens/requests/RequestSummary';
import AgentScreen from '../components/AgentScreen';
import { fetchOpenRequests } from '../services/proposals';

const OpenRequests = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['openRequests'], fetchOpenRequests);
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="mail-open-outline"
          title={t('agent.requests.none')}
          action={{
            title: t('agent.requests.changeDongs'),
            onPress: () => navigation.navigate('OfficeApplication'),
          }}
        />
      }
      renderItem={({ item }) => (
        <Card>
          <RequestSummary request={item} />
          {item.answered ? (
            <Note tone="safe" title={t('agent.requests.answered')} />
          ) : (
            <Button
              compact
              variant="secondary"
              title={t('agent.propose.title')}
              onPress={() =>
                navigation.navigate('ProposalForm', { requestId: item.id })
              }
            />
          )}
        </Card>
      )}
    />
  );
};

const OpenRequestsScreen = () => {
  const { t } = useTranslation();
  return (
    <AgentScreen title={t('agent.requests.title')}>
      <OpenRequests />
    </AgentScreen>
  );
};

export default OpenRequestsScreen;
