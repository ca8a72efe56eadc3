import type { Plan } from '../contract/plans';
import { distanceMetres, type LatLng } from '../geo';
import { MINUTE } from '../time';
import { memberOf } from './plan';

export const ARRIVAL_RADIUS_METRES = 75;
export const ARRIVAL_OPENS_BEFORE = 30 * MINUTE;

export function arrivalOpensAt(startAt: number): number {
  return startAt - ARRIVAL_OPENS_BEFORE;
}

export type ArrivalBar = 'plan_over' | 'not_going' | 'too_early';

/** What stops this member from arriving now, wherever they stand. */
export function arrivalBarFor(plan: Plan, userId: string, now: number): ArrivalBar | null {
  if (plan.status !== 'active' || now >= Date.parse(plan.endsAt)) return 'plan_over';
  if (memberOf(plan, userId)?.status !== 'going') return 'not_going';
  return now < arrivalOpensAt(Date.parse(plan.startAt)) ? 'too_early' : null;
}

/** The nearest venue in reach. Unless the member asks, only one that they have seen counts. */
export function venueReached(plan: Plan, position: LatLng, manual: boolean): string | null {
  const [nearest] = plan.places
    .filter(({ id }) => manual || !plan.unseenPlaceIds.includes(id))
    .map((place) => ({ id: place.id, metres: distanceMetres(position, place) }))
    .sort((a, b) => a.metres - b.metres);
  return nearest && nearest.metres <= ARRIVAL_RADIUS_METRES ? nearest.id : null;
}
