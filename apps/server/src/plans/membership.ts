import {
  answerPlan,
  isInPlan,
  memberOf,
  promoteMember,
  removeMember,
  withCoOwner,
  withGoing,
  withLeaver,
  withoutMember,
  type Plan,
} from '@crowd/core';
import { notFound, Refusal } from '../http/refusal';
import { route, type Route } from '../http/route';
import { actOnPlan, planOver, planReply, requireEditor } from './act-on-plan';

function requireMember(seen: Plan, userId: string): void {
  const member = memberOf(seen, userId);
  if (!member || !isInPlan(member)) throw notFound('member');
}

const answer = route(answerPlan, async (call) => ({
  plan: await actOnPlan(call, {
    change({ state, seen }) {
      if (!call.body.going) return withLeaver(state, call.userId);
      if (seen.status !== 'active' && !seen.madeIt) throw planOver();
      return withGoing(state, call.userId);
    },
  }),
}));

const promote = route(promoteMember, (call) =>
  actOnPlan(call, {
    change({ state, seen }) {
      requireEditor(seen, call.userId);
      requireMember(seen, call.body.userId);
      return withCoOwner(state, call.body.userId);
    },
  }).then(planReply),
);

const remove = route(removeMember, async (call) => ({
  plan: await actOnPlan(call, {
    change({ state, seen }) {
      const { userId } = call.params;
      requireEditor(seen, call.userId);
      if (userId === seen.ownerId) throw new Refusal('forbidden', 'The owner cannot be removed.');
      requireMember(seen, userId);
      return withoutMember(state, userId);
    },
  }),
}));

export const membershipRoutes: Route[] = [answer, promote, remove];
