import { requestFriend } from '@crowd/core';
import { transact } from '../db/transact';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import { notify } from '../notifications/notify';
import { findFriendship, saveFriendship } from './friendship';
import { holdPeople, loadTies, pairOf } from './ties';

/** The same for a handle that is free and for one behind a block. */
function nobody(): Refusal {
  return new Refusal('not_found', 'Nobody has that handle.');
}

export default route(requestFriend, ({ context, userId, body }) =>
  transact(context, async (work) => {
    const { db } = work;
    const { id: otherId } = await db
      .selectFrom('users')
      .select('id')
      .where('handle', '=', body.handle)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow(nobody);
    if (otherId === userId) throw new Refusal('invalid_input', 'That is your own handle.');
    const held = await holdPeople(db, userId, [otherId]);
    const tieBetween = await loadTies(db, [userId, otherId]);
    if (held.length === 0 || tieBetween(userId, otherId) === 'blocked') throw nobody();

    const existing = await findFriendship(db, userId, otherId);
    if (existing?.status === 'accepted' || existing?.requestedBy === userId) return existing;
    const status = existing ? 'accepted' : 'pending';
    await saveFriendship(work, { ...pairOf(userId, otherId), status, requestedBy: userId });
    if (existing) return { status };

    const asker = await db
      .selectFrom('users')
      .select(['handle', 'displayName'])
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    await notify(context, work, [otherId], {
      kind: 'friend_request',
      title: 'Friend request',
      body: `${asker.displayName} (@${asker.handle}) wants to be friends.`,
      aboutUserId: userId,
    });
    return { status };
  }),
);
