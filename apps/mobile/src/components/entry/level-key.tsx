import type { KnownLevel } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { PixelCrowd } from '@/components/ui/pixel-crowd';
import { LEVEL_LOOKS } from '@/constants/levels';
import { colour, layout, space } from '@/constants/theme';

const ROW_LENGTH = 9;
const ROWS: [level: KnownLevel, people: number][] = [
  ['quiet', 2],
  ['filling', 5],
  ['packed', 9],
];

/** The welcome picture, which is also the key to every colour in the app. */
export function LevelKey(): ReactElement {
  return (
    <View style={styles.key}>
      {ROWS.map(([level, people]) => {
        const { colour: tint, word } = LEVEL_LOOKS[level];
        const tints = Array.from({ length: ROW_LENGTH }, (_, seat) =>
          seat < people ? tint : colour.veil,
        );
        return (
          <View key={level} style={styles.row}>
            <View style={layout.fill}>
              <PixelCrowd tints={tints} />
            </View>
            <AppText size="strong" style={[styles.word, { color: tint }]}>
              {word}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  row: { ...layout.row, gap: space.lg },
  word: { minWidth: 68 },
});
