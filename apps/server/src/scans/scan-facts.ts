import { istWeekHour, type BadgeId, type OwnScan, type ProfileHour } from '@crowd/core';
import { sql } from 'kysely';
import { sessionEnded } from '../accounts/users';
import type { Db } from '../db/open';
import { notFound } from '../http/refusal';
import { countHistoryOf, type CountHistory } from '../places/count-history';
import type { PlaceRow } from '../places/place-views';
import { profileHourOf } from './hourly-profile';
import { ownScansOf } from './own-scans';

export interface Scanner {
  userId: string;
  email: string;
}

interface ScanFacts {
  history: CountHistory;
  ownScans: OwnScan[];
  profileHour: ProfileHour | null;
  heldBadges: BadgeId[];
  /** Other places where the scanner has an accepted scan. */
  otherPlaces: number;
  /** The scan that an earlier request made with the same key. */
  repeatOf: string | null;
}

/** User first, then place: anything that locks both must keep this order. */
export async function lockScannerAndPlace(
  db: Db,
  userId: string,
  placeId: string,
): Promise<PlaceRow> {
  const { rows } = await sql<PlaceRow | { id: null }>`
    with scanner as materialized (
      select from users
      where id = ${userId} and deletion_requested_at is null and suspended_at is null
      for no key update)
    select place.* from scanner
    left join lateral (select * from places where id = ${placeId} for no key update) as place on true
  `.execute(db);
  const [place] = rows;
  if (!place) throw sessionEnded();
  if (place.id === null) throw notFound('place');
  return place;
}

/** A statement of its own, since one that waited for a lock would read from before the wait. */
export async function readScanFacts(
  db: Db,
  { userId, email }: Scanner,
  placeId: string,
  idempotencyKey: string | null,
  now: number,
): Promise<ScanFacts> {
  const { rows } = await sql<ScanFacts>`select
    ${countHistoryOf(placeId, now)} as history,
    ${ownScansOf(email, now)} as own_scans,
    ${profileHourOf(placeId, istWeekHour(now))} as profile_hour,
    array(select badge_id from user_badges where user_id = ${userId}) as held_badges,
    (select count(distinct place_id) from scans
      where user_id = ${userId} and status = 'accepted' and place_id <> ${placeId}) as other_places,
    (select id from scans
      where user_id = ${userId} and idempotency_key = ${idempotencyKey}) as repeat_of
  `.execute(db);
  return rows[0] as ScanFacts;
}
