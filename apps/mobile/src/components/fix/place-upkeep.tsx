import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { useUser } from '@/stores/session';

/** The place page's way to a correction, and for a moderator to its counts. */
export function PlaceUpkeep({ placeId }: { placeId: string }): ReactElement {
  const { role } = useUser();
  return (
    <View>
      <ListRow
        icon="create-outline"
        title="Suggest fix"
        detail="Wrong name, area or pin, or not a real place"
        onPress={() => router.push(`/fix/${placeId}`)}
      />
      {role === 'moderator' && (
        <ListRow
          icon="shield-checkmark-outline"
          title="Review counts"
          onPress={() => router.push(`/moderation/${placeId}`)}
        />
      )}
    </View>
  );
}
