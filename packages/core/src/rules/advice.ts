import { HOUR } from '../time';
import { levelFor } from './level';
import { profileHourAt, SAMPLES_FOR_A_PATTERN, type ProfileHour } from './profile';

/** A change of this share of capacity is worth acting on. */
const NOTABLE_SHARE = 0.15;
/** Far above floating-point noise, far below a person. */
const TOLERANCE = 1e-9;

export const OUTLOOKS = ['easing', 'steady', 'building', 'no_data'] as const;
type Outlook = (typeof OUTLOOKS)[number];

export interface Advice {
  verdict: 'go_now' | 'wait';
  /** The next hour against now. */
  outlook: Outlook;
  packed: boolean;
  /** No count stands, so this hour's average stood in for now. */
  fromUsual: boolean;
}

export function isNotablyAbove(higher: number, lower: number, capacity: number): boolean {
  return (higher - lower) / capacity >= NOTABLE_SHARE - TOLERANCE;
}

function outlookFor(current: number, next: number | undefined, capacity: number): Outlook {
  if (next === undefined) return 'no_data';
  if (isNotablyAbove(current, next, capacity)) return 'easing';
  return isNotablyAbove(next, current, capacity) ? 'building' : 'steady';
}

export function adviceFor(
  place: { medianCount: number | null; capacity: number; profile: readonly ProfileHour[] },
  now: number,
): Advice | null {
  const { medianCount, capacity, profile } = place;
  const thisHour = profileHourAt(profile, now);
  const usual = thisHour && thisHour.samples >= SAMPLES_FOR_A_PATTERN ? thisHour.avgCount : null;
  const current = medianCount ?? usual;
  if (current === null) return null;

  const outlook = outlookFor(current, profileHourAt(profile, now + HOUR)?.avgCount, capacity);
  return {
    verdict: outlook === 'easing' ? 'wait' : 'go_now',
    outlook,
    packed: levelFor(current, capacity) === 'packed',
    fromUsual: medianCount === null,
  };
}

const OUTLOOK_REASONS: Record<Outlook, string> = {
  easing: 'It usually eases in the next hour',
  steady: 'The next hour is usually much the same',
  building: 'It usually gets busier in the next hour',
  no_data: 'There is no data for later',
};

export function describeAdvice(advice: Advice): { headline: string; reason: string } {
  const { verdict, outlook, packed, fromUsual } = advice;
  const staysPacked = packed && verdict === 'go_now';
  const reason = [
    staysPacked ? 'Packed, and not expected to ease' : OUTLOOK_REASONS[outlook],
    staysPacked && outlook === 'no_data' ? ' (no data for later)' : '',
    fromUsual ? ', going from the usual pattern' : '',
  ].join('');
  return { headline: verdict === 'wait' ? 'Give it an hour' : 'Go now', reason };
}
