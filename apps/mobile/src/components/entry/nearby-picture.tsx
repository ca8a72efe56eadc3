import type { Level } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { PixelCrowd } from '@/components/ui/pixel-crowd';
import { LEVEL_LOOKS } from '@/constants/levels';
import { colour, layout } from '@/constants/theme';

const SIZE = 240;
const RINGS = [44, 80, 116];
const PINS: [x: number, y: number, level: Level][] = [
  [-62, -50, 'quiet'],
  [72, -35, 'packed'],
  [30, 74, 'filling'],
  [-100, 58, 'unknown'],
  [44, -107, 'unknown'],
];

/** You, with places around you. */
export function NearbyPicture(): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {RINGS.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill={colour.text}
            fillOpacity={0.03}
            stroke={colour.hairline}
          />
        ))}
        {PINS.map(([x, y, level]) => (
          <G key={x} fill={LEVEL_LOOKS[level].colour}>
            {level !== 'unknown' && <Circle cx={x} cy={y} r={17} opacity={0.2} />}
            <Circle cx={x} cy={y} r={level === 'unknown' ? 4 : 8} />
          </G>
        ))}
      </Svg>
      <View style={styles.you}>
        <PixelCrowd tints={[colour.text]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { ...layout.centred, flexGrow: 1 },
  you: { position: 'absolute', width: 20 },
});
