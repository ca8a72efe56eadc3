import { DAY, HOUR, MINUTE } from '@crowd/core';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../clock';
import type { Db } from '../db/open';
import type { Work } from '../db/transact';
import type { Bus } from '../realtime/bus';
import { hashToken, newToken } from './secrets';

export const SESSION_LIFETIME = 90 * DAY;
/** How long a verified address has to make its profile. */
const SIGN_UP_LIFETIME = HOUR;
const REMEMBERED = { max: 100_000, ttl: 5 * MINUTE };

export interface Session {
  tokenHash: string;
  email: string;
  userId: string | null;
  expiresAt: Date;
}

/** Looks up tokens. Full sessions are remembered until the bus says that they have ended. */
export class Sessions {
  private readonly remembered = new LRUCache<string, Session>(REMEMBERED);
  /** Lets a slow lookup notice that its answer may be out of date. */
  private endings = 0;

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    bus: Bus,
  ) {
    bus.subscribe((message) => {
      if (message.kind === 'missed') this.remembered.clear();
      else if (message.kind === 'session-ended') this.remembered.delete(message.tokenHash);
      else return;
      this.endings++;
    });
  }

  async find(token: string): Promise<Session | null> {
    const tokenHash = hashToken(token);
    const session = this.remembered.get(tokenHash) ?? (await this.load(tokenHash));
    return session && session.expiresAt.getTime() > this.clock.now() ? session : null;
  }

  private async load(tokenHash: string): Promise<Session | undefined> {
    const endingsBefore = this.endings;
    const session = await this.db
      .selectFrom('sessions')
      .selectAll()
      .where('tokenHash', '=', tokenHash)
      .executeTakeFirst();
    if (session && this.endings !== endingsBefore) return this.load(tokenHash);
    if (session?.userId) this.remembered.set(tokenHash, session);
    return session;
  }
}

/** Returns the token, which is stored only as a hash. */
export async function startSession(
  db: Db,
  owner: Pick<Session, 'email' | 'userId'>,
  now: number,
): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now + (owner.userId ? SESSION_LIFETIME : SIGN_UP_LIFETIME));
  await db
    .insertInto('sessions')
    .values({ ...owner, tokenHash: hashToken(token), expiresAt })
    .execute();
  return token;
}

/** Ends the matching sessions on every server, and closes their sockets. */
export async function endSessions(
  { db, publish }: Work,
  column: 'tokenHash' | 'email',
  value: string,
): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where(column, '=', value)
    .returning('tokenHash')
    .execute();
  for (const { tokenHash } of ended) publish({ kind: 'session-ended', tokenHash });
}
