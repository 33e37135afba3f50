import { useApiQuery } from '../../hooks';
import { fetchRegion, fetchRegions, regionKey } from '../../services/regions';

const HOUR_MS = 3_600_000;

// A former code gives the region that it has become.
export const useRegion = code =>
  useApiQuery(regionKey(code), options => fetchRegion(code, options), {
    enabled: Boolean(code),
    staleTime: HOUR_MS,
  });

export const useRegionsIn = parentCode =>
  useApiQuery(['regions', parentCode], options =>
    fetchRegions(parentCode, options),
  );
