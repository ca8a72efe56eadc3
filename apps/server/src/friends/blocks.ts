import { blockPerson, listBlocked, unblockPerson } from '@crowd/core';
import { PERSON_COLUMNS, toPerson } from '../accounts/users';
import { transact } from '../db/transact';
import { notFound } from '../http/refusal';
import { route, type Route } from '../http/route';
import { applyToPlan } from '../plans/apply-to-plan';
import { lockPlans, planIdsOf } from '../plans/plan-store';
import { endFriendship, forgetNoticesBetween } from './friendship';
import { holdPeople } from './ties';

const list = route(listBlocked, async ({ context, userId }) => {
  const rows = await context.db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(PERSON_COLUMNS)
    .where('blockerId', '=', userId)
    .orderBy('users.handle')
    .execute();
  return { people: rows.map(toPerson) };
});

const block = route(blockPerson, ({ context, userId, params: { userId: blockedId } }) =>
  transact(context, async (work) => {
    const { db } = work;
    if ((await holdPeople(db, userId, [blockedId])).length === 0) throw notFound('person');
    await db
      .insertInto('blocks')
      .values({ blockerId: userId, blockedId })
      .onConflict((again) => again.doNothing())
      .execute();
    await endFriendship(work, userId, blockedId);

    const theirs = await planIdsOf(db, blockedId);
    const shared = (await planIdsOf(db, userId)).filter((id) => theirs.includes(id));
    for (const plan of await lockPlans(db, shared)) {
      // Saving a plan is what applies blocks to it.
      await applyToPlan(context, work, plan, plan, userId);
    }
    // Last, since an arrival that held a plan's lock may have just added one.
    await forgetNoticesBetween(db, [userId, blockedId]);
  }),
);

const unblock = route(unblockPerson, async ({ context, userId, params }) => {
  await context.db
    .deleteFrom('blocks')
    .where('blockerId', '=', userId)
    .where('blockedId', '=', params.userId)
    .execute();
});

export const blockRoutes: Route[] = [list, block, unblock];
