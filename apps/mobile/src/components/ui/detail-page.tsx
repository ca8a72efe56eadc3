import type { Href } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, layout, space, TAP_SIZE } from '@/constants/theme';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { goBack } from '@/lib/go-back';
import { AppText } from './app-text';
import { EdgeFade } from './edge-fade';
import { Glow } from './glow';
import { PageScroll, type PageScrollProps } from './page-scroll';
import { RoundButton } from './round-button';

interface Props extends PageScrollProps {
  title?: string;
  /** Where Back goes when there is no history. False hides the button. */
  backTo?: Href | false;
  /** In place of going back, to ask about unsaved work first. */
  onBack?: () => void;
  /** Round buttons, floating opposite Back. */
  actions?: ReactNode;
  /** The main action, floating at the bottom and above the keyboard. */
  footer?: ReactNode;
  /** In place of the plain white glow. */
  backdrop?: ReactNode;
}

export function DetailPage(props: Props): ReactElement {
  const { title, backTo, onBack, actions, footer, backdrop, children, ...scroll } = props;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const barBottom = insets.top + space.md + (backTo === false ? 0 : TAP_SIZE);
  // Over a keyboard the footer takes its own room, or it could cover the field being typed in.
  const isTyping = useKeyboardOpen();
  const bottom = isTyping ? space.md : (footer ? footerHeight : insets.bottom) + space.xl;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen}>
      <View style={layout.fill}>
        {backdrop ?? <Glow tint={colour.action} strength={0.35} />}
        <View style={[styles.bar, { top: insets.top + space.md }]}>
          {backTo !== false && (
            <RoundButton
              icon="chevron-back"
              label="Back"
              onPress={onBack ?? (() => goBack(backTo))}
            />
          )}
          <View style={layout.row}>{actions}</View>
        </View>
        <PageScroll {...scroll} top={barBottom + space.lg} bottom={bottom}>
          {title ? (
            <AppText role="heading" size="hero">
              {title}
            </AppText>
          ) : null}
          {children}
        </PageScroll>
        <EdgeFade edge="top" height={insets.top} />
        {footer && (
          <>
            <EdgeFade edge="bottom" height={bottom} />
            <View
              style={[
                styles.footer,
                isTyping ? styles.docked : { paddingBottom: insets.bottom + space.lg },
              ]}
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const floating = {
  ...layout.column,
  position: 'absolute',
  paddingHorizontal: space.lg,
  pointerEvents: 'box-none',
} as const;

const styles = StyleSheet.create({
  bar: { ...floating, zIndex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  footer: { ...floating, bottom: 0, gap: space.sm },
  docked: { position: 'relative', paddingBottom: space.sm },
});
