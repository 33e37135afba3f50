import Geolocation from '@react-native-community/geolocation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CENTRAL_SEOUL, limitZoom } from '../../components/map/camera';
import { useOffline } from '../../hooks';
import { lastViewedSearch } from '../../services/map';
import { notifyFailure } from '../../stores/overlays';
import { askForLocation, explainRefusal } from './locationAccess';

const NEIGHBOURHOOD_ZOOM = 13;
const PERMISSION_DENIED = 1;
const FRESH_POSITION_MS = 60_000;
// On iOS the time runs while the permission dialog is still open.
const FIRST_POSITION_MS = 120_000;
const LOCATE_MS = 10_000;
// A map reports its own camera back with small errors.
const LEAST_MOVE = 0.0002;

// Gives { position }, or { refused }, which is false where location is only off or slow.
const findDevice = async timeout =>
  (await askForLocation())
    ? new Promise(resolve =>
        Geolocation.getCurrentPosition(
          ({ coords: { latitude: lat, longitude: lng } }) =>
            resolve({ position: { lat, lng } }),
          ({ code }) => resolve({ refused: code === PERMISSION_DENIED }),
          { timeout, maximumAge: FRESH_POSITION_MS },
        ),
      )
    : { refused: true };

// `camera` is where the map was last sent, and `view` is where it now stands.
export const useMapCamera = () => {
  const { t } = useTranslation();
  const offline = useOffline();
  const [camera, setCamera] = useState({ ...CENTRAL_SEOUL, moves: 0 });
  const [view, setView] = useState(null);
  const touched = useRef(false);
  const [userPosition, setUserPosition] = useState(null);
  const [locating, setLocating] = useState(false);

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
    findDevice(FIRST_POSITION_MS).then(({ position }) => {
      if (position) {
        setUserPosition(position);
        moveIfUntouched({ ...position, zoom: NEIGHBOURHOOD_ZOOM });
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
    setLocating(true);
    const { position, refused } = await findDevice(LOCATE_MS);
    setLocating(false);
    setUserPosition(position);
    if (position) {
      moveTo({ ...position, zoom: Math.max(view.zoom, NEIGHBOURHOOD_ZOOM) });
    } else if (refused) {
      await explainRefusal(t);
    } else {
      notifyFailure(t('map.location.notFound'));
    }
  };

  const zoomBy = step =>
    moveTo({ lat: view.lat, lng: view.lng, zoom: limitZoom(view.zoom + step) });

  const follow = next => {
    touched.current ||= ['lat', 'lng', 'zoom'].some(
      part => Math.abs(next[part] - CENTRAL_SEOUL[part]) > LEAST_MOVE,
    );
    setView(next);
  };

  return {
    camera,
    view,
    follow,
    userPosition,
    moveTo,
    locate,
    locating,
    zoomBy,
  };
};
