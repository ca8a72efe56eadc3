export interface Vector {
  x: number;
  y: number;
  z: number;
}

/** How a phone is held. Its x runs to the right, y to its top and z out of its screen. */
export interface Pose {
  /** Rises as the camera turns to the right, from wherever it started. */
  headingDegrees: number;
  upright: boolean;
}

/** The cosine of 60°: a phone held high and aimed down at a crowd still passes. */
const MIN_UPRIGHTNESS = 0.5;
/** The weight of each new reading of gravity, which a moving hand shakes. */
const GRAVITY_SMOOTHING = 0.2;

export function smoothUp(up: Vector | undefined, reading: Vector): Vector {
  if (!up) return reading;
  const blend = (axis: keyof Vector): number =>
    up[axis] + (reading[axis] - up[axis]) * GRAVITY_SMOOTHING;
  return { x: blend('x'), y: blend('y'), z: blend('z') };
}

/** `spin` is in radians a second, anticlockwise. Only its part about the vertical is a turn. */
export function turnBy(pose: Pose | undefined, spin: Vector, up: Vector, seconds: number): Pose {
  const length = Math.hypot(up.x, up.y, up.z) || 1;
  const leftward = (spin.x * up.x + spin.y * up.y + spin.z * up.z) / length;
  return {
    headingDegrees: (pose?.headingDegrees ?? 0) - (leftward * seconds * 180) / Math.PI,
    upright: up.y / length >= MIN_UPRIGHTNESS,
  };
}
