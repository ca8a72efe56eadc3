import { DAY, HOUR, MINUTE } from '../time';

export const MAX_PLAN_PEOPLE = 20;
export const MAX_PLAN_VENUES = 5;
/** How far ahead a plan made in two taps starts. */
export const QUICK_PLAN_LEAD = 30 * MINUTE;
/** A plan closes this long after its start; a finished one stays on show this long after. */
export const PLAN_LIFETIME = 6 * HOUR;
/** A plan may be for an outing that has just begun. */
export const EARLIEST_START_AGO = 30 * MINUTE;
export const LATEST_START_AHEAD = 90 * DAY;

export const PLAN_STATUSES = ['active', 'done', 'cancelled'] as const;
export const MEMBER_STATUSES = ['invited', 'going', 'arrived', 'left'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface MemberState {
  userId: string;
  status: MemberStatus;
  invitedBy: string | null;
  arrivedAt: number | null;
  arrivedPlaceId: string | null;
  /** The venues that count for this member's automatic arrival. */
  seenPlaceIds: string[];
}

/** The whole truth about a plan. People only ever get `viewPlan` of it. */
export interface PlanState {
  id: string;
  /** Null once the owner of a cancelled plan has deleted their account. */
  ownerId: string | null;
  /** Earliest promoted first. */
  coOwnerIds: string[];
  placeIds: string[];
  startAt: number;
  /** Counts changes of time and venues alone, so it says nothing about arrivals. */
  version: number;
  doneAt: number | null;
  cancelled: boolean;
  createdAt: number;
  members: MemberState[];
}

export function isInPlan({ status }: { status: MemberStatus }): boolean {
  return status !== 'left';
}

export function memberOf<M extends { userId: string }>(
  plan: { members: M[] },
  userId: string,
): M | undefined {
  return plan.members.find((member) => member.userId === userId);
}

export function canEditPlan(
  plan: Pick<PlanState, 'ownerId' | 'coOwnerIds'>,
  userId: string,
): boolean {
  return plan.ownerId === userId || plan.coOwnerIds.includes(userId);
}

export function isPossibleStart(startAt: number, now: number): boolean {
  return startAt >= now - EARLIEST_START_AGO && startAt <= now + LATEST_START_AHEAD;
}

export function hasEveryoneArrived(members: readonly { status: MemberStatus }[]): boolean {
  const count = (status: MemberStatus): number =>
    members.filter((member) => member.status === status).length;
  if (count('going') > 0) return false;
  // An owner who lives next door must not end the plan before anyone has answered.
  return count('arrived') >= (count('invited') > 0 ? 2 : 1);
}

/** Run after every change, since someone leaving can finish a plan as well as someone arriving. */
export function settlePlan(plan: PlanState, now: number): PlanState {
  const isOpen = !plan.cancelled && now < plan.startAt + PLAN_LIFETIME;
  const finishes = isOpen && plan.doneAt === null && hasEveryoneArrived(plan.members);
  return finishes ? { ...plan, doneAt: now } : plan;
}
