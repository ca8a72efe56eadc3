import { CAMERA_RESOLUTION } from '@crowd/counter';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner } from '@/constants/theme';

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
  const height = room.width / aspect;
  // The whole width shows, since everyone in it is counted. Room to spare goes to the guide below.
  const spare = room.height - height;
  const top = spare > 0 && aspect < 1 ? 0 : spare / 2;

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.picture, { top, height }]}>
        {children}
        <View style={[StyleSheet.absoluteFill, mirrored && styles.mirrored]}>{overlay}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: corner.xl },
  mirrored: { transform: [{ scaleX: -1 }] },
});
