import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { FLIGHT_TIME, mapColour } from '@/constants/map';
import { project, type Point } from '@/lib/map/camera';
import { SHAPE_ZOOM, shapesOf } from '@/lib/map/city-shapes';
import { labelsFor } from '@/lib/map/labels';
import { USER_ART } from '@/lib/map/pin-art';
import { pinAt } from '@/lib/map/pins';
import { ringsAround } from '@/lib/map/rings';
import { DrawnGround } from './drawn-ground';
import { DrawnLabel } from './drawn-label';
import { DrawnPin } from './drawn-pin';
import { DrawnScale } from './drawn-scale';
import { boundsToDraw, uncoveredSize, type MapProps } from './map-props';
import { useSteering } from './use-steering';
import { useWheel } from './use-wheel';

/** Our own map, which needs no tiles and no network: the city's outline, its areas and the pins. */
export function DrawnMap(props: MapProps): ReactElement {
  const { city, frame, camera, pins, points, userAt, onSteer, onPinPress } = props;
  const { origin, areas } = shapesOf(city);
  const focusX = frame.width / 2;
  const focusY = frame.top + uncoveredSize(frame).height / 2;
  const { x, y, zoom, gesture, zoomAt } = useSteering(props, { x: focusX, y: focusY }, (at) => {
    const pin = pinAt(pins, at, camera.zoom);
    if (pin) onPinPress(pin);
  });
  const surface = useRef<View>(null);
  useWheel(surface, (...turn) => {
    onSteer();
    zoomAt(...turn);
  });

  // The outer view follows the live camera, and the inner one undoes the zoom that its children
  // were laid out for. React changes the inner one with them, so a redraw never jumps.
  const centring = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(focusY, { duration: FLIGHT_TIME }) }],
  }));
  const following = useAnimatedStyle(() => ({
    transform: [
      { scale: 2 ** (zoom.get() - SHAPE_ZOOM) },
      { translateX: -x.get() },
      { translateY: -y.get() },
    ],
  }));
  const laidOut = { transform: [{ scale: 2 ** (SHAPE_ZOOM - camera.zoom) }] };
  const spot = (point: Point): { left: number; top: number } => ({
    left: Math.round((point.x - origin.x) * 2 ** camera.zoom),
    top: Math.round((point.y - origin.y) * 2 ** camera.zoom),
  });
  const user = userAt && project(userAt);
  const rings = ringsAround(userAt, camera);
  const labels = labelsFor({ areas, pins, rings, user }, boundsToDraw(camera, frame), camera.zoom);

  return (
    <GestureDetector gesture={gesture}>
      <View ref={surface} collapsable={false} role="group" aria-label="Map" style={styles.map}>
        <Animated.View style={[styles.point, { left: focusX }, centring]}>
          <Animated.View style={[styles.point, following]}>
            <View style={[styles.point, laidOut]}>
              <DrawnGround {...{ city, camera, frame, points, userAt }} />
              {labels.map(({ key, at, ...label }) => (
                <DrawnLabel key={key} {...label} {...spot(at)} />
              ))}
              {user && <DrawnPin art={USER_ART} label="You are here" {...spot(user)} />}
              {pins.map((pin) => (
                <DrawnPin
                  key={pin.id}
                  art={pin.art}
                  label={pin.label}
                  tint={pin.tint}
                  layer={pin.layer}
                  {...spot(pin)}
                />
              ))}
            </View>
          </Animated.View>
        </Animated.View>
        <DrawnScale {...{ city, camera, frame }} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColour.beyond },
  point: { position: 'absolute', left: 0, top: 0, width: 0, height: 0 },
});
