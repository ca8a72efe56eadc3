import { DAY } from '@crowd/core';
import type { Context } from '../context';

/** A past plan is a record of who was where, so it is not kept for long. */
const PLANS_KEPT_FOR = 30 * DAY;

export async function forgetOldPlans({ db, clock }: Context): Promise<void> {
  const oldest = new Date(clock.now() - PLANS_KEPT_FOR);
  await db.deleteFrom('plans').where('startAt', '<', oldest).execute();
}
