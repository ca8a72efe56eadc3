import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from '@/components/ui/note';
import { colour, space } from '@/constants/theme';
import type { PlaceNow } from '@/lib/place-now';

export function PlaceFootnotes({ place }: Pick<PlaceNow, 'place'>): ReactElement {
  const { otherNames = [], floor, pinConfirmed } = place;
  return (
    <View style={styles.notes}>
      {pinConfirmed === false && (
        <Note icon="help-circle-outline">Unconfirmed pin: the place may not be exactly here.</Note>
      )}
      {floor ? <Note icon="layers-outline">{`Floor: ${floor}`}</Note> : null}
      {otherNames.length > 0 && (
        <Note icon="pricetag-outline">{`Also known as ${otherNames.join(', ')}`}</Note>
      )}
      <Note icon="map-outline">Place data © OpenStreetMap contributors and Overture Maps</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: space.sm, paddingTop: space.lg, borderTopWidth: 1, borderColor: colour.hairline },
});
