import { distanceMetres, type LatLng, type PlaceSummary } from '@crowd/core';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { layout, space } from '@/constants/theme';
import { useDockSpace } from '@/hooks/use-dock-space';
import { openPlace } from './open-place';
import { PlaceRow } from './place-row';

/** What fits under the map; more are drawn once these are on screen. */
const FIRST_ROWS = 4;

interface Props extends Pick<FlatListProps<number>, 'ListHeaderComponent' | 'ListEmptyComponent'> {
  places: readonly PlaceSummary[];
  /** Indices into `places`, in the order to show. */
  rows: readonly number[];
  origin: LatLng;
}

/** Only the rows near the screen exist, however many places there are. */
export function PlaceList({ places, rows, origin, ...rest }: Props): ReactElement {
  const paddingBottom = useDockSpace() + space.lg;
  const placeAt = (index: number): PlaceSummary => places[index] as PlaceSummary;
  return (
    <FlatList
      {...rest}
      data={rows}
      keyExtractor={(index) => placeAt(index).id}
      renderItem={({ item }) => (
        <PlaceRow
          place={placeAt(item)}
          metres={distanceMetres(origin, placeAt(item))}
          onPress={openPlace}
        />
      )}
      initialNumToRender={FIRST_ROWS}
      // Small batches, since each one holds up the map, which is drawn after the first rows.
      maxToRenderPerBatch={FIRST_ROWS}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={layout.fill}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg } });
