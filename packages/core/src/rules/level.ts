import { MINUTE } from '../time';

export const LEVELS = ['quiet', 'filling', 'packed', 'unknown'] as const;
export type Level = (typeof LEVELS)[number];
export type KnownLevel = Exclude<Level, 'unknown'>;

/** Counts younger than this share the median. Past it, the latest stands alone, drawn faded. */
export const RECENT_WINDOW = 30 * MINUTE;
/** From this age the last count says nothing about now. */
export const LEVEL_LIFETIME = 45 * MINUTE;

const FILLING_FROM_PERCENT = 40;
const PACKED_ABOVE_PERCENT = 75;
const PEOPLE_PER_PARTY_PIXEL = 5;
const MAX_PARTY_PIXELS = 40;

/** An accepted count. Lists of them run oldest first. */
export interface TimedCount {
  count: number;
  at: number;
}

export type Freshness = 'live' | 'faded' | 'expired';

export function freshnessOf(lastCountAt: number | null, now: number): Freshness {
  if (lastCountAt === null || now - lastCountAt >= LEVEL_LIFETIME) return 'expired';
  return now - lastCountAt < RECENT_WINDOW ? 'live' : 'faded';
}

export function medianOf(counts: readonly TimedCount[]): number | null {
  const sorted = counts.map(({ count }) => count).sort((a, b) => a - b);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

export function recentCounts(counts: readonly TimedCount[], now: number): TimedCount[] {
  return counts.filter(({ at }) => freshnessOf(at, now) === 'live');
}

/** The counts that set the level now: the recent ones, else the latest while it lasts. */
export function standingCounts(counts: readonly TimedCount[], now: number): TimedCount[] {
  const recent = recentCounts(counts, now);
  if (recent.length > 0) return recent;
  return counts.slice(-1).filter(({ at }) => freshnessOf(at, now) === 'faded');
}

export function levelFor(headCount: number, capacity: number): KnownLevel {
  // Cross-multiplied, so that an exact 0.40 or 0.75 never meets a rounded division.
  if (headCount * 100 < capacity * FILLING_FROM_PERCENT) return 'quiet';
  return headCount * 100 > capacity * PACKED_ABOVE_PERCENT ? 'packed' : 'filling';
}

export interface Crowd {
  level: Level;
  medianCount: number | null;
}

export function crowdAt(counts: readonly TimedCount[], capacity: number, now: number): Crowd {
  const medianCount = medianOf(standingCounts(counts, now));
  return { level: medianCount === null ? 'unknown' : levelFor(medianCount, capacity), medianCount };
}

/** When time alone next changes the standing counts; null once none stands. */
export function nextCrowdChange(counts: readonly TimedCount[], now: number): number | null {
  const [oldest] = standingCounts(counts, now);
  if (!oldest) return null;
  return oldest.at + (freshnessOf(oldest.at, now) === 'live' ? RECENT_WINDOW : LEVEL_LIFETIME);
}

export function partyPixels(medianCount: number | null): number {
  return Math.min(MAX_PARTY_PIXELS, Math.ceil((medianCount ?? 0) / PEOPLE_PER_PARTY_PIXEL));
}
