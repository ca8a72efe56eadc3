import {
  CLOSE_SESSION_ENDED,
  HEARTBEAT_INTERVAL,
  SECOND,
  serverEventSchema,
  type City,
  type ClientMessage,
  type ServerEvent,
} from '@crowd/core';
import { backoffDelay } from './backoff';

/** iOS can report a dead socket an hour late, so silence for this long counts as closed. */
export const ANSWER_DEADLINE = 10 * SECOND;

interface Options {
  connect: () => WebSocket;
  token: string;
  city: City;
  onEvent: (event: ServerEvent) => void;
  onDrop: () => void;
  onSessionEnded: () => void;
}

/** Events of kinds that this build does not know are skipped. */
function parseEvent(data: string): ServerEvent | undefined {
  try {
    return serverEventSchema.safeParse(JSON.parse(data)).data;
  } catch {
    return undefined;
  }
}

/** One signed-in connection to the server's events, which reconnects until it is closed. */
export class EventSocket {
  private socket: WebSocket | null = null;
  private isAuthSent = false;
  private failures = 0;
  private city: City;
  /** The next ping, or the next try at connecting. */
  private next?: ReturnType<typeof setTimeout>;
  private deadline?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: Options) {
    this.city = options.city;
  }

  /** Connects now, in place of any connection or wait. */
  open(): void {
    this.close();
    const socket = this.options.connect();
    this.socket = socket;
    this.expectAnswer();
    socket.onopen = () => {
      this.isAuthSent = true;
      this.send({ type: 'auth', token: this.options.token, city: this.city });
    };
    socket.onmessage = ({ data }) => this.receive(parseEvent(data));
    socket.onclose = ({ code }) => {
      if (code !== CLOSE_SESSION_ENDED) return this.retry();
      this.close();
      this.options.onSessionEnded();
    };
  }

  /** Cuts a wait short, and leaves a connection alone. */
  hurry(): void {
    if (!this.socket && this.next) this.open();
  }

  follow(city: City): void {
    if (city === this.city) return;
    this.city = city;
    if (this.isAuthSent) this.send({ type: 'subscribe', city });
  }

  close(): void {
    clearTimeout(this.next);
    clearTimeout(this.deadline);
    this.next = undefined;
    this.isAuthSent = false;
    if (!this.socket) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private send(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private expectAnswer(): void {
    this.deadline = setTimeout(() => this.retry(), ANSWER_DEADLINE);
  }

  private receive(event: ServerEvent | undefined): void {
    if (event?.type === 'ready' || event?.type === 'pong') this.schedulePing();
    // Only a connection that has lasted resets the backoff; one that flaps does not.
    if (event?.type === 'pong') this.failures = 0;
    if (event) this.options.onEvent(event);
  }

  private schedulePing(): void {
    clearTimeout(this.deadline);
    clearTimeout(this.next);
    this.next = setTimeout(() => {
      this.expectAnswer();
      this.send({ type: 'ping' });
    }, HEARTBEAT_INTERVAL);
  }

  private retry(): void {
    this.close();
    this.next = setTimeout(() => this.open(), backoffDelay(this.failures++));
    this.options.onDrop();
  }
}
