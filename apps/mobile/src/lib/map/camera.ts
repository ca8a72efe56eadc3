import { EARTH_RADIUS_METRES, type LatLng } from '@crowd/core';

/** On Web Mercator's plane, in screen points at zoom 0. Each step of zoom doubles it. */
export interface Point {
  x: number;
  y: number;
}

/** What is in the middle of the map's uncovered part, at a zoom as Google counts it. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** All of Goa on a small phone. */
export const MIN_ZOOM = 8;
/** Next-door venues stand apart. */
export const MAX_ZOOM = 19;
export const DISTRICT_ZOOM = 15;

const WORLD = 256;
const RADIANS = Math.PI / 180;

export function project({ lat, lng }: LatLng): Point {
  const north = Math.log(Math.tan(Math.PI / 4 + (lat * RADIANS) / 2));
  return { x: WORLD * (0.5 + lng / 360), y: WORLD * (0.5 - north / (2 * Math.PI)) };
}

export function unproject({ x, y }: Point): LatLng {
  const north = (0.5 - y / WORLD) * 2 * Math.PI;
  return { lat: Math.atan(Math.sinh(north)) / RADIANS, lng: (x / WORLD - 0.5) * 360 };
}

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function metresPerPoint(camera: Camera): number {
  const parallel = 2 * Math.PI * EARTH_RADIUS_METRES * Math.cos(unproject(camera).lat * RADIANS);
  return parallel / (WORLD * 2 ** camera.zoom);
}

/** What the camera sees through a window of this size, and `margin` screen points beyond. */
export function boundsSeen({ x, y, zoom }: Camera, size: Size, margin = 0): Bounds {
  const across = (size.width / 2 + margin) / 2 ** zoom;
  const down = (size.height / 2 + margin) / 2 ** zoom;
  return { left: x - across, right: x + across, top: y - down, bottom: y + down };
}

export function isWithin({ x, y }: Point, { left, top, right, bottom }: Bounds): boolean {
  return x >= left && x <= right && y >= top && y <= bottom;
}

export function boundsAround(points: readonly Point[]): Bounds {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  return bounds;
}

/** The closest camera that shows every point, with room for their pins. */
export function cameraFitting(points: readonly Point[], size: Size, maxZoom = MAX_ZOOM): Camera {
  const { left, top, right, bottom } = boundsAround(points);
  const scale = 0.7 * Math.min(size.width / (right - left), size.height / (bottom - top));
  const zoom = clampZoom(Math.min(maxZoom, Math.floor(Math.log2(scale) * 2) / 2));
  return { x: (left + right) / 2, y: (top + bottom) / 2, zoom };
}

/** Centred on `centre`, and far enough out to show the points. */
export function cameraAround(centre: Point, points: readonly Point[], size: Size): Camera {
  const mirrored = points.map(({ x, y }) => ({ x: 2 * centre.x - x, y: 2 * centre.y - y }));
  const { zoom } = cameraFitting([centre, ...points, ...mirrored], size, DISTRICT_ZOOM + 0.5);
  return { ...centre, zoom };
}
