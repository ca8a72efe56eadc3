import { distanceMetres } from '@crowd/core';
import { isStrongPin, type VenueRecord } from '../record';
import type { Likeness } from './likeness';

/**
 * How far apart, in metres, two records of one venue may be. Two pins from a careful source
 * disagree least; Overture's stray most. A café chain gets less room, since its next branch
 * may be across the road.
 */
const CAREFUL = { same: 200, chain: 70, close: 100 };
const LOOSE = { same: 400, chain: 120, close: 120 };
/** A chain's record may come further to a branch that has none from its source yet. */
const OTHER_SOURCE_CHAIN_METRES = 250;
/** "Sagar Cafe" and "Sagar Bar" are one venue only in one building. */
const OTHER_CATEGORY_METRES = 60;
/** "Cafe Firdos" and "Cafe Firdaus" are one venue only at one door. */
const FAINT_METRES = 30;
/** A weak pin for a name that no other place around has. Overture's Leopold Cafe is 1.2 km off. */
export const STRAY_METRES = 1500;
/** The same when Overture repeats a name, which may also be a second branch. */
const REPEAT_METRES = 1200;

export type Sighting = Pick<
  VenueRecord,
  'name' | 'otherNames' | 'category' | 'city' | 'lat' | 'lng' | 'pin'
>;

/** A café may also be listed as a bar, but a gym is only ever a gym. */
export function areComparable(a: Sighting, b: Sighting): boolean {
  return a.city === b.city && (a.category === 'gym') === (b.category === 'gym');
}

/** How near `a` must be to `b`, one of the sightings `joined` in a venue. Negative for never. */
export function reachOf(
  a: Sighting,
  b: Sighting,
  likeness: Likeness,
  isChain: boolean,
  joined: Sighting[],
): number {
  if (!areComparable(a, b)) return -1;
  if (likeness === 'faint') return a.category === b.category ? FAINT_METRES : -1;
  if (likeness !== 'identical' && a.category !== b.category) return OTHER_CATEGORY_METRES;
  const reach = arePeers(a, b) && a.pin !== 'overture' ? CAREFUL : LOOSE;
  if (!isChain || a.category !== 'cafe') return likeness === 'close' ? reach.close : reach.same;
  return joined.some((other) => arePeers(a, other)) ? reach.chain : OTHER_SOURCE_CHAIN_METRES;
}

/** A source that has pinned a venue once means another venue by a distant second pin. */
export function mayHaveStrayed(record: Sighting, joined: Sighting[], isRareName: boolean): boolean {
  if (!joined.some((other) => arePeers(record, other))) return true;
  const isNear = joined.some((other) => distanceMetres(record, other) <= REPEAT_METRES);
  return record.pin === 'overture' && isRareName && isNear;
}

function arePeers(a: Sighting, b: Sighting): boolean {
  return a.pin === b.pin || (isStrongPin(a.pin) && isStrongPin(b.pin));
}
