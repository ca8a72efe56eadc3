import {
  cancelPlan,
  getPlan,
  isPlanCurrent,
  listPlans,
  PLAN_LIFETIME,
  withVenuesSeen,
  type Plan,
} from '@crowd/core';
import { Refusal } from '../http/refusal';
import { route, type Route } from '../http/route';
import { actOnPlan, planOver, planReply } from './act-on-plan';
import createPlan from './create-plan';
import editPlan, { etagOf } from './edit-plan';
import invite from './invite';
import { membershipRoutes } from './membership';
import { planIdsOf } from './plan-store';
import { readPlans } from './read-plans';
import reportArrival from './report-arrival';

const list = route(listPlans, async ({ context: { db, clock }, userId }) => {
  const now = clock.now();
  // A plan can finish just before it would close, and is then on show for as long again.
  const planIds = await planIdsOf(db, userId, now - 2 * PLAN_LIFETIME);
  const plans = await readPlans(db, planIds, userId, now);
  return { plans: plans.filter((plan): plan is Plan => !!plan && isPlanCurrent(plan, now)) };
});

const open = route(getPlan, async (call) => {
  const { context, userId, params, reply } = call;
  let [seen = null] = await readPlans(context.db, [params.id], userId, context.clock.now());
  if (seen?.unseenPlaceIds.length) {
    seen = await actOnPlan(call, { change: ({ state }) => withVenuesSeen(state, userId) });
  }
  const { plan } = planReply(seen);
  reply.header('etag', etagOf(plan));
  return { plan };
});

const cancel = route(cancelPlan, (call) =>
  actOnPlan(call, {
    change({ state, seen }) {
      if (seen.ownerId !== call.userId) {
        throw new Refusal('forbidden', 'Only the owner can cancel a plan.');
      }
      if (seen.status === 'done') throw planOver();
      return { ...state, cancelled: true };
    },
  }).then(planReply),
);

export const planRoutes: Route[] = [
  list,
  open,
  createPlan,
  editPlan,
  cancel,
  invite,
  reportArrival,
  ...membershipRoutes,
];
