import {
  ARRIVAL_OPENS_BEFORE,
  ARRIVAL_RADIUS_METRES,
  arrivalBarFor,
  arrivalOpensAt,
  memberOf,
  MINUTE,
  reportArrival,
  venueReached,
  withArrival,
  type ArrivalBar,
} from '@crowd/core';
import { loadUser } from '../accounts/users';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { actOnPlan, planOver, planReply } from './act-on-plan';

function refusalOf(bar: ArrivalBar, startAt: number): Refusal {
  if (bar === 'plan_over') return planOver();
  if (bar === 'not_going') return new Refusal(bar, 'Say that you are going first.');
  const message = `Arrival opens ${ARRIVAL_OPENS_BEFORE / MINUTE} minutes before the start.`;
  return new Refusal(bar, message, arrivalOpensAt(startAt));
}

export default route(reportArrival, async (call) => {
  const { context, userId, body } = call;
  const isAllowed = body.manual || (await loadUser(context, userId)).shareLocation;
  return actOnPlan(call, {
    change({ state, seen, now }) {
      if (memberOf(seen, userId)?.status === 'arrived') return state;
      const bar = arrivalBarFor(seen, userId, now);
      if (bar) throw refusalOf(bar, state.startAt);
      if (!isAllowed) {
        throw new Refusal('sharing_off', 'Turn on location sharing, or tap "I\'m here".');
      }
      const placeId = venueReached(seen, body, body.manual);
      if (placeId) return withArrival(state, userId, placeId, now);
      throw venueReached(seen, body, true)
        ? new Refusal('venue_unseen', 'Open the plan to see its new venue first.')
        : new Refusal('too_far', `Get within ${ARRIVAL_RADIUS_METRES} m of a venue of the plan.`);
    },
  }).then(planReply);
});
