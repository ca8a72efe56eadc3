import type { PlanState } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';

type PlanRow = Tables['plans'] & Pick<PlanState, 'placeIds' | 'coOwnerIds' | 'members'>;

const dateOf = (at: number | null): Date | null => (at === null ? null : new Date(at));

/** One statement, so that a plan and its members come from the same moment. Soonest first. */
export async function loadPlans(db: Db, planIds: string[]): Promise<PlanState[]> {
  const { rows } = await sql<PlanRow>`
    select plans.*, crew.*,
      array(select place_id from plan_places where plan_id = plans.id order by position) as place_ids
    from plans, lateral (
      select
        coalesce(array_agg(user_id order by co_owner_rank)
          filter (where co_owner_rank is not null), '{}') as co_owner_ids,
        coalesce(json_agg(json_build_object(
          'userId', user_id, 'status', status, 'invitedBy', invited_by,
          'arrivedAt', extract(epoch from arrived_at) * 1000, 'arrivedPlaceId', arrived_place_id,
          'seenPlaceIds', seen_place_ids) order by position), '[]') as members
      from plan_members where plan_id = plans.id) as crew
    where id = any(${planIds}) order by start_at, id`.execute(db);
  return rows.map((row) => ({
    ...row,
    startAt: row.startAt.getTime(),
    doneAt: row.doneAt?.getTime() ?? null,
    createdAt: row.createdAt.getTime(),
  }));
}

/** Every change to a plan is made under this lock, taken after any on people and places. */
export async function lockPlans(db: Db, planIds: string[]): Promise<PlanState[]> {
  // Read apart, since a statement that waited for the lock would see the members from before.
  await sql`select from plans where id = any(${planIds}) order by id for no key update`.execute(db);
  return loadPlans(db, planIds);
}

/** Every stored plan that lists this person, as having left too. */
export async function planIdsOf(db: Db, userId: string, startingAfter = 0): Promise<string[]> {
  const rows = await db
    .selectFrom('planMembers')
    .innerJoin('plans', 'plans.id', 'planMembers.planId')
    .select('planId')
    .where('userId', '=', userId)
    .where('startAt', '>', new Date(startingAfter))
    .execute();
  return rows.map(({ planId }) => planId);
}

export async function savePlan(db: Db, state: PlanState): Promise<void> {
  const { members, coOwnerIds, placeIds, ...plan } = state;
  if (members.length === 0) {
    await db.deleteFrom('plans').where('id', '=', plan.id).execute();
    return;
  }
  const row = {
    ...plan,
    startAt: new Date(plan.startAt),
    doneAt: dateOf(plan.doneAt),
    createdAt: new Date(plan.createdAt),
  };
  await db
    .with('oldCrew', (old) => old.deleteFrom('planMembers').where('planId', '=', plan.id))
    .with('oldVenues', (old) => old.deleteFrom('planPlaces').where('planId', '=', plan.id))
    .insertInto('plans')
    .values(row)
    .onConflict((existing) => existing.column('id').doUpdateSet(row))
    .execute();

  const crew = members.map((member, position) => ({
    plan_id: plan.id,
    user_id: member.userId,
    position,
    status: member.status,
    co_owner_rank: coOwnerIds.includes(member.userId) ? coOwnerIds.indexOf(member.userId) : null,
    invited_by: member.invitedBy,
    arrived_at: dateOf(member.arrivedAt),
    arrived_place_id: member.arrivedPlaceId,
    seen_place_ids: member.seenPlaceIds,
  }));
  await sql`
    with venues as (insert into plan_places
      select ${plan.id}, * from unnest(${placeIds}::text[]) with ordinality)
    insert into plan_members select * from
    json_populate_recordset(null::plan_members, ${JSON.stringify(crew)}::text::json)`.execute(db);
}
