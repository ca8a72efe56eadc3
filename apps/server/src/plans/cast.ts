import {
  viewPlan,
  type Person,
  type PlaceSummary,
  type Plan,
  type PlanState,
  type TieBetween,
} from '@crowd/core';
import { sql } from 'kysely';
import { loadPeople } from '../accounts/users';
import type { Db } from '../db/open';
import { loadTies } from '../friends/ties';
import { SUMMARY_COLUMNS, toPlaceSummary } from '../places/place-views';

/** The people and places that some plans name, and how those people stand to each other. */
export interface Cast {
  people: Map<string, Person>;
  places: Map<string, PlaceSummary>;
  tieBetween: TieBetween;
  now: number;
}

export async function loadCast(db: Db, plans: PlanState[], now: number): Promise<Cast> {
  const userIds = [...new Set(plans.flatMap(({ members }) => members.map(({ userId }) => userId)))];
  const placeIds = plans.flatMap((plan) => plan.placeIds);
  const places = await db
    .selectFrom('places')
    .select(SUMMARY_COLUMNS)
    .where(sql<boolean>`id = any(${placeIds})`)
    .execute();
  return {
    people: await loadPeople(db, userIds),
    places: new Map(places.map((row) => [row.id, toPlaceSummary(row, now)])),
    tieBetween: await loadTies(db, userIds),
    now,
  };
}

/** The plan as this person may see it, or null if they are not in it. */
export function presentPlan(plan: PlanState, viewerId: string, cast: Cast): Plan | null {
  const view = viewPlan(plan, viewerId, cast.tieBetween, cast.now);
  if (!view) return null;
  return {
    ...view,
    places: view.placeIds.flatMap((id) => cast.places.get(id) ?? []),
    members: view.members.flatMap((member) => {
      const person = cast.people.get(member.userId);
      return person ? { ...member, person } : [];
    }),
  };
}
