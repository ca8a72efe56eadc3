import { WATCH_PAUSE } from '@crowd/core';
import { sql } from 'kysely';
import type { Context } from '../context';

/** An ended watch is kept only while its pause between alerts still runs. */
export async function forgetEndedWatches({ db, clock }: Context): Promise<void> {
  const pausedSince = new Date(clock.now() - WATCH_PAUSE);
  await sql`delete from watches
    where not active and (last_notified_at is null or last_notified_at <= ${pausedSince})
  `.execute(db);
}
