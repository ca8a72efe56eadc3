import { DAY, outingDayStart, updateMe } from '@crowd/core';
import { transact } from '../db/transact';
import { tellFriends } from '../friends/friendship';
import { route } from '../http/route';
import { restand } from '../rewards/boards';
import { loadUser, refuseDuplicates, toUser, updateUser } from './users';

export default route(updateMe, async ({ context, userId, body }) => {
  if (Object.keys(body).length === 0) return { user: await loadUser(context, userId) };

  const { freeTonight, ...profile } = body;
  const nextMorning = new Date(outingDayStart(context.clock.now()) + DAY);
  const availability =
    freeTonight === undefined ? {} : { freeUntil: freeTonight ? nextMorning : null };
  const values = { ...profile, ...availability };
  return transact(context, async (work) => {
    const row = await updateUser(work.db, userId, values).catch(refuseDuplicates);
    if (freeTonight !== undefined) await tellFriends(work, userId);
    if ('city' in profile || 'hiddenFromBoard' in profile) restand(work, userId);
    return { user: toUser(context, row) };
  });
});
