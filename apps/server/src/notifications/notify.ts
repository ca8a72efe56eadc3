import type { InboxNotification } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Work } from '../db/transact';
import { tellUsers } from './tell-users';

export interface Notice extends Pick<InboxNotification, 'kind' | 'title' | 'body'> {
  planId?: string;
  placeId?: string;
  /** Set it whenever the text names someone. */
  aboutUserId?: string;
}

/**
 * Puts a notice in each inbox and, after the commit, alerts by socket and push. For someone with
 * notifications off it is stored as read, and nothing is sent.
 */
export async function notify(
  { clock, log, push }: Context,
  work: Work,
  userIds: string[],
  notice: Notice,
): Promise<void> {
  if (userIds.length === 0) return;
  const { kind, title, body, planId = null, placeId = null, aboutUserId = null } = notice;
  const id = newId();
  const createdAt = new Date(clock.now()).toISOString();
  const { rows } = await sql<{ userId: string; read: boolean }>`
    insert into notifications
      (user_id, id, kind, title, body, plan_id, place_id, about_user_id, created_at, read)
    select users.id, ${id}, ${kind}, ${title}, ${body}, ${planId}, ${placeId}, ${aboutUserId},
      ${createdAt}::timestamptz, not notifications_on
    from users where users.id = any(${userIds}) and deletion_requested_at is null
    returning user_id, read`.execute(work.db);

  const alerted = rows.filter(({ read }) => !read).map(({ userId }) => userId);
  const notification = { id, kind, title, body, planId, placeId, createdAt, read: false };
  tellUsers(work, alerted, { type: 'notification', notification });
  work.afterCommit(() => {
    Promise.all(alerted.map(async (userId) => push.send(userId, title, body))).catch(
      (error: unknown) => log.warn({ err: error }, 'The push gateway failed'),
    );
  });
}
