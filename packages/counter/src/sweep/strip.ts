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
    const looks = Math.min((known?.looks ?? 0) + 1, REMEMBERED_LOOKS);
    const mean = known?.people ?? 0;
    next.set(first + i, { people: mean + (people - mean) / looks, looks });
  });
  return next;
}

export interface StripTotals {
  people: number;
  /** The most people in any stretch one frame wide. */
  fullestView: number;
}

/** Adds up the strip between two positions, in frame widths. */
export function addUp(strip: Strip, from: number, to: number): StripTotals {
  const peopleAt = (slice: number): number => strip.get(slice)?.people ?? 0;
  const first = Math.round(from * SLICES_PER_FRAME);
  let people = 0;
  let behind = 0;
  let fullestView = 0;
  for (let i = first; i < Math.round(to * SLICES_PER_FRAME); i++) {
    people += peopleAt(i);
    if (i - SLICES_PER_FRAME >= first) behind += peopleAt(i - SLICES_PER_FRAME);
    fullestView = Math.max(fullestView, people - behind);
  }
  return { people, fullestView };
}
