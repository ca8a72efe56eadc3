import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { colour, corner, layout, space } from '@/constants/theme';
import type { Words } from './scan-words';

const DIAL = 48;
const RIM = { cx: DIAL / 2, cy: DIAL / 2, r: DIAL / 2 - 2, strokeWidth: 4, fill: 'none' };
const RIM_LENGTH = 2 * Math.PI * RIM.r;
/** It floats over the picture, which the largest text sizes would hide. */
const SCALE_LIMIT = 1.3;

function CoverageDial({ coverage }: { coverage: number }): ReactElement {
  const degrees = Math.round(coverage * 360);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Room covered"
      aria-valuemin={0}
      aria-valuemax={360}
      aria-valuenow={degrees}
      aria-valuetext={`${degrees} degrees of a full turn`}
      style={styles.dial}
    >
      <View style={styles.ring}>
        <Svg width={DIAL} height={DIAL}>
          <Circle {...RIM} stroke={colour.veilStrong} />
          <Circle
            {...RIM}
            stroke={colour.text}
            strokeDasharray={[coverage * RIM_LENGTH, RIM_LENGTH]}
          />
        </Svg>
      </View>
      <AppText size="caption" allowFontScaling={false}>{`${degrees}°`}</AppText>
    </View>
  );
}

/** What to do next, and how much of the room has been seen. */
export function SweepGuide(props: Words & { coverage: number }): ReactElement {
  const { icon, title, message, coverage } = props;
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.guide}>
      <CoverageDial coverage={coverage} />
      <View role="status" aria-live="polite" style={layout.fill}>
        <View style={styles.title}>
          <Icon name={icon} size={18} />
          <AppText size="lead" maxFontSizeMultiplier={SCALE_LIMIT} style={layout.shrink}>
            {title}
          </AppText>
        </View>
        <AppText size="small" maxFontSizeMultiplier={SCALE_LIMIT}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: {
    ...layout.row,
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    padding: space.sm,
    gap: space.md,
    borderRadius: corner.lg,
    backgroundColor: colour.frost,
  },
  title: { ...layout.row, gap: 6 },
  dial: { ...layout.centred, width: DIAL, height: DIAL },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
