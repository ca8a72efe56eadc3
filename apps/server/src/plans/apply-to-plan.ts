import { isDeepStrictEqual } from 'node:util';
import { settlePlan, withBlocksHonoured, type Plan, type PlanState } from '@crowd/core';
import type { Context } from '../context';
import type { Work } from '../db/transact';
import { notify, type Notice } from '../notifications/notify';
import { tellUsers } from '../notifications/tell-users';
import { loadCast, presentPlan, type Cast } from './cast';
import { newsFor, type Sighting } from './plan-news';
import { savePlan } from './plan-store';

/**
 * Saves a locked plan's next state. Only those whose own view of it differs get an event, since
 * even a bare "changed" would give away a stranger's arrival.
 */
export async function saveAndSignal(
  work: Work,
  before: PlanState | null,
  changed: PlanState,
  now: number,
): Promise<{ sightings: Sighting[]; cast: Cast }> {
  const cast = await loadCast(work.db, before ? [before, changed] : [changed], now);
  // On every change, since a plan can pass to an owner who has blocked one of its crew.
  const after = settlePlan(withBlocksHonoured(changed, cast.tieBetween), now);
  if (after !== before) await savePlan(work.db, after);
  const sightings = [...cast.people.keys()].map((viewerId) => ({
    viewerId,
    before: before && presentPlan(before, viewerId, cast),
    after: presentPlan(after, viewerId, cast),
  }));
  const userIds = sightings
    .filter((sighting) => !isDeepStrictEqual(sighting.before, sighting.after))
    .map(({ viewerId }) => viewerId);
  tellUsers(work, userIds, { type: 'plan.changed', planId: after.id });
  return { sightings, cast };
}

/** Saves what someone did to a locked or new plan, notifies, and gives their own view of it. */
export async function applyToPlan(
  context: Context,
  work: Work,
  before: PlanState | null,
  changed: PlanState,
  actorId: string,
): Promise<Plan | null> {
  const now = context.clock.now();
  const { sightings, cast } = await saveAndSignal(work, before, changed, now);

  const batches = new Map<string, { notice: Notice; userIds: string[] }>();
  for (const sighting of sightings) {
    const notice = newsFor(sighting, cast.people.get(actorId), now);
    if (!notice) continue;
    const key = JSON.stringify(notice);
    batches.set(key, {
      notice,
      userIds: [...(batches.get(key)?.userIds ?? []), sighting.viewerId],
    });
  }
  for (const { notice, userIds } of batches.values()) {
    await notify(context, work, userIds, { ...notice, planId: changed.id });
  }
  return sightings.find(({ viewerId }) => viewerId === actorId)?.after ?? null;
}
