import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, corner, layout, space } from '@/constants/theme';
import { AppText } from './app-text';
import { RoundButton } from './round-button';
import { ToastHost } from './toast';

const RISE = 120;

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
}

/** A sub-task that rises over the screen. Its content is mounted only while it is open. */
export function Sheet({ open, ...props }: Props): ReactElement | null {
  // A modal would stay over the screen that a notification opens, and iOS shows one at a time.
  const isFocused = useIsFocused();
  if (!open || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetBody {...props} />
      <ToastHost />
    </Modal>
  );
}

function SheetBody({ onClose, title, children, footer }: Omit<Props, 'open'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withSpring(1, { duration: 260, dampingRatio: 1 })), [shown]);
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * RISE }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: top + space.xl }]}>
      <Animated.View style={[styles.scrim, fade]}>
        <View
          aria-hidden
          style={layout.fill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
      </Animated.View>
      <Animated.View style={[styles.sheet, { paddingBottom: bottom + space.lg }, rise]}>
        <View style={styles.header}>
          <AppText role="heading" size="title" style={layout.fill}>
            {title}
          </AppText>
          <RoundButton flat icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colour.scrim },
  sheet: {
    ...layout.column,
    flexShrink: 1,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colour.hairline,
    backgroundColor: colour.sunken,
  },
  header: { ...layout.row, padding: space.lg, paddingBottom: space.sm },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm, gap: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.sm },
});
