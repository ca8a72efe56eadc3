import type { Plan } from './contract/plans';

/** "1 person" or "12 people", from a count or an average. */
export function describePeople(count: number): string {
  const whole = Math.round(count);
  return `${whole} ${whole === 1 ? 'person' : 'people'}`;
}

export function describeVenues({ places }: Plan): string {
  const [first, ...others] = places;
  if (!first) return 'No venue';
  return others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
}
