import type { City, LatLng } from '@crowd/core';
import type { Camera, Point, Size } from '@/lib/map/camera';
import type { Pin } from '@/lib/map/pins';

/** The screen, and how much of it the title and the list cover. */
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
