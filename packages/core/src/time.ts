import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import { startOfWeek } from 'date-fns/startOfWeek';

// Instants are milliseconds since the epoch throughout the rules.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// A fixed offset, as India has no summer time and Hermes may refuse "Asia/Kolkata" (hermes#1100).
const IST_OFFSET = 5 * HOUR + 30 * MINUTE;

// The full UTCDate builds three Intl formats on import, which holds up the app's launch.
// The prototype is set by hand because a replaced `Date`, as under a moved clock, drops subclasses.
const utc = (value: Date | number | string): Date =>
  Object.setPrototypeOf(new Date(value), UTCDateMini.prototype);

/** A night out belongs to the day it started on, until this hour. */
export const NIGHT_ENDS_HOUR = 6;

export interface WeekHour {
  /** 0 is Sunday. */
  weekday: number;
  hour: number;
}

export function istWeekHour(at: number): WeekHour {
  const wallClock = new Date(at + IST_OFFSET);
  return { weekday: wallClock.getUTCDay(), hour: wallClock.getUTCHours() };
}

/** The start of the period that holds `at`; `period` divides a day, and runs from IST midnight. */
export function istStartOf(period: number, at: number): number {
  return Math.floor((at + IST_OFFSET) / period) * period - IST_OFFSET;
}

/** Monday 00:00 IST. */
export function istWeekStart(at: number): number {
  return startOfWeek(at + IST_OFFSET, { weekStartsOn: 1, in: utc }).getTime() - IST_OFFSET;
}

/** The latest 06:00 IST at or before `at`. */
export function outingDayStart(at: number): number {
  return istStartOf(DAY, at - NIGHT_ENDS_HOUR * HOUR) + NIGHT_ENDS_HOUR * HOUR;
}

/** Formats with a date-fns pattern, on India's clock whatever the device's zone. */
export function formatIst(at: number, pattern: string): string {
  return format(at + IST_OFFSET, pattern, { in: utc });
}

/** "14:20", or "5 Jan, 14:20" when that is not today. */
export function describeMoment(at: number, now: number): string {
  const isToday = istStartOf(DAY, at) === istStartOf(DAY, now);
  return formatIst(at, isToday ? 'HH:mm' : 'd MMM, HH:mm');
}

export function describeAge(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  const days = Math.floor(age / DAY);
  return days === 1 ? '1 day ago' : `${days} days ago`;
}
