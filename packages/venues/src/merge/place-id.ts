import { createHash } from 'node:crypto';
import { exportedId } from '../export';
import { openSourceOf, type VenueRecord } from '../record';

/** Short, since ids are the part of a city's list that cannot be compressed. */
const LENGTH = 7;

/** The id of the place that a record starts: the same in every database, unless it is taken. */
export function placeIdFor(record: VenueRecord, isTaken: (id: string) => boolean): string {
  const seed = openSourceOf(record.sourceId) ? record.sourceId : record.key;
  let id = exportedId(record);
  for (let attempt = 0; id === undefined || isTaken(id); attempt++) {
    const digest = createHash('sha256').update(`${attempt}:${seed}`).digest();
    id = digest.readBigUInt64BE().toString(36).padStart(LENGTH, '0').slice(-LENGTH);
  }
  return id;
}
