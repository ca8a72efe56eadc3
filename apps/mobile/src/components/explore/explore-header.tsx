import { CITIES, type City } from '@crowd/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Press } from '@/components/ui/press';
import { RoundButton } from '@/components/ui/round-button';
import { colour, layout, space } from '@/constants/theme';
import { CitySheet } from './city-sheet';
import { SearchField } from './search-field';

/** In points; large text makes it taller. */
export const LEAST_HEADER_HEIGHT = 82;
const SHADE = [colour.base, `${colour.base}E6`, `${colour.base}00`] as const;

interface Props {
  city: City;
  /** Null while the search field is closed. */
  typed: string | null;
  onType: (typed: string | null) => void;
  /** Below the status bar, in points. */
  onHeight: (height: number) => void;
}

/** The title, which is also the city switch, or the search field in its place. */
export function ExploreHeader({ city, typed, onType, onHeight }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const [isChoosing, setChoosing] = useState(false);
  const { name } = CITIES[city];

  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <LinearGradient colors={SHADE} locations={[0, 0.68, 1]} style={styles.shade} />
      <View
        style={styles.bar}
        // A tab that is out of sight has no height.
        onLayout={({ nativeEvent: { layout: box } }) => box.height > 0 && onHeight(box.height)}
      >
        {typed === null ? (
          <>
            <Press aria-label={`${name}, change city`} onPress={() => setChoosing(true)}>
              <AppText size="lead" tone="muted" maxFontSizeMultiplier={1.3}>
                Right now in
              </AppText>
              <View style={layout.row}>
                <AppText size="hero">{name}</AppText>
                <Icon name="chevron-down" size={22} />
              </View>
            </Press>
            <RoundButton icon="search" label="Search" onPress={() => onType('')} />
          </>
        ) : (
          <SearchField cityName={name} typed={typed} onType={onType} />
        )}
      </View>
      <CitySheet city={city} open={isChoosing} onClose={() => setChoosing(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  shade: { position: 'absolute', inset: 0, bottom: -space.xl, pointerEvents: 'none' },
  bar: {
    ...layout.column,
    ...layout.row,
    justifyContent: 'space-between',
    minHeight: LEAST_HEADER_HEIGHT,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    paddingLeft: space.lg,
    paddingRight: space.md,
    pointerEvents: 'box-none',
  },
});
