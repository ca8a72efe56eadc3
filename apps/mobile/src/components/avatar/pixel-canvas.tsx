import { AVATAR_SIDE, type Cell } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { layout, space } from '@/constants/theme';
import type { Drawing } from '@/lib/avatar-paths';
import type { SketchStep } from '@/lib/sketch';
import { PixelAvatar } from './pixel-avatar';

/** The rest of a short screen is for the palette and Save. */
const SHARE_OF_HEIGHT = 0.46;
/** Mid-grey shows on light and dark pixels alike. */
const GRID_LINE = 'rgba(128, 128, 128, 0.45)';
const GRID = Array.from(
  { length: AVATAR_SIDE + 1 },
  (_, line) => `M${line} 0v${AVATAR_SIDE}M0 ${line}h${AVATAR_SIDE}`,
).join('');

interface Props {
  drawing: Drawing;
  onStep: (step: SketchStep) => void;
}

export function PixelCanvas({ drawing, onStep }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const across = Math.min(width, layout.column.maxWidth) - 2 * space.lg;
  const cellSize = Math.floor(Math.min(across, height * SHARE_OF_HEIGHT) / AVATAR_SIDE);
  const size = cellSize * AVATAR_SIDE;
  const cellAt = ({ x, y }: Cell): Cell => ({
    x: Math.floor(x / cellSize),
    y: Math.floor(y / cellSize),
  });

  // With no distance to travel first, the drag wins over the page's scrolling.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((point) => onStep({ type: 'touch', cell: cellAt(point) }))
    .onUpdate((point) => onStep({ type: 'drag', cell: cellAt(point) }));

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label="Drawing grid" collapsable={false} style={styles.grid}>
        <PixelAvatar square avatar={drawing} size={size} />
        <Svg
          style={styles.lines}
          width={size}
          height={size}
          viewBox={`0 0 ${AVATAR_SIDE} ${AVATAR_SIDE}`}
        >
          <Path d={GRID} stroke={GRID_LINE} strokeWidth={1 / cellSize} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center' },
  lines: { position: 'absolute' },
});
