import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../constants/theme';
import { forgetCachedAnswers } from '../../services/queryCache';
import EmptyState from '../states/EmptyState';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  // A stored answer may be what broke the screen.
  const restart = () => forgetCachedAnswers().finally(resetErrorBoundary);
  return (
    <View style={styles.page}>
      <EmptyState
        role="alert"
        icon="construct-outline"
        title={t('common.unexpected')}
        message={t('common.crashDetail')}
        action={{ title: t('common.retry'), onPress: restart }}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: { flex: 1, backgroundColor: colors.page },
}));

export default CrashScreen;
