import { reviewFix } from '@crowd/core';
import type { Db } from '../db/open';
import { transact } from '../db/transact';
import { notFound } from '../http/refusal';
import { route } from '../http/route';
import { alreadyReviewed } from '../moderation/refusals';
import { notify } from '../notifications/notify';
import { applyFix } from './apply-fix';
import { toFix, type FixRow } from './fix-views';

async function subjectOf(db: Db, fix: FixRow): Promise<{ id?: string; name?: string }> {
  if (!fix.placeId) return { name: fix.proposed.name };
  return db
    .selectFrom('places')
    .select(['id', 'name'])
    .where('id', '=', fix.placeId)
    .executeTakeFirstOrThrow();
}

export default route(reviewFix, ({ context, userId: reviewerId, params, body }) =>
  transact(context, async (work) => {
    const { db } = work;
    const pending = await db
      .selectFrom('placeFixes')
      .selectAll()
      .where('id', '=', params.id)
      .forUpdate()
      .executeTakeFirstOrThrow(() => notFound('fix'));
    if (pending.status !== 'pending') throw alreadyReviewed();

    const status = body.decision === 'approve' ? 'approved' : 'rejected';
    const { id: placeId, name } =
      status === 'approved' ? await applyFix(context, work, pending) : await subjectOf(db, pending);
    const reviewed = await db
      .updateTable('placeFixes')
      .set({ status, placeId, reviewerId, reason: body.reason })
      .where('id', '=', pending.id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await notify(context, work, [pending.userId], {
      kind: 'moderation',
      title: `Your suggestion was ${status}`,
      body: `${name}: ${body.reason}`,
      placeId,
    });
    return { fix: { ...toFix(reviewed), reviewerId } };
  }),
);
