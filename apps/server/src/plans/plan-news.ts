import {
  describeVenues,
  formatIst,
  isPlanCurrent,
  memberOf,
  type Person,
  type Plan,
} from '@crowd/core';
import type { Notice } from '../notifications/notify';

/** One person's view of a plan on either side of a change. */
export interface Sighting {
  viewerId: string;
  before: Plan | null;
  after: Plan | null;
}

function describePlan(plan: Plan): string {
  return `${describeVenues(plan)}, ${formatIst(Date.parse(plan.startAt), 'EEE d MMM, HH:mm')}.`;
}

/** Edits name nobody: they must reach even someone who has blocked the editor. */
function newsOfEdit(before: Plan, after: Plan): Notice {
  const isMoved = before.startAt !== after.startAt;
  const title = isMoved ? 'Plan has a new time' : 'Plan has new venues';
  return { kind: 'plan_changed', title, body: describePlan(after) };
}

function newsOfArrival(before: Plan, after: Plan): Notice | null {
  const arrival = after.members.find(
    ({ userId, status }) => status === 'arrived' && memberOf(before, userId)?.status !== 'arrived',
  );
  const place = after.places.find(({ id }) => id === arrival?.arrivedPlaceId);
  if (!arrival || !place) return null;
  const title = `${arrival.person.displayName} has arrived`;
  return { kind: 'arrival', title, body: `At ${place.name}.`, aboutUserId: arrival.userId };
}

/** It reads only what the viewer may see, so it cannot tell them more than the plan does. */
export function newsFor(
  { viewerId, before, after }: Sighting,
  actor: Person | undefined,
  now: number,
): Notice | null {
  if (!after) return null;
  if (after.madeIt && !before?.madeIt) {
    return { kind: 'made_it', title: 'You made it', body: 'Everyone who is going has arrived.' };
  }
  if (viewerId === actor?.id) return null;
  if (!before) {
    const title = `${actor?.displayName} invited you`;
    return { kind: 'invitation', title, body: describePlan(after), aboutUserId: actor?.id };
  }
  if (before.status === 'active' && after.status === 'cancelled') {
    return { kind: 'plan_cancelled', title: 'Plan cancelled', body: describePlan(before) };
  }
  if (!isPlanCurrent(after, now)) return null;
  if (after.version !== before.version) return newsOfEdit(before, after);
  if (after.ownerId === viewerId && before.ownerId !== viewerId) {
    return { kind: 'plan_role', title: 'The plan is yours now', body: describePlan(after) };
  }
  if (after.coOwnerIds.includes(viewerId) && !before.coOwnerIds.includes(viewerId)) {
    return { kind: 'plan_role', title: 'You are now a co-owner', body: describePlan(after) };
  }
  return newsOfArrival(before, after);
}
