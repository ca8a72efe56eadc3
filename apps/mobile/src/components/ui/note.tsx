import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, layout, space } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** A quiet line of fact, led by an icon. */
export function Note({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} tint={colour.muted} />
      <AppText size="small" tone="muted" style={layout.shrink}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { flexDirection: 'row', gap: space.sm } });
