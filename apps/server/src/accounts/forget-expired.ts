import type { Context } from '../context';
import { transact } from '../db/transact';

/** Expired sessions and codes hold an e-mail address for no purpose. */
export function forgetExpiredSignIns(context: Context): Promise<void> {
  const now = new Date(context.clock.now());
  return transact(context, async ({ db, publish }) => {
    const expired = await db
      .deleteFrom('sessions')
      .where('expiresAt', '<=', now)
      .returning('tokenHash')
      .execute();
    for (const { tokenHash } of expired) publish({ kind: 'session-ended', tokenHash });
    await db
      .deleteFrom('signInCodes')
      .where('limitsResetAt', '<=', now)
      .where(({ eb, or }) => or([eb('codeExpiresAt', 'is', null), eb('codeExpiresAt', '<=', now)]))
      .execute();
  });
}
