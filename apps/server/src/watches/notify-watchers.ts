import { describePeople, formatIst, isWatchedChange, watchNotifies, type Level } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Work } from '../db/transact';
import { notify } from '../notifications/notify';
import type { PlaceRow } from '../places/place-views';

/** For a fresh accepted scan. The place's lock is held, so two scans cannot both notify. */
export async function notifyWatchers(
  context: Context,
  work: Work,
  levelBefore: Level,
  place: PlaceRow,
  now: number,
): Promise<void> {
  const { id: placeId, name, level } = place;
  if (!isWatchedChange(levelBefore, level)) return;

  const watches = await work.db
    .selectFrom('watches')
    .innerJoin('users', 'users.id', 'watches.userId')
    .select(['userId', 'lastNotifiedLevel', 'lastNotifiedAt'])
    .where('placeId', '=', placeId)
    .where(sql<boolean>`active and notifications_on`)
    .execute();
  const userIds = watches
    .map((watch) => ({ ...watch, lastNotifiedAt: watch.lastNotifiedAt?.getTime() ?? null }))
    .filter((watch) => watchNotifies(watch, level, now))
    .map(({ userId }) => userId);
  if (userIds.length === 0) return;

  work.writeLast(sql`
    update watches set last_notified_level = ${level}, last_notified_at = ${new Date(now)}
    where place_id = ${placeId} and user_id = any(${userIds})`);
  await notify(context, work, userIds, {
    kind: 'watch',
    title: `${name} is ${level}`,
    // With the time, since a closed app shows it late.
    body: `${describePeople(place.medianCount ?? 0)} counted at ${formatIst(now, 'HH:mm')}.`,
    placeId,
  });
}
