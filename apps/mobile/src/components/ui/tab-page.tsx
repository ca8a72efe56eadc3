import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colour, layout, space } from '@/constants/theme';
import { useDockSpace } from '@/hooks/use-dock-space';
import { AppText } from './app-text';
import { EdgeFade } from './edge-fade';
import { Glow } from './glow';
import { PageScroll, type PageScrollProps } from './page-scroll';

interface Props extends PageScrollProps {
  /** Two lines, split by "\n". */
  title: string;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  /** Floats just above the tab bar. */
  footer?: ReactNode;
}

export function TabPage({ title, actions, footer, children, ...scroll }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const dockSpace = useDockSpace();
  const [footerHeight, setFooterHeight] = useState(0);
  const covered = dockSpace + (footer ? footerHeight + space.sm : 0);
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen}>
      <Glow tint={colour.action} strength={0.35} />
      <PageScroll {...scroll} top={top + space.xl} bottom={covered + space.lg}>
        <View style={layout.row}>
          <AppText role="heading" size="hero" style={layout.fill}>
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </PageScroll>
      <EdgeFade edge="top" height={top} />
      <EdgeFade edge="bottom" height={footer ? covered + space.lg : covered} />
      {footer && (
        <>
          <View style={[styles.ground, { height: covered - footerHeight / 2 }]} />
          <View
            style={[styles.footer, { bottom: dockSpace + space.sm }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that would show between the footer and the tab bar.
  ground: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colour.base },
  footer: { ...layout.column, position: 'absolute', paddingHorizontal: space.lg },
});
