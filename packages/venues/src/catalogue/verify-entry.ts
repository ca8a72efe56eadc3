import { distanceMetres } from '@crowd/core';
import type { SourceRow } from '../read/row';
import { squash } from '../text';
import type { CatalogueEntry } from './entry';

/** A fifth of the scan radius, which leaves the rest for the phone's own error. */
export const MAX_DRIFT_METRES = 30;

type OpenRecord = Pick<SourceRow, 'sourceId' | 'names' | 'position'>;

/** Why the open records do not bear out the entry's position, or null when they do. */
export function verifyEntry(entry: CatalogueEntry, records: OpenRecord[]): string | null {
  const withId = records.filter(({ sourceId }) => sourceId && sourceId === entry.sourceId);
  const names = new Set([entry.name, ...entry.otherNames].map(squash));
  const matches =
    withId.length > 0
      ? withId
      : records.filter((record) => record.names.some((name) => names.has(squash(name))));
  const nearest = Math.min(
    ...matches.map(({ position }) => (position ? distanceMetres(entry, position) : Infinity)),
  );
  if (nearest <= MAX_DRIFT_METRES) return null;
  if (nearest === Infinity) return 'no record has its id or its name';
  const record = withId.length > 0 ? entry.sourceId : 'the nearest record of that name';
  return `${record} is ${Math.ceil(nearest)} m away`;
}
