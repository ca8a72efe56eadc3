import { INBOX_SIZE, listNotifications, markNotificationsRead, registerForPush } from '@crowd/core';
import { sql } from 'kysely';
import { updateUser } from '../accounts/users';
import { route, type Route } from '../http/route';

const list = route(listNotifications, async ({ context, userId }) => {
  const rows = await context.db
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('sequence', 'desc')
    .limit(INBOX_SIZE)
    .execute();
  return { notifications: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })) };
});

const markRead = route(markNotificationsRead, async ({ context, userId, body }) => {
  await sql`update notifications set read = true
    where user_id = ${userId} and id = any(${body.ids})`.execute(context.db);
});

const register = route(registerForPush, async ({ context, userId }) => {
  const pushToken = await context.push.register();
  await updateUser(context.db, userId, { pushToken });
  return { pushToken };
});

export const notificationRoutes: Route[] = [list, markRead, register];
