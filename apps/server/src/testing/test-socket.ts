import { once } from 'node:events';
import { EVENTS_PATH, serverEventSchema, type EventOfType, type ServerEvent } from '@crowd/core';
import { WebSocket } from 'ws';

const PATIENCE = 15_000;

/** A real socket that keeps every event it hears. */
export class TestSocket {
  readonly events: ServerEvent[] = [];
  /** Resolves with the close code. */
  readonly closed: Promise<number>;
  private readonly taken = new Set<ServerEvent>();

  private constructor(readonly raw: WebSocket) {
    raw.on('message', (data) =>
      this.events.push(serverEventSchema.parse(JSON.parse(String(data)))),
    );
    this.closed = new Promise((resolve) => raw.on('close', resolve));
  }

  static async open(serverUrl: string): Promise<TestSocket> {
    const socket = new TestSocket(new WebSocket(serverUrl.replace('http', 'ws') + EVENTS_PATH));
    await once(socket.raw, 'open');
    return socket;
  }

  send(message: unknown): void {
    this.raw.send(JSON.stringify(message));
  }

  /** The first matching event that no earlier call has returned, waiting for it if need be. */
  async next<T extends ServerEvent['type']>(
    type: T,
    matches: (event: EventOfType<T>) => boolean = () => true,
  ): Promise<EventOfType<T>> {
    const signal = AbortSignal.timeout(PATIENCE);
    for (;;) {
      const event = this.heard(type).find((heard) => !this.taken.has(heard) && matches(heard));
      if (event) {
        this.taken.add(event);
        return event;
      }
      await once(this.raw, 'message', { signal }).catch(() => {
        throw new Error(`No "${type}" event came. Heard: ${JSON.stringify(this.events)}`);
      });
    }
  }

  heard<T extends ServerEvent['type']>(type: T): EventOfType<T>[] {
    return this.events.filter((event): event is EventOfType<T> => event.type === type);
  }

  /** After this, whatever the server had sent so far is in `events`: use it to prove a silence. */
  async flush(): Promise<void> {
    this.send({ type: 'ping' });
    await this.next('pong');
  }
}
