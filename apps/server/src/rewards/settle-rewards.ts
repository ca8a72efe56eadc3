import { accessoriesAmong, badgesForScan, isUnlocked, type BadgeId } from '@crowd/core';
import { sql, type Insertable } from 'kysely';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';
import type { Work } from '../db/transact';
import { tellUsers } from '../notifications/tell-users';

async function reworkBadges(db: Db, userId: string): Promise<void> {
  const scans = await db
    .selectFrom('scans')
    .select(['id', 'placeId', 'createdAt', 'acceptedAt'])
    .where('userId', '=', userId)
    .where('status', '=', 'accepted')
    .orderBy('acceptedAt')
    .orderBy('sequence')
    .execute();

  const places = new Set<string>();
  const earned = new Map<BadgeId, Insertable<Tables['userBadges']>>();
  for (const { id: scanId, placeId, createdAt, acceptedAt } of scans) {
    for (const badgeId of badgesForScan(createdAt.getTime(), places.add(placeId).size)) {
      const earnedAt = acceptedAt ?? createdAt;
      if (!earned.has(badgeId)) earned.set(badgeId, { userId, badgeId, scanId, earnedAt });
    }
  }
  await db.deleteFrom('userBadges').where('userId', '=', userId).execute();
  if (earned.size === 0) return;
  await db
    .insertInto('userBadges')
    .values([...earned.values()])
    .execute();
}

/**
 * Brings XP, badges and accessories in line after a review changed someone's scans. The boards wait
 * for their next cut-off, since a row that dropped as a count vanished would name its scanner.
 */
export async function settleRewards(work: Work, userId: string, xpChange: number): Promise<void> {
  const user = work.db.updateTable('users').where('id', '=', userId);
  const { xp, avatarAccessories } = await user
    .set({ xp: sql`xp + ${xpChange}` })
    .returning(['xp', 'avatarAccessories'])
    .executeTakeFirstOrThrow();
  const kept = accessoriesAmong(avatarAccessories).filter((worn) => isUnlocked(worn, xp));
  await user.set({ avatarAccessories: kept.map(({ id }) => id) }).execute();
  await reworkBadges(work.db, userId);
  tellUsers(work, [userId], { type: 'account.changed' });
}
