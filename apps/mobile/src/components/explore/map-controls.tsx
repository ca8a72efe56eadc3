import { cityAt } from '@crowd/venues/geography';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { remedyFor } from '@/components/place/scan-remedies';
import { RoundButton } from '@/components/ui/round-button';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/theme';
import type { Origin } from '@/lib/origin';
import { POSITION_MESSAGES } from '@/lib/position-problems';
import { askForLocation, usePosition } from '@/stores/position';
import { viewCity } from '@/stores/viewing';
import type { MapAim } from './use-map-aim';

/** On a shorter screen, in points, a column of buttons would be as tall as the map. */
const ROOM_FOR_A_COLUMN = 700;

export function MapControls({ aim, origin }: { aim: MapAim; origin: Origin }): ReactElement {
  const { position, problem } = usePosition();
  const isShort = useWindowDimensions().height < ROOM_FOR_A_COLUMN;

  const findMe = (): void => {
    aim.goHome();
    if (origin.isUser) return;
    const here = position && cityAt(position);
    if (here) viewCity(here);
    else if (position) showToast('You are outside this city, so the map shows its centre.');
    else if (problem === 'unasked') void askForLocation();
    else if (problem) showToast(POSITION_MESSAGES[problem], remedyFor(problem) ?? undefined);
  };

  return (
    <View style={[styles.controls, isShort && styles.inRow]}>
      <RoundButton icon="add" label="Zoom in" onPress={() => aim.zoomBy(1)} />
      <RoundButton icon="remove" label="Zoom out" onPress={() => aim.zoomBy(-1)} />
      <RoundButton
        icon={origin.isUser ? 'navigate' : 'navigate-outline'}
        label="Show where I am"
        onPress={findMe}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: space.md, pointerEvents: 'box-none' },
  inRow: { flexDirection: 'row' },
});
