import type { City, PlaceSummary, ReplyOf, searchPlaces } from '@crowd/core';
import { GEOGRAPHY } from '@crowd/venues/geography';

const MOST_PLACES = 100;
const MOST_AREAS = 3;

function plain(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.]/g, '')
    .toLowerCase();
}

/** For when the server is out of reach: every typed word must appear, so a typo finds nothing. */
export function searchSavedPlaces(
  city: City,
  places: readonly PlaceSummary[],
  typed: string,
): ReplyOf<typeof searchPlaces> {
  const words = plain(typed).split(/\s+/);
  const matches = (text: string): boolean => {
    const searched = plain(text);
    return words.every((word) => searched.includes(word));
  };
  return {
    places: places
      .filter(({ name, area }) => matches(`${name} ${area}`))
      .slice(0, MOST_PLACES)
      .map((place) => ({ ...place, otherNames: [], rank: matches(place.name) ? 0 : 1 })),
    areas: GEOGRAPHY[city].areas
      .filter(({ name, otherNames }) => [name, ...otherNames].some(matches))
      .slice(0, MOST_AREAS)
      .map(({ name, centre }) => ({ name, ...centre })),
  };
}
