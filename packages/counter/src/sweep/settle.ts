import { LOOKS_PER_CYCLE } from '../looks';

/** How a sweep stood after one frame. */
export interface Progress {
  people: number;
  slices: number;
}

const STEADY_FRAMES = 4;
/** Over those frames the total may wander by this share of itself, or by one person. */
const MAX_WANDER = 0.08;
/** Over those frames a shaking hand may bring this many new slices into view; a pan brings more. */
const MAX_NEW_SLICES = 2;

export function withProgress(history: Progress[], latest: Progress): Progress[] {
  return [...history, latest].slice(-LOOKS_PER_CYCLE);
}

/** Every look has had its turn, the total is steady, and no more of the room is coming into view. */
export function hasSettled(history: Progress[]): boolean {
  if (history.length < LOOKS_PER_CYCLE) return false;
  const recent = history.slice(-STEADY_FRAMES);
  const totals = recent.map(({ people }) => people);
  const most = Math.max(...totals);
  const newSlices = recent[STEADY_FRAMES - 1]!.slices - recent[0]!.slices;
  return (
    newSlices <= MAX_NEW_SLICES && most - Math.min(...totals) <= Math.max(1, most * MAX_WANDER)
  );
}
