import { factsOf, type PlaceFacts, type Register, type VenueRecord } from '@crowd/venues';
import { isDeepStrictEqual } from 'node:util';
import type { StoredPlace } from './stored-places';

export type PlaceChange = PlaceFacts & { id: string };

/** The difference between a register and the database that it was read from. */
export interface Changes {
  added: PlaceChange[];
  changed: PlaceChange[];
  /** Places whose last source has just withdrawn them. */
  abandoned: string[];
  records: { key: string; placeId: string; record: VenueRecord }[];
  replacedKeys: string[];
}

export function changesBetween(stored: Map<string, StoredPlace>, register: Register): Changes {
  const changes: Changes = { added: [], changed: [], abandoned: [], records: [], replacedKeys: [] };
  for (const { id, records } of register.venues.values()) {
    const before = stored.get(id);
    const saved = before?.saved ?? [];
    const isModeratorsAlone = records.every(({ source }) => source === 'moderator');
    if (isModeratorsAlone) continue;

    const unsaved = records.filter(
      (record) => !saved.some((old) => isDeepStrictEqual(old, record)),
    );
    for (const record of unsaved) changes.records.push({ key: record.key, placeId: id, record });
    for (const { key } of saved) {
      if (!records.some((record) => record.key === key)) changes.replacedKeys.push(key);
    }

    const facts = factsOf(records);
    if (!facts) {
      if (unsaved.length > 0) changes.abandoned.push(id);
    } else if (!before) changes.added.push({ id, ...facts });
    else if (!isDeepStrictEqual(facts, before.facts)) changes.changed.push({ id, ...facts });
  }
  return changes;
}
