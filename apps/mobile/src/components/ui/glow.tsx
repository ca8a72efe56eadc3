import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Bright enough to read as light, dim enough that muted text keeps 4.5:1 over it. */
const PEAK_OPACITY = 0.18;

/** Light falling on the top of a screen. */
export function Glow({ tint, strength = 1 }: { tint: string; strength?: number }): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={id} cx={0.7} cy={0} r={1} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={tint} stopOpacity={PEAK_OPACITY * strength} />
            <Stop offset={0.5} stopColor={tint} stopOpacity={PEAK_OPACITY * strength * 0.55} />
            <Stop offset={1} stopColor={tint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 560, pointerEvents: 'none' },
});
