import { ARRIVAL_RADIUS_METRES, reportArrival, venueReached, type Plan } from '@crowd/core';
import { request } from '@/api/client';
import { cacheKeys } from '@/constants/cache-keys';
import { freshPosition } from '@/stores/position';
import { refetch } from './action';

/** Takes one fresh reading, which leaves the phone only if it is at a venue of the plan. */
export async function sendArrival(plan: Plan, manual: boolean): Promise<void> {
  const { lat, lng } = await freshPosition();
  if (!venueReached(plan, { lat, lng }, manual)) {
    throw new Error(`Not there yet. Get within ${ARRIVAL_RADIUS_METRES} m of a venue.`);
  }
  await request(reportArrival, { params: { id: plan.id }, body: { lat, lng, manual } }).finally(
    () => refetch(cacheKeys.plans),
  );
}
