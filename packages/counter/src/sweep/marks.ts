import { overlapsAny } from '../detections';
import type { Rect } from '../pixels';

export interface Mark extends Rect {
  /** Frames since this person was last seen with confidence. */
  age: number;
}

/** Each look is sure of different people, so marks stay a little rather than flicker. */
const MAX_AGE = 2;
/** An older mark that overlaps a newer one by more than this is the same person. */
const SAME_PERSON_OVERLAP = 0.15;

/** The latest frame's marks, and recent ones moved along by the camera's `step`. */
export function marksAfter(earlier: Mark[], latest: Rect[], step: number): Mark[] {
  const kept = earlier
    .map((mark) => ({ ...mark, x: mark.x - step, age: mark.age + 1 }))
    .filter(({ x, width, age }) => age <= MAX_AGE && x + width / 2 > 0 && x + width / 2 < 1)
    .filter((mark) => !overlapsAny(mark, latest, SAME_PERSON_OVERLAP));
  return [...latest.map((box) => ({ ...box, age: 0 })), ...kept];
}
