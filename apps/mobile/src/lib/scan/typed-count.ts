import { MAX_COUNT } from '@crowd/core';
import type { Estimate } from '@crowd/counter';

/** A correction may pass an end of the likely range by this share of it without a question… */
const USUAL_CORRECTION = 0.5;
/** …or by this many people, since a small room's range is narrow. */
const SMALL_CORRECTION = 4;
/** A crowd too dense to count may well be this many times the top of its range. */
const HIDDEN_CROWD = 2;

export function clampCount(count: number): number {
  return Math.min(MAX_COUNT, Math.max(0, count));
}

/** Null unless the text is a whole number that may be sent. */
export function parseCount(text: string): number | null {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= MAX_COUNT ? Number(text) : null;
}

export function needsSecondLook(count: number, { low, high, atLeast }: Estimate): boolean {
  const leeway = (end: number): number => Math.max(SMALL_CORRECTION, end * USUAL_CORRECTION);
  const most = atLeast ? high * HIDDEN_CROWD : high + leeway(high);
  return count < clampCount(low - leeway(low)) || count > most;
}
