import { distinctNames } from '../clean/names';
import { areaAt } from '../geography';
import { isStrongPin, PIN_SOURCES, SOURCES, type PlaceFacts, type VenueRecord } from '../record';
import { compareText } from '../text';

/** The better source first; within one, a record with an id, then the newer. */
export function mostTrustedFirst(a: VenueRecord, b: VenueRecord): number {
  return (
    SOURCES.indexOf(a.source) - SOURCES.indexOf(b.source) ||
    Number(a.sourceId === null) - Number(b.sourceId === null) ||
    compareText(b.date ?? '', a.date ?? '') ||
    compareText(a.key, b.key)
  );
}

/**
 * The most trusted record names the place, the best pin places it, and the others fill gaps.
 * Null once every record is withdrawn.
 */
export function factsOf(records: VenueRecord[]): PlaceFacts | null {
  const ranked = records.filter(({ withdrawn }) => !withdrawn).sort(mostTrustedFirst);
  const [lead] = ranked;
  if (!lead) return null;
  const pinRank = ({ pin }: VenueRecord): number => PIN_SOURCES.indexOf(pin);
  const pinned = ranked.reduce((best, record) => (pinRank(record) < pinRank(best) ? record : best));
  const first = <Field extends 'branch' | 'floor' | 'hours'>(field: Field): VenueRecord[Field] =>
    (ranked.find((record) => record[field] !== null) ?? lead)[field];
  return {
    name: lead.name,
    otherNames: distinctNames(
      lead.name,
      ranked.flatMap(({ name, otherNames }) => [name, ...otherNames]),
    ),
    category: lead.category,
    city: lead.city,
    area: lead.area ?? areaAt(lead.city, pinned),
    lat: pinned.lat,
    lng: pinned.lng,
    pinConfirmed: isStrongPin(pinned.pin),
    sourceId: pinned.sourceId ?? ranked.find(({ sourceId }) => sourceId)?.sourceId ?? null,
    // Where a person chose the name, they also chose whether it needs a branch.
    branch: lead.area ? lead.branch : first('branch'),
    floor: first('floor'),
    hours: first('hours'),
  };
}
