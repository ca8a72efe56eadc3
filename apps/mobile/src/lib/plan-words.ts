import { DAY, formatIst, istStartOf } from '@crowd/core';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Today, 19:30", or "Sun 10 Jan, 19:30". */
export function describeStart(at: number, now: number): string {
  const daysAhead = (istStartOf(DAY, at) - istStartOf(DAY, now)) / DAY;
  return `${NEAR_DAYS[daysAhead] ?? formatIst(at, 'EEE d MMM')}, ${formatIst(at, 'HH:mm')}`;
}
