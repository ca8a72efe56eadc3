export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_METRES = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance, to the millimetre so that floating point cannot move a boundary. */
export function distanceMetres(from: LatLng, to: LatLng): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.min(1, Math.sqrt(halfLat ** 2 + shrink * halfLng ** 2));
  return Math.round(2 * EARTH_RADIUS_METRES * Math.asin(halfChord) * 1000) / 1000;
}

/** The point so many metres north and east of `from`; exact along a meridian. */
export function offsetByMetres(from: LatLng, north: number, east = 0): LatLng {
  const metresPerDegree = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;
  return {
    lat: from.lat + north / metresPerDegree,
    lng: from.lng + east / (metresPerDegree * Math.cos(from.lat * RADIANS_PER_DEGREE)),
  };
}
