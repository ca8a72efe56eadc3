import { useEffect, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { FLIGHT_TIME } from '@/constants/map';
import { clampZoom, type Camera, type Point } from '@/lib/map/camera';
import { SHAPE_ZOOM, shapesOf } from '@/lib/map/city-shapes';
import type { MapProps } from './map-props';

/** The picture follows the finger on every frame, and is drawn afresh this often, in ms. */
const REDRAW_EVERY = 120;
const TAP_SLOP = 8;
const UNIT = 2 ** SHAPE_ZOOM;

/** The live camera, with x and y in the units of the city's shapes. */
interface Steering extends Record<keyof Camera, SharedValue<number>> {
  gesture: ComposedGesture;
  zoomAt: (by: number, screenX: number, screenY: number) => void;
}

/** Pan, pinch and tap for the drawn map. `focus` is where on the screen the camera points. */
export function useSteering(
  { city, camera, destination, onCameraChange, onSteer }: MapProps,
  focus: Point,
  onTap: (at: Point) => void,
): Steering {
  const { origin, bounds } = shapesOf(city);
  const x = useSharedValue((camera.x - origin.x) * UNIT);
  const y = useSharedValue((camera.y - origin.y) * UNIT);
  const zoom = useSharedValue(camera.zoom);
  // The camera stays by the city, with room for someone on its outskirts.
  const slack = 1500;
  const across: [number, number] = [
    (bounds.left - origin.x) * UNIT - slack,
    (bounds.right - origin.x) * UNIT + slack,
  ];
  const down: [number, number] = [
    (bounds.top - origin.y) * UNIT - slack,
    (bounds.bottom - origin.y) * UNIT + slack,
  ];

  useEffect(() => {
    if (!destination) return;
    const flight = { duration: FLIGHT_TIME };
    x.set(withTiming((destination.x - origin.x) * UNIT, flight));
    y.set(withTiming((destination.y - origin.y) * UNIT, flight));
    zoom.set(withTiming(destination.zoom, flight));
  }, [destination, origin, x, y, zoom]);

  const redraw = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(redraw.current), []);
  const onMove = (): void => {
    if (redraw.current) return;
    redraw.current = setTimeout(() => {
      redraw.current = undefined;
      const at = { x: origin.x + x.get() / UNIT, y: origin.y + y.get() / UNIT };
      onCameraChange({ ...at, zoom: zoom.get() });
    }, REDRAW_EVERY);
  };
  useAnimatedReaction(
    () => `${x.get()} ${y.get()} ${zoom.get()}`,
    (now, before) => {
      if (before !== null && now !== before) scheduleOnRN(onMove);
    },
  );

  const unitsPerPoint = (): number => {
    'worklet';
    return 2 ** (SHAPE_ZOOM - zoom.get());
  };
  const shift = (byX: number, byY: number): void => {
    'worklet';
    x.set(clamp(x.get() + byX, across[0], across[1]));
    y.set(clamp(y.get() + byY, down[0], down[1]));
  };
  const zoomAt = (by: number, screenX: number, screenY: number): void => {
    'worklet';
    const before = unitsPerPoint();
    zoom.set(clampZoom(zoom.get() + by));
    const change = before - unitsPerPoint();
    shift((screenX - focus.x) * change, (screenY - focus.y) * change);
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onStart(() => scheduleOnRN(onSteer))
    .onChange(({ changeX, changeY }) =>
      shift(-changeX * unitsPerPoint(), -changeY * unitsPerPoint()),
    )
    .onEnd(({ velocityX, velocityY }) => {
      // A glide's size goes by screen speed, or it would stop dead when zoomed far in.
      const glide = { velocityFactor: unitsPerPoint(), deceleration: 0.996 };
      x.set(withDecay({ ...glide, velocity: -velocityX, clamp: across }));
      y.set(withDecay({ ...glide, velocity: -velocityY, clamp: down }));
    });
  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onSteer))
    .onChange(({ scaleChange, focalX, focalY }) => zoomAt(Math.log2(scaleChange), focalX, focalY));
  const tap = Gesture.Tap()
    .maxDistance(TAP_SLOP)
    .onEnd((touch, isTap) => {
      if (!isTap) return;
      scheduleOnRN(onTap, {
        x: origin.x + (x.get() + (touch.x - focus.x) * unitsPerPoint()) / UNIT,
        y: origin.y + (y.get() + (touch.y - focus.y) * unitsPerPoint()) / UNIT,
      });
    });

  return { x, y, zoom, zoomAt, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap) };
}
