import { useQuery } from '@tanstack/react-query';
import { mapboxToken } from '../constants/settings';
import { fetchStatus } from '../services/status';

// The server's { today, sample, mapboxToken, data }, or undefined until it is known.
export const useStatus = () =>
  useQuery({
    queryKey: ['status'],
    queryFn: fetchStatus,
    refetchOnMount: query => query.getObserversCount() === 1,
    meta: { impersonal: true },
  }).data;

// The token built into the app, else the server's.
export const useMapboxToken = () => {
  const status = useStatus();
  return mapboxToken || status?.mapboxToken;
};
