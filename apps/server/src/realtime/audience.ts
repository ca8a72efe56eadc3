import { CLOSE_SESSION_ENDED, SECOND, type City, type ServerEvent } from '@crowd/core';
import type { WebSocket } from 'ws';
import type { BusMessage } from './bus';

/** Past this much unsent data the reader is too slow; it will refetch when it reconnects. */
const MAX_UNSENT_BYTES = 256 * 1024;
/** A city's list may be 2 s behind, so a new subscriber is told what that list could lack. */
const REPLAY_WINDOW = 3 * SECOND;

export interface Listener {
  socket: WebSocket;
  userId: string;
  tokenHash: string;
  city: City;
}

class Groups {
  private readonly groups = new Map<string, Set<Listener>>();

  of(key: string): Iterable<Listener> {
    return this.groups.get(key) ?? [];
  }

  add(key: string, listener: Listener): void {
    this.groups.set(key, (this.groups.get(key) ?? new Set()).add(listener));
  }

  remove(key: string, listener: Listener): void {
    const group = this.groups.get(key);
    if (group?.delete(listener) && group.size === 0) this.groups.delete(key);
  }
}

function encode(event: ServerEvent): Buffer {
  return Buffer.from(JSON.stringify(event));
}

function write(socket: WebSocket, frame: Buffer): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(frame, { binary: false });
}

export function sendEvent(socket: WebSocket, event: ServerEvent): void {
  write(socket, encode(event));
}

export function closeAsSignedOut(socket: WebSocket): void {
  socket.close(CLOSE_SESSION_ENDED, 'Sign in to continue.');
}

/** This server's signed-in sockets, and who among them hears what. */
export class Audience {
  readonly listeners = new Set<Listener>();
  private readonly byCity = new Groups();
  private readonly byUser = new Groups();
  private readonly bySession = new Groups();
  private readonly recent: { city: City; frame: Buffer; at: number }[] = [];

  join(listener: Listener): void {
    const { socket, city } = listener;
    this.listeners.add(listener);
    this.byCity.add(city, listener);
    this.byUser.add(listener.userId, listener);
    this.bySession.add(listener.tokenHash, listener);
    sendEvent(socket, { type: 'ready', city });
    this.forgetOldEvents();
    for (const event of this.recent) if (event.city === city) write(socket, event.frame);
  }

  leave(listener: Listener): void {
    this.listeners.delete(listener);
    this.byCity.remove(listener.city, listener);
    this.byUser.remove(listener.userId, listener);
    this.bySession.remove(listener.tokenHash, listener);
  }

  hear(message: BusMessage): void {
    if (message.kind === 'city') {
      const { city, type } = message.event;
      const frame = encode(message.event);
      this.forgetOldEvents();
      if (type === 'place.level') this.recent.push({ city, frame, at: performance.now() });
      for (const { socket } of this.byCity.of(city)) write(socket, frame);
    } else if (message.kind === 'users') {
      const frame = encode(message.event);
      for (const userId of message.userIds) {
        for (const { socket } of this.byUser.of(userId)) write(socket, frame);
      }
    } else if (message.kind === 'session-ended') {
      for (const { socket } of this.bySession.of(message.tokenHash)) closeAsSignedOut(socket);
    } else {
      for (const { socket, city } of this.listeners) sendEvent(socket, { type: 'ready', city });
    }
  }

  private forgetOldEvents(): void {
    const oldest = performance.now() - REPLAY_WINDOW;
    while ((this.recent[0]?.at ?? oldest) < oldest) this.recent.shift();
  }
}
