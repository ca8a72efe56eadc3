import { SECOND } from '@crowd/core';
import { addToSweep, NEW_SWEEP, type Estimate, type Sweep } from '@crowd/counter';
import type { Sample } from '@/lib/camera/feed';

/** A dance floor never holds still. After this many frames of one view, its average is good enough. */
const FRAMES_TO_GIVE_UP_SETTLING = 40;
/** At this pace a sweep of one room would take minutes. */
const SLOW_FRAME = 3 * SECOND;
/** One slow frame is a hiccup. */
const SLOW_FRAMES_TO_STOP = 3;

/** A sweep under way. */
export interface Counting {
  phase: 'counting';
  sweep: Sweep;
  /** The last estimate that settled, until the total moves out of its range. */
  settledOn: Estimate | null;
  unsettledFrames: number;
  slowFrames: number;
  lastFrameAt: number | null;
  /** The phone is on its side, or aimed at the floor or the ceiling. */
  tilted: boolean;
}

export const NEW_COUNTING: Counting = {
  phase: 'counting',
  sweep: NEW_SWEEP,
  settledOn: null,
  unsettledFrames: 0,
  slowFrames: 0,
  lastFrameAt: null,
  tilted: false,
};

export function addSample(counting: Counting, { observation, timeMs, pose }: Sample): Counting {
  const isSlow = timeMs - (counting.lastFrameAt ?? timeMs) > SLOW_FRAME;
  const timed = {
    ...counting,
    lastFrameAt: timeMs,
    slowFrames: isSlow ? counting.slowFrames + 1 : 0,
    tilted: pose?.upright === false,
  };
  // Whatever a lowered phone sees would be averaged into the room's count.
  if (timed.tilted) return timed;

  const moment = { timeMs, headingDegrees: pose?.headingDegrees };
  const sweep = addToSweep(counting.sweep, observation, moment);
  const { estimate, settled, hint, coverage } = sweep.reading;
  const isMoving = hint !== null || coverage > counting.sweep.reading.coverage;
  const swept = { ...timed, sweep };
  if (!estimate) return swept;

  const unsettledFrames = isMoving ? 0 : counting.unsettledFrames + 1;
  if (settled || unsettledFrames >= FRAMES_TO_GIVE_UP_SETTLING) {
    return { ...swept, settledOn: estimate, unsettledFrames: 0 };
  }
  const before = counting.settledOn;
  const holds = before && estimate.count >= before.low && estimate.count <= before.high;
  return { ...swept, settledOn: holds ? before : null, unsettledFrames };
}

export function isTooSlow({ slowFrames }: Counting): boolean {
  return slowFrames >= SLOW_FRAMES_TO_STOP;
}

/** The estimate that may be confirmed now. A 0 is not one while the camera cannot see the room. */
export function settledEstimate({ sweep, settledOn, tilted }: Counting): Estimate | null {
  const { estimate, hint } = sweep.reading;
  const isBlind = tilted || hint === 'too_dark' || hint === 'lens_covered';
  return settledOn && !(isBlind && estimate?.count === 0) ? estimate : null;
}
