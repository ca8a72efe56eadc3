import type { PlaceSummary } from '@crowd/core';
import type { ReactElement } from 'react';
import { SwitchRow } from '@/components/ui/switch-row';
import { useSetWatch, useWatches } from '@/queries/watches';
import { useUser } from '@/stores/session';

export function WatchSwitch({ place }: { place: PlaceSummary }): ReactElement {
  const { notificationsOn } = useUser();
  const isWatched = useWatches().data?.some(({ id }) => id === place.id) ?? false;
  const { mutate, isPending, variables } = useSetWatch();
  return (
    <SwitchRow
      icon="eye-outline"
      title="Watch"
      detail={
        notificationsOn
          ? 'Tells you when it turns quiet or packed. A closed app tells you when you next open it.'
          : 'Turn on notifications on the Me tab to hear when it turns quiet or packed.'
      }
      value={isPending ? variables.on : isWatched}
      disabled={isPending}
      onChange={(on) => mutate({ place, on })}
    />
  );
}
