import { withoutMember } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Work } from '../db/transact';
import { tellUsers } from '../notifications/tell-users';
import { applyToPlan } from '../plans/apply-to-plan';
import { lockPlans, planIdsOf } from '../plans/plan-store';

/** Takes a departing person out of everyone's sight. The caller holds the lock on their row. */
export async function withdrawPerson(context: Context, work: Work, userId: string): Promise<void> {
  const { db } = work;
  for (const plan of await lockPlans(db, await planIdsOf(db, userId))) {
    await applyToPlan(context, work, plan, withoutMember(plan, userId), userId);
  }
  const { rows } = await sql<{ otherId: string }>`
    with unwatched as (delete from watches where user_id = ${userId}),
      untold as (delete from notifications where user_id = ${userId} or about_user_id = ${userId})
    delete from friendships where user_a = ${userId} or user_b = ${userId}
    returning case when user_a = ${userId} then user_b else user_a end as other_id`.execute(db);
  const otherIds = rows.map(({ otherId }) => otherId);
  tellUsers(work, otherIds, { type: 'friends.changed' });
}
