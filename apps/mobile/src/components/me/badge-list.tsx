import { formatIst } from '@crowd/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { LoadingView } from '@/components/ui/loading-view';
import { QueryView } from '@/components/ui/query-view';
import { TitledBlock } from '@/components/ui/titled-block';
import { BADGE_ICONS } from '@/constants/badges';
import { useBadges } from '@/queries/rewards';

export function BadgeList(): ReactElement {
  return (
    <TitledBlock title="Badges">
      <QueryView query={useBadges()} skeleton={<LoadingView rows={3} />}>
        {({ badges }) => (
          <View>
            {badges.map(({ id, name, rule, earnedAt }) => (
              <ListRow
                key={id}
                icon={earnedAt ? BADGE_ICONS[id] : 'lock-closed-outline'}
                title={name}
                detail={earnedAt ? `Earned ${formatIst(Date.parse(earnedAt), 'd MMM yyyy')}` : rule}
                trailing={earnedAt ? <Icon name="checkmark-circle" size={24} /> : undefined}
              />
            ))}
          </View>
        )}
      </QueryView>
    </TitledBlock>
  );
}
