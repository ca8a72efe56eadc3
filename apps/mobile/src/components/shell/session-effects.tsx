import type { ReactElement } from 'react';
import { AutoArrival } from '@/components/plan/auto-arrival';
import { useAlerts } from '@/hooks/use-alerts';
import { useLiveEvents } from '@/hooks/use-live-events';
import { useAccountRefresh } from '@/queries/account';
import { useCityListEvents } from '@/queries/city-places';
import { useFriendEvents } from '@/queries/friends';
import { usePlacePageEvents } from '@/queries/place';
import { usePlanEvents } from '@/queries/plans';
import { useModeratorEvents } from '@/queries/rewards';
import { useWatchEvents } from '@/queries/watches';

/** All that runs for as long as someone is signed in, whichever screen is showing. */
export function SessionEffects(): ReactElement {
  useLiveEvents();
  useAccountRefresh();
  useCityListEvents();
  usePlacePageEvents();
  useFriendEvents();
  usePlanEvents();
  useWatchEvents();
  useModeratorEvents();
  useAlerts();
  return <AutoArrival />;
}
