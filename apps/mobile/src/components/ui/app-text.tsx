import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colour, typeScale } from '@/constants/theme';

/** Titles are large already; scaled like body text they would break inside words. */
const TITLE_SCALE_LIMIT = 1.4;

const TITLES: (keyof typeof typeScale)[] = ['hero', 'heading', 'title'];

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
      maxFontSizeMultiplier={TITLES.includes(size) ? TITLE_SCALE_LIMIT : undefined}
      style={[
        styles.text,
        typeScale[size],
        { color: colour[tone] },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}

// In a browser, text in a row is otherwise as wide as its longest word, and pushes the rest out.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
