import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '..';

const MapUnavailable = ({ frame, canRetry }) => {
  const { resetBoundary } = useErrorBoundary();
  const { t } = useTranslation();
  return (
    <View
      style={[
        styles.middle,
        { paddingTop: frame.top, paddingBottom: frame.bottom },
      ]}
    >
      <EmptyState
        compact
        title={t('map.unavailable')}
        action={canRetry && { title: t('map.reload'), onPress: resetBoundary }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { flex: 1, justifyContent: 'center' },
});

export default MapUnavailable;
