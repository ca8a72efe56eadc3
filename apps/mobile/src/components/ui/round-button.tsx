import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colour, corner, layout, TAP_SIZE } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { FrostedPanel } from './panel';
import { Press, type PressProps } from './press';

interface Props extends Omit<PressProps, 'children'> {
  icon: IconName;
  /** Read out in place of the icon. */
  label: string;
  selected?: boolean;
  /** A plain fill in place of glass, for lists and sheets. */
  flat?: boolean;
}

export function RoundButton({ icon, label, selected, flat, ...rest }: Props): ReactElement {
  const Disc = flat || selected ? View : FrostedPanel;
  const tint = rest.disabled ? colour.outline : selected ? colour.onAction : colour.text;
  return (
    <Press aria-label={label} {...rest}>
      <Disc style={[styles.disc, flat && styles.flat, selected && styles.selected]}>
        <Icon name={icon} size={22} tint={tint} />
      </Disc>
    </Press>
  );
}

const styles = StyleSheet.create({
  disc: { ...layout.centred, width: TAP_SIZE, height: TAP_SIZE, borderRadius: corner.pill },
  flat: { backgroundColor: colour.veilStrong },
  selected: { backgroundColor: colour.action },
});
