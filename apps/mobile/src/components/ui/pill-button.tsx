import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colour, corner, layout, space, TAP_SIZE } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';

const KINDS = {
  primary: { fill: colour.action, tone: 'onAction' },
  secondary: { fill: colour.veilStrong, tone: 'text' },
  plain: { fill: 'transparent', tone: 'text' },
  danger: { fill: colour.veil, tone: 'danger' },
} as const;
const DISABLED = { fill: colour.raised, tone: 'muted' } as const;

/** Buttons float over pages, and one that names a place would fill a small screen. */
const LABEL_SCALE_LIMIT = 1.4;

interface Props extends Omit<PressProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function PillButton(props: Props): ReactElement {
  const { label, kind = 'primary', icon, compact, busy, disabled, style, ...rest } = props;
  const { fill, tone } = disabled ? DISABLED : KINDS[kind];
  return (
    <Press
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.pill, compact && styles.compact, { backgroundColor: fill }, style]}
    >
      {busy && <ActivityIndicator color={colour[tone]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={compact ? 18 : 20} tint={colour[tone]} />}
      <AppText
        size={compact ? 'strong' : 'lead'}
        tone={tone}
        centred
        maxFontSizeMultiplier={LABEL_SCALE_LIMIT}
        style={layout.shrink}
      >
        {label}
      </AppText>
    </Press>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: 54,
    paddingVertical: space.sm,
    paddingHorizontal: space.xl,
    borderRadius: corner.pill,
  },
  compact: { minHeight: TAP_SIZE, paddingHorizontal: space.lg },
});
