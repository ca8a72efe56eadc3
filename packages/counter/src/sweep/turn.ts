/** What the gyroscope has said so far. Degrees to the right of the first heading, unwrapped. */
export interface Turn {
  heading: number;
  degrees: number;
  least: number;
  most: number;
}

/** Across the long side of a phone's main camera. */
const TYPICAL_VIEW_DEGREES = 67;
/** In frame widths. A shorter pan is too little to measure the lens by. */
const MIN_MEASURED_PAN = 1.5;

export function turnTo(turn: Turn | undefined, heading: number): Turn {
  if (!turn) return { heading, degrees: 0, least: 0, most: 0 };
  const change = heading - turn.heading;
  const degrees = turn.degrees + change - 360 * Math.round(change / 360);
  return {
    heading,
    degrees,
    least: Math.min(turn.least, degrees),
    most: Math.max(turn.most, degrees),
  };
}

/** The degrees that one frame spans: measured once the pan is long enough, typical until then. */
export function viewDegrees(aspect: number, turn: Turn | undefined, panned: number): number {
  const halfWidth = Math.tan((TYPICAL_VIEW_DEGREES * Math.PI) / 360) * Math.min(1, aspect);
  const typical = (Math.atan(halfWidth) * 360) / Math.PI;
  if (!turn || panned < MIN_MEASURED_PAN) return typical;
  // Walking sideways moves the picture with no turn, and must not pass for a narrow lens.
  return Math.max(typical / 2, (turn.most - turn.least) / panned);
}
