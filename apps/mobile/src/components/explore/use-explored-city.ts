import type { City, LatLng, PlaceSummary } from '@crowd/core';
import type { CityList } from '@/lib/city-list';
import { project, type Point } from '@/lib/map/camera';
import { nearestFirst } from '@/lib/nearest';
import { originIn, type Origin } from '@/lib/origin';
import { lastAgeing, liveAmong, ofCategories } from '@/lib/shown-places';
import { useNow } from '@/stores/clock';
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

export function useExploredCity(
  city: City,
  list: CityList | undefined,
  position: LatLng | null,
): ExploredCity {
  const places = list?.places ?? NO_PLACES;
  const roster = list?.roster ?? NO_PLACES;
  const categories = useFilters((filters) => filters.categories);
  const liveOnly = useFilters((filters) => filters.liveOnly);
  const origin = originIn(city, position);
  const agedAt = lastAgeing(places, useNow());

  const points = roster.map(project);
  const order = nearestFirst(roster, origin);
  const chosen = ofCategories(roster, order, categories);
  const live = liveAmong(places, chosen, agedAt);
  const shown = liveOnly ? live : chosen;
  return { city, origin, places, points, order, shown, liveCount: live.length, agedAt };
}
