import {
  DAY,
  describePeople,
  formatIst,
  HOUR,
  outingDayStart,
  SAMPLES_FOR_A_PATTERN,
  type UsualHour,
} from '@crowd/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { TitledBlock } from '@/components/ui/titled-block';
import { FADED_OPACITY, LEVEL_LOOKS } from '@/constants/levels';
import { space } from '@/constants/theme';
import type { DatedPlacePage, PlaceNow } from '@/lib/place-now';
import { useNow } from '@/stores/clock';
import { clockHour, UsuallyBars } from './usually-bars';

function describeHour({ hour, avgCount, samples }: UsualHour): string {
  if (avgCount === null) return `${clockHour(hour)}: no counts yet`;
  const people = `about ${describePeople(avgCount)}`;
  const crowd =
    samples < SAMPLES_FOR_A_PATTERN ? `${people}, too few counts to be sure` : `usually ${people}`;
  return `${clockHour(hour)}: ${crowd}`;
}

/** Today from 06:00 to 05:59. Touching the chart reads out an hour. */
export function UsuallyChart({
  page,
  view,
}: {
  page: DatedPlacePage;
  view: PlaceNow;
}): ReactElement {
  const { usually, asOf } = page;
  const { level, medianCount } = view.place;
  const now = useNow();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();

  const dayStart = outingDayStart(asOf);
  const weekday = formatIst(dayStart, 'EEEE');
  const nowIndex = now - dayStart < DAY ? Math.floor((now - dayStart) / HOUR) : undefined;
  const chosen = touched ?? nowIndex;
  const chosenHour = chosen === undefined ? undefined : usually[chosen];
  const sampled = usually.filter(({ avgCount }) => avgCount !== null);

  function touch({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor((nativeEvent.locationX / width) * usually.length);
    setTouched(Math.max(0, Math.min(usually.length - 1, index)));
  }

  if (sampled.length === 0) {
    return (
      <TitledBlock title={`Usually on ${weekday}s`}>
        <AppText tone="muted">{`No pattern yet. Each count on a ${weekday} fills in its hour.`}</AppText>
      </TitledBlock>
    );
  }

  return (
    <TitledBlock title={`Usually on ${weekday}s`}>
      {chosenHour && (
        <AppText size="small" tone="muted">
          {describeHour(chosenHour)}
        </AppText>
      )}
      <View
        accessible
        role="img"
        aria-label={`Usual crowd by hour. ${sampled.map(describeHour).join('. ')}`}
        style={styles.plot}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
      >
        <UsuallyBars
          width={width}
          hours={usually}
          chosen={chosen}
          capacity={page.place.capacityEstimate}
          live={
            medianCount === null || nowIndex === undefined
              ? undefined
              : {
                  index: nowIndex,
                  count: medianCount,
                  tint: LEVEL_LOOKS[level].colour,
                  opacity: view.faded ? FADED_OPACITY : 1,
                }
          }
        />
      </View>
    </TitledBlock>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: space.xs, pointerEvents: 'box-only', userSelect: 'none' },
});
