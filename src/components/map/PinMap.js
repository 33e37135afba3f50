import { useEffect, useEffectEvent, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { boxAround, canvasCamera, CENTRAL_SEOUL, viewOf } from './camera';
import MapCanvas from './MapCanvas';
import MapUnavailable from './MapUnavailable';
import Pin from './Pin';

// Each pin is a view, and Mapbox advises no more than this many.
const MAX_PINS = 100;

const useOnNewValue = (value, handle) => {
  const text = value && JSON.stringify(value);
  const onNewValue = useEffectEvent(handle);
  useEffect(() => {
    if (text) {
      onNewValue();
    }
  }, [text]);
};

// The map moves whenever the value of `camera` changes: to { lat, lng, zoom },
// to { bbox, minZoom, maxZoom }, or around the pins if there is none.
// `onViewChange` gets the camera with the `bbox` and `width` of what is not
// `covered`. `onUnavailable` gets whether no map can be drawn.
const PinMap = ({
  pins = [],
  camera = pins.length ? { bbox: boxAround(pins) } : CENTRAL_SEOUL,
  covered: { top = 0, bottom = 0 } = {},
  userPosition,
  interactive = true,
  onPinPress,
  onPress,
  onViewChange,
  onUnavailable,
  style,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const [target, setTarget] = useState(null);
  const [current, setCurrent] = useState(null);
  const frame = size && { ...size, top, bottom };

  useOnNewValue(frame && camera, () => {
    const next = canvasCamera(camera, frame);
    setTarget(next);
    setCurrent(next);
  });
  const view = current && viewOf(current, frame);
  useOnNewValue(view, () => onViewChange?.(view));

  // In a browser, a covered screen measures 0 by 0.
  const measure = ({ nativeEvent: { layout } }) =>
    layout.width > 0 &&
    layout.height > 0 &&
    setSize({ width: layout.width, height: layout.height });

  // Drawn in reverse, so that the first pin lies on top.
  const markers = pins
    .slice(0, MAX_PINS)
    .reverse()
    .map(pin => ({
      id: pin.id,
      lat: pin.lat,
      lng: pin.lng,
      anchor: 'bottom',
      raised: Boolean(pin.selected),
      pressable: Boolean(onPinPress),
      view: <Pin pin={pin} onPress={onPinPress} />,
    }));
  if (userPosition) {
    markers.unshift({
      ...userPosition,
      id: 'user',
      anchor: 'center',
      view: (
        <View role="img" aria-label={t('map.youAreHere')} style={styles.user} />
      ),
    });
  }

  const unavailable = onRetry => (
    <MapUnavailable frame={frame} onRetry={onRetry} onShown={onUnavailable} />
  );

  return (
    <View testID="map" onLayout={measure} style={[styles.map, style]}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) =>
          unavailable(resetErrorBoundary)
        }
      >
        {target && (
          <MapCanvas
            start={current}
            target={target}
            frame={frame}
            markers={markers}
            interactive={interactive}
            onSettled={setCurrent}
            onPress={onPress}
            unavailable={unavailable}
          />
        )}
      </ErrorBoundary>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  map: { overflow: 'hidden', backgroundColor: colors.mapOutside },
  user: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
    boxShadow: `0 0 0 6px ${colors.glowShadow}`,
  },
}));

export default PinMap;
