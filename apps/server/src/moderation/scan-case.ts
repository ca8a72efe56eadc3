import { DAY } from '@crowd/core';
import { sql } from 'kysely';
import type { Db } from '../db/open';
import { notFound } from '../http/refusal';
import { epochMilliseconds } from '../db/sql-values';
import type { PlaceRow } from '../places/place-views';
import { SCAN_REACH, type PastScan } from './replay-scans';
import { alreadyReviewed } from './refusals';

/** A void reaches further than `SCAN_REACH` only by an unbroken chain of overturned flags. */
const LONGEST_CHAIN = DAY;

/** A scan under review with its place and the scans around it, none of which can change meanwhile. */
export interface ScanCase {
  scan: PastScan & { needsReview: boolean };
  place: PlaceRow;
  /** Oldest first, `scan` among them. */
  scans: PastScan[];
}

export async function openScanCase(db: Db, scanId: string): Promise<ScanCase> {
  const { placeId, createdAt } = await db
    .selectFrom('scans')
    .select(['placeId', 'createdAt'])
    .where('id', '=', scanId)
    .executeTakeFirstOrThrow(() => notFound('scan'));
  const after = (span: number): Date => new Date(createdAt.getTime() + span);

  // Users before the place, as a scan locks them. A change that spreads further is rare, and at
  // worst loses a deadlock and runs again.
  await sql`select from users where id in (
      select user_id from scans where place_id = ${placeId} and status <> 'void'
        and created_at between ${createdAt} and ${after(SCAN_REACH)})
    order by id for no key update`.execute(db);
  const place = await db
    .selectFrom('places')
    .selectAll()
    .where('id', '=', placeId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

  const { rows: scans } = await sql<ScanCase['scan']>`
    select id, user_id, count, xp, needs_review, ${epochMilliseconds('created_at')} as at,
      ${epochMilliseconds('accepted_at')} as accepted_at,
      exists (select from scan_reviews where scan_id = scans.id) as approved
    from scans where place_id = ${placeId} and status <> 'void'
      and created_at between ${after(-SCAN_REACH)} and ${after(LONGEST_CHAIN)}
    order by created_at, sequence`.execute(db);
  const scan = scans.find(({ id }) => id === scanId);
  if (!scan) throw alreadyReviewed();
  return { scan, place, scans };
}
