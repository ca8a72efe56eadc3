import {
  canEditPlan,
  EARLIEST_START_AGO,
  DAY,
  isPossibleStart,
  LATEST_START_AHEAD,
  MINUTE,
  type Plan,
  type PlanState,
} from '@crowd/core';
import type { Context } from '../context';
import { transact, type Work } from '../db/transact';
import { notFound, Refusal } from '../http/refusal';
import { applyToPlan } from './apply-to-plan';
import { loadCast, presentPlan } from './cast';
import { lockPlans } from './plan-store';

interface OpenedPlan {
  state: PlanState;
  /** Decide every refusal from this, or the refusal could tell the caller what they may not know. */
  seen: Plan;
  work: Work;
  now: number;
}

interface Action {
  /** Takes any locks on people and places, which come before the plan's. */
  prepare?(work: Work): Promise<unknown>;
  change(plan: OpenedPlan): PlanState | Promise<PlanState>;
}

/** Does something to a plan under its lock. To anyone who is not in it, it does not exist. */
export function actOnPlan(
  { context, userId, params }: { context: Context; userId: string; params: { id: string } },
  { prepare, change }: Action,
): Promise<Plan | null> {
  return transact(context, async (work) => {
    await prepare?.(work);
    const [state] = await lockPlans(work.db, [params.id]);
    const now = context.clock.now();
    const seen = state && presentPlan(state, userId, await loadCast(work.db, [state], now));
    if (!seen) throw notFound('plan');
    return applyToPlan(context, work, state, await change({ state, seen, work, now }), userId);
  });
}

export function planReply(plan: Plan | null): { plan: Plan } {
  if (!plan) throw notFound('plan');
  return { plan };
}

export function planOver(): Refusal {
  return new Refusal('plan_over', 'This plan is over.');
}

export function requireEditor(seen: Plan, userId: string): void {
  if (!canEditPlan(seen, userId)) {
    throw new Refusal('forbidden', 'Only the owner and co-owners can change a plan.');
  }
  if (seen.status !== 'active') throw planOver();
}

export function requirePossibleStart(startAt: number, now: number): void {
  if (isPossibleStart(startAt, now)) return;
  const range = `${EARLIEST_START_AGO / MINUTE} minutes ago and ${LATEST_START_AHEAD / DAY} days ahead`;
  throw new Refusal('invalid_input', `startAt: Choose a time between ${range}`);
}
