import type { Rect } from '@crowd/counter';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner } from '@/constants/theme';

const percent = (fraction: number): `${number}%` => `${fraction * 100}%`;

export function PersonMarks({ marks }: { marks: Rect[] }): ReactNode {
  return marks.map(({ x, y, width, height }, index) => (
    <View
      key={index}
      testID="person-mark"
      style={[
        styles.mark,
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
