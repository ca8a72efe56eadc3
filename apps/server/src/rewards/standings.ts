import { istWeekStart, type BoardPeriod, type City } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/open';
import { epochMilliseconds } from '../db/sql-values';

/** One person's XP in each period, and the moment and scan that brought them to it. */
export interface Standing extends Record<BoardPeriod, number> {
  userId: string;
  reachedAt: number;
  sequence: number;
}

/** Most XP first; ties go to who got there first. */
export function byRank(period: BoardPeriod): (a: Standing, b: Standing) => number {
  return (a, b) => b[period] - a[period] || a.reachedAt - b.reachedAt || a.sequence - b.sequence;
}

function sumsOfWeek(at: number): RawBuilder<unknown> {
  const inWeek = sql`accepted_at >= ${new Date(istWeekStart(at))}`;
  return sql`user_id, sum(scans.xp) as "all",
    coalesce(sum(scans.xp) filter (where ${inWeek}), 0) as week,
    ${epochMilliseconds('max(accepted_at)')} as reached_at, max(sequence) as sequence`;
}

/** Everyone whom the city's board may show, or just one of them, as of the cut-off. */
export async function standingsAt(
  db: Db,
  city: City,
  cutOff: number,
  onlyUserId?: string,
): Promise<Standing[]> {
  const { rows } = await sql<Standing>`
    select ${sumsOfWeek(cutOff)} from scans join users on users.id = user_id
    where status = 'accepted' and accepted_at < ${new Date(cutOff)} and city = ${city}
      and not hidden_from_board and suspended_at is null and deletion_requested_at is null
      ${onlyUserId ? sql`and user_id = ${onlyUserId}` : sql``}
    group by user_id`.execute(db);
  return rows;
}

export async function liveStanding(db: Db, userId: string, now: number): Promise<Standing | null> {
  const { rows } = await sql<Standing>`
    select ${sumsOfWeek(now)} from scans where user_id = ${userId} and status = 'accepted'
    group by user_id`.execute(db);
  return rows[0] ?? null;
}
