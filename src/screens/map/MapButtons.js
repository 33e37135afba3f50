import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components';
import { space } from '../../constants/theme';

// On a shorter screen the zoom buttons would hide too much of the map.
const ROOMY_HEIGHT = 700;

const MapButtons = ({ locate, locating, zoomBy, canZoom, wholeMap }) => {
  const { t } = useTranslation();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT || wholeMap;
  return (
    <View style={styles.column}>
      {roomy && canZoom && (
        <>
          <IconButton
            variant="floating"
            icon="add"
            label={t('map.zoomIn')}
            onPress={() => zoomBy(1)}
          />
          <IconButton
            variant="floating"
            icon="remove"
            label={t('map.zoomOut')}
            onPress={() => zoomBy(-1)}
          />
        </>
      )}
      <IconButton
        variant="floating"
        icon="locate"
        color="link"
        label={t('map.locate')}
        disabled={locating}
        onPress={locate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  column: {
    alignSelf: 'flex-end',
    marginRight: space.md,
    // Clear of the map's credits.
    marginBottom: space.xl,
    gap: 6,
    pointerEvents: 'box-none',
  },
});

export default MapButtons;
