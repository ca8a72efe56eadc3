import { distanceMetres } from '@crowd/core';
import { isDeepStrictEqual } from 'node:util';
import type { Closure } from '../batch';
import { append } from '../multimap';
import { isOlder, openSourceOf, SOURCES, type VenueRecord } from '../record';
import { squash } from '../text';
import { mostTrustedFirst } from './facts';
import { placeIdFor } from './place-id';
import type { Sighting } from './reach';
import { VenueFinder } from './venue-finder';

export interface Venue {
  id: string;
  records: VenueRecord[];
  /** The place as a moderator corrected it, so that a record under either name finds it. */
  corrected?: Sighting;
}

/** What became of a record: a new place, part of a known one, or a copy of a record already held. */
export type Outcome = 'added' | 'merged' | 'updated' | 'unchanged';

/** A row of a list that keeps its id and stays this near has been renamed, not replaced. */
const RENAMED_WITHIN_METRES = 25;

/** All known venues in memory. A record, once in a venue, stays there, which keeps ids stable. */
export class Register {
  readonly venues = new Map<string, Venue>();
  /** By record key, for each record offered. */
  readonly outcomes = new Map<string, { outcome: Outcome; venue: Venue }>();
  private readonly byKey = new Map<string, Venue>();
  private readonly bySourceId = new Map<string, Venue[]>();
  private builtFinder?: VenueFinder<Venue>;

  constructor(known: Venue[]) {
    for (const { records, ...rest } of known) {
      const venue = { ...rest, records: [...records] };
      this.venues.set(venue.id, venue);
      for (const record of records) this.index(venue, record);
    }
  }

  /** The result does not depend on the order of `records`, whose keys must differ. */
  offer(records: VenueRecord[]): void {
    const unseen = records.filter((record) => !this.refresh(record)).sort(mostTrustedFirst);
    if (unseen.length > 0) this.finder.expect(unseen);
    for (const source of SOURCES) {
      // Sure matches go first, so that a stray pin cannot take the place of a true one.
      const unmatched = unseen.filter(
        (record) => record.source === source && !this.join(record, false),
      );
      for (const record of unmatched) if (!this.join(record, true)) this.start(record);
    }
  }

  withdraw(closures: Closure[]): void {
    for (const { key, date } of closures) {
      const held = this.held(key);
      if (held && !isOlder(date, held.date))
        this.replace(held, { ...held, date: date ?? held.date, withdrawn: true });
    }
  }

  /** Built on first use, since a repeated import never needs it. */
  private get finder(): VenueFinder<Venue> {
    if (this.builtFinder) return this.builtFinder;
    const finder = new VenueFinder<Venue>();
    for (const venue of this.venues.values()) {
      for (const record of venue.records) finder.add(venue, record);
      if (venue.corrected) finder.add(venue, venue.corrected);
    }
    return (this.builtFinder = finder);
  }

  private held(key: string): VenueRecord | undefined {
    return this.byKey.get(key)?.records.find((record) => record.key === key);
  }

  private refresh(record: VenueRecord): boolean {
    const held = this.held(record.key);
    if (!held) return false;
    const isStale = record.source !== 'catalogue' && isOlder(record.date, held.date);
    const isNews = !isStale && !isDeepStrictEqual(held, record);
    const venue = isNews ? this.replace(held, record) : (this.byKey.get(record.key) as Venue);
    this.outcomes.set(record.key, { outcome: isNews ? 'updated' : 'unchanged', venue });
    return true;
  }

  private replace(held: VenueRecord, record: VenueRecord): Venue {
    const venue = this.byKey.get(held.key) as Venue;
    venue.records[venue.records.indexOf(held)] = record;
    this.byKey.delete(held.key);
    this.index(venue, record);
    return venue;
  }

  private join(record: VenueRecord, mayStray: boolean): boolean {
    const earlier = this.earlierFormOf(record);
    if (earlier) {
      this.outcomes.set(record.key, { outcome: 'updated', venue: this.replace(earlier, record) });
      return true;
    }
    // Two entries of the catalogue, or of an export, are two places because someone said so.
    const isOpen = ({ records }: Venue): boolean =>
      !record.area || !records.some((held) => held.source === record.source && !held.withdrawn);
    const sameId = openSourceOf(record.sourceId) ? this.bySourceId.get(record.sourceId ?? '') : [];
    const venue =
      sameId?.find(isOpen) ??
      this.finder.findNear(record, isOpen) ??
      (mayStray ? this.finder.findStray(record, isOpen) : undefined);
    if (venue) this.add(venue, record, 'merged');
    return venue !== undefined;
  }

  /** A list's ids may be anyone's "1, 2, 3", so one counts only with the same name or spot. */
  private earlierFormOf(record: VenueRecord): VenueRecord | undefined {
    if (record.source !== 'list' || !record.sourceId) return undefined;
    return (this.bySourceId.get(record.sourceId) ?? [])
      .flatMap((venue) => venue.records)
      .find(
        (held) =>
          held.source === 'list' &&
          held.sourceId === record.sourceId &&
          held.city === record.city &&
          !this.outcomes.has(held.key) &&
          (squash(held.name) === squash(record.name) ||
            distanceMetres(held, record) <= RENAMED_WITHIN_METRES),
      );
  }

  private start(record: VenueRecord): void {
    const venue = { id: placeIdFor(record, (id) => this.venues.has(id)), records: [] };
    this.venues.set(venue.id, venue);
    this.add(venue, record, 'added');
  }

  private add(venue: Venue, record: VenueRecord, outcome: Outcome): void {
    venue.records.push(record);
    this.index(venue, record);
    this.outcomes.set(record.key, { outcome, venue });
  }

  private index(venue: Venue, record: VenueRecord): void {
    this.byKey.set(record.key, venue);
    if (record.sourceId) append(this.bySourceId, record.sourceId, venue);
    this.builtFinder?.add(venue, record);
  }
}
