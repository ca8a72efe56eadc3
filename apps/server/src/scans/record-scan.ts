import {
  addSample,
  BADGES,
  badgesForScan,
  capacityOf,
  isUnusual,
  shouldFlag,
  xpForScan,
  type LatLng,
  type ScanResult,
} from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { withCount } from '../places/count-history';
import { placeAsOf, saveCrowdState } from '../places/crowd-state';
import { toPlace } from '../places/place-views';
import { notifyWatchers } from '../watches/notify-watchers';
import { saveProfileHour } from './hourly-profile';
import { refuseInvalidScan } from './refuse-scan';
import { resultOfEarlierScan } from './repeat-scan';
import { lockScannerAndPlace, readScanFacts, type Scanner } from './scan-facts';

interface NewScan extends LatLng {
  placeId: string;
  count: number;
  idempotencyKey?: string;
}

/** Applies every rule of a scan in one transaction, under the scanner's and the place's locks. */
export function recordScan(context: Context, scanner: Scanner, scan: NewScan): Promise<ScanResult> {
  const { userId } = scanner;
  const { placeId, count, lat, lng, idempotencyKey = null } = scan;

  return transact(context, async (work) => {
    const stored = await lockScannerAndPlace(work.db, userId, placeId);
    // Read after the locks, so that a place's scans are stored in time order.
    const now = context.clock.now();
    const facts = await readScanFacts(work.db, scanner, placeId, idempotencyKey, now);
    const { history, repeatOf } = facts;
    if (repeatOf) {
      return resultOfEarlierScan(work.db, repeatOf, { userId, place: stored, count, now });
    }
    refuseInvalidScan(stored, scan, facts.ownScans, now);

    const id = newId();
    const createdAt = new Date(now);
    const before = placeAsOf(stored, history, now);
    const flagged = shouldFlag(count, history.latest, now);
    const xpGained = flagged ? 0 : xpForScan(history.latest.at(-1)?.at ?? null, now);
    work.writeLast(sql`
      insert into scans (id, place_id, user_id, count, lat, lng, created_at, idempotency_key, xp,
        status, needs_review, accepted_at)
      values (${id}, ${placeId}, ${userId}, ${count}, ${lat}, ${lng}, ${createdAt},
        ${idempotencyKey}, ${xpGained}, ${flagged ? 'flagged' : 'accepted'},
        ${flagged || isUnusual(count, capacityOf(before))}, ${flagged ? null : createdAt})`);
    const receipt = { id, placeId, userId, count, createdAt: createdAt.toISOString(), flagged };
    if (flagged) return { scan: receipt, xpGained, badges: [], place: toPlace(stored, now) };

    const sample = { count, at: now };
    // A scan is always news: even with the same figures, one more count stands behind the level.
    const after = {
      ...placeAsOf(stored, withCount(history, sample), now),
      version: stored.version + 1,
    };
    saveCrowdState(work, stored, after);
    await notifyWatchers(context, work, before.level, after, now);
    work.writeLast(saveProfileHour(placeId, addSample(facts.profileHour ?? undefined, sample)));
    work.writeLast(sql`update users set xp = xp + ${xpGained} where id = ${userId}`);

    const earned = badgesForScan(now, facts.otherPlaces + 1);
    const badgeIds = earned.filter((badge) => !facts.heldBadges.includes(badge));
    if (badgeIds.length > 0) {
      work.writeLast(sql`insert into user_badges (user_id, badge_id, scan_id, earned_at)
        values (${userId}, unnest(${badgeIds}::text[]), ${id}, ${createdAt})`);
    }

    const badges = badgeIds.map((badge) => BADGES[badge]);
    return { scan: receipt, xpGained, badges, place: toPlace(after, now) };
  });
}
