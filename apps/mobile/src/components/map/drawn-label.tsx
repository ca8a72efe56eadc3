import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { mapColour } from '@/constants/map';
import { colour, font } from '@/constants/theme';
import { LABEL_HEIGHT, type Label } from '@/lib/map/labels';

type Props = Omit<Label, 'key' | 'at'> & { left: number; top: number };

/** Map lettering keeps its size, as on any map: the list carries the same words in the user's. */
export function DrawnLabel({ text, kind, width, drop, left, top }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        styles.label,
        styles[kind],
        { left: left - width / 2, top: top + drop, width, maxWidth: width },
      ]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    fontFamily: font.regular,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    color: colour.muted,
  },
  district: { fontFamily: font.bold, letterSpacing: 1.6, textTransform: 'uppercase' },
  area: { letterSpacing: 0.4 },
  ring: { color: mapColour.ringText },
  place: { color: colour.text },
  live: { fontFamily: font.bold, color: colour.text },
});
