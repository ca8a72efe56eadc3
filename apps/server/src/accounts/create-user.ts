import { ADULT_AGE, createUser, isAdult, startingAvatar } from '@crowd/core';
import { newId } from '../db/ids';
import type { Db } from '../db/open';
import { transact } from '../db/transact';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { SESSION_LIFETIME } from './sessions';
import { alreadyRegistered, refuseDuplicates, toUser } from './users';

/** Nothing about a minor is kept, not even the address that they verified. */
async function forgetSignUp(db: Db, email: string): Promise<void> {
  await db.deleteFrom('sessions').where('email', '=', email).where('userId', 'is', null).execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}

export default route(createUser, async ({ context, session, body }) => {
  const { email, tokenHash } = session;
  const now = context.clock.now();
  if (session.userId) throw alreadyRegistered();

  if (!isAdult(body.birthDate, now)) {
    await forgetSignUp(context.db, email);
    throw new Refusal('under_age', `You must be ${ADULT_AGE} or older to use this app.`);
  }

  const row = await transact(context, async ({ db }) => {
    const id = newId();
    const createdAt = new Date(now);
    const avatar = { avatarPixels: startingAvatar(id), avatarUpdatedAt: createdAt };
    const user = await db
      .insertInto('users')
      .values({ ...body, ...avatar, id, email, createdAt })
      .returningAll()
      .executeTakeFirstOrThrow();
    await db
      .updateTable('sessions')
      .set({ userId: id, expiresAt: new Date(now + SESSION_LIFETIME) })
      .where('tokenHash', '=', tokenHash)
      .execute();
    return user;
  }).catch(refuseDuplicates);
  return { user: toUser(context, row) };
});
