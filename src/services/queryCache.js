import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { newestFirst, withinBounds } from './cacheBounds';

const MAX_IDLE_PER_KIND = 40;
const MAX_AGE_MS = 30 * 86_400_000;
// Raise this when an answer's shape changes, and stored ones are dropped.
const CACHE_FORMAT = '1';

const queryCache = new QueryCache({
  onSuccess: (data, { queryKey: [kind] }) => {
    const idle = queryCache.findAll({
      queryKey: [kind],
      type: 'inactive',
      fetchStatus: 'idle',
    });
    newestFirst(idle)
      .slice(MAX_IDLE_PER_KIND)
      .forEach(query => queryCache.remove(query));
  },
});

export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    // Offline, a call fails at once and says so, where by default it would wait.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: false,
      gcTime: Infinity,
    },
  },
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'answers',
  serialize: stored =>
    JSON.stringify({
      ...stored,
      clientState: {
        mutations: [],
        queries: withinBounds(stored.clientState.queries),
      },
    }),
});

export const persistOptions = {
  persister,
  maxAge: MAX_AGE_MS,
  buster: CACHE_FORMAT,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false,
  },
};

// Even public answers show where a person looked, so only those marked
// `impersonal` stay.
export const forgetCachedAnswers = () => {
  const personal = { predicate: query => !query.meta?.impersonal };
  queryClient.resetQueries(personal);
  queryClient.removeQueries({ ...personal, type: 'inactive' });
  return persister.removeClient();
};
