import type { EventOfType, ServerEvent } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { newId } from '../db/ids';
import type { Log } from '../log';
import { listenForever } from './postgres-listener';

const CHANNEL = 'crowd_events';

/** Keep each under 8,000 bytes, the most that NOTIFY carries. */
export type BusMessage =
  | { kind: 'city'; event: EventOfType<'place.level' | 'places.changed'>; onlyPlaceId?: string }
  | { kind: 'users'; userIds: string[]; event: ServerEvent }
  | { kind: 'session-ended'; tokenHash: string }
  | { kind: 'standing-changed'; userId: string }
  /** This server's listener was down, so anything that it remembers may be stale. */
  | { kind: 'missed' };

/** Carries committed changes to this process and, on PostgreSQL, to every other server. */
export class Bus {
  private readonly origin = newId();
  private readonly subscribers = new Set<(message: BusMessage) => void>();
  private stopListening?: () => Promise<void>;

  constructor(
    private readonly databaseUrl: string | undefined,
    private readonly log: Log,
  ) {}

  subscribe(subscriber: (message: BusMessage) => void): void {
    this.subscribers.add(subscriber);
  }

  deliverHere(message: BusMessage): void {
    for (const subscriber of this.subscribers) subscriber(message);
  }

  /** Run inside the transaction, so that no crash can come between a commit and its news. */
  relayStatement(messages: BusMessage[]): RawBuilder<unknown> | null {
    if (!this.databaseUrl || messages.length === 0) return null;
    const payloads = messages.map((message) => this.origin + JSON.stringify(message));
    return sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`;
  }

  async listenToOtherServers(): Promise<void> {
    if (!this.databaseUrl) return;
    this.stopListening = await listenForever(this.databaseUrl, CHANNEL, {
      onPayload: (payload) => {
        if (payload.startsWith(this.origin)) return;
        this.deliverHere(JSON.parse(payload.slice(this.origin.length)));
      },
      onLost: (error) => this.log.warn({ err: error }, 'Lost the database listener'),
      onRestored: () => this.deliverHere({ kind: 'missed' }),
    });
  }

  async close(): Promise<void> {
    await this.stopListening?.();
  }
}
