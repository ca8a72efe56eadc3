import { SECOND } from '@crowd/core';
import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from '@/api/errors';
import { useSession } from '@/stores/session';

/** The socket keeps data current; this only spares a refetch when hopping between screens. */
const FRESH_FOR = 15 * SECOND;

export const cache = new QueryClient({
  defaultOptions: {
    // "always": offline, a read fails at once and says so, and a write is never queued.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: FRESH_FOR,
      retry: (failures, error) => failures < 2 && isRefusal(error, 'internal', 'unavailable'),
    },
    mutations: { networkMode: 'always' },
  },
});

// Nothing that one account has read is there for the next.
useSession.subscribe((session, before) => {
  if (session.token !== before.token) cache.clear();
});

export async function refetchEverything(): Promise<void> {
  // A first load is not restarted by invalidation, and may have been answered before the gap ended.
  const loading = cache
    .getQueryCache()
    .findAll({ fetchStatus: 'fetching', predicate: ({ state }) => state.data === undefined });
  await cache.invalidateQueries();
  await cache.invalidateQueries({ predicate: (query) => loading.includes(query) });
}
