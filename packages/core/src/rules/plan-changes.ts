import { arrivalOpensAt } from './arrival';
import { isInPlan, memberOf, type MemberState, type PlanState } from './plan';
import type { TieBetween } from './plan-view';

const NOT_ARRIVED = { arrivedAt: null, arrivedPlaceId: null };

function withMember(plan: PlanState, userId: string, change: Partial<MemberState>): PlanState {
  const members = plan.members.map((member) =>
    member.userId === userId ? { ...member, ...change } : member,
  );
  return { ...plan, members };
}

export function newPlan(
  given: { id: string; ownerId: string; placeIds: string[]; startAt: number },
  now: number,
): PlanState {
  const owner: MemberState = {
    userId: given.ownerId,
    status: 'going',
    invitedBy: null,
    seenPlaceIds: given.placeIds,
    ...NOT_ARRIVED,
  };
  const fresh = { coOwnerIds: [], version: 1, doneAt: null, cancelled: false, createdAt: now };
  return { ...given, ...fresh, members: [owner] };
}

/** Those already in the plan stay as they are; someone who left is asked afresh. */
export function withInvitees(plan: PlanState, userIds: string[], invitedBy: string): PlanState {
  const asked = userIds.filter((userId) => {
    const member = memberOf(plan, userId);
    return !member || !isInPlan(member);
  });
  const invitees = asked.map((userId): MemberState => ({
    userId,
    status: 'invited',
    invitedBy,
    seenPlaceIds: plan.placeIds,
    ...NOT_ARRIVED,
  }));
  const others = plan.members.filter(({ userId }) => !asked.includes(userId));
  return { ...plan, members: [...others, ...invitees] };
}

export function withGoing(plan: PlanState, userId: string): PlanState {
  const isInvited = memberOf(plan, userId)?.status === 'invited';
  return isInvited ? withMember(plan, userId, { status: 'going' }) : plan;
}

export function withArrival(
  plan: PlanState,
  userId: string,
  placeId: string,
  now: number,
): PlanState {
  return withMember(plan, userId, { status: 'arrived', arrivedAt: now, arrivedPlaceId: placeId });
}

export function withVenuesSeen(plan: PlanState, userId: string): PlanState {
  return withMember(plan, userId, { seenPlaceIds: plan.placeIds });
}

export function withCoOwner(plan: PlanState, userId: string): PlanState {
  if (plan.ownerId === userId || plan.coOwnerIds.includes(userId)) return plan;
  return { ...plan, coOwnerIds: [...plan.coOwnerIds, userId] };
}

/** When the owner leaves, the earliest promoted inherits; with no heir the plan is cancelled. */
export function withLeaver(plan: PlanState, userId: string): PlanState {
  const left = withMember(plan, userId, { status: 'left', ...NOT_ARRIVED });
  const coOwnerIds = plan.coOwnerIds.filter((id) => id !== userId);
  if (plan.ownerId !== userId) return { ...left, coOwnerIds };
  const [heir, ...others] = coOwnerIds;
  return heir ? { ...left, ownerId: heir, coOwnerIds: others } : { ...left, cancelled: true };
}

/** Leaves, and is not even listed as having left. */
export function withoutMember(plan: PlanState, userId: string): PlanState {
  const left = withLeaver(plan, userId);
  return {
    ...left,
    ownerId: left.ownerId === userId ? null : left.ownerId,
    members: left.members
      .filter((member) => member.userId !== userId)
      .map((member) => (member.invitedBy === userId ? { ...member, invitedBy: null } : member)),
  };
}

/** Nobody stays in a plan, or invited to it, across a block with its owner or their inviter. */
export function withBlocksHonoured(plan: PlanState, tieBetween: TieBetween): PlanState {
  const mustGo = ({ userId, status, invitedBy }: MemberState): boolean => {
    const hosts = [plan.ownerId, status === 'invited' ? invitedBy : null];
    const isBlocked = hosts.some((host) => host && tieBetween(userId, host) === 'blocked');
    return isBlocked && userId !== plan.ownerId;
  };
  return plan.members
    .filter(mustGo)
    .reduce((rest, { userId }) => withoutMember(rest, userId), plan);
}

interface PlanEdit {
  startAt?: number;
  placeIds?: string[];
}

/** An arrival is undone if its venue goes, or if the new time is too far off to arrive for. */
export function withEdit(
  plan: PlanState,
  { startAt = plan.startAt, placeIds = plan.placeIds }: PlanEdit,
  editorId: string | null,
  now: number,
): PlanState {
  if (startAt === plan.startAt && placeIds.join() === plan.placeIds.join()) return plan;
  const isPostponed = now < arrivalOpensAt(startAt);
  const members = plan.members.map((member): MemberState => {
    const isSeen = (id: string): boolean =>
      member.userId === editorId || member.seenPlaceIds.includes(id);
    const kept = { ...member, seenPlaceIds: placeIds.filter(isSeen) };
    const { arrivedPlaceId } = member;
    const isUndone = arrivedPlaceId !== null && (isPostponed || !placeIds.includes(arrivedPlaceId));
    return isUndone ? { ...kept, status: 'going', ...NOT_ARRIVED } : kept;
  });
  return {
    ...plan,
    startAt,
    placeIds,
    members,
    version: plan.version + 1,
    doneAt: members.some(({ status }) => status === 'arrived') ? plan.doneAt : null,
    cancelled: plan.cancelled || placeIds.length === 0,
  };
}
