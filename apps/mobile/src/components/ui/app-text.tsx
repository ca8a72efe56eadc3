import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colour, typeScale } from '@/constants/theme';

/** Titles are large already; scaled like body text they would break inside words. */
const TITLE_SCALE_LIMIT = 1.4;

interface Props extends TextProps {
  size?: keyof typeof typeScale;
  tone?: 'text' | 'muted' | 'danger' | 'onAction';
  centred?: boolean;
}

export function AppText({
  size = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={size === 'hero' || size === 'heading' ? TITLE_SCALE_LIMIT : undefined}
      style={[typeScale[size], { color: colour[tone] }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
