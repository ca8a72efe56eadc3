import { verifyCode } from '@crowd/core';
import type { Db } from '../db/open';
import { transact } from '../db/transact';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { MAX_WRONG_TRIES } from './code-limits';
import { hashCode } from './secrets';
import { startSession } from './sessions';
import { toUser } from './users';

/** The row lock makes parallel guesses count one by one, and a right code work once. */
async function useCode(db: Db, email: string, code: string, now: number): Promise<boolean> {
  const pending = await db
    .selectFrom('signInCodes')
    .select(['codeHash', 'wrongTries'])
    .where('email', '=', email)
    .where('codeExpiresAt', '>', new Date(now))
    .where('wrongTries', '<', MAX_WRONG_TRIES)
    .forUpdate()
    .executeTakeFirst();
  if (!pending) return false;

  const isRight = pending.codeHash === hashCode(email, code);
  const outcome = isRight
    ? db.deleteFrom('signInCodes').where('email', '=', email)
    : db
        .updateTable('signInCodes')
        .set({ wrongTries: pending.wrongTries + 1 })
        .where('email', '=', email);
  await outcome.execute();
  return isRight;
}

export default route(verifyCode, async ({ context, body: { email, code } }) => {
  const now = context.clock.now();
  const signedIn = await transact(context, async ({ db }) => {
    if (!(await useCode(db, email, code, now))) return null;
    // Shared lock: a deletion under way either hides the account first or ends this session too.
    const row = await db
      .selectFrom('users')
      .selectAll()
      .where('email', '=', email)
      .where('deletionRequestedAt', 'is', null)
      .forShare()
      .executeTakeFirst();
    if (row?.suspendedAt) {
      throw new Refusal(
        'suspended',
        'This account is suspended. We sent you the reason by e-mail.',
      );
    }
    const token = await startSession(db, { email, userId: row?.id ?? null }, now);
    return { token, user: row ? toUser(context, row) : null };
  });
  // Thrown after the commit, so that the wrong try stays counted.
  if (!signedIn) throw new Refusal('code_not_valid', 'Code not valid');
  return signedIn;
});
