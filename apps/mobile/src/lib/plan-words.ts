import { DAY, formatIst, istStartOf, type Plan } from '@crowd/core';

const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function describeDay(at: number, now: number): string {
  const daysAhead = (istStartOf(DAY, at) - istStartOf(DAY, now)) / DAY;
  return NEAR_DAYS[daysAhead] ?? formatIst(at, 'EEE d MMM');
}

/** "Today, 19:30". */
export function describeStart({ startAt }: Plan, now: number): string {
  const at = Date.parse(startAt);
  return `${describeDay(at, now)}, ${formatIst(at, 'HH:mm')}`;
}

export function describeVenues({ places }: Plan): string {
  const [first, ...others] = places;
  if (!first) return 'No venue';
  return others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
}
