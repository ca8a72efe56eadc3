import {
  freshnessOfPlace,
  LEVEL_LIFETIME,
  RECENT_WINDOW,
  type Category,
  type KnownLevel,
  type PlaceSummary,
} from '@crowd/core';

export type LivePlace = PlaceSummary & { level: KnownLevel; lastCountAt: string };

export function isLive(place: PlaceSummary, now: number): place is LivePlace {
  return place.level !== 'unknown' && freshnessOfPlace(place, now) !== 'expired';
}

/**
 * The last moment at which one of the levels faded or ran out. They all look then as they do now,
 * so work that goes by it is not redone at each tick of the clock.
 */
export function lastAgeing(places: readonly PlaceSummary[], now: number): number {
  let latest = 0;
  for (const { lastCountAt } of places) {
    if (lastCountAt === null) continue;
    const countedAt = Date.parse(lastCountAt);
    if (countedAt + LEVEL_LIFETIME <= now) latest = Math.max(latest, countedAt + LEVEL_LIFETIME);
    else if (countedAt + RECENT_WINDOW <= now) latest = Math.max(latest, countedAt + RECENT_WINDOW);
  }
  return latest;
}

// These take and give indices into the list, in the order shown.

export function ofCategories(
  places: readonly PlaceSummary[],
  order: readonly number[],
  categories: readonly Category[],
): readonly number[] {
  if (categories.length === 0) return order;
  return order.filter((index) => categories.includes((places[index] as PlaceSummary).category));
}

export function liveAmong(
  places: readonly PlaceSummary[],
  order: readonly number[],
  now: number,
): readonly number[] {
  return order.filter((index) => isLive(places[index] as PlaceSummary, now));
}

export function pick<T>(items: readonly T[], indices: readonly number[]): T[] {
  return indices.map((index) => items[index] as T);
}
