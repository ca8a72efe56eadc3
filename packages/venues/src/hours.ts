import type { WeeklyHours } from '@crowd/core';
import OpeningHours from 'opening_hours';

// The library works in the machine's zone. No zone changed its clocks in this week.
const MONDAY = new Date(2024, 0, 1);
const NEXT_MONDAY = new Date(2024, 0, 8);
/** OpenStreetMap's own limit on a tag's length. */
const MAX_LENGTH = 255;
/** The library would take these for 06:00 and 18:00. */
const BY_THE_SUN = /sunrise|sunset|dawn|dusk/i;
/** Holidays listed beside all seven days add nothing. */
const HOLIDAYS_TOO = /^PH,(?=Mo-Su)|(?<=^Mo-Su),PH/;
/** "9-5" and "10:00-7:00" mean the afternoon, but would be read as running through the night. */
const TWELVE_HOUR_CLOCK =
  /(?<![\d:])(?:0?[6-9]|1[0-2])(?:[:.]\d\d)? ?- ?(?:[5-9]|10|11)(?:[:.]\d\d)?(?![\d:.]| ?[ap])/gi;

/** OpenStreetMap's `opening_hours` as a usual week; null if malformed, vague or seasonal. */
export function weeklyHours(text: string): WeeklyHours | null {
  if (text.length > MAX_LENGTH || !/\d/.test(text) || BY_THE_SUN.test(text)) return null;
  if (text.match(TWELVE_HOUR_CLOCK)?.some(endsBeforeItStarts)) return null;
  try {
    const hours = new OpeningHours(text.replace(HOLIDAYS_TOO, ''));
    const spans = hours.getOpenIntervals(MONDAY, NEXT_MONDAY);
    const isVague = spans.some(([, , unknown]) => unknown);
    if (!hours.isWeekStable() || isVague || spans.length === 0) return null;
    return spans.map(([from, until]) => [minuteOfWeek(from), minuteOfWeek(until)]);
  } catch {
    return null;
  }
}

function endsBeforeItStarts(span: string): boolean {
  const [from = 0, until = 0] = span.split('-').map((time) => parseInt(time, 10));
  return until <= from;
}

function minuteOfWeek(time: Date): number {
  return ((time.getDate() - MONDAY.getDate()) * 24 + time.getHours()) * 60 + time.getMinutes();
}
