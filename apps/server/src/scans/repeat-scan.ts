import { BADGES, type ScanResult } from '@crowd/core';
import type { Db } from '../db/open';
import { Refusal } from '../http/refusal';
import { toPlace, type PlaceRow } from '../places/place-views';

/** The answer to a retry: the first request's result, with the place as it is now. */
export async function resultOfEarlierScan(
  db: Db,
  scanId: string,
  retry: { userId: string; place: PlaceRow; count: number; now: number },
): Promise<ScanResult> {
  const { userId } = retry;
  const { id, placeId, count, createdAt, status, xp } = await db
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
  const flagged = status === 'flagged';
  return {
    scan: { id, placeId, userId, count, createdAt: createdAt.toISOString(), flagged },
    xpGained: xp,
    badges: badges.map(({ badgeId }) => BADGES[badgeId]),
    place: toPlace(retry.place, retry.now),
  };
}
