import { SECOND, type City, type LatLng } from '@crowd/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CityList } from '@/lib/city-list';
import { watchForeground } from '@/lib/foreground';
import { saveCityList } from '@/lib/saved-city-list';

/** A fetched list is saved once it has been drawn. */
const AFTER_FETCH = SECOND / 4;
/** Levels can arrive many times a second, and a save writes the whole city. */
const SAVE_EVERY = 30 * SECOND;

/** Keeps the city's list on the disk, for the next launch and for when there is no network. */
export function useSavedCopy(city: City, list: CityList | undefined, origin: LatLng): void {
  const saved = useRef<CityList>(undefined);
  const save = useEffectEvent(() => {
    if (!list || list.isFromDisk || list === saved.current) return;
    saved.current = list;
    void saveCityList(city, list, origin);
  });

  const fetched = list?.isFromDisk ? undefined : list?.roster;
  useEffect(() => {
    const soon = setTimeout(() => save(), AFTER_FETCH);
    const often = setInterval(() => save(), SAVE_EVERY);
    const stopWatching = watchForeground((inFront) => inFront || save());
    return () => {
      clearTimeout(soon);
      clearInterval(often);
      stopWatching();
    };
  }, [fetched]);
}
