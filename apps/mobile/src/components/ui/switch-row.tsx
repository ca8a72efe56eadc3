import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { colour, corner } from '@/constants/theme';
import type { IconName } from './icon';
import { ListRow } from './list-row';

const THUMB_TRAVEL = 20;

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, { duration: 200 }) }],
  }));
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: colour.veilStrong },
  trackOn: { backgroundColor: colour.action },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colour.muted },
  thumbOn: { backgroundColor: colour.onAction },
});
