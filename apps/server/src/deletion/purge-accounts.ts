import { scanLimitsReachBackTo } from '@crowd/core';
import type { Context } from '../context';
import { transact, type Work } from '../db/transact';

/** False once nobody is due. Another server's purge is skipped, not waited for. */
async function purgeNext(work: Work, context: Context): Promise<boolean> {
  // Until then the row's address is what holds a new account to the day's scan limits.
  const limitsLapsedBefore = new Date(scanLimitsReachBackTo(context.clock.now()));
  const user = await work.db
    .selectFrom('users')
    .select('id')
    .where('deletionRequestedAt', '<', limitsLapsedBefore)
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!user) return false;

  await work.db
    .updateTable('scans')
    .set({ userId: null, lat: null, lng: null, idempotencyKey: null })
    .where('userId', '=', user.id)
    .execute();
  // Every other table's key to a user cascades or clears.
  await work.db.deleteFrom('users').where('id', '=', user.id).execute();
  return true;
}

export async function purgeDeletedAccounts(context: Context): Promise<void> {
  while (await transact(context, (work) => purgeNext(work, context)));
}
