import { distanceMetres, type LatLng, type PlaceSummary } from '@crowd/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LevelBadge } from '@/components/ui/level-badge';
import { ListRow } from '@/components/ui/list-row';
import { TitledBlock } from '@/components/ui/titled-block';
import { describeDistance } from '@/lib/distance';

export function QuieterNearby({
  from,
  places,
}: {
  from: LatLng;
  places: PlaceSummary[];
}): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <TitledBlock title="Quieter nearby">
      <View>
        {places.map((place) => (
          <ListRow
            key={place.id}
            title={place.name}
            detail={`${describeDistance(distanceMetres(from, place))} from here`}
            trailing={<LevelBadge level={place.level} count={place.medianCount} />}
            onPress={() => router.push(`/place/${place.id}`)}
          />
        ))}
      </View>
    </TitledBlock>
  );
}
