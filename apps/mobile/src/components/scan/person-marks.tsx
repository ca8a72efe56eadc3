import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner } from '@/constants/theme';
import { MARK_FRAMES, type Mark } from '@/lib/scan/marks';

const percent = (fraction: number): `${number}%` => `${fraction * 100}%`;

export function PersonMarks({ marks }: { marks: Mark[] }): ReactNode {
  return marks.map(({ x, y, width, height, age }, index) => (
    <View
      key={index}
      testID="person-mark"
      style={[
        styles.mark,
        { opacity: 1 - age / (MARK_FRAMES + 1) },
        { left: percent(x), top: percent(y), width: percent(width), height: percent(height) },
      ]}
    />
  ));
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: corner.sm,
    borderColor: colour.text,
    backgroundColor: colour.veil,
    // Keeps a pale line in sight against a pale wall.
    boxShadow: `0 0 0 1px ${colour.scrim}`,
  },
});
