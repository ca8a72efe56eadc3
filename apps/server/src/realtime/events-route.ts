import { EVENTS_PATH, SECOND } from '@crowd/core';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { RateLimits } from '../http/rate-limits';
import { Audience, closeAsSignedOut } from './audience';
import { CLOSE_TRY_AGAIN, converse } from './conversation';

const MAX_MESSAGE_BYTES = 1024;
const CLOSE_GOING_AWAY = 1001;
/** How long a peer has to acknowledge a close, so that a dead one cannot hold up a shutdown. */
const CLOSE_PATIENCE = 2 * SECOND;

/** Sessions may have ended unheard while the database listener was down. */
async function recheckSessions({ db }: Context, audience: Audience): Promise<void> {
  const listeners = [...audience.listeners];
  const hashes = listeners.map(({ tokenHash }) => tokenHash);
  try {
    const rows = await db
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', '=', sql<string>`any(${hashes})`)
      .execute();
    const alive = new Set(rows.map(({ tokenHash }) => tokenHash));
    for (const { socket, tokenHash } of listeners) {
      if (!alive.has(tokenHash)) closeAsSignedOut(socket);
    }
  } catch {
    for (const { socket } of listeners) socket.close(CLOSE_TRY_AGAIN);
  }
}

export async function serveEvents(
  app: FastifyInstance,
  context: Context,
  limits: RateLimits,
): Promise<void> {
  const audience = new Audience();
  context.bus.subscribe((message) => {
    audience.hear(message);
    if (message.kind === 'missed') void recheckSessions(context, audience);
  });

  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_PATIENCE };
  await app.register(websocket, {
    options,
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_GOING_AWAY);
    },
  });
  app.get(
    EVENTS_PATH,
    { websocket: true, schema: { hide: true }, onRequest: limits.checkAddress },
    (socket) => converse(socket, context, audience),
  );
}
