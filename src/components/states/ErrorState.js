import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/errorText';
import EmptyState from './EmptyState';

const ErrorState = ({ error, onRetry, compact }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      role="alert"
      compact={compact}
      icon={
        error.code === 'offline'
          ? 'cloud-offline-outline'
          : 'alert-circle-outline'
      }
      title={errorText(error)}
      action={
        onRetry && {
          title: t('common.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }
      }
    />
  );
};

export default ErrorState;
