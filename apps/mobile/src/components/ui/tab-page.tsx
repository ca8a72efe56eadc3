import type { ReactElement, ReactNode } from 'react';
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

const FOOTER_ROOM = 88;

export function TabPage({ title, actions, footer, children, ...scroll }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const dockSpace = useDockSpace();
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.screen}>
      <Glow tint={colour.action} strength={0.35} />
      <PageScroll
        {...scroll}
        top={top + space.xl}
        bottom={dockSpace + space.lg + (footer ? FOOTER_ROOM : 0)}
      >
        <View style={layout.row}>
          <AppText role="heading" size="hero" style={layout.fill}>
            {title}
          </AppText>
          {actions}
        </View>
        {children}
      </PageScroll>
      <EdgeFade edge="top" height={top} />
      <EdgeFade edge="bottom" height={dockSpace} />
      {footer && <View style={[styles.footer, { bottom: dockSpace + space.sm }]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  footer: { ...layout.column, position: 'absolute', paddingHorizontal: space.lg },
});
