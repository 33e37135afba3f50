import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState, Screen, SignInGate } from '../../components';
import { useUser } from '../../hooks';
import { useOwnOffice } from '../hooks/useOwnOffice';

// A pushed screen of the agent's side. An unverified office is told so before
// it fills in a form that the server would refuse.
const AgentScreen = ({ children, ...props }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const { data: office, isLoading, isFetched } = useOwnOffice();
  const blocked = !user?.officeId || office?.verified === false;
  // Only the first try waits: a later one must not take a form off the screen.
  const content = isLoading && !isFetched ? <LoadingState /> : children;

  return (
    <Screen {...props}>
      <SignInGate>
        {blocked ? (
          <EmptyState
            icon="shield-outline"
            title={t('common.errors.office_not_verified')}
            message={t('agent.verifiedOnly')}
            action={{
              title: t('agent.seeApplication'),
              onPress: () => navigation.navigate('OfficeApplication'),
            }}
          />
        ) : (
          content
        )}
      </SignInGate>
    </Screen>
  );
};

export default AgentScreen;
