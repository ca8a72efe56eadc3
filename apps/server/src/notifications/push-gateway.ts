import { newId } from '../db/ids';
import type { Log } from '../log';

const PUSHES_KEPT = 1000;

export interface PushGateway {
  register(): Promise<string>;
  send(userId: string, title: string, body: string): Promise<void>;
}

/** Reaches no phone: it logs each push and keeps the latest in memory. */
export class LocalPushGateway implements PushGateway {
  readonly sent: { userId: string; title: string; body: string }[] = [];

  constructor(private readonly log: Log) {}

  async register(): Promise<string> {
    return `local-${newId()}`;
  }

  async send(userId: string, title: string, body: string): Promise<void> {
    // The text can name people and where they are, so it stays out of the log.
    this.log.debug({ userId }, 'Push');
    if (this.sent.push({ userId, title, body }) > PUSHES_KEPT) this.sent.shift();
  }
}
