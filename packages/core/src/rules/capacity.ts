import type { Category } from '../categories';
import { DAY } from '../time';

export const CAPACITY_WINDOW = 60 * DAY;
export const DEFAULT_CAPACITY: Record<Category, number> = {
  gym: 60,
  cafe: 40,
  pub: 120,
  party: 200,
};

const SCANS_TO_LEARN_CAPACITY = 5;
const CAPACITY_PERCENTILE = 95;
/** Without a floor, five zeros would divide by zero and five people would pack a pub. */
const MIN_CAPACITY = 10;

/** Below 20 scans the 95th percentile is just the largest count, and one person can set it. */
const SCANS_TO_TRUST_CAPACITY = 20;
export const PEOPLE_TO_TRUST_CAPACITY = 3;

/** `counts` are the accepted counts inside the capacity window, in any order. Null if too few. */
export function learnCapacity(counts: readonly number[]): number | null {
  if (counts.length < SCANS_TO_LEARN_CAPACITY) return null;
  const nearestRank = Math.ceil((counts.length * CAPACITY_PERCENTILE) / 100);
  return Math.max(MIN_CAPACITY, Uint16Array.from(counts).sort()[nearestRank - 1] ?? 0);
}

export function capacityOf(place: { learnedCapacity: number | null; category: Category }): number {
  return place.learnedCapacity ?? DEFAULT_CAPACITY[place.category];
}

export function isEarlyEstimate(scans: number, people: number): boolean {
  return scans < SCANS_TO_TRUST_CAPACITY || people < PEOPLE_TO_TRUST_CAPACITY;
}
