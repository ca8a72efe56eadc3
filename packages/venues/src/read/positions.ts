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

/** As a spreadsheet or a person writes them: "12.97", "12,97", "12.97° N". */
const DEGREES = /^['+]?(-?\d{1,3}(?:[.,]\d+)?(?:E\+?0?\d)?) ?°? ?[NE]?$/i;

/** Allows a latitude up to 180, so that a swapped pair can be named as such. */
export function positionOf(latitude: unknown, longitude: unknown): LatLng | null {
  const [lat, lng] = [degreesOf(latitude), degreesOf(longitude)];
  return Math.abs(lat) <= 180 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

function degreesOf(value: unknown): number {
  if (typeof value !== 'string') return typeof value === 'number' ? value : NaN;
  return Number(DEGREES.exec(value.normalize('NFKC'))?.[1]?.replace(',', '.'));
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
