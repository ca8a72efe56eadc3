import { ADULT_AGE, createUser, isAdult, startingAvatar } from '@crowd/core';
import { newId } from '../db/ids';
import { transact } from '../db/transact';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { endSessions, SESSION_LIFETIME } from './sessions';
import { alreadyRegistered, refuseDuplicates, toUser } from './users';

export default route(createUser, async ({ context, session, body }) => {
  const { email, tokenHash } = session;
  const now = context.clock.now();
  if (session.userId) throw alreadyRegistered();

  if (!isAdult(body.birthDate, now)) {
    // Nothing about a minor is kept, not even the address that they verified.
    await transact(context, (work) => endSessions(work, 'tokenHash', tokenHash));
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
