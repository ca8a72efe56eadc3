import type { PlaceSummary } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlaceRow } from '@/components/explore/place-row';
import { ListRow } from '@/components/ui/list-row';
import { LoadingView } from '@/components/ui/loading-view';
import { QueryView } from '@/components/ui/query-view';
import { RoundButton } from '@/components/ui/round-button';
import { TitledBlock } from '@/components/ui/titled-block';
import { layout } from '@/constants/theme';
import { useSetWatch, useWatches } from '@/queries/watches';

function WatchedPlace({ place }: { place: PlaceSummary }): ReactElement {
  const { mutate, isPending } = useSetWatch();
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <PlaceRow place={place} onPress={() => router.push(`/place/${place.id}`)} />
      </View>
      <RoundButton
        flat
        icon="notifications-off-outline"
        label={`Stop watching ${place.name}`}
        disabled={isPending}
        onPress={() => mutate({ place, on: false })}
      />
    </View>
  );
}

export function WatchedPlaces(): ReactElement {
  return (
    <TitledBlock title="Watched places">
      <QueryView query={useWatches()} skeleton={<LoadingView rows={1} />}>
        {(places) => (
          <View>
            {places.length === 0 && (
              <ListRow
                icon="notifications-outline"
                title="No watches yet"
                detail="Watch a place to hear when it gets quiet or packed."
              />
            )}
            {places.map((place) => (
              <WatchedPlace key={place.id} place={place} />
            ))}
          </View>
        )}
      </QueryView>
    </TitledBlock>
  );
}
