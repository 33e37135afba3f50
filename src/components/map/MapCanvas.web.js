// The map in a browser: Mapbox's tiles where there is a token, else the
// backdrop that the operator loaded.
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { backdropStyle, tileStyle } from '../../../domain/mapStyle';
import { space, useColors } from '../../constants/theme';
import { useApiQuery, useMapboxToken } from '../../hooks';
import { fetchBackdrop } from '../../services/map';
import { Map as MapLibre, Marker } from '../../utils/maplibre';
import { AppText } from '..';
import { MAX_ZOOM, MIN_ZOOM, MOVE_MS } from './camera';

const stopAt = ({ lat, lng, zoom }) => ({ center: [lng, lat], zoom });

const MapMarker = ({ map, lat, lng, anchor, raised, view }) => {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const marker = new Marker({ element, anchor })
      .setLngLat([lng, lat])
      .addTo(map);
    // MapLibre makes the holder a button, but the pin inside is the button.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    return () => {
      marker.remove();
    };
  }, [map, element, anchor, lat, lng]);
  useEffect(() => {
    element.style.zIndex = Number(Boolean(raised));
  }, [element, raised]);

  return createPortal(view, element);
};

const useMapStyle = () => {
  const { language } = useTranslation().i18n;
  const colors = useColors();
  const token = useMapboxToken();
  const { data: backdrop } = useApiQuery(['backdrop'], fetchBackdrop, {
    enabled: !token,
    staleTime: 'static',
    meta: { impersonal: true, persist: false },
  });
  return useMemo(
    () =>
      token
        ? { style: tileStyle(token, colors) }
        : {
            style: backdropStyle(backdrop, colors, language),
            credits: backdrop?.credits.join(' · '),
          },
    [token, backdrop, colors, language],
  );
};

const MapCanvas = ({
  start,
  target,
  frame,
  markers,
  interactive,
  onSettled,
  onPress,
}) => {
  const { t } = useTranslation();
  const colors = useColors();
  const { style, credits } = useMapStyle();
  const holder = useRef(null);
  const [firstTarget] = useState(target);
  const [map, setMap] = useState(null);

  const handleMoveEnd = useEffectEvent(({ target: moved }) => {
    const { lat, lng } = moved.getCenter().wrap();
    // A move that the next one cut short has not settled anywhere.
    queueMicrotask(
      () => moved.isMoving() || onSettled({ lat, lng, zoom: moved.getZoom() }),
    );
  });
  const handleClick = useEffectEvent(
    ({ lngLat: { lat, lng }, originalEvent }) => {
      if (originalEvent.target === map.getCanvas()) {
        onPress?.({ lat, lng });
      }
    },
  );
  const firstStop = useEffectEvent(() => stopAt(start));

  useEffect(() => {
    const created = new MapLibre({
      container: holder.current,
      ...firstStop(),
      interactive,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: { compact: false },
      localIdeographFontFamily: '"Pretendard Variable", sans-serif',
    });
    created.touchZoomRotate.disableRotation();
    created.keyboard.disableRotation();
    created.on('moveend', event => handleMoveEnd(event));
    created.on('click', event => handleClick(event));
    // A tile that fails to load leaves a blank patch, and the pins still stand.
    created.on(
      'error',
      ({ error, sourceId }) => sourceId || window.reportError(error),
    );
    setMap(created);
    return () => created.remove();
  }, [interactive]);

  useEffect(() => {
    map?.setStyle(style, { diff: false });
  }, [map, style]);

  useEffect(() => {
    if (target !== firstTarget) {
      map?.easeTo({ ...stopAt(target), duration: MOVE_MS });
    }
  }, [map, target, firstTarget]);

  useEffect(() => {
    if (map) {
      map.getCanvas().ariaLabel = t('map.canvas');
      holder.current.querySelector(
        '.maplibregl-ctrl-bottom-right',
      ).style.bottom = `${frame.bottom}px`;
    }
  }, [map, t, frame.bottom]);

  return (
    <>
      <View ref={holder} style={styles.map} />
      {map &&
        markers.map(marker => (
          <MapMarker key={marker.id} map={map} {...marker} />
        ))}
      {Boolean(credits) && (
        <AppText
          variant="small"
          color="soft"
          style={[
            styles.credits,
            { bottom: frame.bottom, backgroundColor: colors.mapLand },
          ]}
        >
          {credits}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  credits: {
    position: 'absolute',
    left: 0,
    paddingHorizontal: space.md,
    opacity: 0.9,
    fontSize: 9,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});

export default MapCanvas;
