import { clientMessageSchema, HEARTBEAT_INTERVAL, SECOND, type ClientMessage } from '@crowd/core';
import type { RawData, WebSocket } from 'ws';
import type { Context } from '../context';
import { closeAsSignedOut, sendEvent, type Audience, type Listener } from './audience';

export const AUTH_DEADLINE = 10 * SECOND;
const MAX_MESSAGES_PER_HEARTBEAT = 100;
const CLOSE_POLICY = 1008;
export const CLOSE_TRY_AGAIN = 1013;

function readMessage(data: RawData): ClientMessage | undefined {
  try {
    return clientMessageSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Drops a socket that does not answer a ping before the next one is due. */
function dropWhenSilent(socket: WebSocket, onBeat: () => void): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    onBeat();
  }, HEARTBEAT_INTERVAL);
  socket.on('close', () => clearInterval(heartbeat));
}

/** One socket, from its first message to its close. */
export function converse(socket: WebSocket, context: Context, audience: Audience): void {
  let listener: Listener | undefined;
  let messages = 0;
  let turn = Promise.resolve();
  const deadline = setTimeout(() => socket.terminate(), AUTH_DEADLINE);
  dropWhenSilent(socket, () => (messages = 0));

  function join(next: Listener): void {
    if (listener) audience.leave(listener);
    if (socket.readyState === socket.OPEN) audience.join((listener = next));
  }

  async function answer(message: ClientMessage | undefined): Promise<void> {
    if (message?.type === 'auth' && !listener) {
      const session = await context.sessions.find(message.token);
      if (!session?.userId) return closeAsSignedOut(socket);
      clearTimeout(deadline);
      join({ socket, userId: session.userId, tokenHash: session.tokenHash, city: message.city });
    } else if (message?.type === 'subscribe' && listener) {
      join({ ...listener, city: message.city });
    } else if (message?.type === 'ping' && listener) {
      sendEvent(socket, { type: 'pong' });
    } else {
      socket.close(CLOSE_POLICY, 'Send auth first, then subscribe or ping, as JSON.');
    }
  }

  socket.on('message', (data) => {
    if (++messages > MAX_MESSAGES_PER_HEARTBEAT) return socket.terminate();
    turn = turn
      .then(() => answer(readMessage(data)))
      .catch(() => socket.close(CLOSE_TRY_AGAIN, 'Try again shortly.'));
  });
  socket.on('close', () => {
    clearTimeout(deadline);
    if (listener) audience.leave(listener);
  });
}
