import { useMemo, useRef, useState } from 'react';
import { cameraAround, clampZoom, project, type Camera, type Size } from '@/lib/map/camera';
import { pick } from '@/lib/shown-places';
import type { ExploredCity } from './use-explored-city';

/** The map opens wide enough for this many of the nearest places. */
const NEIGHBOURS = 12;

export interface MapAim {
  /** On the user, or the city centre. */
  home: Camera;
  /** Null while the user steers. */
  destination: Camera | null;
  goTo: (camera: Camera) => void;
  /** The map then follows the user until it is sent elsewhere. */
  goHome: () => void;
  zoomBy: (steps: number) => void;
  release: () => void;
  noteCamera: (camera: Camera) => void;
}

/** Where the map is asked to look. */
export function useMapAim({ origin, points, order }: ExploredCity, size: Size): MapAim {
  const neighbours = pick(points, order.slice(0, NEIGHBOURS));
  const { x, y, zoom } = cameraAround(project(origin), neighbours, size);
  // A map flies to each new object, so this stays the same one while it means the same.
  const home = useMemo(() => ({ x, y, zoom }), [x, y, zoom]);
  const [aim, setAim] = useState<Camera | 'home' | null>('home');
  const destination = aim === 'home' ? home : aim;
  const seen = useRef(home);

  return {
    home,
    destination,
    goTo: setAim,
    goHome: () => setAim('home'),
    zoomBy: (steps) => {
      const from = destination ?? seen.current;
      setAim({ ...from, zoom: clampZoom(Math.round(from.zoom * 2) / 2 + steps) });
    },
    release: () => setAim(null),
    noteCamera: (camera) => {
      seen.current = camera;
    },
  };
}
