import { CITIES, type City, type LatLng } from '@crowd/core';
import { cityAt } from '@crowd/venues/geography';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { AppText } from '@/components/ui/app-text';
import { FrostedPanel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { RoundButton } from '@/components/ui/round-button';
import { corner, layout, space } from '@/constants/theme';
import { viewCity } from '@/stores/viewing';

/** The city that the user is known to be in, having seen its map or declined to. */
const useSettled = create<City | null>(() => null);

interface Props {
  city: City;
  position: LatLng | null;
  top: number;
}

/** Offers the map of the city that the user has travelled to, once. */
export function CityOffer({ city, position, top }: Props): ReactElement | null {
  const here = position && cityAt(position);
  const settled = useSettled();
  useEffect(() => {
    if (here === city) useSettled.setState(here, true);
  }, [here, city]);
  if (!here || here === city || here === settled) return null;

  const { name } = CITIES[here];
  return (
    <View style={[styles.slot, { top }]}>
      <FrostedPanel style={styles.offer}>
        <AppText size="strong" aria-live="polite" maxFontSizeMultiplier={1.3} style={layout.fill}>
          You’re in {name}
        </AppText>
        <PillButton
          compact
          label="Switch"
          aria-label={`Switch to ${name}`}
          onPress={() => viewCity(here)}
        />
        <RoundButton
          flat
          icon="close"
          label={`Stay in ${CITIES[city].name}`}
          onPress={() => useSettled.setState(here, true)}
        />
      </FrostedPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { ...layout.column, position: 'absolute', paddingHorizontal: space.md },
  offer: { ...layout.row, padding: 6, paddingLeft: space.lg, borderRadius: corner.xl },
});
