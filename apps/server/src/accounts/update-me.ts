import { DAY, outingDayStart, updateMe } from '@crowd/core';
import { route } from '../http/route';
import { loadUser, refuseDuplicates, sessionEnded, toUser } from './users';

export default route(updateMe, async ({ context, userId, body }) => {
  if (Object.keys(body).length === 0) return { user: await loadUser(context, userId) };

  const { freeTonight, ...profile } = body;
  const nextMorning = new Date(outingDayStart(context.clock.now()) + DAY);
  const availability =
    freeTonight === undefined ? {} : { freeUntil: freeTonight ? nextMorning : null };
  const row = await context.db
    .updateTable('users')
    .set({ ...profile, ...availability })
    .where('id', '=', userId)
    .where('deletionRequestedAt', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(sessionEnded)
    .catch(refuseDuplicates);
  return { user: toUser(context, row) };
});
