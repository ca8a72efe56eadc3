import {
  adviceFor,
  bestTimeToday,
  CAPACITY_WINDOW,
  capacityOf,
  compareWithUsual,
  getPlace,
  isEarlyEstimate,
  PEOPLE_TO_TRUST_CAPACITY,
  scanLimitFor,
  standingCounts,
  trendOf,
  usualToday,
} from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { instant } from '../db/sql-values';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { profileOf } from '../scans/hourly-profile';
import { ownScansOf } from '../scans/own-scans';
import { countHistoryOf } from './count-history';
import { placeAsOf } from './crowd-state';
import { toPlace } from './place-views';
import { quieterNearby } from './quieter-nearby';

/** Counted only as far as the rule cares. */
function peopleWhoCounted(placeId: string, now: number): RawBuilder<number> {
  return sql`(select count(*) from (
    select distinct user_id from scans
    where place_id = ${placeId} and status = 'accepted' and user_id is not null
      and created_at > ${instant(now - CAPACITY_WINDOW)}
    limit ${PEOPLE_TO_TRUST_CAPACITY}) as people)`;
}

export default route(getPlace, async ({ context: { db, clock }, session, params: { id } }) => {
  const now = clock.now();
  const { history, profile, people, ownScans, ...stored } = await db
    .selectFrom('places')
    .selectAll()
    .select([
      countHistoryOf(id, now).as('history'),
      profileOf(id).as('profile'),
      peopleWhoCounted(id, now).as('people'),
      ownScansOf(session.email, now).as('ownScans'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('place'));

  // Worked out afresh in case the job is a moment behind; only a stored change gets a new version.
  const place = { ...placeAsOf(stored, history, now), version: stored.version };
  const capacity = capacityOf(place);
  const pattern = { medianCount: place.medianCount, capacity, profile };
  const bestTime = bestTimeToday(profile, place.hours ?? undefined, now);
  const limit = scanLimitFor(id, ownScans, now);

  return {
    place: toPlace(place, now),
    evidence: {
      counts: standingCounts(history.latest, now).length,
      trend: trendOf(history.latest, capacity, now),
      versusUsual: compareWithUsual(pattern, now),
      earlyEstimate: isEarlyEstimate(history.inCapacityWindow.length, people),
    },
    usually: usualToday(profile, now),
    advice: adviceFor(pattern, now),
    bestTime: bestTime && { ...bestTime, at: new Date(bestTime.at).toISOString() },
    quieterNearby: await quieterNearby(db, place, now),
    scanLimit: limit && { ...limit, retryAt: new Date(limit.retryAt).toISOString() },
  };
});
