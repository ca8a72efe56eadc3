import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colour, corner, layout, space, TAP_SIZE } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';

interface Props extends Omit<PressProps, 'children'> {
  label: string;
  selected: boolean;
  icon?: IconName;
}

/** A checkbox; pass `role="radio"` for one of several. */
export function ChoiceChip({ label, selected, icon, style, ...rest }: Props): ReactElement {
  const tone = selected ? 'onAction' : 'text';
  return (
    <Press
      role="checkbox"
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} tint={colour[tone]} />}
      <AppText size="label" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </Press>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    justifyContent: 'center',
    gap: 6,
    minHeight: TAP_SIZE,
    paddingHorizontal: space.lg,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colour.hairline,
    backgroundColor: colour.panel,
  },
  selected: { backgroundColor: colour.action },
});
