import type { InboxNotification } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import type { Tables } from '../db/tables';
import type { Work } from '../db/transact';
import { tellUsers } from '../notifications/tell-users';
import { linksOf, pairOf } from './ties';

const CHANGED = { type: 'friends.changed' } as const;

export function findFriendship(
  db: Db,
  one: string,
  other: string,
): Promise<Tables['friendships'] | undefined> {
  return db
    .selectFrom('friendships')
    .selectAll()
    .where((where) => where.and(pairOf(one, other)))
    .executeTakeFirst();
}

export async function saveFriendship(work: Work, row: Tables['friendships']): Promise<void> {
  await work.db
    .insertInto('friendships')
    .values(row)
    .onConflict((pair) => pair.columns(['userA', 'userB']).doUpdateSet({ status: row.status }))
    .execute();
  tellUsers(work, [row.userA, row.userB], CHANGED);
}

/** Takes what each was told about the other out of their inboxes: of these kinds, or all. */
export async function forgetNoticesBetween(
  db: Db,
  pair: [string, string],
  kinds?: InboxNotification['kind'][],
): Promise<void> {
  await sql`delete from notifications
    where user_id = any(${pair}) and about_user_id = any(${pair}) and user_id <> about_user_id
      ${kinds ? sql`and kind = any(${kinds})` : sql``}`.execute(db);
}

/** Ends a friendship or a request. With neither there, the other person hears nothing. */
export async function endFriendship(work: Work, one: string, other: string): Promise<void> {
  const ended = await work.db
    .deleteFrom('friendships')
    .where((where) => where.and(pairOf(one, other)))
    .returning('status')
    .executeTakeFirst();
  if (!ended) return;
  await forgetNoticesBetween(work.db, [one, other], ['friend_request', 'arrival']);
  tellUsers(work, [one, other], CHANGED);
}

/** For a change that only friends may learn of, such as being free. */
export async function tellFriends(work: Work, userId: string): Promise<void> {
  const friends = await work.db
    .selectFrom(linksOf(userId).as('link'))
    .select('link.otherId')
    .where('link.status', '=', 'accepted')
    .execute();
  const friendIds = friends.map(({ otherId }) => otherId);
  tellUsers(work, friendIds, CHANGED);
}
