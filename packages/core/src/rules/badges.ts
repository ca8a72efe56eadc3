import { istWeekHour, NIGHT_ENDS_HOUR } from '../time';

export const BADGE_IDS = ['first_scan', 'ten_places', 'night_owl'] as const;
export type BadgeId = (typeof BADGE_IDS)[number];

const NIGHT_OWL_FROM_HOUR = 23;
const PLACES_FOR_BADGE = 10;

export const BADGES: Record<BadgeId, { id: BadgeId; name: string; rule: string }> = {
  first_scan: { id: 'first_scan', name: 'First scan', rule: 'Count a room for the first time' },
  ten_places: { id: 'ten_places', name: '10 places', rule: 'Count at 10 different places' },
  night_owl: { id: 'night_owl', name: 'Night owl', rule: 'Count between 23:00 and 05:59' },
};

/** The badges that an accepted scan qualifies for. `distinctPlaces` includes its own place. */
export function badgesForScan(at: number, distinctPlaces: number): BadgeId[] {
  const { hour } = istWeekHour(at);
  const qualifies: Record<BadgeId, boolean> = {
    first_scan: true,
    ten_places: distinctPlaces >= PLACES_FOR_BADGE,
    night_owl: hour >= NIGHT_OWL_FROM_HOUR || hour < NIGHT_ENDS_HOUR,
  };
  return BADGE_IDS.filter((id) => qualifies[id]);
}
