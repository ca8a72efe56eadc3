import { z } from 'zod';
import { endpoint } from './endpoint';

/** On every reply, as ISO 8601. The app takes ages from this clock, not the phone's. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const getHealth = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Whether the server and its database are up',
  access: 'public',
  reply: z.object({ status: z.literal('ok'), demo: z.literal(true).optional() }),
});
