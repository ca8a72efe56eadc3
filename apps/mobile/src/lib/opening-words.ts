import { DAY, formatIst, isOpenAt, istWeekStart, MINUTE, type WeeklyHours } from '@crowd/core';

const WEEK = 7 * DAY;

/** "Open until 23:00", "Closed, opens Tue 08:00", and so on. */
export function describeOpening(hours: WeeklyHours, now: number): string {
  const isOpen = isOpenAt(hours, now);
  const monday = istWeekStart(now);
  // Spans can touch, at midnight or across the week's end, so an edge need not be a change.
  const changes = hours
    .flat()
    .flatMap((minute) => [monday + minute * MINUTE, monday + minute * MINUTE + WEEK])
    .filter((edge) => edge > now && isOpenAt(hours, edge) !== isOpen);
  if (changes.length === 0) return isOpen ? 'Open 24 hours' : 'Closed';

  const next = Math.min(...changes);
  const when = formatIst(next, next - now < DAY ? 'HH:mm' : 'EEE HH:mm');
  return isOpen ? `Open until ${when}` : `Closed, opens ${when}`;
}
