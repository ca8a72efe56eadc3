import { CAPACITY_WINDOW, TREND_WINDOW, type TimedCount } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { epochMilliseconds, instant } from '../db/sql-values';

/** What the rules need to know of a place's accepted counts. */
export interface CountHistory {
  /** Every count inside the capacity window, in no order. */
  inCapacityWindow: number[];
  oldestInWindowAt: number | null;
  /** Oldest first: those young enough for a trend, or else just the last one ever. */
  latest: TimedCount[];
}

const CREATED_AT = epochMilliseconds('created_at');

/** One value, so that a caller can fetch it with its other facts in a single round trip. */
export function countHistoryOf(placeId: string, now: number): RawBuilder<CountHistory> {
  const accepted = sql`scans where place_id = ${placeId} and status = 'accepted'`;
  return sql`(
    select json_build_object(
      'inCapacityWindow', coalesce(array_agg(count), '{}'),
      'oldestInWindowAt', ${epochMilliseconds('min(created_at)')},
      'latest', coalesce(
        (select json_agg(json_build_object('count', count, 'at', ${CREATED_AT})
          order by created_at, sequence)
         from ${accepted} and created_at > ${instant(now - TREND_WINDOW)}),
        (select json_build_array(json_build_object('count', count, 'at', ${CREATED_AT}))
         from ${accepted} order by created_at desc, sequence desc limit 1),
        '[]'))
    from ${accepted} and created_at > ${instant(now - CAPACITY_WINDOW)})`;
}

export function withCount(history: CountHistory, added: TimedCount): CountHistory {
  return {
    inCapacityWindow: [...history.inCapacityWindow, added.count],
    oldestInWindowAt: history.oldestInWindowAt ?? added.at,
    latest: [...history.latest, added],
  };
}
