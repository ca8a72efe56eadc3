import type { Socket } from 'node:net';
import { SECOND } from '@crowd/core';
import type { FastifyInstance } from 'fastify';

/** How long requests under way have to finish, should their clients have stalled. */
const DRAIN_DEADLINE = 10 * SECOND;

/** Node closes only connections that are idle between requests; any other would hold it open. */
export function drainOnClose(app: FastifyInstance): void {
  const connections = new Set<Socket>();
  let draining = false;

  app.server.on('connection', (socket: Socket) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (draining) reply.header('connection', 'close');
    done();
  });
  app.addHook('preClose', async () => {
    draining = true;
    // Browsers connect ahead of need.
    for (const socket of connections) if (socket.bytesRead === 0) socket.destroy();
    setTimeout(() => app.server.closeAllConnections(), DRAIN_DEADLINE).unref();
  });
}
