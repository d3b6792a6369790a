import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useSession } from '../context/AuthContext.js';

// Both hooks show the stored response at once, and refetch each time their screen gains focus.

/** Returns the query for `GET url`. Its key is `[url, params]`. Other options go to `useQuery`. */
export function useApiQuery(url, { params = {}, ...options } = {}) {
  const { api } = useSession();
  return useQuery({
    queryKey: [url, params],
    queryFn: () => api.get(url, { params }),
    subscribed: useIsFocused(),
    ...options,
  });
}

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/**
 * Returns the query for the paged list at `url`, whose `data` is the loaded items, plus
 * `loadNextPage`. `onFirstPage` is called with each fresh first page.
 */
export function useApiList(url, { params = {}, onFirstPage, ...options } = {}) {
  const { api } = useSession();
  const query = useInfiniteQuery({
    queryKey: [url, params, 'pages'],
    async queryFn({ pageParam }) {
      const page = await api.get(url, { params: { ...params, cursor: pageParam } });
      if (pageParam === null) {
        onFirstPage?.(page);
      }
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    subscribed: useIsFocused(),
    ...options,
  });

  return {
    ...query,
    loadNextPage: () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }),
  };
}
