import { addSample, istWeekHour, type ProfileHour } from '@crowd/core';
import { sql } from 'kysely';
import type { Work } from '../db/transact';
import { refreshCrowdState } from '../places/crowd-state';
import { settleRewards } from '../rewards/settle-rewards';
import { saveProfileHour } from '../scans/hourly-profile';
import { hasChanged, type PastScan } from './replay-scans';
import type { ScanCase } from './scan-case';

function hourOfWeek({ at }: PastScan): number {
  const { weekday, hour } = istWeekHour(at);
  return weekday * 24 + hour;
}

/** An exponential average cannot take a sample back, so the hour is folded again from the start. */
function refoldHour(work: Work, placeId: string, scans: PastScan[], changed: PastScan): void {
  const slot = scans
    .filter((scan) => scan.acceptedAt !== null && hourOfWeek(scan) === hourOfWeek(changed))
    .reduce<ProfileHour | undefined>(addSample, undefined);
  if (slot) return work.writeLast(saveProfileHour(placeId, slot));
  const { weekday, hour } = istWeekHour(changed.at);
  work.writeLast(sql`delete from hourly_profiles
    where place_id = ${placeId} and weekday = ${weekday} and hour = ${hour}`);
}

/**
 * Stores `after` as the place's scans, voiding any that it lacks, and reworks all that follows
 * from them. Watchers are not told: nothing here is a fresh count.
 */
export async function rewriteScans(
  work: Work,
  { place, scans }: ScanCase,
  after: PastScan[],
  now: number,
): Promise<void> {
  const kept = new Map(after.map((scan) => [scan.id, scan]));
  const xpChanges = new Map<string, number>();
  const changedHours = new Map<number, PastScan>();

  for (const before of scans) {
    const scan = kept.get(before.id);
    if (scan && !hasChanged(before, scan)) continue;
    const { xp = 0, acceptedAt = null } = scan ?? {};
    const status = !scan ? 'void' : acceptedAt === null ? 'flagged' : 'accepted';
    await work.db
      .updateTable('scans')
      .set({ status, xp, acceptedAt: acceptedAt === null ? null : new Date(acceptedAt) })
      .$if(status === 'flagged', (update) => update.set({ needsReview: true }))
      .where('id', '=', before.id)
      .execute();
    changedHours.set(hourOfWeek(before), before);
    const { userId } = before;
    if (userId) xpChanges.set(userId, (xpChanges.get(userId) ?? 0) + xp - before.xp);
  }

  for (const [userId, xpChange] of xpChanges) await settleRewards(work, userId, xpChange);
  for (const changed of changedHours.values()) refoldHour(work, place.id, after, changed);
  await refreshCrowdState(work, place, now);
}
