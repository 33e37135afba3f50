import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, SignInGate } from '../../../components';
import { usePagedQuery, useSave } from '../../../hooks';
import {
  deleteJeonseCheck,
  fetchJeonseChecks,
} from '../../../services/jeonseChecks';
import HistoryRow from './HistoryRow';

const History = ({ navigation }) => {
  const { t } = useTranslation();
  const query = usePagedQuery(['jeonseChecks'], fetchJeonseChecks);
  const removal = useSave(deleteJeonseCheck, {
    confirm: {
      title: t('jeonse.history.deleteTitle'),
      message: t('jeonse.history.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    },
  });
  return (
    <PagedList
      query={query}
      renderItem={({ item }) => (
        <HistoryRow
          check={item}
          deleteDisabled={removal.disabled}
          onOpen={() =>
            navigation.navigate('JeonseCheck', { checkId: item.id })
          }
          onDelete={() => removal.save(item.id)}
        />
      )}
      empty={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('jeonse.history.empty')}
          message={t('jeonse.history.emptyAdvice')}
          action={{
            title: t('jeonse.history.start'),
            onPress: () => navigation.navigate('JeonseCheck'),
          }}
        />
      }
    />
  );
};

const JeonseHistoryScreen = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('jeonse.history.title')}>
      <SignInGate message={t('jeonse.history.signIn')}>
        <History navigation={navigation} />
      </SignInGate>
    </Screen>
  );
};

export default JeonseHistoryScreen;
