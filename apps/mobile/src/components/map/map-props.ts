import type { City, LatLng } from '@crowd/core';
import { layout } from '@/constants/theme';
import { boundsSeen, type Bounds, type Camera, type Point, type Size } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';

/** The screen, and how much of it the title, and the list with its credit, cover. */
export interface MapFrame extends Size {
  top: number;
  bottom: number;
}

/** What Google's map and the drawn one both take. Give each city a map of its own. */
export interface MapProps {
  city: City;
  frame: MapFrame;
  /** The last camera that the map reported; it opens there. */
  camera: Camera;
  /** The map moves to each new one. Null while the user steers. */
  destination: Camera | null;
  pins: readonly Pin[];
  /** Every place in the city, whatever the filter. */
  points: readonly Point[];
  userAt: LatLng | null;
  onCameraChange: (camera: Camera) => void;
  onSteer: () => void;
  onPinPress: (pin: Pin) => void;
}

export function uncoveredSize({ width, height, top, bottom }: MapFrame): Size {
  return { width, height: Math.max(1, height - top - bottom) };
}

/** What to draw: the uncovered map, all that shows beside the list on a wide screen, and a margin. */
export function boundsToDraw(camera: Camera, frame: MapFrame, margin = 0): Bounds {
  const bounds = boundsSeen(camera, uncoveredSize(frame), margin);
  if (frame.width <= layout.column.maxWidth) return bounds;
  return { ...bounds, bottom: bounds.bottom + frame.bottom / 2 ** camera.zoom };
}
