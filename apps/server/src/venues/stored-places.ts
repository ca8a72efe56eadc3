import type { PlaceFacts, Venue, VenueRecord } from '@crowd/venues';
import type { Db } from '../db/open';

export interface StoredPlace extends Venue {
  /** What the sources said when they were last saved. */
  facts: PlaceFacts;
  /** With moderators' fixes. */
  shown: PlaceFacts;
  /** The records that have a row of their own. */
  saved: VenueRecord[];
}

/** Every place, removed ones too, so that no import brings one back. */
export async function readStoredPlaces(db: Db): Promise<Map<string, StoredPlace>> {
  const rows = await db
    .selectFrom('places')
    .select(['id', 'city', 'category', 'sourceId', 'otherNames', 'branch', 'floor', 'hours'])
    .select(['sourceName', 'sourceArea', 'sourceLat', 'sourceLng', 'sourcePinConfirmed'])
    .select(['name', 'area', 'lat', 'lng', 'pinConfirmed'])
    .orderBy('id')
    .execute();
  const places = new Map<string, StoredPlace>();
  for (const row of rows) {
    const { id, sourceName, sourceArea, sourceLat, sourceLng, sourcePinConfirmed, ...shown } = row;
    const said = { name: sourceName, area: sourceArea, lat: sourceLat, lng: sourceLng };
    const facts = { ...shown, ...said, pinConfirmed: sourcePinConfirmed };
    const isFixed = shown.name !== said.name || shown.lat !== said.lat || shown.lng !== said.lng;
    const corrected = isFixed ? { ...shown, pin: 'moderator' as const } : undefined;
    places.set(id, { id, facts, shown, corrected, saved: [], records: [] });
  }

  const records = await db
    .selectFrom('placeRecords')
    .select(['placeId', 'record'])
    .orderBy('key')
    .execute();
  for (const { placeId, record } of records) places.get(placeId)?.saved.push(record);
  for (const place of places.values()) {
    place.records = place.saved.length > 0 ? place.saved : [ownRecord(place)];
  }
  return places;
}

/** A place with no records was added by a moderator, whose word outranks every source. */
function ownRecord({ id, facts: { pinConfirmed, ...facts } }: StoredPlace): VenueRecord {
  const pin = pinConfirmed ? 'moderator' : 'list';
  return { ...facts, key: `moderator:${id}`, source: 'moderator', pin, date: null };
}
