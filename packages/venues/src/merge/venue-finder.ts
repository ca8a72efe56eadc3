import { distanceMetres, type LatLng } from '@crowd/core';
import { isStrongPin, type VenueRecord } from '../record';
import { append } from '../multimap';
import { likenessOf, signatureOf, type Likeness, type Signature } from './likeness';

/**
 * How far apart, in metres, two records of one venue may be. Two pins from one careful source
 * disagree least; Overture's stray most. A chain gets less room, since its next branch may be
 * across the road.
 */
const REACH = {
  careful: { same: 150, chain: 60, close: 60 },
  loose: { same: 400, chain: 120, close: 120 },
  /** A chain's record joins a branch that has none from its source yet. */
  otherSourceChain: 250,
  /** "Sagar Cafe" and "Sagar Bar" are one venue only at one door. */
  otherCategory: 60,
  /** A weak pin for a name that no other place around has. */
  stray: 1500,
};
/** Wider than every reach but the stray one, as far north as Delhi. */
const CELL_DEGREES = 0.0045;
/** Names are compared only if some word of each starts alike. */
const INITIAL_LETTERS = 2;

export type Sighting = Pick<
  VenueRecord,
  'name' | 'otherNames' | 'category' | 'city' | 'lat' | 'lng' | 'pin'
>;

interface Entry<Venue> {
  venue: Venue;
  sighting: Sighting;
  signature: Signature;
}

/** Finds the venue that a record describes, by name and position together. */
export class VenueFinder<Venue extends { records: VenueRecord[] }> {
  private readonly byCell = new Map<string, Entry<Venue>[]>();
  private readonly byCore = new Map<string, Entry<Venue>[]>();
  private readonly signatures = new Map<string, Signature>();

  add(venue: Venue, sighting: Sighting): void {
    for (const signature of this.signaturesOf(sighting)) {
      const entry = { venue, sighting, signature };
      for (const initial of initialsOf(signature))
        append(this.byCell, cellOf(sighting) + initial, entry);
      if (!signature.isChain) append(this.byCore, sighting.city + signature.core, entry);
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
        const score = metres + (likeness === 'close' ? REACH.stray : 0);
        if (metres <= reach && score < (best?.score ?? Infinity) && isOpen(venue))
          best = { venue, score };
      }
    }
    return best?.venue;
  }

  /** The only namesake around, if one of the two pins is weak and they come from different sources. */
  findStray(record: VenueRecord, isOpen: (venue: Venue) => boolean): Venue | undefined {
    const signature = this.signatureOf(record, record.name);
    const namesakes = (this.byCore.get(record.city + signature.core) ?? []).filter(
      (entry) =>
        distanceMetres(record, entry.sighting) <= REACH.stray &&
        (entry.sighting.category === record.category ||
          entry.signature.whole === signature.whole) &&
        areComparable(record, entry.sighting),
    );
    const [venue, another] = new Set(namesakes.map((entry) => entry.venue));
    if (!venue || another || !isOpen(venue)) return undefined;
    const isOtherSource = ({ pin }: VenueRecord): boolean =>
      pin !== record.pin && !(isStrongPin(pin) && isStrongPin(record.pin));
    return venue.records.every(isOtherSource) ? venue : undefined;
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

/** A café may also be listed as a bar, but a gym is only ever a gym. */
function areComparable(a: Sighting, b: Sighting): boolean {
  return a.city === b.city && (a.category === 'gym') === (b.category === 'gym');
}

function reachOf(
  a: Sighting,
  b: Sighting,
  likeness: Likeness,
  isChain: boolean,
  joined: Sighting[],
): number {
  if (!areComparable(a, b)) return -1;
  if (likeness !== 'identical' && a.category !== b.category) return REACH.otherCategory;
  const isCareful =
    (a.pin === 'list' && b.pin === 'list') || (isStrongPin(a.pin) && isStrongPin(b.pin));
  const reach = isCareful ? REACH.careful : REACH.loose;
  if (!isChain) return likeness === 'close' ? reach.close : reach.same;
  return isCareful || joined.some(({ pin }) => pin === a.pin)
    ? reach.chain
    : REACH.otherSourceChain;
}

function cellOf({ lat, lng }: LatLng, north = 0, east = 0): string {
  return `${Math.floor(lat / CELL_DEGREES) + north},${Math.floor(lng / CELL_DEGREES) + east},`;
}

function initialsOf({ words, core }: Signature): Set<string> {
  return new Set([core, ...words].map((word) => word.slice(0, INITIAL_LETTERS)));
}
