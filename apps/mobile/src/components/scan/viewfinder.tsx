import { CAMERA_RESOLUTION } from '@crowd/counter';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/constants/theme';

const UPRIGHT_ASPECT = CAMERA_RESOLUTION.height / CAMERA_RESOLUTION.width;

interface Props {
  /** The frame's width over its height. */
  aspect?: number;
  mirrored?: boolean;
  overlay: ReactNode;
  children: ReactNode;
}

/** Gives the preview the frame's own shape, so a fraction of one is the same fraction of the other. */
export function Viewfinder(props: Props): ReactElement {
  const { aspect = UPRIGHT_ASPECT, mirrored, overlay, children } = props;
  const [room, setRoom] = useState({ width: 0, height: 0 });
  // Filling the room with a webcam's wide frame would hide half of the people that it counts.
  const width = aspect < 1 ? Math.max(room.width, room.height * aspect) : room.width;

  return (
    <View
      aria-hidden
      testID="viewfinder"
      style={[StyleSheet.absoluteFill, layout.centred]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={{ width, height: width / aspect }}>
        {children}
        <View style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>{overlay}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
