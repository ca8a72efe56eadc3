import { getPlace, MINUTE, withLevel, type PlaceLevel, type PlacePage } from '@crowd/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import type { DatedPlacePage } from '@/lib/place-now';
import { serverNow } from '@/stores/clock';
import { cache } from './cache';

/** Advice and the best time move with the clock, with no event to say so. */
const ADVICE_LIFETIME = 5 * MINUTE;

export function usePlacePage(id: string): UseQueryResult<DatedPlacePage> {
  return useQuery({
    queryKey: cacheKeys.place(id),
    refetchInterval: ADVICE_LIFETIME,
    queryFn: async ({ signal }) => {
      const page = await request(getPlace, { params: { id }, signal });
      const known = cache.getQueryData<PlacePage>(cacheKeys.place(id));
      const place = known ? withLevel(page.place, known.place) : page.place;
      return { ...page, place, asOf: serverNow() };
    },
  });
}

/** Shows a new level on its page at once, and fetches the evidence and limits that go with it. */
export async function applyLevelToPage(level: PlaceLevel): Promise<void> {
  const queryKey = cacheKeys.place(level.id);
  // A first load in flight may predate this level, and invalidation alone would not restart it.
  await cache.cancelQueries({ queryKey });
  cache.setQueryData<PlacePage>(
    queryKey,
    (page) => page && { ...page, place: withLevel(page.place, level) },
  );
  await cache.invalidateQueries({ queryKey });
}

export function usePlacePageEvents(): void {
  useServerEvent('place.level', ({ place }) => {
    void applyLevelToPage(place);
    void cache.invalidateQueries({
      queryKey: cacheKeys.places,
      predicate: ({ state }) =>
        (state.data as PlacePage | undefined)?.quieterNearby.some(({ id }) => id === place.id) ??
        false,
    });
  });
  useServerEvent('places.changed', () => cache.invalidateQueries({ queryKey: cacheKeys.places }));
}
