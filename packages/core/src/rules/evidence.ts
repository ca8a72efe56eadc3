import { DAY, HOUR, istStartOf, MINUTE, outingDayStart } from '../time';
import { isNotablyAbove } from './advice';
import { freshnessOf, medianOf, type TimedCount } from './level';
import { isOpenAt, type WeeklyHours } from './opening-hours';
import {
  averageOfEarlierWeeks,
  profileHourAt,
  SAMPLES_FOR_A_PATTERN,
  type ProfileHour,
} from './profile';

/** How far back a trend looks. */
export const TREND_WINDOW = 90 * MINUTE;
/** Counts this close together differ by who counted, not by who came or left. */
const SAME_MOMENT = 10 * MINUTE;
/** The counter's own error is a few people, so smaller changes mean nothing. */
const NOTABLE_PEOPLE = 3;
/** About a quarter of an hour on foot, streets not being straight. */
export const WALKING_DISTANCE_METRES = 1000;

export const TRENDS = ['rising', 'steady', 'falling'] as const;
export type Trend = (typeof TRENDS)[number];
export const USUAL_COMPARISONS = ['busier', 'usual', 'quieter'] as const;
export type UsualComparison = (typeof USUAL_COMPARISONS)[number];

function compare(current: number, reference: number, capacity: number): -1 | 0 | 1 {
  if (Math.abs(current - reference) < NOTABLE_PEOPLE) return 0;
  if (isNotablyAbove(current, reference, capacity)) return 1;
  return isNotablyAbove(reference, current, capacity) ? -1 : 0;
}

export function trendOf(
  counts: readonly TimedCount[],
  capacity: number,
  now: number,
): Trend | null {
  const latest = counts.at(-1);
  if (!latest || freshnessOf(latest.at, now) === 'expired') return null;
  const split = latest.at - SAME_MOMENT;
  const current = medianOf(counts.filter(({ at }) => at > split));
  const before = medianOf(counts.filter(({ at }) => at <= split && now - at < TREND_WINDOW));
  if (current === null || before === null) return null;
  return TRENDS[1 - compare(current, before, capacity)] ?? null;
}

export function compareWithUsual(
  place: { medianCount: number | null; capacity: number; profile: readonly ProfileHour[] },
  now: number,
): UsualComparison | null {
  const usual = averageOfEarlierWeeks(profileHourAt(place.profile, now), now);
  if (place.medianCount === null || !usual || usual.samples < SAMPLES_FOR_A_PATTERN) return null;
  return USUAL_COMPARISONS[1 - compare(place.medianCount, usual.avgCount, place.capacity)] ?? null;
}

interface BestTime {
  /** The start of the hour. */
  at: number;
  avgCount: number;
}

/** The quietest hour still to come today, among two or more that have a pattern and are open. */
export function bestTimeToday(
  profile: readonly ProfileHour[],
  hours: WeeklyHours | undefined,
  now: number,
): BestTime | null {
  const candidates: BestTime[] = [];
  for (let at = istStartOf(HOUR, now); at < outingDayStart(now) + DAY; at += HOUR) {
    const slot = profileHourAt(profile, at);
    const isOpen = !hours || isOpenAt(hours, Math.max(at, now));
    if (slot && slot.samples >= SAMPLES_FOR_A_PATTERN && isOpen) {
      candidates.push({ at, avgCount: slot.avgCount });
    }
  }
  if (candidates.length < 2) return null;
  return candidates.reduce((best, next) => (next.avgCount < best.avgCount ? next : best));
}
