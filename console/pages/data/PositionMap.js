import { useQuery } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState } from 'react';
import { backdropStyle, tileStyle } from '../../../domain/mapStyle';
import { positionForm } from '../../../domain/operator';
import { light } from '../../../src/constants/colors';
import { useWording } from '../../hooks/useWording';
import { backdropQuery, placesQuery, statusQuery } from '../../services/data';

const SEOUL = { center: [126.978, 37.5665], zoom: 10 };
const STREET_ZOOM = 14;

setWorkerUrl(workerUrl);

// Shows the form's lat and lng as a pin, and sets them on a click.
const PositionMap = ({ regionName }) => {
  const { t, language } = useWording();
  const { values, initialValues, setValues } = useFormikContext();
  const holder = useRef();
  const [map, setMap] = useState();
  const token = useQuery(statusQuery).data?.mapboxToken;
  const backdrop = useQuery({ ...backdropQuery, enabled: !token }).data;
  const regionBox = useQuery(placesQuery(regionName)).data?.items[0]?.bbox;
  const { lat, lng } = positionForm.isValidSync(values)
    ? positionForm.cast(values)
    : {};

  useEffect(() => {
    const created = new MapLibre({
      container: holder.current,
      locale: { 'Map.Title': t('positions.map') },
      ...SEOUL,
    });
    created.on('click', ({ lngLat }) =>
      setValues({ lat: lngLat.lat.toFixed(6), lng: lngLat.lng.toFixed(6) }),
    );
    setMap(created);
    return () => created.remove();
  }, [setValues, t]);

  useEffect(() => {
    map?.setStyle(
      token
        ? tileStyle(token, light)
        : backdropStyle(backdrop, light, language),
      { diff: false },
    );
  }, [map, token, backdrop, language]);

  useEffect(() => {
    if (initialValues.lat) {
      map?.jumpTo({ center: initialValues, zoom: STREET_ZOOM });
    } else if (regionBox) {
      map?.fitBounds(regionBox, {
        padding: 40,
        maxZoom: STREET_ZOOM,
        animate: false,
      });
    }
  }, [map, initialValues, regionBox]);

  useEffect(() => {
    const pin =
      map &&
      lat &&
      new Marker({ color: light.fill }).setLngLat({ lat, lng }).addTo(map);
    if (pin && !map.getBounds().contains({ lat, lng })) {
      map.setCenter({ lat, lng });
    }
    return () => pin && pin.remove();
  }, [map, lat, lng]);

  return (
    <div>
      <div ref={holder} className="map" />
      <small>{backdrop?.credits.join(' · ')}</small>
    </div>
  );
};

export default PositionMap;
