import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { colour, corner, space } from '@/constants/theme';

const SYSTEM_DRAWS_GLASS = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

/** A flat, padded card, for anything that scrolls. */
export function Panel({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.edge, styles.flat, style]} {...rest} />;
}

/** Real blur, with no padding. It is costly, so it is for floating chrome and never for lists. */
export function FrostedPanel({ style, children, ...rest }: ViewProps): ReactElement {
  if (SYSTEM_DRAWS_GLASS) {
    return (
      <GlassView colorScheme="dark" style={[styles.edge, style]} {...rest}>
        {children}
      </GlassView>
    );
  }
  return (
    <View style={[styles.edge, styles.clipped, style]} {...rest}>
      {Platform.OS !== 'android' && <BlurView tint="dark" intensity={60} style={styles.behind} />}
      <View style={[styles.behind, styles.frost]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: { borderRadius: corner.lg, borderWidth: 1, borderColor: colour.hairline },
  flat: { backgroundColor: colour.veil, padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  behind: { position: 'absolute', inset: 0, zIndex: -1 },
  // Android can blur only a still backdrop, so there the fill is solid.
  frost: { backgroundColor: Platform.OS === 'android' ? colour.panel : colour.frost },
});
