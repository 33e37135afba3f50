import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_ZOOM } from '../../components/map/camera';
import PinMap from '../../components/map/PinMap';
import { radius } from '../../constants/theme';
import BargainDock from './BargainDock';
import FilterSheet from './FilterSheet';
import MapButtons from './MapButtons';
import MapToolbar, { TOOLBAR_HEIGHT } from './MapToolbar';
import { useBargainCount, useBargains } from './useBargains';
import { useMapCamera } from './useMapCamera';

const NAMES_FROM_ZOOM = 13.5;
const CLUSTER_ZOOM_STEP = 2.5;
const MAX_BADGE = 999;

const badgeOf = ({ count, more }) =>
  count > 1 &&
  `${Math.min(count, MAX_BADGE)}${more || count > MAX_BADGE ? '+' : ''}`;

const MapScreen = () => {
  const { t } = useTranslation();
  const countText = useBargainCount();
  const insets = useSafeAreaInsets();
  const { camera, view, follow, userPosition, moveTo, locate, zoomBy } =
    useMapCamera();
  const [filters, setFilters] = useState({});
  const [filtering, setFiltering] = useState(false);
  const [picked, setPicked] = useState(null);
  const bargains = useBargains({ view, filters }, picked);

  const changeFilters = next => {
    setPicked(null);
    setFilters(next);
  };

  const handleView = next => {
    const [west, south, east, north] = next.bbox;
    const { lat, lng } = picked ?? {};
    if (lng < west || lng > east || lat < south || lat > north) {
      setPicked(null);
    }
    follow(next);
  };

  const jumpTo = (next, spot = null) => {
    setPicked(spot);
    moveTo(next);
  };

  const handlePin = pin => {
    if (pin.cluster && view.zoom < MAX_ZOOM) {
      jumpTo({
        bbox: pin.bbox,
        maxZoom: Math.min(view.zoom + CLUSTER_ZOOM_STEP, MAX_ZOOM),
      });
    } else {
      const { lat, lng, bbox, complexId, complexName } = pin;
      setPicked(
        pin.selected ? null : { lat, lng, bbox, complexId, complexName },
      );
    }
  };

  const pins = (bargains.pins.data?.items ?? []).map(pin => ({
    ...pin,
    label: `${pin.pct}%`,
    badge: badgeOf(pin),
    caption: view?.zoom >= NAMES_FROM_ZOOM && pin.complexName,
    cluster: Boolean(pin.bbox),
    quiet: !pin.backed,
    selected: pin.lat === picked?.lat && pin.lng === picked?.lng,
    accessibilityLabel: t(pin.bbox ? 'map.pin.cluster' : 'map.pin.spot', {
      name: pin.complexName,
      pct: pin.pct,
      bargains: countText(pin.count, pin.more),
    }),
  }));
  // A complex found by search is marked even where it has no bargain.
  if (picked && !pins.some(pin => pin.selected)) {
    pins.push({
      ...picked,
      id: 'picked',
      caption: picked.complexName,
      selected: true,
    });
  }

  return (
    <View style={styles.fill}>
      <MapToolbar
        filters={filters}
        onFilters={changeFilters}
        onMoreFilters={() => setFiltering(true)}
        onJump={jumpTo}
      />
      <View style={styles.underDock}>
        <PinMap
          pins={pins}
          camera={camera}
          covered={{ top: insets.top + TOOLBAR_HEIGHT, bottom: radius.sheet }}
          userPosition={userPosition}
          onViewChange={handleView}
          onPinPress={handlePin}
          onPress={Keyboard.dismiss}
          style={styles.fill}
        />
        <MapButtons onLocate={locate} onZoom={zoomBy} />
      </View>
      <BargainDock
        {...bargains}
        picked={picked}
        onUnpick={() => setPicked(null)}
        onFilters={changeFilters}
        onJump={jumpTo}
      />
      {filtering && (
        <FilterSheet
          view={view}
          filters={filters}
          onApply={changeFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  underDock: { flex: 1, marginBottom: -radius.sheet },
});

export default MapScreen;
