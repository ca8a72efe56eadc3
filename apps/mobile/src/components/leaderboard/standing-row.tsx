import type { BoardRow } from '@crowd/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PixelAvatar } from '@/components/avatar/pixel-avatar';
import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';

interface Props {
  row: BoardRow;
  title?: string;
  detail?: string;
  onPress?: () => void;
}

export function StandingRow({ row, title = `@${row.handle}`, ...rest }: Props): ReactElement {
  return (
    <ListRow
      {...rest}
      title={title}
      leading={
        <>
          <AppText size="strong" tone="muted" centred style={styles.rank}>
            {row.rank ?? '–'}
          </AppText>
          <PixelAvatar avatar={row.avatar} />
        </>
      }
      trailing={<AppText size="strong">{`${row.xp} XP`}</AppText>}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 22 } });
