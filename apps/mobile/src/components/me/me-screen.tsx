import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { TabPage } from '@/components/ui/tab-page';
import { TitledBlock } from '@/components/ui/titled-block';
import { cacheKeys } from '@/constants/cache-keys';
import { refetch } from '@/queries/action';
import { useUser } from '@/stores/session';
import { AccountRows } from './account-rows';
import { BadgeList } from './badge-list';
import { ProgressCard } from './progress-card';
import { SettingRows } from './setting-rows';
import { WatchedPlaces } from './watched-places';

export function MeScreen(): ReactElement {
  const { role } = useUser();
  return (
    <TabPage title={'You and\nyour XP'} onRefresh={() => refetch(cacheKeys.me, cacheKeys.watches)}>
      <ProgressCard />
      <BadgeList />
      <WatchedPlaces />
      <TitledBlock title="Help the map">
        <View>
          {role === 'moderator' && (
            <ListRow
              icon="shield-checkmark-outline"
              title="Moderation"
              onPress={() => router.push('/moderation')}
            />
          )}
          <ListRow
            icon="create-outline"
            title="Your suggestions"
            onPress={() => router.push('/suggestions')}
          />
          <ListRow
            icon="scan-outline"
            title="Try the counter"
            onPress={() => router.push('/try-counter')}
          />
        </View>
      </TitledBlock>
      <SettingRows />
      <AccountRows />
    </TabPage>
  );
}
