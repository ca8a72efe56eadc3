import { CATEGORIES } from '@crowd/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { space } from '@/constants/theme';
import { setLiveOnly, toggleCategory, useFilters } from '@/stores/filters';

/** The five chips share the width, and scroll only under large text. */
export function FilterBar(): ReactElement {
  const { categories, liveOnly } = useFilters();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Filters"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.bar}
    >
      <ChoiceChip
        label="Live"
        icon="radio"
        selected={liveOnly}
        style={styles.chip}
        onPress={() => setLiveOnly(!liveOnly)}
      />
      {CATEGORIES.map((category) => (
        <ChoiceChip
          key={category}
          label={CATEGORY_LOOKS[category].word}
          selected={categories.includes(category)}
          style={styles.chip}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, gap: 6, paddingHorizontal: space.md },
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
