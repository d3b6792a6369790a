import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './errors.js';

const QUERY_PREFIX = 'query:';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      // Offline, a request fails at once and the screen shows its last data, instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && error.status !== null && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Returns a query client that starts with the user's stored responses and stores each new one
 * under its own key, for 30 days. A query opts out with `meta: { isPersisted: false }`.
 */
export async function openQueryClient(recordStore) {
  const queryClient = createQueryClient();

  for (const { queryHash, queryKey, data, updatedAt } of await recordStore.readRecords(
    QUERY_PREFIX,
  )) {
    if (Date.now() - updatedAt < MAX_AGE_MS) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
    } else {
      recordStore.cacheRecords({ [QUERY_PREFIX + queryHash]: null });
    }
  }

  const stopPersisting = queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    const { queryHash, queryKey, state, meta } = query;
    if (type === 'removed') {
      recordStore.cacheRecords({ [QUERY_PREFIX + queryHash]: null });
    } else if (action?.type === 'success' && meta?.isPersisted !== false) {
      recordStore.cacheRecords({
        [QUERY_PREFIX + queryHash]: {
          queryHash,
          queryKey,
          data: state.data,
          updatedAt: state.dataUpdatedAt,
        },
      });
    }
  });

  function closeQueryClient() {
    stopPersisting();
    queryClient.clear();
  }

  return { queryClient, closeQueryClient };
}
