import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner, layout, space } from '@/constants/theme';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Press, type PressProps } from './press';

interface Props extends Omit<PressProps, 'children' | 'style'> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of `icon`: an avatar, say. */
  leading?: ReactNode;
  /** In place of the chevron. With `onPress` it is inside the button, so it cannot be a control. */
  trailing?: ReactNode;
}

export function ListRow({ title, detail, icon, leading, trailing, ...press }: Props): ReactElement {
  const content = (
    <>
      {leading}
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} />
        </View>
      )}
      <View style={layout.fill}>
        <AppText size="strong">{title}</AppText>
        {detail ? (
          <AppText size="small" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (press.onPress && <Icon name="chevron-forward" size={18} tint={colour.muted} />)}
    </>
  );
  if (!press.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Press style={styles.row} {...press}>
      {content}
    </Press>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, gap: space.md, minHeight: 56, paddingVertical: space.sm },
  tile: {
    ...layout.centred,
    width: 40,
    height: 40,
    borderRadius: corner.md,
    backgroundColor: colour.veil,
  },
});
