import { istWeekStart, MINUTE } from '../time';

/** Open spans as [from, until) in minutes since Monday 00:00 IST, within 0 to 10,080. */
export type WeeklyHours = [from: number, until: number][];

export function isOpenAt(hours: WeeklyHours, at: number): boolean {
  const minute = (at - istWeekStart(at)) / MINUTE;
  return hours.some(([from, until]) => from <= minute && minute < until);
}
