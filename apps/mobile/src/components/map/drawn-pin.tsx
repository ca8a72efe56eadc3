import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PinArt } from '@/lib/map/pin-art';
import { pathOf } from '@/lib/map/pixel-shapes';

interface Props {
  art: PinArt;
  label: string;
  tint?: string | null;
  layer?: number;
  left: number;
  top: number;
}

/** The map finds the pin under a tap; the list is the way in by keyboard. */
export function DrawnPin({ art, label, tint, layer, left, top }: Props): ReactElement {
  const [x, y, width, height] = art.frame;
  const glow = tint && { boxShadow: `0 0 26px 16px ${tint}59` };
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
