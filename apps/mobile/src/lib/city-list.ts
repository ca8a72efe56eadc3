import { withLevel, type PlaceLevel, type PlaceSummary } from '@crowd/core';

export interface CityList {
  /** With every level heard so far. A level may have run out since: see `expireLevel`. */
  places: PlaceSummary[];
  /** The same places in the same order, as they came. Sort by this: a new level leaves it alone. */
  roster: readonly PlaceSummary[];
  /** When the list was last known to be right. */
  asOf: string;
  /** Null for a list that the server never sent in this form. */
  etag: string | null;
  /** True until the server has confirmed or replaced what was read from the disk. */
  isFromDisk: boolean;
}

/** The same list, unless one of the levels is later than its place's. */
export function withLevels(list: CityList, levels: ReadonlyMap<string, PlaceLevel>): CityList {
  if (levels.size === 0) return list;
  let hasChanged = false;
  const places = list.places.map((place) => {
    const level = levels.get(place.id);
    const next = level ? withLevel(place, level) : place;
    if (next !== place) hasChanged = true;
    return next;
  });
  return hasChanged ? { ...list, places } : list;
}
