/** One direction, as the gyroscope and as the pictures measured it. */
interface Bearing {
  degrees: number;
  position: number;
}

/** What the gyroscope has said so far. Degrees are to the right of its first heading, unwrapped. */
export interface Turn {
  heading: number;
  degrees: number;
  /** The last view that was counted, and the furthest each way. */
  views?: { last: Bearing; left: Bearing; right: Bearing };
}

/** Across the long side of a phone's main camera. */
const TYPICAL_VIEW_DEGREES = 67;
/** A shorter pan is too little to measure the lens by. */
const MIN_MEASURED_DEGREES = 60;

export function turnTo(turn: Turn | undefined, heading: number): Turn {
  if (!turn) return { heading, degrees: 0 };
  const change = heading - turn.heading;
  return { ...turn, heading, degrees: turn.degrees + change - 360 * Math.round(change / 360) };
}

/** Notes where on the strip the present heading lies. */
export function withView(turn: Turn, position: number): Turn {
  const last = { degrees: turn.degrees, position };
  const { left, right } = turn.views ?? { left: last, right: last };
  return {
    ...turn,
    views: {
      last,
      left: last.degrees < left.degrees ? last : left,
      right: last.degrees > right.degrees ? last : right,
    },
  };
}

/** The degrees that one frame spans: measured once the pan is long enough, typical until then. */
export function viewDegrees(aspect: number, turn: Turn | undefined): number {
  const halfWidth = Math.tan((TYPICAL_VIEW_DEGREES * Math.PI) / 360) * Math.min(1, aspect);
  const typical = (Math.atan(halfWidth) * 360) / Math.PI;
  if (!turn?.views) return typical;
  const { left, right } = turn.views;
  const degrees = right.degrees - left.degrees;
  if (degrees < MIN_MEASURED_DEGREES) return typical;
  // No main camera is twice as wide or as narrow, so a measure beyond that is the pictures' mistake.
  return Math.max(typical / 2, Math.min(typical * 2, degrees / (right.position - left.position)));
}
