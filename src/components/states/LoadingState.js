import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useColors } from '../../constants/theme';

const LoadingState = ({ compact }) => (
  <ActivityIndicator
    accessible
    role="progressbar"
    aria-label={useTranslation().t('common.loading')}
    size={compact ? 'small' : 'large'}
    color={useColors().glow}
    style={compact ? styles.compact : styles.roomy}
  />
);

const styles = StyleSheet.create({
  compact: { padding: space.lg },
  roomy: { flexGrow: 1, padding: space.xxl },
});

export default LoadingState;
