import { z } from 'zod';
import { endpoint } from './endpoint';
import { idSchema, timeSchema } from './fields';

export const INBOX_SIZE = 100;

export const notificationSchema = z.object({
  id: idSchema,
  kind: z.enum([
    'watch',
    'friend_request',
    'invitation',
    'plan_changed',
    'plan_role',
    'plan_cancelled',
    'arrival',
    'made_it',
    'place_removed',
    'moderation',
  ]),
  title: z.string(),
  body: z.string(),
  /** What a tap opens: the plan if there is one, else the place. */
  planId: idSchema.nullable(),
  placeId: idSchema.nullable(),
  createdAt: timeSchema,
  read: z.boolean(),
});
export type InboxNotification = z.infer<typeof notificationSchema>;

export const listNotifications = endpoint({
  method: 'GET',
  path: '/me/notifications',
  summary: `Your latest ${INBOX_SIZE} notifications, newest first`,
  reply: z.object({ notifications: z.array(notificationSchema) }),
});

export const markNotificationsRead = endpoint({
  method: 'POST',
  path: '/me/notifications/read',
  summary: 'Mark notifications as read',
  body: z.strictObject({ ids: z.array(idSchema).max(INBOX_SIZE) }),
});

export const registerForPush = endpoint({
  method: 'PUT',
  path: '/me/push-token',
  summary: 'Register your account with the push gateway',
  reply: z.object({ pushToken: z.string() }),
});
