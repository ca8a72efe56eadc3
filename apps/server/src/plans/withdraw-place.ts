import { PLAN_LIFETIME, withEdit } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Work } from '../db/transact';
import { notify } from '../notifications/notify';
import { saveAndSignal } from './apply-to-plan';
import { lockPlans } from './plan-store';

/**
 * Takes a removed place out of open plans and ends its watches, telling each person once.
 * The caller holds the lock on its row.
 */
export async function withdrawPlace(
  context: Context,
  work: Work,
  place: { id: string; name: string },
): Promise<void> {
  const { db } = work;
  const now = context.clock.now();
  const told = new Set<string>();
  const tell = (userIds: string[], body: string, planId?: string): Promise<void> => {
    const untold = userIds.filter((id) => !told.has(id));
    for (const id of untold) told.add(id);
    const title = `${place.name} was removed`;
    return notify(context, work, untold, {
      kind: 'place_removed',
      title,
      body,
      planId,
      placeId: place.id,
    });
  };

  const open = await db
    .selectFrom('plans')
    .innerJoin('planPlaces', 'planPlaces.planId', 'plans.id')
    .select('id')
    .where('placeId', '=', place.id)
    .where('startAt', '>', new Date(now - PLAN_LIFETIME))
    .where('cancelled', '=', false)
    .execute();
  const planIds = open.map(({ id }) => id);
  for (const plan of await lockPlans(db, planIds)) {
    // It may have changed while we waited for its lock.
    if (plan.cancelled || !plan.placeIds.includes(place.id)) continue;
    const placeIds = plan.placeIds.filter((id) => id !== place.id);
    const edited = withEdit(plan, { placeIds }, null, now);
    const { sightings } = await saveAndSignal(work, plan, edited, now);
    const crew = sightings.filter(({ after }) => after).map(({ viewerId }) => viewerId);
    const outcome = edited.cancelled ? 'Your plan there is cancelled.' : 'It has left your plan.';
    await tell(crew, `It is not a real place. ${outcome}`, plan.id);
  }

  const ended = await db
    .deleteFrom('watches')
    .where('placeId', '=', place.id)
    .where(sql<boolean>`active`)
    .returning('userId')
    .execute();
  const watchers = ended.map(({ userId }) => userId);
  await tell(watchers, 'It is not a real place. Your watch has ended.');
}
