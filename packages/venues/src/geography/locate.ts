import { type City, CITY_CODES, distanceMetres, type LatLng } from '@crowd/core';
import { GEOGRAPHY } from './geography';

/** The city whose outline holds the point. Noida, Thane and Navi Mumbai are in none. */
export function cityAt(point: LatLng): City | null {
  return CITY_CODES.find((city) => encloses(GEOGRAPHY[city].outline, point)) ?? null;
}

/** The name of the city's area with the anchor nearest to the point. */
export function areaAt(city: City, point: LatLng): string {
  let nearest = { name: '', metres: Infinity };
  for (const { name, anchors } of GEOGRAPHY[city].areas) {
    for (const anchor of anchors) {
      const metres = distanceMetres(point, anchor);
      if (metres < nearest.metres) nearest = { name, metres };
    }
  }
  return nearest.name;
}

/** A line drawn east from a point inside a ring crosses the ring an odd number of times. */
function encloses(ring: LatLng[], { lat, lng }: LatLng): boolean {
  let inside = false;
  ring.forEach((from, index) => {
    const to = ring[index + 1] ?? ring[0] ?? from;
    if (from.lat > lat === to.lat > lat) return;
    const crossingLng = from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
    if (lng < crossingLng) inside = !inside;
  });
  return inside;
}
