import type { LatLng } from '@crowd/core';
import { listOf, objectOf } from './json-values';

/** How deep each kind of GeoJSON geometry nests its points. */
const NESTING = new Map<unknown, number>([
  ['Point', 0],
  ['MultiPoint', 1],
  ['LineString', 1],
  ['MultiLineString', 2],
  ['Polygon', 2],
  ['MultiPolygon', 3],
]);

export function positionOf(lat: unknown, lng: unknown): LatLng | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  return Math.abs(lat) <= 180 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** The middle of the bounding box, which is what Overpass calls a centre. */
export function centreOf(points: (LatLng | null)[]): LatLng | null {
  const known = points.filter((point) => point !== null);
  if (known.length === 0) return null;
  const middle = (axis: keyof LatLng): number => {
    const values = known.map((point) => point[axis]);
    return (values.reduce((a, b) => Math.min(a, b)) + values.reduce((a, b) => Math.max(a, b))) / 2;
  };
  return { lat: middle('lat'), lng: middle('lng') };
}

export function centreOfGeometry(geometry: unknown): LatLng | null {
  const { type, coordinates } = objectOf(geometry);
  const nesting = NESTING.get(type);
  if (nesting === undefined) return null;
  const points = [coordinates].flat(nesting).map(listOf);
  return centreOf(points.map(([lng, lat]) => positionOf(lat, lng)));
}
