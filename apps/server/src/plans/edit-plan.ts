import { editPlan, withEdit, type Plan } from '@crowd/core';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { holdActivePlaces } from '../places/hold-active-places';
import { actOnPlan, planReply, requireEditor, requirePossibleStart } from './act-on-plan';

export function etagOf(plan: Plan): string {
  return `"${plan.version}"`;
}

/** Takes the bare version too, and the weak form that a compressing proxy makes of an ETag. */
function isStale(plan: Plan, ifMatch = '*'): boolean {
  const versions = ifMatch.split(',').map((tag) => tag.replace(/W\/|["\s]/g, ''));
  return !versions.includes('*') && !versions.includes(String(plan.version));
}

export default route(editPlan, async (call) => {
  const { userId, headers, body, reply } = call;
  const { placeIds } = body;
  const startAt = body.startAt === undefined ? undefined : Date.parse(body.startAt);
  const edited = await actOnPlan(call, {
    prepare: async ({ db }) => placeIds && holdActivePlaces(db, placeIds),
    change({ state, seen, now }) {
      requireEditor(seen, userId);
      if (isStale(seen, headers['if-match'])) {
        throw new Refusal('stale_edit', 'Someone has just changed this plan. Check it first.');
      }
      if (startAt !== undefined && startAt !== state.startAt) requirePossibleStart(startAt, now);
      return withEdit(state, { startAt, placeIds }, userId, now);
    },
  }).then(planReply);
  reply.header('etag', etagOf(edited.plan));
  return edited;
});
