import type { Rect } from '@crowd/counter';

/** The model spots different people in different frames, so one frame's marks alone flicker. */
export const MARK_FRAMES = 3;

export interface Mark extends Rect {
  /** Frames since the person was last spotted. */
  age: number;
}

function holdsCentreOf(a: Rect, b: Rect): boolean {
  const [x, y] = [b.x + b.width / 2 - a.x, b.y + b.height / 2 - a.y];
  return x >= 0 && x <= a.width && y >= 0 && y <= a.height;
}

/** The fresh marks, and recent ones that no fresh mark has replaced. */
export function steadyMarks(earlier: Mark[], fresh: Rect[]): Mark[] {
  const lingering = earlier
    .map((mark) => ({ ...mark, age: mark.age + 1 }))
    .filter((mark) => mark.age < MARK_FRAMES)
    .filter((mark) => !fresh.some((it) => holdsCentreOf(it, mark) || holdsCentreOf(mark, it)));
  return [...fresh.map((mark) => ({ ...mark, age: 0 })), ...lingering];
}
