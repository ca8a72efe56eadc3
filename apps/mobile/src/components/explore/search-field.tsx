import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { BackHandler, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RoundButton } from '@/components/ui/round-button';
import { colour, corner, font, layout, space } from '@/constants/theme';
import { MAX_SEARCH_LENGTH } from '@/queries/search';

interface Props {
  cityName: string;
  typed: string;
  /** Null closes the field. */
  onType: (typed: string | null) => void;
}

export function SearchField({ cityName, typed, onType }: Props): ReactElement {
  useFocusEffect(() => {
    if (Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onType(null);
      return true;
    });
    return () => back.remove();
  });

  return (
    <>
      <View style={styles.field}>
        <Icon name="search" tint={colour.muted} />
        <TextInput
          autoFocus
          aria-label={`Search ${cityName}`}
          placeholder="A place or an area"
          placeholderTextColor={colour.muted}
          cursorColor={colour.action}
          keyboardAppearance="dark"
          enterKeyHint="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChangeText={onType}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onType(null)}
          style={styles.input}
        />
      </View>
      <RoundButton icon="close" label="Close search" onPress={() => onType(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    ...layout.row,
    flex: 1,
    paddingLeft: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colour.outline,
    backgroundColor: colour.panel,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingRight: space.lg,
    color: colour.text,
    fontFamily: font.regular,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
