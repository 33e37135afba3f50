import { useTranslation } from 'react-i18next';
import { askToSignIn, useUser } from '../../stores/session';
import EmptyState from './EmptyState';

// Holds a person's own lists. A guest sees `message` and the way to sign in.
const SignInGate = ({ icon = 'lock-closed-outline', message, children }) => {
  const { t } = useTranslation();
  return useUser() ? (
    children
  ) : (
    <EmptyState
      icon={icon}
      title={t('common.errors.sign_in_needed')}
      message={message}
      action={{
        title: t('common.signIn'),
        variant: 'primary',
        onPress: askToSignIn,
      }}
    />
  );
};

export default SignInGate;
