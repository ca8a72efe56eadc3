import type { City, LatLng, PlaceSummary } from '@crowd/core';
import { useMemo } from 'react';
import type { CityList } from '@/lib/city-list';
import { project, type Point } from '@/lib/map/camera';
import { nearestFirst } from '@/lib/nearest';
import { originIn, type Origin } from '@/lib/origin';
import { lastAgeing, liveAmong, ofCategories } from '@/lib/shown-places';
import { useFromNow } from '@/stores/clock';
import { useFilters } from '@/stores/filters';

const NO_PLACES: PlaceSummary[] = [];

/** What the map and the list both show. Lists of numbers are indices into `places`. */
export interface ExploredCity {
  city: City;
  origin: Origin;
  places: readonly PlaceSummary[];
  points: readonly Point[];
  /** Every place, nearest first. */
  order: readonly number[];
  /** Those that pass the filters. */
  shown: readonly number[];
  liveCount: number;
  /** Stands in for "now" wherever only the levels matter: see `lastAgeing`. */
  agedAt: number;
}

/** Renders again only when a level ages, not at each tick of the clock. */
function useAgedAt(places: readonly PlaceSummary[]): number {
  const counted = useMemo(() => places.filter(({ level }) => level !== 'unknown'), [places]);
  return useFromNow((now) => lastAgeing(counted, now));
}

export function useExploredCity(
  city: City,
  list: CityList | undefined,
  position: LatLng | null,
): ExploredCity {
  const places = list?.places ?? NO_PLACES;
  const roster = list?.roster ?? NO_PLACES;
  const categories = useFilters((filters) => filters.categories);
  const liveOnly = useFilters((filters) => filters.liveOnly);
  const agedAt = useAgedAt(places);

  // The compiler leaves these unmemoised, and each is a pass over the whole city.
  const origin = useMemo(() => originIn(city, position), [city, position]);
  const points = useMemo(() => roster.map(project), [roster]);
  const order = useMemo(() => nearestFirst(roster, origin), [roster, origin]);
  const chosen = useMemo(
    () => ofCategories(roster, order, categories),
    [roster, order, categories],
  );
  const live = useMemo(() => liveAmong(places, chosen, agedAt), [places, chosen, agedAt]);
  const shown = liveOnly ? live : chosen;
  return { city, origin, places, points, order, shown, liveCount: live.length, agedAt };
}
