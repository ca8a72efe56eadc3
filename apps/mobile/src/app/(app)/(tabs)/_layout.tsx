import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabDock } from '@/components/shell/tab-dock';
import { Icon } from '@/components/ui/icon';
import { colour, layout } from '@/constants/theme';

const TABS = [
  { name: 'index', title: 'Explore', icon: 'map' },
  { name: 'friends', title: 'Friends', icon: 'people' },
  { name: 'leaderboard', title: 'Leaderboard', icon: 'trophy' },
  { name: 'me', title: 'Me', icon: 'happy' },
] as const;

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabDock {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: layout.screen }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, size }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={size}
                tint={focused ? colour.onAction : colour.text}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
