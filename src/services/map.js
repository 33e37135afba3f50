import { api } from './api';
import { newestFirst } from './cacheBounds';
import { queryClient } from './queryCache';

const NEAREST_COUNT = 3;
// From near, counts are short, so pins are smaller and can stand closer.
export const NEAR_ZOOM = 12.5;
export const NEAR_PIN = { pinWidth: 68, pinHeight: 42 };

// A `search` is the map's { view, filters }.
export const fetchBargains = ({ view, filters }, { cursor, signal }) =>
  api.get('/map/listings', {
    params: { ...filters, bbox: view.bbox.join(), cursor },
    signal,
  });

export const fetchPins = async (
  { view: { bbox, width, zoom }, filters },
  { signal },
) => {
  const size = zoom >= NEAR_ZOOM && NEAR_PIN;
  const params = { ...filters, ...size, bbox: bbox.join(), width };
  return { ...(await api.get('/map/pins', { params, signal })), zoom };
};

export const fetchNearest = ({ view: { lat, lng }, filters }, { signal }) =>
  api.get('/map/nearest', {
    params: { ...filters, lat, lng, limit: NEAREST_COUNT },
    signal,
  });

export const searchPlaces = (q, { signal }) =>
  api.get('/map/places', { params: { q, limit: 4 }, signal });

export const fetchBackdrop = ({ signal }) =>
  api.get('/map/backdrop', { signal });

export const bargainsKey = search => ['bargains', search];

export const lastViewedSearch = () =>
  newestFirst(
    queryClient.getQueryCache().findAll({ queryKey: ['bargains'] }),
  ).find(query => query.state.data)?.queryKey[1];

// `search` if the device has its list, else the last search that it has.
export const cachedSearch = search =>
  queryClient.getQueryData(bargainsKey(search))
    ? search
    : (lastViewedSearch() ?? search);
