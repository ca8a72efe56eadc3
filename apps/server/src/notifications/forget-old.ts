import { DAY } from '@crowd/core';
import type { Context } from '../context';

const NOTIFICATIONS_KEPT_FOR = 30 * DAY;

export async function forgetOldNotifications({ db, clock }: Context): Promise<void> {
  const oldest = new Date(clock.now() - NOTIFICATIONS_KEPT_FOR);
  await db.deleteFrom('notifications').where('createdAt', '<', oldest).execute();
}
