import { SECOND } from '@crowd/core';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { isPassing, isRefusal, messageOf } from '@/api/errors';
import { colour, corner, layout, space, TAP_SIZE } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon } from './icon';
import { PillButton } from './pill-button';
import { Press } from './press';

const READING_TIME = 4 * SECOND;
const DECIDING_TIME = 8 * SECOND;
/** It floats, so at the largest text sizes it would cover the page. */
const MESSAGE_SCALE_LIMIT = 1.3;

interface ToastAction {
  label: string;
  onPress: () => void;
}

let showing: { message: string; action?: ToastAction; until: number } | null = null;

function present(): void {
  if (!showing || showing.until <= Date.now()) return;
  const { message, action, until } = showing;
  Toast.show({ type: 'note', text1: message, props: action, visibilityTime: until - Date.now() });
}

export function dismissToast(): void {
  showing = null;
  Toast.hide();
}

export function showToast(message: string, action?: ToastAction): void {
  showing = { message, action, until: Date.now() + (action ? DECIDING_TIME : READING_TIME) };
  AccessibilityInfo.announceForAccessibility(message);
  present();
}

/** Says why something failed, and offers `retry` when trying again could help. */
export function showFailure(error: unknown, retry?: () => void): void {
  // The sign-in screen explains an ended session.
  if (isRefusal(error, 'unauthorized')) return;
  const canRetry = retry && (isPassing(error) || !isRefusal(error));
  showToast(messageOf(error), canRetry ? { label: 'Retry', onPress: retry } : undefined);
}

const config: ToastConfig = {
  // The library draws this kind, empty and off screen, until the first toast.
  success: () => null,
  note: ({ text1, isVisible, props }) => {
    const { label, onPress }: Partial<ToastAction> = props ?? {};
    if (!isVisible) return null;
    return (
      <View role="alert" style={styles.toast}>
        {/* It lies over Back, so the thumb that reaches for Back finds this. */}
        <Press aria-label="Hide message" style={styles.dismiss} onPress={dismissToast}>
          <Icon name="close" tint={colour.muted} />
        </Press>
        <AppText maxFontSizeMultiplier={MESSAGE_SCALE_LIMIT} style={styles.message}>
          {text1}
        </AppText>
        {label && (
          <PillButton
            compact
            label={label}
            onPress={() => {
              dismissToast();
              onPress?.();
            }}
          />
        )}
      </View>
    );
  },
};

/** One at the root, and one in each modal, since a modal covers the root's. */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  // A toast raised as a sheet closes carries on underneath it.
  useEffect(() => () => void setTimeout(present), []);
  return <Toast config={config} topOffset={top + space.md} />;
}

const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    gap: 0,
    width: '92%',
    maxWidth: layout.column.maxWidth,
    padding: space.sm,
    borderRadius: corner.xl,
    borderWidth: 1,
    borderColor: colour.hairline,
    backgroundColor: colour.raised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
  dismiss: { ...layout.centred, width: TAP_SIZE, height: TAP_SIZE },
  message: { flex: 1, paddingVertical: space.sm, paddingRight: space.sm },
});
