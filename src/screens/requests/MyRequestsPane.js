import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MAX_OPEN_REQUESTS } from '../../../domain/request';
import {
  Button,
  EmptyState,
  Note,
  PagedList,
  SignInGate,
} from '../../components';
import { usePagedQuery } from '../../hooks';
import { fetchOwnRequests } from '../../services/requests';
import OwnRequest from './OwnRequest';

// Nothing is pushed to the phone, so the list looks for proposals while shown.
const RELOAD_MS = 20_000;

const OwnRequests = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['ownRequests'], fetchOwnRequests, {
    refetchInterval: RELOAD_MS,
  });
  const open = query.items.filter(({ status }) => status === 'open');
  const ask = {
    icon: 'add',
    title: t('requests.new'),
    onPress: () => navigation.navigate('RequestForm'),
  };
  const header =
    open.length < MAX_OPEN_REQUESTS ? (
      <Button compact variant="secondary" {...ask} />
    ) : (
      <Note>
        {t('requests.errors.request_limit', { limit: MAX_OPEN_REQUESTS })}
      </Note>
    );

  return (
    <PagedList
      query={query}
      header={query.items.length > 0 && header}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('requests.none')}
          message={t('requests.pitch')}
          action={{ ...ask, variant: 'primary' }}
        />
      }
      renderItem={({ item }) => <OwnRequest request={item} />}
    />
  );
};

const MyRequestsPane = () => {
  const { t } = useTranslation();
  return (
    <SignInGate icon="chatbubbles-outline" message={t('requests.pitch')}>
      <OwnRequests />
    </SignInGate>
  );
};

export default MyRequestsPane;
