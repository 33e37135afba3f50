import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen, SignInGate } from '../../../components';
import { useApiQuery } from '../../../hooks';
import { fetchJeonseCheck } from '../../../services/jeonseChecks';
import JeonsePane from './JeonsePane';

const SavedCheck = ({ id }) => {
  const history = useQueryClient().getQueryData(['jeonseChecks']);
  const query = useApiQuery(
    ['jeonseCheck', id],
    call => fetchJeonseCheck(id, call),
    {
      // The list holds whole results, so a check opens offline too.
      initialData: history?.pages
        .flatMap(page => page.items)
        .find(check => check.id === id),
      gcTime: 0,
      meta: { persist: false },
    },
  );
  return (
    <QueryState query={query}>
      {check => <JeonsePane savedCheck={check} />}
    </QueryState>
  );
};

const JeonseCheckScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  return (
    <Screen key={JSON.stringify(params)} title={t('jeonse.title')}>
      {params?.checkId ? (
        <SignInGate message={t('jeonse.history.signIn')}>
          <SavedCheck id={params.checkId} />
        </SignInGate>
      ) : (
        <JeonsePane prefill={params} />
      )}
    </Screen>
  );
};

export default JeonseCheckScreen;
