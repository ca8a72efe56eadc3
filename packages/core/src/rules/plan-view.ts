import type { Plan, PlanMember } from '../contract/plans';
import { isInPlan, memberOf, PLAN_LIFETIME, type MemberState, type PlanState } from './plan';

export type Tie = 'friends' | 'blocked' | 'none';
export type TieBetween = (one: string, other: string) => Tie;

type MemberView = Omit<PlanMember, 'person'>;
/** A plan as the API gives it, before people and places are filled in. */
type PlanView = Omit<Plan, 'members' | 'places'> & { members: MemberView[] };

const iso = (at: number): string => new Date(at).toISOString();

function viewMember(member: MemberState, mayKnowArrival: boolean): MemberView {
  const { userId, status, arrivedAt, arrivedPlaceId } = member;
  if (arrivedAt !== null && mayKnowArrival) {
    return { userId, status, arrivedAt: iso(arrivedAt), arrivedPlaceId };
  }
  const told = status === 'arrived' ? 'going' : status;
  return { userId, status: told, arrivedAt: null, arrivedPlaceId: null };
}

/**
 * All that one person may know of a plan; null unless they are in it. Replies, refusals, events and
 * notifications are all worked out from this, so none of them can give away more.
 */
export function viewPlan(
  plan: PlanState,
  viewerId: string,
  tieBetween: TieBetween,
  now: number,
): PlanView | null {
  const viewer = memberOf(plan, viewerId);
  if (!viewer || !isInPlan(viewer)) return null;
  const isShown = (userId: string): boolean => tieBetween(viewerId, userId) !== 'blocked';
  const isClose = (userId: string): boolean =>
    userId === viewerId || tieBetween(viewerId, userId) === 'friends';

  // "Done" would tell someone who is not there that the others are.
  const doneAt = viewer.status === 'arrived' ? plan.doneAt : null;
  const endsAt = (doneAt ?? plan.startAt) + PLAN_LIFETIME;
  const unfinished = plan.cancelled ? 'cancelled' : now < endsAt ? 'active' : 'done';

  return {
    id: plan.id,
    ownerId: plan.ownerId,
    coOwnerIds: plan.coOwnerIds.filter(isShown),
    placeIds: plan.placeIds,
    unseenPlaceIds: plan.placeIds.filter((id) => !viewer.seenPlaceIds.includes(id)),
    startAt: iso(plan.startAt),
    endsAt: iso(endsAt),
    status: doneAt === null ? unfinished : 'done',
    madeIt: doneAt !== null && now < endsAt,
    version: plan.version,
    createdAt: iso(plan.createdAt),
    members: plan.members
      .filter(({ userId }) => isShown(userId))
      .map((member) => viewMember(member, isClose(member.userId))),
  };
}

/** Whether it still belongs in lists and on its venues' pages. */
export function isPlanCurrent(plan: Pick<Plan, 'status' | 'endsAt'>, now: number): boolean {
  return plan.status !== 'cancelled' && now < Date.parse(plan.endsAt);
}
