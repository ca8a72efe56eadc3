import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner, layout, space, TAP_SIZE } from '@/constants/theme';
import { AppText } from './app-text';
import { Press } from './press';

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>(props: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.track}>
      {props.options.map(({ value, label }) => {
        const selected = value === props.value;
        return (
          <Press
            key={value}
            role="radio"
            aria-checked={selected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <AppText size="strong" tone={selected ? 'onAction' : 'muted'} centred>
              {label}
            </AppText>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: space.xs,
    borderRadius: corner.pill,
    backgroundColor: colour.veil,
  },
  segment: {
    ...layout.centred,
    flex: 1,
    minHeight: TAP_SIZE,
    paddingHorizontal: space.sm,
    borderRadius: corner.pill,
  },
  selected: { backgroundColor: colour.action },
});
