import type { PlaceSummary } from '@crowd/core';
import { useCityPlaces } from '@/queries/city-places';
import { useViewing } from '@/stores/viewing';

/** The place as the city's list has it, which opens its page at once and offline. */
export function useListedPlace(id: string): { place: PlaceSummary; asOf: number } | undefined {
  const { data: list } = useCityPlaces(useViewing((viewing) => viewing.city));
  const place = list?.places.find((listed) => listed.id === id);
  return list && place && { place, asOf: Date.parse(list.asOf) };
}
