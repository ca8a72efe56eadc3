import { CAPACITY_WINDOW, capacityOf, crowdAt, learnCapacity, nextCrowdChange } from '@crowd/core';
import { sql } from 'kysely';
import type { Work } from '../db/transact';
import { countHistoryOf, type CountHistory } from './count-history';
import { toPlaceLevel, type PlaceRow } from './place-views';

/** The place as its counts make it now. The version rises only if something visible changed. */
export function placeAsOf(place: PlaceRow, history: CountHistory, now: number): PlaceRow {
  const { inCapacityWindow, oldestInWindowAt, latest } = history;
  const learnedCapacity = learnCapacity(inCapacityWindow);
  const crowd = crowdAt(latest, capacityOf({ category: place.category, learnedCapacity }), now);
  const last = latest.at(-1);
  const nextChange = Math.min(
    nextCrowdChange(latest, now) ?? Infinity,
    (oldestInWindowAt ?? Infinity) + CAPACITY_WINDOW,
  );
  const isUnchanged =
    crowd.level === place.level &&
    crowd.medianCount === place.medianCount &&
    (last?.count ?? null) === place.lastCount &&
    last?.at === place.lastCountAt?.getTime();
  return {
    ...place,
    ...crowd,
    learnedCapacity,
    version: place.version + (isUnchanged ? 0 : 1),
    lastCount: last?.count ?? null,
    lastCountAt: last ? new Date(last.at) : null,
    nextChangeAt: Number.isFinite(nextChange) ? new Date(nextChange) : null,
  };
}

/** The caller holds the place's row lock. Tells the city when the version has risen. */
export function saveCrowdState(work: Work, before: PlaceRow, after: PlaceRow): void {
  work.writeLast(sql`
    update places set
      version = ${after.version}, level = ${after.level}, median_count = ${after.medianCount},
      last_count = ${after.lastCount}, last_count_at = ${after.lastCountAt},
      learned_capacity = ${after.learnedCapacity}, next_change_at = ${after.nextChangeAt}
    where id = ${after.id}`);
  if (after.version === before.version) return;
  const event = { type: 'place.level', city: after.city, place: toPlaceLevel(after) } as const;
  work.publish({ kind: 'city', event });
}

/** Works a locked place out again from its scans. Call it at most once per place in one `Work`. */
export async function refreshCrowdState(
  work: Work,
  place: PlaceRow,
  now: number,
): Promise<PlaceRow> {
  const { history } = await work.db
    .selectNoFrom(countHistoryOf(place.id, now).as('history'))
    .executeTakeFirstOrThrow();
  const refreshed = placeAsOf(place, history, now);
  saveCrowdState(work, place, refreshed);
  return refreshed;
}
