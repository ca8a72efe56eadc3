import type { CatalogueEntry } from './catalogue';
import { weeklyHours } from './hours';
import { toTheMetre, type VenueRecord } from './record';

/** An entry was chosen and worded on purpose, so it is taken as it stands. */
export function catalogueRecord(entry: CatalogueEntry): VenueRecord {
  const { key, source, sourceDate, openingHours, ...facts } = entry;
  return {
    ...facts,
    ...toTheMetre(entry),
    key: `catalogue:${key}`,
    source: 'catalogue',
    pin: source === 'osm-or-overture' ? 'list' : source,
    hours: openingHours ? weeklyHours(openingHours) : null,
    date: sourceDate,
  };
}
