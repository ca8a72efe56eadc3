import {
  distanceMetres,
  searchPlaces,
  withLevel,
  type City,
  type LatLng,
  type PlaceSummary,
  type ReplyOf,
} from '@crowd/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '@/api/client';
import { Unreachable } from '@/api/errors';
import { cacheKeys } from '@/constants/cache-keys';
import { originIn } from '@/lib/origin';
import { searchSavedPlaces } from '@/lib/saved-search';
import { usePosition } from '@/stores/position';
import { useCityPlaces } from './city-places';

/** A pause in typing this long, in milliseconds, sends the search. */
const TYPING_PAUSE = 180;
/** The most that the server takes. */
export const MAX_SEARCH_LENGTH = 100;

export type SearchResults = ReplyOf<typeof searchPlaces>;

export interface PlaceSearch {
  /** Best match first, and the nearest among equals. Undefined until there is something to show. */
  data: SearchResults | undefined;
  /** True while `data` is for earlier text, or missing. */
  isSearching: boolean;
  /** True when the server is out of reach and `data` comes from the saved list. */
  isOffline: boolean;
  error: Error | null;
  refetch: () => void;
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? TYPING_PAUSE : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

function arrange(found: SearchResults, listed: PlaceSummary[], from: LatLng): SearchResults {
  const ids = new Set(found.places.map(({ id }) => id));
  const levels = new Map(listed.filter(({ id }) => ids.has(id)).map((place) => [place.id, place]));
  const places = found.places
    .map((place) => withLevel(place, levels.get(place.id) ?? place))
    .sort((a, b) => a.rank - b.rank || distanceMetres(from, a) - distanceMetres(from, b));
  return { places, areas: found.areas };
}

/** Searches as the user types. Pass the field's text as it is. */
export function usePlaceSearch(city: City, text: string): PlaceSearch {
  const typed = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const q = useSettled(typed);
  const listed = useCityPlaces(city).data?.places;
  const origin = originIn(city, usePosition().position);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: cacheKeys.search(city, q),
    queryFn: ({ signal }) => request(searchPlaces, { query: { city, q }, signal }),
    enabled: q !== '',
    placeholderData: (earlier, query) => (q && query?.queryKey[1] === city ? earlier : undefined),
  });

  const isOffline = error instanceof Unreachable && !data && listed !== undefined;
  const found = isOffline ? searchSavedPlaces(city, listed, q) : data;
  return {
    data: typed && found ? arrange(found, listed ?? [], origin) : undefined,
    isSearching: typed !== '' && (typed !== q || isFetching),
    isOffline,
    error: found ? null : error,
    refetch: () => void refetch(),
  };
}
