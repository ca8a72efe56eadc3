import type { Category, City, LatLng, WeeklyHours } from '@crowd/core';
import { createHash } from 'node:crypto';
import { squash } from './text';

/** Who says so, most trusted first. "list" is a CSV or GeoJSON file of unknown origin. */
export const SOURCES = ['moderator', 'catalogue', 'export', 'osm', 'overture', 'list'] as const;
export type Source = (typeof SOURCES)[number];

/** Who placed the pin, most trusted first. */
export const PIN_SOURCES = ['moderator', 'osm', 'overture', 'list'] as const;
export type PinSource = (typeof PIN_SOURCES)[number];

export function isStrongPin(pin: PinSource): boolean {
  return pin === 'moderator' || pin === 'osm';
}

export interface Description extends LatLng {
  name: string;
  otherNames: string[];
  category: Category;
  city: City;
  branch: string | null;
  floor: string | null;
  hours: WeeklyHours | null;
  /** Such as "node/123" or "overture/…". */
  sourceId: string | null;
}

/** What one source says about one venue. A place is made of one or more records. */
export interface VenueRecord extends Description {
  /** The same whenever this record is read again. */
  key: string;
  source: Source;
  pin: PinSource;
  /** Set where a person chose it; otherwise the position decides. */
  area: string | null;
  /** How old the facts are: YYYY, YYYY-MM or YYYY-MM-DD. */
  date: string | null;
  /** The source dropped it or says that it closed. Kept, so that it can come back as itself. */
  withdrawn?: true;
}

/** What a place's records say together. */
export interface PlaceFacts extends Description {
  area: string;
  pinConfirmed: boolean;
}

/** Which open data set an id belongs to. Any other id means something only in its own file. */
export function openSourceOf(sourceId: string | null): 'osm' | 'overture' | null {
  if (/^(node|way|relation)\/\d+$/.test(sourceId ?? '')) return 'osm';
  return sourceId?.startsWith('overture/') ? 'overture' : null;
}

/** A record with no date is taken as current. */
export function isOlder(date: string | null, than: string | null): boolean {
  return date !== null && than !== null && date < than;
}

/** No source is more exact, and further digits would only swell a city's list. */
export function toTheMetre({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(5)), lng: Number(lng.toFixed(5)) };
}

export function recordKey(
  source: Source,
  { sourceId, name, lat, lng }: Pick<Description, 'sourceId' | 'name' | 'lat' | 'lng'>,
): string {
  if (openSourceOf(sourceId)) return `${source}:${sourceId}`;
  const identity = [squash(name), lat, lng].join();
  return `${source}:${createHash('sha256').update(identity).digest('hex').slice(0, 20)}`;
}
