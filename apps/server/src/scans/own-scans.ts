import { scanLimitsReachBackTo, type OwnScan } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { epochMilliseconds, instant } from '../db/sql-values';

/** By address, not account, so that deleting and signing up again does not reset the limits. */
export function ownScansOf(email: string, now: number): RawBuilder<OwnScan[]> {
  return sql`(
    select coalesce(
      json_agg(json_build_object('placeId', place_id, 'at', ${epochMilliseconds('created_at')})), '[]')
    from scans
    where user_id = any(array(select id from users where email = ${email}))
      and created_at >= ${instant(scanLimitsReachBackTo(now))} and status <> 'void')`;
}
