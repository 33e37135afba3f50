import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsShown } from './useIsShown';

// `useApiQuery` for a route that answers { items, next }. `items` joins the pages.
export const usePagedQuery = (queryKey, loadPage, options) => {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      loadPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.next,
    subscribed: useIsShown(),
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { ...query, items };
};
