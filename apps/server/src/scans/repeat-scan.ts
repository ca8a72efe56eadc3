import { BADGES, type ScanResult } from '@crowd/core';
import type { Db } from '../db/open';
import { Refusal } from '../http/refusal';
import { toPlace, type PlaceRow } from '../places/place-views';

/** The answer to a retry: the first request's result, with the place as it is now. */
export async function resultOfEarlierScan(
  db: Db,
  scanId: string,
  retry: { place: PlaceRow; count: number; now: number },
): Promise<ScanResult> {
  const { id, placeId, count, createdAt, status, xp, userId } = await db
    .selectFrom('scans')
    .selectAll()
    .where('id', '=', scanId)
    .executeTakeFirstOrThrow();
  if (placeId !== retry.place.id || count !== retry.count) {
    throw new Refusal('invalid_input', 'That Idempotency-Key was used for a different scan.');
  }
  const badges = await db
    .selectFrom('userBadges')
    .select('badgeId')
    .where('userId', '=', userId)
    .where('scanId', '=', id)
    .execute();
  return {
    scan: { id, placeId, count, createdAt: createdAt.toISOString(), flagged: status === 'flagged' },
    xpGained: xp,
    badges: badges.map(({ badgeId }) => BADGES[badgeId]),
    place: toPlace(retry.place, retry.now),
  };
}
