import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components';
import { radius, space } from '../../constants/theme';

// On a shorter screen the zoom buttons would hide too much of the map.
const ROOMY_HEIGHT = 700;

const MapButtons = ({ onLocate, onZoom }) => {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  return (
    <View style={styles.column}>
      {roomy && (
        <>
          <IconButton
            variant="floating"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => onZoom(1)}
          />
          <IconButton
            variant="floating"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => onZoom(-1)}
          />
        </>
      )}
      <IconButton
        variant="floating"
        icon="locate"
        color="link"
        label={t('map.locate')}
        onPress={onLocate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    right: space.md,
    bottom: radius.sheet + space.md,
    gap: 6,
    pointerEvents: 'box-none',
  },
});

export default MapButtons;
