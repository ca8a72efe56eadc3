import type { Palette } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Press } from '@/components/ui/press';
import { colour, corner, TAP_SIZE } from '@/constants/theme';

interface Props {
  palette: Palette;
  digit: string;
  onChange: (digit: string) => void;
}

export function PalettePicker({ palette, digit, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.palette}>
      {palette.map((backgroundColor, index) => {
        const selected = index.toString(16) === digit;
        return (
          <Press
            key={index}
            role="radio"
            aria-label={`Colour ${index + 1}`}
            aria-checked={selected}
            style={[styles.ring, selected && styles.selected]}
            onPress={() => onChange(index.toString(16))}
          >
            <View style={[styles.swatch, { backgroundColor }]} />
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 8 * TAP_SIZE,
  },
  ring: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    padding: 2,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colour.action },
  swatch: { flex: 1, borderRadius: corner.sm, borderWidth: 1, borderColor: colour.hairline },
});
