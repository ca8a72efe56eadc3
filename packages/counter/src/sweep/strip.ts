import { LOOKS_PER_CYCLE } from '../looks';
import type { View } from '../observe';

/** The mean number of people seen in one slice, over `looks` frames. */
interface Slice {
  people: number;
  looks: number;
}

/** The room unrolled into narrow upright slices, by their number. */
export type Strip = ReadonlyMap<number, Slice>;

const SLICES_PER_FRAME = 20;
/** Older looks fade, so that the count follows people who come and go. */
const REMEMBERED_LOOKS = 3 * LOOKS_PER_CYCLE;

/** A person cut by the frame's edge seems to stand in its outermost slice, so that counts little. */
const EDGE_LOOK = 0.1;

function merged(known: Slice | undefined, fresh: Slice): Slice {
  if (!known) return fresh;
  const looks = Math.min(known.looks + fresh.looks, REMEMBERED_LOOKS);
  return { people: known.people + ((fresh.people - known.people) * fresh.looks) / looks, looks };
}

/** Lays a view on the strip, with its left edge `position` frame widths along. */
export function layOn(
  strip: Strip,
  view: Pick<View, 'sightings' | 'blank'>,
  position: number,
): Strip {
  const first = Math.round(position * SLICES_PER_FRAME);
  const seen = new Float64Array(SLICES_PER_FRAME);
  for (const { x, people } of view.sightings) {
    const slice = Math.floor((position + x) * SLICES_PER_FRAME) - first;
    seen[Math.max(0, Math.min(SLICES_PER_FRAME - 1, slice))]! += people;
  }

  const next = new Map(strip);
  seen.forEach((people, i) => {
    const known = strip.get(first + i);
    // A ceiling or a passing coat says nothing about the people who were seen here before.
    if (view.blank && known) return;
    const look = i === 0 || i === SLICES_PER_FRAME - 1 ? EDGE_LOOK : 1;
    next.set(first + i, merged(known, { people, looks: look }));
  });
  return next;
}

export interface StripTotals {
  people: number;
  /** The most people in any stretch one frame wide. */
  fullestView: number;
  /** The share of a full turn that has been seen. */
  coverage: number;
}

/** Adds up the strip. Slices a full turn apart, `turnWidths` frames, show the same people. */
export function addUp(strip: Strip, turnWidths: number): StripTotals {
  const around = Math.round(turnWidths * SLICES_PER_FRAME);
  const ring = new Array<Slice | undefined>(around).fill(undefined);
  strip.forEach((slice, number) => {
    const at = ((number % around) + around) % around;
    ring[at] = merged(ring[at], slice);
  });

  let people = 0;
  let seen = 0;
  let inView = 0;
  let fullestView = 0;
  for (let i = 0; i < around + SLICES_PER_FRAME; i++) {
    inView += (ring[i % around]?.people ?? 0) - (ring[i - SLICES_PER_FRAME]?.people ?? 0);
    fullestView = Math.max(fullestView, inView);
    people += ring[i]?.people ?? 0;
    if (ring[i]) seen++;
  }
  return { people, fullestView, coverage: seen / around };
}
