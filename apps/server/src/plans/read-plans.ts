import type { Plan } from '@crowd/core';
import type { Db } from '../db/open';
import { loadCast, presentPlan } from './cast';
import { loadPlans } from './plan-store';

/** An entry for each of the plans that exists: null where the viewer is not in it. */
export async function readPlans(
  db: Db,
  planIds: string[],
  viewerId: string,
  now: number,
): Promise<(Plan | null)[]> {
  const plans = planIds.length > 0 ? await loadPlans(db, planIds) : [];
  if (plans.length === 0) return [];
  const cast = await loadCast(db, plans, now);
  return plans.map((plan) => presentPlan(plan, viewerId, cast));
}
