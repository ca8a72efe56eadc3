import type { Context } from '../context';
import { transact } from '../db/transact';
import { refreshCrowdState } from './crowd-state';

/** Small, so that a scan never waits long for a place in the batch. */
const BATCH_SIZE = 20;

/** Moves on every level and capacity that time alone has changed, and tells the cities. */
export async function ageDueLevels(context: Context): Promise<void> {
  for (let aged = BATCH_SIZE; aged === BATCH_SIZE;) {
    aged = await transact(context, async (work) => {
      const due = await work.db
        .selectFrom('places')
        .selectAll()
        .where('nextChangeAt', '<=', new Date(context.clock.now()))
        .orderBy('nextChangeAt')
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked()
        .execute();
      for (const place of due) await refreshCrowdState(work, place, context.clock.now());
      return due.length;
    });
  }
}
