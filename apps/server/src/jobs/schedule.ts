import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE, SECOND } from '@crowd/core';
import { forgetExpiredSignIns } from '../accounts/forget-expired';
import type { Context } from '../context';
import { purgeDeletedAccounts } from '../deletion/purge-accounts';
import { forgetOldNotifications } from '../notifications/forget-old';
import { ageDueLevels } from '../places/age-levels';
import { forgetOldPlans } from '../plans/forget-old';
import { forgetEndedWatches } from '../watches/forget-ended';

interface Job {
  /** Does whatever is due by now, so it catches up after downtime and is safe on every server. */
  run(context: Context): Promise<void>;
  every: number;
}

export const JOBS: Job[] = [
  { run: ageDueLevels, every: SECOND / 2 },
  { run: purgeDeletedAccounts, every: MINUTE },
  { run: forgetExpiredSignIns, every: MINUTE },
  { run: forgetEndedWatches, every: MINUTE },
  { run: forgetOldPlans, every: MINUTE },
  { run: forgetOldNotifications, every: MINUTE },
];

async function repeat(job: Job, context: Context, signal: AbortSignal): Promise<void> {
  let failing = false;
  while (!signal.aborted) {
    try {
      await job.run(context);
      failing = false;
    } catch (error) {
      if (!failing) context.log.error({ err: error, job: job.run.name }, 'Job failed');
      failing = true;
    }
    await sleep(job.every, undefined, { signal }).catch(() => {});
  }
}

/** Returns the way to stop, which waits for runs under way. */
export function startJobs(context: Context, jobs = JOBS): () => Promise<void> {
  const stop = new AbortController();
  const running = jobs.map((job) => repeat(job, context, stop.signal));
  return async () => {
    stop.abort();
    await Promise.all(running);
  };
}
