import { useQuery } from '@tanstack/react-query';
import { useIsShown } from './useIsShown';

// A cached answer that reloads whenever its screen comes back into view.
export const useApiQuery = (queryKey, load, options) =>
  useQuery({
    queryKey,
    queryFn: ({ signal }) => load({ signal }),
    subscribed: useIsShown(),
    ...options,
  });
