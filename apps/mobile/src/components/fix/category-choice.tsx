import { CATEGORIES, type Category } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { TitledBlock } from '@/components/ui/titled-block';
import { CATEGORY_LOOKS } from '@/constants/categories';
import { layout } from '@/constants/theme';

interface Props {
  value: Category | null;
  error?: string;
  onChange: (category: Category) => void;
}

export function CategoryChoice({ value, error, onChange }: Props): ReactElement {
  return (
    <TitledBlock title="Kind of place">
      <View role="radiogroup" aria-label="Kind of place" style={layout.wrap}>
        {CATEGORIES.map((category) => (
          <ChoiceChip
            key={category}
            role="radio"
            icon={CATEGORY_LOOKS[category].icon}
            label={CATEGORY_LOOKS[category].word}
            selected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </View>
      <AppText size="small" role={error ? 'alert' : undefined} tone={error ? 'danger' : 'muted'}>
        {error ?? 'Public places only. A party is a club or night venue, never a home.'}
      </AppText>
    </TitledBlock>
  );
}
