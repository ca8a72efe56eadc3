import { z } from 'zod';
import { SECOND } from '../time';
import { citySchema } from './fields';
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
]);
export type ServerEvent = z.infer<typeof serverEventSchema>;
export type EventOfType<T extends ServerEvent['type']> = Extract<ServerEvent, { type: T }>;
