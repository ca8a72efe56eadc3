import type { Level } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FADED_OPACITY, LEVEL_LOOKS } from '@/constants/levels';
import { corner, layout, space } from '@/constants/theme';
import { AppText } from './app-text';

interface Props {
  level: Level;
  faded?: boolean;
}

/** Three rising bars, lit up to the level. */
export function LevelMark({ level, faded, size = 12 }: Props & { size?: number }): ReactElement {
  const { colour, bars } = LEVEL_LOOKS[level];
  const lit = faded ? FADED_OPACITY : 1;
  return (
    <View style={[styles.mark, { gap: size / 8 }]}>
      {[1, 2, 3].map((bar) => (
        <View
          key={bar}
          style={{
            width: size / 4,
            height: (size * (bar + 1)) / 4,
            borderRadius: size / 12,
            backgroundColor: colour,
            opacity: bar <= bars ? lit : 0.22,
          }}
        />
      ))}
    </View>
  );
}

/** A level with its head count, which always goes beside it. */
export function LevelBadge({
  level,
  faded,
  count,
}: Props & { count?: number | null }): ReactElement {
  const { colour, word } = LEVEL_LOOKS[level];
  const hasCount = level !== 'unknown' && count != null;
  return (
    <View style={[styles.badge, { backgroundColor: `${colour}${faded ? '0F' : '1F'}` }]}>
      <LevelMark level={level} faded={faded} />
      <AppText size="label" style={[layout.shrink, { color: colour }]}>
        {hasCount ? `${word} · ${Math.round(count)}` : word}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'flex-end' },
  badge: {
    ...layout.row,
    gap: 6,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    borderRadius: corner.pill,
  },
});
