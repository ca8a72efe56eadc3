import type { KnownLevel } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { LEVEL_LOOKS } from '@/constants/levels';
import type { PinArt } from '@/lib/map/pin-art';
import { pathOf } from '@/lib/map/pixel-shapes';

interface Props {
  art: PinArt;
  label: string;
  level?: KnownLevel | null;
  layer?: number;
  left: number;
  top: number;
}

/** The map finds the pin under a tap; the list is the way in by keyboard. */
export function DrawnPin({ art, label, level, layer, left, top }: Props): ReactElement {
  const [x, y, width, height] = art.frame;
  const glow = level && { boxShadow: `0 0 26px 16px ${LEVEL_LOOKS[level].colour}59` };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.pin, { left: left + x, top: top + y, width, height, zIndex: layer }]}
    >
      {glow && <View style={[styles.glow, { left: -x - 8, top: -y - 24 }, glow]} />}
      <Svg width={width} height={height} viewBox={art.frame.join(' ')} style={styles.pin}>
        {art.layers.map(([fill, rects], index) => (
          <Path key={index} d={pathOf(rects)} fill={fill} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute' },
  glow: { position: 'absolute', width: 16, height: 10, borderRadius: 5 },
});
