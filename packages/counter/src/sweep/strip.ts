import type { Zoom } from '../looks';
import type { View } from '../observe';

/** The mean number of people seen in one cell, over `looks` frames. */
interface Tally {
  people: number;
  looks: number;
}

type Cell = Partial<Record<Zoom, Tally>>;

/** The room unrolled: narrow upright slices by number, each an upper and a lower cell. */
export type Strip = ReadonlyMap<number, readonly Cell[]>;

const SLICES_PER_FRAME = 20;
const BANDS = 2;
/** Older looks fade, so that the count follows people who come and go. */
const REMEMBERED_LOOKS = 8;
/** How much of a cell's count comes from close looks, where it has had both kinds. */
const CLOSE_SHARE = 0.5;

function folded(tally: Tally | undefined, people: number): Tally {
  const { people: mean, looks } = tally ?? { people: 0, looks: 0 };
  const kept = Math.min(looks, REMEMBERED_LOOKS - 1);
  return { people: (mean * kept + people) / (kept + 1), looks: kept + 1 };
}

/** Lays a view on the strip, with its left edge `position` frame widths along. */
export function layOn(strip: Strip, view: View, position: number): Strip {
  const { region, zoom } = view;
  const first = Math.round((position + region.x) * SLICES_PER_FRAME);
  const slices = Math.round(region.width * SLICES_PER_FRAME);
  const topBand = Math.round(region.y * BANDS);
  const bands = Math.round(region.height * BANDS);
  const within = (value: number, count: number): number =>
    Math.max(0, Math.min(count - 1, Math.floor(value)));

  const seen = new Float64Array(slices * bands);
  for (const { x, y, people } of view.sightings) {
    const slice = within((position + x) * SLICES_PER_FRAME - first, slices);
    seen[slice * bands + within(y * BANDS - topBand, bands)]! += people;
  }

  const next = new Map(strip);
  for (let slice = 0; slice < slices; slice++) {
    const known = strip.get(first + slice);
    // A ceiling or a passing coat says nothing about the people who were seen here before.
    if (view.blank && known) continue;
    const cells: Cell[] = known ? [...known] : Array.from({ length: BANDS }, () => ({}));
    for (let band = 0; band < bands; band++) {
      const cell = cells[topBand + band]!;
      cells[topBand + band] = { ...cell, [zoom]: folded(cell[zoom], seen[slice * bands + band]!) };
    }
    next.set(first + slice, cells);
  }
  return next;
}

function peopleIn({ wide, close }: Cell): number {
  if (wide && close) return wide.people * (1 - CLOSE_SHARE) + close.people * CLOSE_SHARE;
  return (wide ?? close)?.people ?? 0;
}

export interface StripTotals {
  people: number;
  /** The most people in any stretch one frame wide. */
  fullestView: number;
}

/** Adds up the strip between two positions, in frame widths. */
export function addUp(strip: Strip, from: number, to: number): StripTotals {
  const counts: number[] = [];
  let people = 0;
  let inView = 0;
  let fullestView = 0;
  for (let i = Math.round(from * SLICES_PER_FRAME); i < Math.round(to * SLICES_PER_FRAME); i++) {
    const count = (strip.get(i) ?? []).reduce((sum, cell) => sum + peopleIn(cell), 0);
    counts.push(count);
    people += count;
    inView += count - (counts[counts.length - 1 - SLICES_PER_FRAME] ?? 0);
    fullestView = Math.max(fullestView, inView);
  }
  return { people, fullestView };
}
