import { SCAN_RADIUS_METRES, WALKING_DISTANCE_METRES, type LatLng } from '@crowd/core';
import { metresPerPoint, project, type Camera, type Point } from './camera';

const RINGS = [
  { metres: SCAN_RADIUS_METRES, text: 'Scan range' },
  { metres: WALKING_DISTANCE_METRES, text: '15 min walk' },
];
/** A ring smaller than this, in screen points, would only smudge the user's mark. */
const LEAST_RADIUS = 28;

export interface Ring extends Point {
  /** In screen points. */
  radius: number;
  text: string;
}

export function ringsAround(user: LatLng | null, camera: Camera): Ring[] {
  if (!user) return [];
  return RINGS.map(({ metres, text }) => ({
    ...project(user),
    text,
    radius: metres / metresPerPoint(camera),
  })).filter(({ radius }) => radius >= LEAST_RADIUS);
}
