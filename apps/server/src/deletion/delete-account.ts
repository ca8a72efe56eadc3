import { deleteMe } from '@crowd/core';
import { sql } from 'kysely';
import { toUser, updateUser, type UserRow } from '../accounts/users';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { route } from '../http/route';
import { withdrawUser } from './withdraw-user';

/** Hides the account and frees its address and handle. The purge removes the rest. */
export function deleteAccount(
  context: Context,
  userId: string,
): Promise<UserRow & { deletionRequestedAt: Date }> {
  return transact(context, async (work) => {
    const deletionRequestedAt = new Date(context.clock.now());
    const row = await updateUser(work.db, userId, { deletionRequestedAt, freeUntil: null });
    await withdrawUser(context, work, row);
    // Not part of withdrawing, since blocks must outlast a suspension.
    await sql`delete from blocks where blocker_id = ${userId} or blocked_id = ${userId}`.execute(
      work.db,
    );
    return { ...row, deletionRequestedAt };
  });
}

export const deleteMeRoute = route(deleteMe, async ({ context, userId }) => {
  const row = await deleteAccount(context, userId);
  const deletionRequestedAt = row.deletionRequestedAt.toISOString();
  return { user: { ...toUser(context, row), deletionRequestedAt } };
});
