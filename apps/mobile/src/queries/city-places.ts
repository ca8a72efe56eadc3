import { listPlaces, SECOND, SERVER_TIME_HEADER, type City, type PlaceLevel } from '@crowd/core';
import { useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { exchange } from '@/api/client';
import { useServerEvent } from '@/api/server-events';
import { cacheKeys } from '@/constants/cache-keys';
import { withLevels, type CityList } from '@/lib/city-list';
import { readCityList } from '@/lib/saved-city-list';
import { serverNow } from '@/stores/clock';
import { cache } from './cache';

/** The server's list may be 2 s behind the socket; this leaves room for a busy server. */
const LIST_LAG = 10 * SECOND;

/** Each place's latest level from the socket, kept until a fetched list is sure to include it. */
const heard = new Map<string, PlaceLevel & { heardAt: number }>();

function queryOf(city: City): Query<CityList> | undefined {
  return cache.getQueryCache().find<CityList>({ queryKey: cacheKeys.cityPlaces(city) });
}

/** Unlike `setQueryData`, this does not pass a stale or failed query off as a fresh one. */
function amend(city: City, change: (list: CityList) => CityList): void {
  const query = queryOf(city);
  const list = query?.state.data;
  const data = list && change(list);
  if (data !== list) query?.setState({ data });
}

/** Shows the saved copy while the server is asked, and for as long as it cannot be reached. */
export async function restoreCityList(city: City): Promise<void> {
  const saved = await readCityList(city);
  const query = cache
    .getQueryCache()
    .build<CityList>(cache, { queryKey: cacheKeys.cityPlaces(city) });
  if (!saved || query.state.data) return;
  query.setState({ data: withLevels(saved, heard), status: 'success', isInvalidated: true });
}

async function fetchList(city: City, signal: AbortSignal): Promise<CityList> {
  const startedAt = serverNow();
  if (!queryOf(city)?.state.data) await restoreCityList(city);
  const etag = queryOf(city)?.state.data?.etag ?? undefined;
  const { status, data, headers } = await exchange(listPlaces, { query: { city }, etag, signal });

  heard.forEach(({ id, heardAt }) => heardAt < startedAt - LIST_LAG && heard.delete(id));
  const known = queryOf(city)?.state.data;
  const list =
    status === 304 && known
      ? { ...known, asOf: String(headers[SERVER_TIME_HEADER]) }
      : { ...data, roster: data.places, etag: headers.etag ?? null };
  return withLevels({ ...list, isFromDisk: false }, heard);
}

/** A city's places, kept current by the socket. When a fetch fails, `data` is the last copy. */
export function useCityPlaces(city: City): UseQueryResult<CityList> {
  return useQuery({
    queryKey: cacheKeys.cityPlaces(city),
    queryFn: ({ signal }) => fetchList(city, signal),
    // The socket says when to refetch: `ready` after any gap, and `places.changed`.
    staleTime: Infinity,
    refetchOnReconnect: 'always',
    // Comparing thousands of places field by field costs more than drawing the few on screen.
    structuralSharing: false,
  });
}

function applyLevelToList(city: City, level: PlaceLevel): void {
  if (level.version > (heard.get(level.id)?.version ?? -1)) {
    heard.set(level.id, { ...level, heardAt: serverNow() });
  }
  amend(city, (list) => withLevels(list, new Map([[level.id, level]])));
}

async function refetch(city: City): Promise<void> {
  const queryKey = cacheKeys.cityPlaces(city);
  // A first load in flight may predate the change, and invalidation alone would not restart it.
  if (!queryOf(city)?.state.data) await cache.cancelQueries({ queryKey });
  await cache.invalidateQueries({ queryKey });
}

/** A socket that still answers has missed nothing, so a list that was right still is. */
function confirm(city: City): void {
  const state = queryOf(city)?.state;
  if (!state || state.fetchStatus !== 'idle') return;
  if (state.status === 'error') void refetch(city);
  else if (!state.isInvalidated) {
    amend(city, (list) => ({ ...list, asOf: new Date(serverNow()).toISOString() }));
  }
}

export function useCityListEvents(): void {
  const followed = useRef<City>(null);
  useServerEvent('ready', ({ city }) => (followed.current = city));
  useServerEvent('pong', () => followed.current && confirm(followed.current));
  useServerEvent('place.level', ({ city, place }) => applyLevelToList(city, place));
  useServerEvent('places.changed', ({ city }) => refetch(city));
}
