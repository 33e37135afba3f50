import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Note, PagedList } from '../../components';
import { usePagedQuery, useSave } from '../../hooks';
import ProposalCard from '../../screens/requests/ProposalCard';
import { useRequestWords } from '../../screens/requests/useRequestWords';
import AgentScreen from '../components/AgentScreen';
import { fetchSentProposals, withdrawProposal } from '../services/proposals';

const SentProposal = ({ proposal }) => {
  const { t } = useTranslation();
  const { dongs, kind, budget } = useRequestWords(proposal.request);
  const withdrawal = useSave(() => withdrawProposal(proposal.id), {
    confirm: {
      title: t('agent.sent.withdrawQuestion'),
      message: t('agent.sent.withdrawMessage'),
      confirmLabel: t('agent.sent.withdraw'),
      destructive: true,
    },
  });
  return (
    <ProposalCard proposal={proposal}>
      <AppText variant="small" color="muted">
        {t('agent.sent.request', { dongs, kind, budget })}
      </AppText>
      {proposal.status === 'accepted' && (
        <Note tone="safe">{t('agent.sent.accepted')}</Note>
      )}
      {proposal.status === 'sent' && (
        <Button
          compact
          variant="neutral"
          title={t('agent.sent.withdraw')}
          disabled={withdrawal.disabled}
          onPress={withdrawal.save}
        />
      )}
    </ProposalCard>
  );
};

const SentProposals = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['sentProposals'], fetchSentProposals);
  return (
    <PagedList
      query={query}
      empty={
        <EmptyState
          icon="paper-plane-outline"
          title={t('agent.sent.none')}
          action={{
            title: t('agent.requests.title'),
            onPress: () => navigation.navigate('OpenRequests'),
          }}
        />
      }
      renderItem={({ item }) => <SentProposal proposal={item} />}
    />
  );
};

const SentProposalsScreen = () => {
  const { t } = useTranslation();
  return (
    <AgentScreen title={t('agent.sent.title')}>
      <SentProposals />
    </AgentScreen>
  );
};

export default SentProposalsScreen;
