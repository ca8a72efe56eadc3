import type { LatLng } from '@crowd/core';

/**
 * The indices of the points, nearest first. Across a city the ground is as good as flat, and
 * packing distance and index into one number lets the engine sort without calling back into
 * JavaScript, which is many times slower on Hermes.
 */
export function nearestFirst(points: readonly LatLng[], from: LatLng): number[] {
  const count = points.length;
  const shrink = Math.cos((from.lat * Math.PI) / 180);
  const keys = new Float64Array(count);
  points.forEach(({ lat, lng }, index) => {
    const north = lat - from.lat;
    const east = (lng - from.lng) * shrink;
    const microdegrees = Math.round(Math.sqrt(north * north + east * east) * 1e6);
    keys[index] = microdegrees * count + index;
  });
  return Array.from(keys.sort(), (key) => key % count);
}
