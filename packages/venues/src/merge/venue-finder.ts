import { distanceMetres, type LatLng } from '@crowd/core';
import type { VenueRecord } from '../record';
import { append } from '../multimap';
import { likenessOf, signatureOf, type Signature } from './likeness';
import { areComparable, mayHaveStrayed, reachOf, STRAY_METRES, type Sighting } from './reach';

/** Wider than every reach but the stray one, as far north as Delhi. */
const CELL_DEGREES = 0.0045;
/** Names are compared only if some word of each starts alike. */
const INITIAL_LETTERS = 2;
/** Overture may list one venue a few times. A name that it lists more often is a chain's. */
const MAX_TIMES_FOR_A_RARE_NAME = 4;

interface Entry<Venue> {
  venue: Venue;
  sighting: Sighting;
  signature: Signature;
}

/** Finds the venue that a record describes, by name and position together. */
export class VenueFinder<Venue extends { records: VenueRecord[] }> {
  private readonly byCell = new Map<string, Entry<Venue>[]>();
  private readonly byName = new Map<string, Entry<Venue>[]>();
  private readonly timesOffered = new Map<string, number>();
  private readonly signatures = new Map<string, Signature>();

  add(venue: Venue, sighting: Sighting): void {
    for (const signature of this.signaturesOf(sighting)) {
      const entry = { venue, sighting, signature };
      for (const initial of initialsOf(signature))
        append(this.byCell, cellOf(sighting) + initial, entry);
      for (const key of keysOf(sighting, signature)) append(this.byName, key, entry);
    }
  }

  /** The best-named, then nearest, venue within reach. */
  findNear(record: VenueRecord, isOpen: (venue: Venue) => boolean): Venue | undefined {
    let best: { venue: Venue; score: number } | undefined;
    for (const signature of this.signaturesOf(record)) {
      for (const { venue, sighting, signature: theirs } of this.around(record, signature)) {
        const likeness = likenessOf(signature, theirs);
        if (!likeness) continue;
        const metres = distanceMetres(record, sighting);
        const reach = reachOf(record, sighting, likeness, signature.isChain, venue.records);
        const score = metres + (likeness === 'identical' || likeness === 'same' ? 0 : STRAY_METRES);
        if (metres <= reach && score < (best?.score ?? Infinity) && isOpen(venue))
          best = { venue, score };
      }
    }
    return best?.venue;
  }

  /** The only namesake around, if a weak pin could have strayed so far. */
  findStray(record: VenueRecord, isOpen: (venue: Venue) => boolean): Venue | undefined {
    const signature = this.signatureOf(record, record.name);
    const namesakes = keysOf(record, signature)
      .flatMap((key) => this.byName.get(key) ?? [])
      .filter(
        ({ sighting, signature: { whole } }) =>
          areComparable(record, sighting) &&
          (sighting.category === record.category || whole === signature.whole) &&
          distanceMetres(record, sighting) <= STRAY_METRES,
      );
    const venue = namesakes[0]?.venue;
    if (!venue || namesakes.some((namesake) => namesake.venue !== venue)) return undefined;
    const isRare =
      (this.timesOffered.get(record.city + signature.core) ?? 0) <= MAX_TIMES_FOR_A_RARE_NAME;
    return isOpen(venue) && mayHaveStrayed(record, venue.records, isRare) ? venue : undefined;
  }

  /** Counts the names about to be looked up, since a name that comes often is a small chain's. */
  expect(records: VenueRecord[]): void {
    for (const record of records.filter(({ pin }) => pin === 'overture')) {
      const key = record.city + this.signatureOf(record, record.name).core;
      this.timesOffered.set(key, (this.timesOffered.get(key) ?? 0) + 1);
    }
  }

  private around(position: LatLng, signature: Signature): Entry<Venue>[] {
    const initials = initialsOf(signature);
    const found: Entry<Venue>[][] = [];
    for (const north of [-1, 0, 1]) {
      for (const east of [-1, 0, 1]) {
        const cell = cellOf(position, north, east);
        for (const initial of initials) found.push(this.byCell.get(cell + initial) ?? []);
      }
    }
    return found.flat();
  }

  private signaturesOf(sighting: Sighting): Signature[] {
    const main = this.signatureOf(sighting, sighting.name);
    const others = sighting.otherNames.map((name) => this.signatureOf(sighting, name));
    return main.isChain ? [main] : [main, ...others];
  }

  private signatureOf({ city }: Sighting, name: string): Signature {
    let signature = this.signatures.get(city + name);
    if (!signature) this.signatures.set(city + name, (signature = signatureOf(city, name)));
    return signature;
  }
}

/** A chain has namesakes everywhere, so its name alone finds nothing. */
function keysOf({ city }: Sighting, { isChain, core, whole }: Signature): string[] {
  return isChain ? [] : [city + core, city + whole];
}

function cellOf({ lat, lng }: LatLng, north = 0, east = 0): string {
  return `${Math.floor(lat / CELL_DEGREES) + north},${Math.floor(lng / CELL_DEGREES) + east},`;
}

function initialsOf({ words, core }: Signature): Set<string> {
  return new Set([core, ...words].map((word) => word.slice(0, INITIAL_LETTERS)));
}
