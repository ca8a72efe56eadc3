import type { Tie, TieBetween } from '@crowd/core';
import { sql, type RawBuilder } from 'kysely';
import { sessionEnded } from '../accounts/users';
import type { Db } from '../db/open';

export function pairOf(one: string, other: string): { userA: string; userB: string } {
  return one < other ? { userA: one, userB: other } : { userA: other, userB: one };
}

/** A subquery of everyone whom the user has blocked or is blocked by. */
export function blockedWith(userId: string): RawBuilder<string> {
  return sql`(select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;
}

interface Link {
  otherId: string;
  status: 'pending' | 'accepted';
  requestedBy: string;
}

/** A subquery of the user's friendships and requests. */
export function linksOf(userId: string): RawBuilder<Link> {
  return sql`(select user_b as other_id, status, requested_by from friendships
      where user_a = ${userId}
    union all select user_a, status, requested_by from friendships where user_b = ${userId})`;
}

export async function loadTies(db: Db, userIds: string[]): Promise<TieBetween> {
  const { rows } = await sql<{ one: string; other: string; tie: Tie }>`
    select user_a as one, user_b as other, 'friends' as tie from friendships
    where user_a = any(${userIds}) and user_b = any(${userIds}) and status = 'accepted'
    union all
    select blocker_id, blocked_id, 'blocked' from blocks
    where blocker_id = any(${userIds}) and blocked_id = any(${userIds})`.execute(db);
  const keyOf = (...pair: string[]): string => pair.sort().join();
  const ties = new Map(rows.map(({ one, other, tie }) => [keyOf(one, other), tie]));
  return (one, other) => ties.get(keyOf(one, other)) ?? 'none';
}

/**
 * Locks the caller and the others, so that no block, unfriending or deletion can cross the work.
 * Call it before locking anything else. Gives those of the others whose accounts exist.
 */
export async function holdPeople(
  db: Db,
  callerId: string,
  otherIds: string[] = [],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from users
    where id = any(${[callerId, ...otherIds]}) and deletion_requested_at is null
      and suspended_at is null
    order by id for no key update`.execute(db);
  const held = rows.map(({ id }) => id);
  if (!held.includes(callerId)) throw sessionEnded();
  return held.filter((id) => id !== callerId);
}
