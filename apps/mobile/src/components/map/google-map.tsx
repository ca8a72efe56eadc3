import type { LatLng } from '@crowd/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type MapStyleElement,
  type Region,
} from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { FLIGHT_TIME, mapColour } from '@/constants/map';
import { colour } from '@/constants/theme';
import { MAX_ZOOM, MIN_ZOOM, project, unproject, type Camera } from '@/lib/map/camera';
import { USER_ART, type PinArt } from '@/lib/map/pin-art';
import { bitmapOf } from '@/lib/map/pin-bitmap';
import type { MapProps } from './map-props';

/** Google's own venues are hidden, since they would look like ours with no level. */
const DARK: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColour.land }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colour.muted }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colour.base }] },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColour.border }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColour.beyond }] },
];

function toGoogle(camera: Camera): GoogleCamera {
  const { lat, lng } = unproject(camera);
  return { center: { latitude: lat, longitude: lng }, zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** Google reports the region inside the padding, which is as wide as the screen. */
function fromRegion({ latitude, longitude, longitudeDelta }: Region, width: number): Camera {
  const centre = project({ lat: latitude, lng: longitude });
  const edge = project({ lat: latitude, lng: longitude + longitudeDelta });
  return { ...centre, zoom: Math.log2(width / (edge.x - centre.x)) };
}

export function GoogleMap(props: MapProps): ReactElement {
  const { frame, camera, destination, pins, userAt, onCameraChange, onSteer, onPinPress } = props;
  const map = useRef<MapView>(null);
  // iOS jumps to `initialCamera` whenever it changes.
  const [opening] = useState(() => toGoogle(camera));
  const [isReady, setReady] = useState(false);
  const isStill = useReducedMotion();

  useEffect(() => {
    if (!isReady || !destination) return;
    if (isStill) map.current?.setCamera(toGoogle(destination));
    else map.current?.animateCamera(toGoogle(destination), { duration: FLIGHT_TIME });
  }, [isReady, isStill, destination]);

  // The padding keeps Google's logo above the list. Android throws if it comes before the map.
  const padding = { top: frame.top, bottom: frame.bottom, left: 0, right: 0 };
  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={opening}
      customMapStyle={DARK}
      userInterfaceStyle="dark"
      mapPadding={isReady ? padding : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={(region, { isGesture }) => {
        if (isGesture) onSteer();
        if (region.longitudeDelta > 0) onCameraChange(fromRegion(region, frame.width));
      }}
    >
      {userAt && <BitmapMarker {...userAt} art={USER_ART} label="You are here" layer={0} />}
      {pins.map((pin) => (
        <BitmapMarker
          key={`${pin.id} ${pin.art.key}`}
          {...unproject(pin)}
          art={pin.art}
          label={pin.label}
          layer={pin.layer}
          onPress={() => onPinPress(pin)}
        />
      ))}
    </MapView>
  );
}

interface MarkerProps extends LatLng {
  art: PinArt;
  label: string;
  layer: number;
  onPress?: () => void;
}

/** Markers made of views clip and flicker on Android (react-native-maps #5877, #5165). */
function BitmapMarker({ lat, lng, art, label, layer, onPress }: MarkerProps): ReactElement {
  const [left, top, width, height] = art.frame;
  const bitmap = { uri: bitmapOf(art, PixelRatio.get()) };
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={{ x: -left / width, y: -top / height }}
      // Android reads only `image`; on iOS that wraps the bitmap in a view, and `icon` does not.
      {...(Platform.OS === 'ios' ? { icon: bitmap } : { image: bitmap })}
      tracksViewChanges={false}
      zIndex={layer}
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
