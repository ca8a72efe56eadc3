import type { PlaceLevel } from '../contract/places';
import { DAY } from '../time';
import { freshnessOf, type Freshness } from './level';

export function freshnessOfPlace({ lastCountAt }: PlaceLevel, now: number): Freshness {
  return freshnessOf(lastCountAt === null ? null : Date.parse(lastCountAt), now);
}

/** A stored copy of a place as it stands now: the same object, unless its level has run out. */
export function expireLevel<P extends PlaceLevel>(place: P, now: number): P {
  if (place.level === 'unknown' || freshnessOfPlace(place, now) !== 'expired') return place;
  return { ...place, level: 'unknown', medianCount: null };
}

/** A place in a city's list. A count from days ago is a detail, and would be a quarter of its size. */
export function asListed<P extends PlaceLevel>(place: P, now: number): P {
  const isOld = place.lastCountAt !== null && now - Date.parse(place.lastCountAt) >= DAY;
  const current = expireLevel(place, now);
  return isOld ? { ...current, lastCount: null, lastCountAt: null } : current;
}

/** Takes on a level from an event or another reply, unless the place already has a later one. */
export function withLevel<P extends PlaceLevel>(place: P, other: PlaceLevel): P {
  if (other.version <= place.version) return place;
  const { version, level, medianCount, lastCount, lastCountAt } = other;
  return { ...place, version, level, medianCount, lastCount, lastCountAt };
}
