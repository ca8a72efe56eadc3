import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colour } from '@/constants/theme';

/** Dims content as it scrolls under the status bar or a floating control. */
export function EdgeFade({
  edge,
  height,
}: {
  edge: 'top' | 'bottom';
  height: number;
}): ReactElement {
  const isTop = edge === 'top';
  return (
    <LinearGradient
      colors={[
        `${colour.base}${isTop ? 'B3' : 'FF'}`,
        `${colour.base}${isTop ? '59' : 'D9'}`,
        `${colour.base}00`,
      ]}
      start={{ x: 0, y: isTop ? 0 : 1 }}
      end={{ x: 0, y: isTop ? 1 : 0 }}
      style={[styles.fade, { [edge]: 0, height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
