import { DAY, HOUR, isPossibleStart, istStartOf, MINUTE } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { RoundButton } from '@/components/ui/round-button';
import { layout, space } from '@/constants/theme';
import { describeStart } from '@/lib/plan-words';
import { useNow } from '@/stores/clock';

const QUARTER = 15 * MINUTE;

export function quarterAfter(at: number): number {
  return istStartOf(QUARTER, at) + QUARTER;
}

function quarterBefore(at: number): number {
  return istStartOf(QUARTER, istStartOf(MINUTE, at) - 1);
}

interface Props {
  value: number;
  onChange: (at: number) => void;
}

/** A start on India's clock, whatever the phone's zone. */
export function TimePicker({ value, onChange }: Props): ReactElement {
  const now = useNow();
  const stepTo = (at: number) => ({
    flat: true,
    // A plan that has begun can always be moved on, even if one step leaves it in the past.
    disabled: !isPossibleStart(at, now) && (at < value || at > now),
    onPress: () => onChange(at),
  });
  const rows = [
    { unit: 'A day', shown: '1 day', back: value - DAY, on: value + DAY },
    { unit: 'An hour', shown: '1 hour', back: value - HOUR, on: value + HOUR },
    {
      unit: '15 minutes',
      shown: '15 minutes',
      back: quarterBefore(value),
      on: quarterAfter(value),
    },
  ];
  return (
    <View style={styles.picker}>
      <AppText aria-live="polite" size="heading" centred>
        {describeStart(value, now)}
      </AppText>
      {rows.map(({ unit, shown, back, on }) => (
        <View key={unit} style={layout.row}>
          <RoundButton icon="remove" label={`${unit} earlier`} {...stepTo(back)} />
          <AppText size="strong" centred style={layout.fill}>
            {shown}
          </AppText>
          <RoundButton icon="add" label={`${unit} later`} {...stepTo(on)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: space.sm } });
