import {
  addSample,
  HOUR,
  istStartOf,
  istWeekHour,
  type ProfileHour,
  type TimedCount,
} from '@crowd/core';
import { sql } from 'kysely';
import type { Work } from '../db/transact';
import { epochMilliseconds } from '../db/sql-values';
import { refreshCrowdState } from '../places/crowd-state';
import { settleRewards } from '../rewards/settle-rewards';
import { saveProfileHour } from '../scans/hourly-profile';
import { hasChanged, type PastScan } from './replay-scans';
import type { ScanCase } from './scan-case';

const HOURS_A_WEEK = 7 * 24;

/** An exponential average cannot take a sample back, so the hour is folded again from the start. */
async function refoldHour(work: Work, placeId: string, hourStart: number): Promise<void> {
  const sinceHourStart = sql`${epochMilliseconds('created_at')} - ${hourStart}`;
  const { rows } = await sql<TimedCount>`
    select count, ${epochMilliseconds('created_at')} as at from scans
    where place_id = ${placeId} and status = 'accepted'
      and floor((${sinceHourStart}) / ${HOUR})::int % ${HOURS_A_WEEK} = 0
    order by created_at, sequence`.execute(work.db);
  const slot = rows.reduce<ProfileHour | undefined>(addSample, undefined);
  if (slot) return work.writeLast(saveProfileHour(placeId, slot));
  const { weekday, hour } = istWeekHour(hourStart);
  work.writeLast(sql`delete from hourly_profiles
    where place_id = ${placeId} and weekday = ${weekday} and hour = ${hour}`);
}

/**
 * Stores `after` in place of the case's scans, voiding any that it lacks, and reworks all that follows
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
  const changedHours = new Set<number>();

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
    changedHours.add(istStartOf(HOUR, before.at));
    const { userId } = before;
    if (userId) xpChanges.set(userId, (xpChanges.get(userId) ?? 0) + xp - before.xp);
  }

  for (const [userId, xpChange] of xpChanges) await settleRewards(work, userId, xpChange);
  for (const hourStart of changedHours) await refoldHour(work, place.id, hourStart);
  if (changedHours.size > 0) await refreshCrowdState(work, place, now);
}
