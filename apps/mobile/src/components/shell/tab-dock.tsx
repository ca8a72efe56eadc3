import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { FrostedPanel } from '@/components/ui/panel';
import { Press } from '@/components/ui/press';
import { colour, corner, DOCK_HEIGHT, layout, space } from '@/constants/theme';

const PILL_SPRING = { duration: 260, dampingRatio: 0.8 };

/** The floating capsule of icons, with a white pill that slides under the chosen one. */
export function TabDock({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const [width, setWidth] = useState(0);
  const slotWidth = width / state.routes.length;

  return (
    <View style={[styles.dock, { bottom: insets.bottom + space.md }]}>
      <FrostedPanel style={styles.capsule}>
        <View
          role="tablist"
          style={styles.slots}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && <SlidingPill width={slotWidth} index={state.index} />}
          {state.routes.map(({ key, name }, index) => {
            const focused = index === state.index;
            const options = descriptors[key]?.options;
            const color = focused ? colour.onAction : colour.text;
            return (
              <Press
                key={key}
                role="tab"
                aria-label={options?.title}
                aria-selected={focused}
                style={styles.slot}
                onPress={() => {
                  navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                  navigation.navigate(name);
                }}
              >
                {options?.tabBarIcon?.({ focused, color, size: 24 })}
              </Press>
            );
          })}
        </View>
      </FrostedPanel>
    </View>
  );
}

function SlidingPill({ width, index }: { width: number; index: number }): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(index * width, PILL_SPRING) }],
  }));
  return <Animated.View style={[styles.pill, { width }, slide]} />;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 400,
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  capsule: { height: DOCK_HEIGHT, padding: 7, borderRadius: corner.pill },
  slots: { flex: 1, flexDirection: 'row' },
  slot: { ...layout.centred, flex: 1, borderRadius: corner.pill },
  pill: {
    position: 'absolute',
    height: '100%',
    borderRadius: corner.pill,
    backgroundColor: colour.action,
  },
});
