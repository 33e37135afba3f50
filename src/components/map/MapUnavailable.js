import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../constants/theme';
import { EmptyState } from '..';

const MapUnavailable = ({ frame, onRetry, onShown }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => {
    onShown?.(true);
    return () => onShown?.(false);
  }, [onShown]);

  // An owner that asks to be told puts something else in the room below.
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.ground,
        !onShown && styles.middle,
        { paddingTop: frame.top, paddingBottom: frame.bottom },
      ]}
    >
      <EmptyState
        compact
        title={t('map.unavailable')}
        action={onRetry && { title: t('map.reload'), onPress: onRetry }}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  ground: { backgroundColor: colors.mapOutside },
  middle: { justifyContent: 'center' },
}));

export default MapUnavailable;
