import { toGeoJson } from '@crowd/venues';
import type { Db } from '../db/open';

/** The active places, with moderators' fixes, as GeoJSON. */
export async function exportPlaces(db: Db): Promise<string> {
  const places = await db
    .selectFrom('places')
    .select(['id', 'name', 'category', 'city', 'area', 'sourceId', 'otherNames'])
    .select(['branch', 'floor', 'hours', 'pinConfirmed', 'lat', 'lng'])
    .where('status', '=', 'active')
    .orderBy('city')
    .orderBy('id')
    .execute();
  return toGeoJson(places);
}
