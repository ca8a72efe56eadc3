import { expireLevel, freshnessOfPlace, type PlaceSummary } from '@crowd/core';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { LevelBadge } from '@/components/ui/level-badge';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { LEVEL_LOOKS } from '@/constants/levels';
import { colour, corner, layout, space } from '@/constants/theme';
import { describeDistance } from '@/lib/distance';
import { describeCountAge, describeOpenNow, describePlace, describeWhere } from '@/lib/place-words';
import { useNow } from '@/stores/clock';

interface Props {
  place: PlaceSummary;
  metres?: number;
  onPress: (place: PlaceSummary) => void;
  /** After the text and inside the button, so it cannot be a control. */
  trailing?: ReactNode;
}

/** A place in any list: what and where it is, and its level as it stands now. */
export function PlaceRow({ place, metres, onPress, trailing }: Props): ReactElement {
  const now = useNow();
  const { level, medianCount } = expireLevel(place, now);
  const isLive = level !== 'unknown';
  const faded = freshnessOfPlace(place, now) === 'faded';
  const age = isLive ? describeCountAge(place, now) : null;
  const distance = metres === undefined ? null : describeDistance(metres);
  const facts = [describeWhere(place), distance, describeOpenNow(place, now)].filter(Boolean);
  const label = [describePlace(place, now), age, ...facts].filter(Boolean).join(', ');
  const tint = LEVEL_LOOKS[level].colour;

  // Not `Press`: a spring for each row is too dear in a list of thousands.
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      onPress={() => onPress(place)}
    >
      <View style={[styles.tile, isLive && { backgroundColor: `${tint}${faded ? '14' : '29'}` }]}>
        <Icon name={CATEGORY_LOOKS[place.category].icon} tint={tint} />
      </View>
      <View style={styles.words}>
        <AppText size="strong" numberOfLines={2}>
          {place.name}
        </AppText>
        <AppText size="small" tone="muted">
          {facts.join(' · ')}
        </AppText>
        {isLive && (
          <View style={styles.level}>
            <LevelBadge level={level} count={medianCount} faded={faded} />
            <AppText size="small" tone="muted">
              {age}
            </AppText>
          </View>
        )}
      </View>
      {trailing}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md, minHeight: 60, paddingVertical: space.sm },
  pressed: { opacity: 0.6 },
  tile: {
    ...layout.centred,
    width: 44,
    height: 44,
    borderRadius: corner.md,
    backgroundColor: colour.veil,
  },
  words: { flex: 1 },
  level: { ...layout.wrap, rowGap: 0, marginTop: space.xs },
});
