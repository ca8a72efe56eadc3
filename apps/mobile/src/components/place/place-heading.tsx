import { distanceMetres } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { Note } from '@/components/ui/note';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { layout, space } from '@/constants/theme';
import { describeDistance } from '@/lib/distance';
import { describeOpening } from '@/lib/opening-words';
import type { PlaceNow } from '@/lib/place-now';
import { useNow } from '@/stores/clock';
import { usePosition } from '@/stores/position';

/** A longer name, set in the largest type, would push the level off a small screen. */
const LONG_NAME = 28;

export function PlaceHeading({ place }: Pick<PlaceNow, 'place'>): ReactElement {
  const now = useNow();
  const { position } = usePosition();
  const { word, icon } = CATEGORY_LOOKS[place.category];
  const where = [...new Set([place.branch, place.area])].filter(Boolean).join(', ');

  return (
    <View style={styles.heading}>
      <AppText role="heading" size={place.name.length > LONG_NAME ? 'heading' : 'hero'}>
        {place.name}
      </AppText>
      <View style={styles.facts}>
        <Note icon={icon}>{where ? `${word} · ${where}` : word}</Note>
        {position && (
          <Note icon="navigate">{describeDistance(distanceMetres(position, place))}</Note>
        )}
        {place.hours && <Note icon="time">{describeOpening(place.hours, now)}</Note>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.sm },
  facts: { ...layout.wrap, columnGap: space.lg, rowGap: space.xs },
});
