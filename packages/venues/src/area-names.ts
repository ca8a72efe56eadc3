import { CITIES, CITY_CODES, type City } from '@crowd/core';
import { GEOGRAPHY } from './geography';
import { anyPhrase, fold } from './text';

const PATTERNS = new Map(
  CITY_CODES.map((city) => {
    const { areas, otherNames } = GEOGRAPHY[city];
    const names = [
      CITIES[city].name,
      'India',
      ...otherNames,
      ...areas.flatMap((area) => [area.name, ...area.otherNames]),
    ];
    const longestFirst = names.map(fold).sort((a, b) => b.length - a.length);
    return [city, new RegExp(anyPhrase(`(?:${longestFirst.join('|')})(?: east| west)?`), 'gu')];
  }),
);

/** Folded text less the names of the city and its areas: "toit indiranagar" is "toit". */
export function withoutAreaNames(city: City, folded: string): string {
  return folded.replace(PATTERNS.get(city) as RegExp, '').trim();
}
