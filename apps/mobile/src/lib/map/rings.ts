import { SCAN_RADIUS_METRES, WALKING_DISTANCE_METRES } from '@crowd/core';
import { describeDistance } from '../distance';
import { metresPerPoint, type Camera, type Point } from './camera';

const RINGS = [
  { metres: SCAN_RADIUS_METRES, text: 'Scan range' },
  { metres: WALKING_DISTANCE_METRES, text: describeDistance(WALKING_DISTANCE_METRES) },
];
/** A ring smaller than this, in screen points, would only smudge the user's mark. */
const LEAST_RADIUS = 28;

export interface Ring extends Point {
  /** In screen points. */
  radius: number;
  text: string;
}

export function ringsAround(user: Point, camera: Camera): Ring[] {
  return RINGS.map(({ metres, text }) => ({
    ...user,
    text,
    radius: metres / metresPerPoint(camera),
  })).filter(({ radius }) => radius >= LEAST_RADIUS);
}
