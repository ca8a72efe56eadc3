import type { Person } from '@crowd/core';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PixelAvatar } from '@/components/avatar/pixel-avatar';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { colour, layout } from '@/constants/theme';

interface Props extends Partial<ComponentProps<typeof ListRow>> {
  person: Person;
  /** Makes the row a checkbox. */
  checked?: boolean;
  /** Controls of their own, after the row. */
  children?: ReactNode;
}

export function PersonRow({ person, checked, children, ...row }: Props): ReactElement {
  const checkbox = checked !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': checked,
    trailing: (
      <Icon
        name={checked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        tint={checked ? colour.action : colour.outline}
      />
    ),
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <ListRow
          leading={<PixelAvatar avatar={person.avatar} />}
          title={person.displayName}
          detail={`@${person.handle}`}
          trailing={children ? false : undefined}
          {...checkbox}
          {...row}
        />
      </View>
      {children}
    </View>
  );
}
