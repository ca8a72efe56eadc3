import { CATEGORIES, type Category, CITIES, type City } from '@crowd/core';
import { z } from 'zod';
import { cityAt, GEOGRAPHY } from '../geography';
import { weeklyHours } from '../hours';

/** Best first. The last is a record from a mix of the two that does not say which it is. */
const POSITION_SOURCES = ['osm', 'overture', 'osm-or-overture'] as const;
type PositionSource = (typeof POSITION_SOURCES)[number];

export interface CatalogueEntry {
  /** Unique over all cities, and never changed: it finds the same place after a rename or a move. */
  key: string;
  city: City;
  name: string;
  category: Category;
  area: string;
  lat: number;
  lng: number;
  source: PositionSource;
  /** The open record's id, such as "node/347036704" or "overture/fdb43a4c044a". */
  sourceId: string | null;
  /** The open record's age, as exactly as it is known: "2019", "2025-11" or "2025-11-29". */
  sourceDate: string | null;
  otherNames: string[];
  branch: string | null;
  floor: string | null;
  /** In OpenStreetMap's opening_hours syntax. */
  openingHours: string | null;
}

const required = z.string().min(1, 'is empty');
const optional = z.string().transform((text) => text || null);
const optionalLike = (pattern: RegExp, message: string): z.ZodType<string | null, string> =>
  optional.pipe(z.string().regex(pattern, message).nullable());
const oneOf = <const Words extends readonly string[]>(
  words: Words,
): z.ZodType<Words[number], string> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `must be one of ${words.join(', ')}`));
const degrees = z
  .string()
  .regex(/^\d{1,2}\.\d{4,}$/, 'must be degrees with a point and four or more decimals')
  .transform(Number);

const cells = z.object({
  key: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words joined by hyphens'),
  name: required,
  category: oneOf(CATEGORIES),
  area: required,
  lat: degrees,
  lng: degrees,
  source: oneOf(POSITION_SOURCES),
  sourceId: optionalLike(
    /^((node|way|relation)\/\d+|overture\/[\da-f-]+)$/,
    'must look like node/123, way/123 or overture/0a1b2c',
  ),
  sourceDate: optionalLike(/^\d{4}(-\d\d){0,2}$/, 'must look like 2025, 2025-11 or 2025-11-29'),
  otherNames: z.string().transform((text) =>
    text
      .split('|')
      .map((name) => name.trim())
      .filter(Boolean),
  ),
  branch: optional,
  floor: optional,
  openingHours: optional.refine(
    (hours) => hours === null || weeklyHours(hours) !== null,
    'is not a usual week in OpenStreetMap’s syntax, such as Mo-Su 12:00-01:00',
  ),
});

export const COLUMNS = cells.keyof().options;

/** Turns one row of a city's file into an entry. Each issue's path is the column at fault. */
export function entrySchema(city: City): z.ZodType<CatalogueEntry> {
  const cityName = CITIES[city].name;
  return cells
    .refine((row) => GEOGRAPHY[city].areas.some((area) => area.name === row.area), {
      path: ['area'],
      message: `is not an area of ${cityName} in the gazetteer`,
    })
    .transform((row, context) => {
      if (cityAt(row) !== city) {
        const isSwapped = cityAt({ lat: row.lng, lng: row.lat }) === city;
        const message = isSwapped ? 'and lng are swapped' : `and lng are outside ${cityName}`;
        context.addIssue({ code: 'custom', path: ['lat'], message });
      }
      return { ...row, city };
    });
}
