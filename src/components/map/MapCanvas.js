// The map on phones. Mapbox keeps the tiles that it has shown on disk, and draws
// from them offline.
import {
  Camera,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
} from '@rnmapbox/maps';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { mapboxStyleName } from '../../../domain/mapStyle';
import { space, useColors } from '../../constants/theme';
import { useMapboxToken } from '../../hooks';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS } from './camera';

const SETTLE_MS = 150;
const ANCHORS = { bottom: { x: 0.5, y: 1 }, center: { x: 0.5, y: 0.5 } };
const LOGO_WIDTH = 92;

const stopAt = ({ lat, lng, zoom }) => ({
  centerCoordinate: [lng, lat],
  zoomLevel: zoom,
});

// The map mounts its children only after its layout, so the camera starts from
// wherever the view is by then.
const MovingCamera = ({ start, target }) => {
  const camera = useRef(null);
  const [first] = useState({ stop: stopAt(start), target });

  useEffect(() => {
    if (target !== first.target) {
      camera.current.setCamera({
        ...stopAt(target),
        animationMode: 'easeTo',
        animationDuration: MOVE_MS,
      });
    }
  }, [target, first]);

  return (
    <Camera
      ref={camera}
      defaultSettings={first.stop}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
    />
  );
};

const MapboxMap = ({
  start,
  target,
  frame,
  markers,
  interactive,
  onSettled,
  onPress,
  onLoad,
  onFailure,
}) => {
  const { i18n } = useTranslation();
  const colors = useColors();
  const settling = useRef(null);

  useEffect(() => () => clearTimeout(settling.current), [target]);

  // `onMapIdle` would also wait for tiles, which may never come. Each new
  // handler costs a native call, so the map's handlers keep their identity.
  const handleCamera = useCallback(
    ({ properties: { center, zoom } }) => {
      clearTimeout(settling.current);
      // A new map reports the whole globe before it takes its first stop.
      if (Math.round(zoom) >= MIN_ZOOM) {
        const [lng, lat] = center;
        settling.current = setTimeout(
          () => onSettled({ lat, lng, zoom }),
          SETTLE_MS,
        );
      }
    },
    [onSettled],
  );

  const bottom = frame.bottom + space.sm;
  return (
    <MapView
      style={styles.map}
      styleURL={`mapbox://styles/${mapboxStyleName(colors)}`}
      projection="mercator"
      localizeLabels={{ locale: i18n.language }}
      // Android cannot clip a surface view, or fade it with its screen.
      surfaceView={false}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: space.sm }}
      attributionPosition={{ bottom, left: LOGO_WIDTH }}
      onCameraChanged={handleCamera}
      onDidFinishLoadingStyle={onLoad}
      onMapLoadingError={onFailure}
      onPress={({
        geometry: {
          coordinates: [lng, lat],
        },
      }) => onPress?.({ lat, lng })}
    >
      <MovingCamera start={start} target={target} />
      {markers.map(({ id, lat, lng, anchor, raised, pressable, view }) => (
        <MarkerView
          key={id}
          allowOverlap
          coordinate={[lng, lat]}
          anchor={ANCHORS[anchor]}
          isSelected={raised}
          pointerEvents={pressable ? 'auto' : 'none'}
        >
          {view}
        </MarkerView>
      ))}
    </MapView>
  );
};

// Mapbox shows no marker until it has its style. An error after that is only a
// missing tile, and a style may still come from the disk after an error.
const WatchedMap = ({ unavailable, ...props }) => {
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState(false);
  const [failed, setFailed] = useState(false);
  const onLoad = useCallback(() => setLoaded(true), []);
  const onFailure = useCallback(() => setFailed(true), []);

  const retry = () => {
    setFailed(false);
    setAttempt(attempt + 1);
  };

  return (
    <>
      <MapboxMap
        key={attempt}
        {...props}
        onLoad={onLoad}
        onFailure={onFailure}
      />
      {failed && !loaded && unavailable(retry)}
    </>
  );
};

// Android crashes on a map that is made before its token is set.
const MapCanvas = props => {
  const token = useMapboxToken();
  const { showBoundary } = useErrorBoundary();
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (token) {
      setAccessToken(token)
        .then(() => {
          setTelemetryEnabled(false);
          setReady(true);
        })
        .catch(showBoundary);
    }
  }, [token, showBoundary]);

  if (token === null) {
    return props.unavailable();
  }
  return ready && <WatchedMap {...props} />;
};

const styles = StyleSheet.create({
  map: { flex: 1 },
});

export default MapCanvas;
