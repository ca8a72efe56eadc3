import {
  listWatches,
  MINUTE,
  unwatchPlace,
  watchPlace,
  withLevel,
  type PlaceSummary,
} from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import { allowAlerts } from '@/lib/alerts';
import { useViewing } from '@/stores/viewing';
import { refetch, useAction, type Action } from './action';
import { cache } from './cache';

interface Watching {
  place: { id: string };
  on: boolean;
}

export function useWatches(): UseQueryResult<PlaceSummary[]> {
  const viewed = useViewing(({ city }) => city);
  return useQuery({
    queryKey: cacheKeys.watches,
    queryFn: async ({ signal }) => (await request(listWatches, { signal })).places,
    // The socket brings the levels of one city only.
    refetchInterval: ({ state }) =>
      state.data?.some(({ city }) => city !== viewed) ? MINUTE : false,
  });
}

export function useSetWatch(): Action<Watching, void> {
  return useAction({
    run: ({ place, on }: Watching) =>
      request(on ? watchPlace : unwatchPlace, { params: { id: place.id } }),
    changes: [cacheKeys.watches],
    onDone: (_, { on }) => void (on && allowAlerts()),
  });
}

export function useWatchEvents(): void {
  useServerEvent('place.level', ({ place }) => {
    const watched = cache.getQueryData<PlaceSummary[]>(cacheKeys.watches);
    if (!watched?.some(({ id }) => id === place.id)) return;
    const updated = watched.map((one) => (one.id === place.id ? withLevel(one, place) : one));
    cache.setQueryData(cacheKeys.watches, updated);
  });
  useServerEvent('notification', ({ notification }) => {
    if (notification.kind === 'place_removed') void refetch(cacheKeys.watches);
  });
  useServerEvent('places.changed', () => refetch(cacheKeys.watches));
}
