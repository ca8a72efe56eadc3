import type { PlaceSummary } from '@crowd/core';
import { cacheKeys } from '@/constants/cache-keys';
import { cache } from '@/queries/cache';
import { useViewing } from '@/stores/viewing';

/** The place as the city's list has it, which opens its page at once and offline. */
export function useListedPlace(id: string): { place: PlaceSummary; asOf: number } | undefined {
  const city = useViewing((viewing) => viewing.city);
  const list = cache.getQueryData<{ places: PlaceSummary[]; asOf: string }>(
    cacheKeys.cityPlaces(city),
  );
  const place = list?.places.find((listed) => listed.id === id);
  return list && place && { place, asOf: Date.parse(list.asOf) };
}
