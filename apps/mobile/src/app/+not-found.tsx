import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyView } from '@/components/ui/empty-view';
import { layout } from '@/constants/theme';
import { useSession } from '@/stores/session';

export default function NotFoundRoute(): ReactElement {
  const home = useSession((session) => (session.user ? '/' : '/welcome'));
  return (
    <View style={[layout.screen, layout.centred]}>
      <EmptyView
        icon="compass-outline"
        title="There’s nothing at this link"
        action={{ label: 'Open the app', onPress: () => router.replace(home) }}
      />
    </View>
  );
}
