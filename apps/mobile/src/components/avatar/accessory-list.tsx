import {
  ACCESSORIES,
  ACCESSORY_KINDS,
  isUnlocked,
  type Accessory,
  type AccessoryKind,
} from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TitledBlock } from '@/components/ui/titled-block';
import { colour } from '@/constants/theme';
import type { Drawing } from '@/lib/avatar-paths';
import { PixelAvatar } from './pixel-avatar';

const TITLES: Record<AccessoryKind, string> = {
  hat: 'Hats',
  shades: 'Shades',
  colour: 'Colour packs',
};

interface Props {
  drawing: Drawing;
  xp: number;
  onToggle: (accessory: Accessory) => void;
}

function AccessoryRow(props: Props & { accessory: Accessory }): ReactElement {
  const { accessory, drawing, xp } = props;
  const { id, name, xpRequired } = accessory;
  const locked = !isUnlocked(accessory, xp);
  const worn = drawing.accessories.includes(id);
  const mark = locked ? 'lock-closed' : worn ? 'checkmark-circle' : 'ellipse-outline';
  return (
    <ListRow
      role="checkbox"
      aria-checked={worn}
      disabled={locked}
      leading={<PixelAvatar size={48} avatar={{ pixels: drawing.pixels, accessories: [id] }} />}
      title={name}
      detail={locked ? `Unlocks at ${xpRequired} XP` : 'Unlocked'}
      trailing={<Icon name={mark} size={24} tint={worn ? colour.action : colour.muted} />}
      onPress={() => props.onToggle(accessory)}
    />
  );
}

export function AccessoryList(props: Props): ReactElement[] {
  return ACCESSORY_KINDS.map((kind) => (
    <TitledBlock key={kind} title={TITLES[kind]}>
      <View>
        {ACCESSORIES.filter((accessory) => accessory.kind === kind).map((accessory) => (
          <AccessoryRow key={accessory.id} accessory={accessory} {...props} />
        ))}
      </View>
    </TitledBlock>
  ));
}
