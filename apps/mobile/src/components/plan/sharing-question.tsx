import { ARRIVAL_RADIUS_METRES } from '@crowd/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { AppText } from '@/components/ui/app-text';
import { Panel } from '@/components/ui/panel';
import { PillButton } from '@/components/ui/pill-button';
import { cacheKeys } from '@/constants/cache-keys';
import { diskKeys } from '@/constants/disk-keys';
import { layout } from '@/constants/theme';
import { allowAlerts } from '@/lib/alerts';
import { readFromDisk, writeToDisk } from '@/lib/disk';
import { useUpdateMe } from '@/queries/account';
import { useUser } from '@/stores/session';
import { askForLocation } from '@/stores/position';

/** Asked on a person's first plan, within the page so that making one stays two taps. */
export function SharingQuestion(): ReactElement | null {
  const { id, shareLocation } = useUser();
  const update = useUpdateMe();
  const answeredBy = useQuery({
    queryKey: cacheKeys.sharingAnsweredBy,
    queryFn: () => readFromDisk(diskKeys.sharingAnsweredBy, z.string()),
  });
  if (shareLocation || answeredBy.isPending || answeredBy.data === id) return null;

  async function putAway(): Promise<void> {
    await writeToDisk(diskKeys.sharingAnsweredBy, id);
    await answeredBy.refetch();
    await allowAlerts();
  }
  // A failure has shown its own toast, and the question stays.
  const turnOn = (): Promise<void> =>
    update.mutateAsync({ shareLocation: true }).then(
      () => askForLocation().then(putAway),
      () => undefined,
    );

  return (
    <Panel>
      <AppText size="lead">Share your arrival automatically?</AppText>
      <AppText size="small" tone="muted">
        {`With the app open within ${ARRIVAL_RADIUS_METRES} m of a venue, friends in the plan see that you have arrived. Your position is never shown or kept.`}
      </AppText>
      <View style={layout.wrap}>
        <PillButton
          compact
          kind="secondary"
          label="Share"
          busy={update.isPending}
          onPress={turnOn}
        />
        <PillButton compact kind="plain" label="Not now" onPress={putAway} />
      </View>
    </Panel>
  );
}
