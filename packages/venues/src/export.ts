import { categorySchema, citySchema, idSchema, typedText, type LatLng } from '@crowd/core';
import { z } from 'zod';
import { openSourceOf, type PlaceFacts, type VenueRecord } from './record';

const CREDIT =
  '© OpenStreetMap contributors, ODbL 1.0. Overture Maps Foundation, CDLA-Permissive-2.0.';

const textSchema = typedText(200, 'Empty');
const minuteSchema = z.int().min(0).max(10_080);

const propertiesSchema = z.object({
  id: idSchema,
  name: textSchema,
  category: categorySchema,
  city: citySchema,
  area: textSchema,
  sourceId: textSchema.nullable(),
  otherNames: z.array(textSchema),
  branch: textSchema.nullable(),
  floor: textSchema.nullable(),
  hours: z.array(z.tuple([minuteSchema, minuteSchema])).nullable(),
  pinConfirmed: z.boolean(),
});

/** The places as a GeoJSON document, a feature to a line. */
export function toGeoJson(places: (PlaceFacts & { id: string })[]): string {
  const features = places.map(({ lat, lng, ...properties }) =>
    JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties,
    }),
  );
  const head = `{"type":"FeatureCollection","attribution":${JSON.stringify(CREDIT)},"features":[`;
  return `${head}\n${features.join(',\n')}\n]}\n`;
}

const KEY_PREFIX = 'export:';

/** The record in a feature that `toGeoJson` wrote; undefined for any other feature. */
export function readExported(
  properties: unknown,
  position: LatLng | null,
): VenueRecord | undefined {
  const { data } = propertiesSchema.safeParse(properties);
  if (!data || !position) return undefined;
  const { id, pinConfirmed, ...facts } = data;
  const weakPin = openSourceOf(facts.sourceId) === 'overture' ? 'overture' : 'list';
  const pin = pinConfirmed ? 'osm' : weakPin;
  return { ...facts, ...position, key: KEY_PREFIX + id, source: 'export', pin, date: null };
}

/** The id that the place had where it was exported. */
export function exportedId(record: VenueRecord): string | undefined {
  return record.source === 'export' ? record.key.slice(KEY_PREFIX.length) : undefined;
}
