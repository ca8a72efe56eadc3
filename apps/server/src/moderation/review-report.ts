import { reviewReport, startingAvatar, type ReportAction } from '@crowd/core';
import type { Updateable } from 'kysely';
import { updateUser, type UserRow } from '../accounts/users';
import type { Context } from '../context';
import { newId } from '../db/ids';
import type { Tables } from '../db/tables';
import { transact, type Work } from '../db/transact';
import { withdrawUser } from '../deletion/withdraw-user';
import { tellFriends } from '../friends/friendship';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { notify } from '../notifications/notify';
import { tellUsers } from '../notifications/tell-users';
import { alreadyReviewed, ownCase } from './refusals';

type Sanction = Exclude<ReportAction, 'dismiss'>;

const TITLES: Record<Sanction, string> = {
  reset_avatar: 'A moderator reset your avatar',
  reset_name: 'A moderator reset your name and handle',
  suspend: 'Your Live Venue Crowd account is suspended',
};

function columnsFor(sanction: Sanction, now: Date): Updateable<Tables['users']> {
  if (sanction === 'suspend') return { suspendedAt: now, freeUntil: null };
  if (sanction === 'reset_name') return { displayName: 'Someone', handle: `user${newId()}` };
  return { avatarPixels: startingAvatar(newId()), avatarAccessories: [], avatarUpdatedAt: now };
}

async function impose(
  context: Context,
  work: Work,
  subject: UserRow,
  sanction: Sanction,
  reason: string,
): Promise<void> {
  const { db } = work;
  const columns = columnsFor(sanction, new Date(context.clock.now()));
  await updateUser(db, subject.id, columns);
  const title = TITLES[sanction];

  if (sanction === 'suspend') {
    await withdrawUser(context, work, subject);
    // By mail, since they can no longer open their inbox.
    const mail = { to: subject.email, subject: title, text: `The moderator's reason: ${reason}` };
    return work.afterCommit(() => {
      context.mailer.send(mail).catch((err) => context.log.error({ err }, 'Could not send mail'));
    });
  }
  if (sanction === 'reset_name') {
    await db.deleteFrom('notifications').where('aboutUserId', '=', subject.id).execute();
  }
  await notify(context, work, [subject.id], { kind: 'moderation', title, body: reason });
  await tellFriends(work, subject.id);
  tellUsers(work, [subject.id], { type: 'account.changed' });
}

export default route(reviewReport, ({ context, userId: reviewerId, params, body }) =>
  transact(context, async (work) => {
    const { db } = work;
    const { action, reason } = body;
    const subject = await db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', db.selectFrom('reports').select('subjectId').where('id', '=', params.id))
      .where('deletionRequestedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => notFound('report'));
    if (subject.id === reviewerId) throw ownCase();
    if (subject.suspendedAt) throw alreadyReviewed();

    const { reporterId } = await db
      .updateTable('reports')
      .set({ status: action === 'dismiss' ? 'rejected' : 'approved', reviewerId, reason })
      .where('id', '=', params.id)
      .where('status', '=', 'pending')
      .returning('reporterId')
      .executeTakeFirstOrThrow(alreadyReviewed);
    if (action !== 'dismiss') await impose(context, work, subject, action, reason);
    // Without the reason, which is about someone else.
    await notify(context, work, [reporterId], {
      kind: 'moderation',
      title: 'Your report was reviewed',
      body:
        action === 'dismiss' ? 'A moderator found nothing to act on.' : 'A moderator has acted.',
    });
  }),
);
