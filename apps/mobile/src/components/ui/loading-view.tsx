import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colour, corner, layout, space } from '@/constants/theme';

interface BoneProps {
  height: number;
  width?: DimensionValue;
}

/** One grey block of a skeleton. */
export function Bone({ height, width = '100%' }: BoneProps): ReactElement {
  return <View style={[styles.bone, { height, width }]} />;
}

interface Props {
  rows?: number;
  /** Bones in the shape of what is coming, in place of list rows. */
  children?: ReactNode;
}

export function LoadingView({ rows = 4, children }: Props): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.stack, pulse]}>
      {children ??
        Array.from({ length: rows }, (_, row) => (
          <View key={row} style={styles.row}>
            <Bone height={44} width={44} />
            <View style={styles.lines}>
              <Bone height={14} width="62%" />
              <Bone height={12} width="38%" />
            </View>
          </View>
        ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bone: { borderRadius: corner.md, backgroundColor: colour.veilStrong },
  stack: { gap: space.lg },
  row: { ...layout.row, gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
