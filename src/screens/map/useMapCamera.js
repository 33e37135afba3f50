import Geolocation from '@react-native-community/geolocation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  boxAround,
  CENTRAL_SEOUL,
  limitZoom,
} from '../../components/map/camera';
import { useOffline } from '../../hooks';
import { lastViewedSearch } from '../../services/map';
import { notify } from '../../stores/overlays';

const NEIGHBOURHOOD_ZOOM = 13;
const POSITION_OPTIONS = { timeout: 10_000, maximumAge: 60_000 };

const around = (place, maxZoom) => ({ bbox: boxAround([place]), maxZoom });

// Null where location is off, denied or too slow.
const devicePosition = () =>
  new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      () => resolve(null),
      POSITION_OPTIONS,
    ),
  );

// `camera` is where the map was last sent, and `view` is where it now stands.
export const useMapCamera = () => {
  const { t } = useTranslation();
  const offline = useOffline();
  const [camera, setCamera] = useState({
    ...around(CENTRAL_SEOUL, CENTRAL_SEOUL.zoom),
    moves: 0,
  });
  const [view, setView] = useState(null);
  const touched = useRef(false);
  const [userPosition, setUserPosition] = useState(null);

  // Counting moves lets the map be sent to the same place twice.
  const moveTo = next =>
    setCamera(({ moves }) => ({ ...next, moves: moves + 1 }));

  // What arrives late must not pull the map from under the user's finger.
  const moveIfUntouched = useEffectEvent(next => {
    if (!camera.moves && !touched.current) {
      moveTo(next);
    }
  });

  useEffect(() => {
    devicePosition().then(position => {
      if (position) {
        setUserPosition(position);
        moveIfUntouched(around(position, NEIGHBOURHOOD_ZOOM));
      }
    });
  }, []);

  useEffect(() => {
    const last = offline && lastViewedSearch();
    if (last) {
      const { lat, lng, zoom } = last.view;
      moveIfUntouched({ lat, lng, zoom });
    }
  }, [offline]);

  const locate = async () => {
    const position = await devicePosition();
    setUserPosition(position);
    if (position) {
      moveTo(around(position, NEIGHBOURHOOD_ZOOM));
    } else {
      notify(t('map.noLocation'));
    }
  };

  const zoomBy = step =>
    moveTo({ lat: view.lat, lng: view.lng, zoom: limitZoom(view.zoom + step) });

  const follow = next => {
    touched.current ||=
      Boolean(view) &&
      ['lat', 'lng', 'zoom'].some(part => view[part] !== next[part]);
    setView(next);
  };

  return { camera, view, follow, userPosition, moveTo, locate, zoomBy };
};
