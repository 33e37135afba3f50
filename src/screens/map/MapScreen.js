import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isInBox, MAX_ZOOM } from '../../components/map/camera';
import PinMap from '../../components/map/PinMap';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { NEAR_ZOOM } from '../../services/map';
import { useMapFilters } from '../../stores/mapFilters';
import BargainDock, { DOCK_HEADER_HEIGHT } from './BargainDock';
import FilterSheet from './FilterSheet';
import MapButtons from './MapButtons';
import MapToolbar, { TOOLBAR_HEIGHT } from './MapToolbar';
import { useBargainPins } from './useBargainPins';
import { useBargains } from './useBargains';
import { useMapCamera } from './useMapCamera';

const DOCK_SHARE_OF_WINDOW = 0.34;
const MAP_FAILURE_HEIGHT = 100;
const CLUSTER_ZOOM_STEP = { least: 1, most: 2.5 };

const MapScreen = () => {
  const top = useSafeAreaInsets().top + TOOLBAR_HEIGHT;
  const dockHeight = Math.round(
    useWindowDimensions().height * DOCK_SHARE_OF_WINDOW,
  );
  const keyboardShown = useKeyboardShown();
  const { camera, view, follow, userPosition, moveTo, ...controls } =
    useMapCamera();
  const { filters } = useMapFilters();
  const [filtering, setFiltering] = useState(false);
  const [picked, setPicked] = useState(null);
  const [lowered, setLowered] = useState(false);
  const [mapless, setMapless] = useState(false);
  // The map keeps its size under the keyboard, so a search lands where it should.
  const [height, setHeight] = useState(0);
  const bargains = useBargains({ view, filters }, picked);
  const pins = useBargainPins(bargains.pins.data, picked);

  const changeFilters = next => {
    setPicked(null);
    useMapFilters.setState({ filters: next });
  };

  const handleView = next => {
    // From afar, a picked complex would stand over the cluster that holds it.
    const drewBack = next.zoom < Math.min(view?.zoom, NEAR_ZOOM);
    if (picked && (drewBack || !isInBox(picked, next.bbox))) {
      setPicked(null);
    }
    follow(next);
  };

  const jumpTo = (next, spot = null) => {
    setPicked(spot);
    moveTo(next);
  };

  const handlePin = ({ lat, lng, bbox, complexId, complexName, selected }) => {
    if (selected) {
      setPicked(null);
    } else if (bbox && view.zoom < MAX_ZOOM) {
      jumpTo({
        bbox,
        minZoom: view.zoom + CLUSTER_ZOOM_STEP.least,
        maxZoom: view.zoom + CLUSTER_ZOOM_STEP.most,
      });
    } else {
      setPicked({ lat, lng, bbox, complexId, complexName });
      // The dock rises with the pin's rows, and might cover the pin.
      if (lowered) {
        moveTo({ lat, lng, zoom: view.zoom });
      }
    }
  };

  const handleMapPress = () => {
    if (keyboardShown) {
      Keyboard.dismiss();
    } else if (picked) {
      setPicked(null);
    } else {
      setLowered(!lowered);
    }
  };

  return (
    <View
      onLayout={({ nativeEvent }) =>
        keyboardShown || setHeight(nativeEvent.layout.height || height)
      }
      style={styles.screen}
    >
      <MapToolbar
        filters={filters}
        onFilters={changeFilters}
        onMoreFilters={() => setFiltering(true)}
        onJump={jumpTo}
      />
      <PinMap
        pins={pins}
        camera={camera}
        covered={{ top, bottom: lowered ? DOCK_HEADER_HEIGHT : dockHeight }}
        userPosition={userPosition}
        onViewChange={handleView}
        onPinPress={handlePin}
        onPress={handleMapPress}
        onUnavailable={setMapless}
        style={[StyleSheet.absoluteFill, { minHeight: height }]}
      />
      <MapButtons
        {...controls}
        canZoom={!mapless}
        wholeMap={lowered && !picked}
      />
      <BargainDock
        {...bargains}
        height={
          mapless
            ? Math.max(dockHeight, height - top - MAP_FAILURE_HEIGHT)
            : dockHeight
        }
        lowered={lowered && !picked}
        picked={picked}
        onLower={next => {
          setLowered(next && !mapless);
          setPicked(null);
        }}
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
  screen: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});

export default MapScreen;
