import { z } from 'zod';
import { SECOND } from '../time';
import { citySchema, idSchema } from './fields';
import { notificationSchema } from './notifications';
import { placeLevelSchema } from './places';

export const EVENTS_PATH = '/events';
/** How often the app pings. Either side gives up on a socket that stays silent much longer. */
export const HEARTBEAT_INTERVAL = 25 * SECOND;
/** The close code for a session that is over: sign in again, and do not reconnect. */
export const CLOSE_SESSION_ENDED = 4401;

export const clientMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200), city: citySchema }),
  z.object({ type: z.literal('subscribe'), city: citySchema }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export const serverEventSchema = z.discriminatedUnion('type', [
  /** Answers `auth` and `subscribe`. Events from before it were missed, so refetch. */
  z.object({ type: z.literal('ready'), city: citySchema }),
  z.object({ type: z.literal('pong') }),
  z.object({ type: z.literal('place.level'), city: citySchema, place: placeLevelSchema }),
  /** Places were added, changed or removed: refetch the city. */
  z.object({ type: z.literal('places.changed'), city: citySchema }),
  /** An edit, an answer or an arrival that you may see: refetch the plan. */
  z.object({ type: z.literal('plan.changed'), planId: idSchema }),
  /** A request, a friendship or who is free: refetch friends, and plans, whose ticks follow them. */
  z.object({ type: z.literal('friends.changed') }),
  z.object({ type: z.literal('notification'), notification: notificationSchema }),
  /** A moderator changed your XP, profile or role: refetch your account. */
  z.object({ type: z.literal('account.changed') }),
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type EventOfType<T extends ServerEvent['type']> = Extract<ServerEvent, { type: T }>;
