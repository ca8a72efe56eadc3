import { createHash } from 'node:crypto';
import { createPlan, newPlan } from '@crowd/core';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { holdPeople } from '../friends/ties';
import { route } from '../http/route';
import { holdActivePlaces } from '../places/hold-active-places';
import { planReply, requirePossibleStart } from './act-on-plan';
import { applyToPlan } from './apply-to-plan';
import { inviteFriends } from './invite';
import { readPlans } from './read-plans';

const KEYED_ID_LENGTH = 24;

/** A repeat of a request names the plan that the first one made. */
function planIdFor(ownerId: string, idempotencyKey: string | undefined): string {
  if (!idempotencyKey) return newId();
  const digest = createHash('sha256').update(`${ownerId} ${idempotencyKey}`).digest('hex');
  return digest.slice(0, KEYED_ID_LENGTH);
}

export default route(createPlan, ({ context, userId, headers, body }) =>
  transact(context, async (work) => {
    const { db } = work;
    const { placeIds, inviteeIds } = body;
    await holdPeople(db, userId, inviteeIds);
    const now = context.clock.now();
    const id = planIdFor(userId, headers['idempotency-key']);
    const [earlier] = await readPlans(db, [id], userId, now);
    if (earlier !== undefined) return planReply(earlier);

    const startAt = Date.parse(body.startAt);
    requirePossibleStart(startAt, now);
    await holdActivePlaces(db, placeIds);
    const plan = newPlan({ id, ownerId: userId, placeIds, startAt }, now);
    const invited = await inviteFriends(db, plan, userId, inviteeIds);
    return planReply(await applyToPlan(context, work, null, invited, userId));
  }),
);
