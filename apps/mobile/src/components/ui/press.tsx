import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const Springy = Animated.createAnimatedComponent(Pressable);
const SNAP = { duration: 160, dampingRatio: 0.7 };

export interface PressProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** Anything that can be tapped: it sinks under the finger and ticks. A button unless `role` says. */
export function Press({ style, onPress, ...rest }: PressProps): ReactElement {
  const depth = useSharedValue(0);
  const sunk = useAnimatedStyle(() => ({
    opacity: 1 - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * 0.03 }],
  }));

  return (
    <Springy
      role="button"
      {...rest}
      style={[style, sunk]}
      onPressIn={() => depth.set(withSpring(1, SNAP))}
      onPressOut={() => depth.set(withSpring(0, SNAP))}
      onPress={() => {
        if (Platform.OS !== 'web') void Haptics.selectionAsync();
        onPress?.();
      }}
    />
  );
}
