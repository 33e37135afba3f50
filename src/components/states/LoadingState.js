import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors } from '../../constants/theme';

// On a phone, the indicator itself ignores aria-label.
const LoadingState = ({ compact }) => (
  <View
    accessible
    role="progressbar"
    aria-label={useTranslation().t('common.loading')}
    style={compact ? styles.compact : styles.roomy}
  >
    <View aria-hidden>
      <ActivityIndicator
        size={compact ? 'small' : 'large'}
        color={useColors().glow}
      />
    </View>
  </View>
);

const styles = StyleSheet.create({
  compact: { padding: space.lg },
  roomy: { flexGrow: 1, justifyContent: 'center', padding: space.xxl },
});

export default LoadingState;
