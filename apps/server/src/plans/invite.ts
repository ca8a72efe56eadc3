import { inviteToPlan, isInPlan, MAX_PLAN_PEOPLE, withInvitees, type PlanState } from '@crowd/core';
import type { Db } from '../db/open';
import { holdPeople, loadTies } from '../friends/ties';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { actOnPlan, planReply, requireEditor } from './act-on-plan';

/** The caller holds the inviter and the invitees. */
export async function inviteFriends(
  db: Db,
  plan: PlanState,
  inviterId: string,
  userIds: string[],
): Promise<PlanState> {
  const ownerId = plan.ownerId ?? inviterId;
  const inviteeIds = userIds.filter((id) => id !== inviterId);
  const tieBetween = await loadTies(db, [inviterId, ownerId, ...inviteeIds]);
  const isWelcome = (id: string): boolean =>
    tieBetween(inviterId, id) === 'friends' && tieBetween(ownerId, id) !== 'blocked';
  if (!inviteeIds.every(isWelcome)) {
    throw new Refusal('cannot_invite', "Someone you chose can't be invited. Invite your friends.");
  }
  const invited = withInvitees(plan, inviteeIds, inviterId);
  if (invited.members.filter(isInPlan).length > MAX_PLAN_PEOPLE) {
    throw new Refusal('plan_full', `A plan holds at most ${MAX_PLAN_PEOPLE} people.`);
  }
  return invited;
}

export default route(inviteToPlan, (call) => {
  const { userId, body } = call;
  return actOnPlan(call, {
    prepare: ({ db }) => holdPeople(db, userId, body.inviteeIds),
    change({ state, seen, work }) {
      requireEditor(seen, userId);
      return inviteFriends(work.db, state, userId, body.inviteeIds);
    },
  }).then(planReply);
});
