import { useLiveEvents } from '@/hooks/use-live-events';
import { useAccountRefresh } from '@/queries/account';
import { useCityListEvents } from '@/queries/city-places';
import { usePlacePageEvents } from '@/queries/place';

/** All that runs for as long as someone is signed in, whichever screen is showing. */
export function SessionEffects(): null {
  useLiveEvents();
  useAccountRefresh();
  useCityListEvents();
  usePlacePageEvents();
  return null;
}
