import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@crowd/core';
import pg from 'pg';
import { CONNECTION_OPTIONS } from '../db/postgres-pool';

const RETRY_AFTER = SECOND / 2;
/** A half-open connection looks idle forever, so the listener asks for a sign of life. */
const PROBE_EVERY = 5 * SECOND;

interface ListenerEvents {
  onPayload(payload: string): void;
  onLost(error: unknown): void;
  onRestored(): void;
}

/** Resolves once listening, with the way to stop. Reconnects for as long as it takes. */
export async function listenForever(
  connectionString: string,
  channel: string,
  events: ListenerEvents,
): Promise<() => Promise<void>> {
  const stop = new AbortController();
  const { signal } = stop;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString,
      query_timeout: PROBE_EVERY,
    });
    client.on('error', () => {});
    client.on('notification', ({ payload = '' }) => events.onPayload(payload));
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** Returns when the connection is gone, or the listener is stopped. */
  async function watch(client: pg.Client): Promise<void> {
    const probe = setInterval(() => {
      client.query('select').catch((error: unknown) => client.emit('error', error));
    }, PROBE_EVERY);
    await once(client, 'error', { signal }).then(
      ([error]) => events.onLost(error),
      () => {},
    );
    clearInterval(probe);
    await client.end();
  }

  async function keepListening(first: pg.Client): Promise<void> {
    await watch(first);
    while (!signal.aborted) {
      const client = await connect().catch(() => sleep(RETRY_AFTER));
      if (!client) continue;
      if (!signal.aborted) events.onRestored();
      await watch(client);
    }
  }

  const listening = keepListening(await connect());
  return () => {
    stop.abort();
    return listening;
  };
}
