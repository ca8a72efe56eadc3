import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colour, corner, font, space } from '@/constants/theme';
import { AppText } from './app-text';

interface Props extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown under the field while there is no error. */
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, error, hint, style, ...rest }: Props): ReactElement {
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colour.danger : focused ? colour.action : colour.outline;
  return (
    <View style={styles.field}>
      <AppText size="label" tone="muted" aria-hidden>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        placeholderTextColor={colour.muted}
        cursorColor={colour.action}
        // Else on iOS a multiline field scrolls itself, not its page, and stays under the keyboard.
        scrollEnabled={false}
        {...rest}
        style={[styles.input, { borderColor }, style]}
        onFocus={(event) => {
          setFocused(true);
          rest.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          rest.onBlur?.(event);
        }}
      />
      {error ? (
        <AppText role="alert" aria-live="polite" size="small" tone="danger">
          {error}
        </AppText>
      ) : hint ? (
        <AppText size="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 54,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    backgroundColor: colour.veil,
    color: colour.text,
    fontFamily: font.regular,
    fontSize: 17,
    // The border shows focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
