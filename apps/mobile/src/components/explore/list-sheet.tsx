import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '@/components/ui/app-text';
import { EdgeFade } from '@/components/ui/edge-fade';
import { RoundButton } from '@/components/ui/round-button';
import { colour, corner, layout, space } from '@/constants/theme';
import { useDockSpace } from '@/hooks/use-dock-space';

const STOPS = ['low', 'half', 'full'] as const;
export type Stop = (typeof STOPS)[number];

/** The handle, the summary and the filters, in points. */
const HEAD_HEIGHT = 116;
export const CREDIT_HEIGHT = 22;
/** Even the smallest phone shows a whole row, level and all. */
const TALL_ROW = 80;
const REST_SPRING = { duration: 300, dampingRatio: 1 };
/** A flick goes as far as its speed would carry it in this many seconds. */
const FLICK_SECONDS = 0.15;
/** The sheet's head and credit keep their place, so their text grows only this much. */
export const SHEET_TEXT_LIMIT = 1.3;

/** `room` is the height of the screen below the title. */
export function sheetHeights(room: number, dockSpace: number): Record<Stop, number> {
  const low = dockSpace + HEAD_HEIGHT;
  const full = Math.max(low, room - CREDIT_HEIGHT);
  return { low, half: Math.min(full, Math.max(low + TALL_ROW, Math.round(room * 0.5))), full };
}

interface Props {
  heights: Record<Stop, number>;
  stop: Stop;
  onStop: (stop: Stop) => void;
  /** Rides over the map, on the sheet's top edge. */
  above: ReactNode;
  /** With none, the sheet has no head and stays where it is put. */
  summary: ReactNode;
  toolbar: ReactNode;
  children: ReactNode;
}

/** The list's panel. It is dragged by its head, so the list scrolls at any height. */
export function ListSheet(props: Props): ReactElement {
  const { heights, stop, onStop, above, summary, toolbar, children } = props;
  const dockSpace = useDockSpace();
  const resting = heights[stop];
  const height = useSharedValue(resting);
  useEffect(() => {
    if (height.get() !== resting) height.set(withSpring(resting, REST_SPRING));
  }, [height, resting]);
  const sized = useAnimatedStyle(() => ({ height: height.get() }));

  const atGrab = useSharedValue({ height: 0, finger: 0 });
  const drag = Gesture.Pan()
    .activeOffsetY([-8, 8])
    // The head moves with the finger, so only the position on the screen says how far it went.
    .onStart(({ absoluteY }) => atGrab.set({ height: height.get(), finger: absoluteY }))
    .onUpdate(({ absoluteY }) => {
      const pulled = atGrab.get().height + atGrab.get().finger - absoluteY;
      height.set(clamp(pulled, heights.low, heights.full));
    })
    .onEnd(({ velocityY }) => {
      const thrownTo = height.get() - velocityY * FLICK_SECONDS;
      const nearest = STOPS.reduce((best, next) =>
        Math.abs(heights[next] - thrownTo) < Math.abs(heights[best] - thrownTo) ? next : best,
      );
      height.set(withSpring(heights[nearest], REST_SPRING));
      scheduleOnRN(onStop, nearest);
    });

  return (
    <View style={styles.stack}>
      {above}
      <AppText size="caption" tone="muted" allowFontScaling={false} style={styles.credit}>
        © OpenStreetMap contributors · Overture Maps
      </AppText>
      <Animated.View style={[styles.sheet, sized]}>
        {summary && (
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.head}>
              <View style={styles.handle} />
              <View style={styles.summary}>
                <View style={layout.fill}>{summary}</View>
                <RoundButton
                  flat
                  icon={stop === 'full' ? 'map-outline' : 'list'}
                  label={stop === 'full' ? 'Show the map' : 'Show more of the list'}
                  onPress={() => onStop(stop === 'half' ? 'full' : 'half')}
                />
              </View>
              {toolbar}
            </View>
          </GestureDetector>
        )}
        {children}
        <EdgeFade edge="bottom" height={dockSpace + space.md} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    ...layout.column,
    position: 'absolute',
    bottom: 0,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  credit: {
    marginVertical: 3,
    marginRight: space.md,
    paddingHorizontal: 6,
    borderRadius: corner.sm,
    backgroundColor: colour.sunken,
    pointerEvents: 'none',
  },
  sheet: {
    width: '100%',
    overflow: 'hidden',
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colour.hairline,
    backgroundColor: colour.sunken,
  },
  head: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  handle: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: corner.pill,
    backgroundColor: colour.outline,
  },
  summary: { ...layout.row, paddingLeft: space.lg, paddingRight: space.md },
});
