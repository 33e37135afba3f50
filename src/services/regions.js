import { api } from './api';
import { queryClient } from './queryCache';

export const regionKey = code => ['region', code];

export const fetchRegions = (parent, { signal }) =>
  api.get('/regions', { params: { parent }, signal });

export const fetchRegion = (code, { signal }) =>
  api.get(`/regions/${code}`, { signal });

// So that a region just picked has its name at once, and offline.
export const rememberRegion = region =>
  queryClient.setQueryData(regionKey(region.code), region);
