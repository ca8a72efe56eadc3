import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { isRefusal } from '@/api/errors';
import { DetailPage } from '@/components/ui/detail-page';
import { EmptyView, FailureView } from '@/components/ui/empty-view';
import { Glow } from '@/components/ui/glow';
import { Bone, LoadingView } from '@/components/ui/loading-view';
import { FADED_OPACITY, LEVEL_LOOKS } from '@/constants/levels';
import { useEventsFrom } from '@/hooks/use-live-events';
import { placeNow, type PlaceNow } from '@/lib/place-now';
import { usePlacePage } from '@/queries/place';
import { useNow } from '@/stores/clock';
import { setLastPlace } from '@/stores/viewing';
import { PlaceBody } from './place-body';
import { ScanAction } from './scan-action';
import { StandHereButton } from './stand-here-button';
import { useListedPlace } from './use-listed-place';

/** Friends' "Plan" button offers the place that was looked at last. */
function useRememberPlace(place: PlaceNow['place'] | undefined): void {
  const isFocused = useIsFocused();
  const { id, name, city, status } = place ?? {};
  useEffect(() => {
    if (!isFocused || !id || !name || !city) return;
    setLastPlace(status === 'removed' ? null : { id, name, city });
  }, [isFocused, id, name, city, status]);
}

export function PlaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = usePlacePage(id);
  const listed = useListedPlace(id);
  const isGone = isRefusal(query.error, 'not_found', 'invalid_input');
  const now = useNow();
  const view = isGone ? null : placeNow(query.data, listed?.place, now);
  useEventsFrom(view?.place.city);
  useRememberPlace(view?.place);

  if (!view) {
    return (
      <DetailPage>
        {isGone ? (
          <EmptyView
            icon="compass-outline"
            title="There’s no such place"
            message="The link may be wrong or out of date."
            action={{ label: 'Explore places', onPress: () => router.dismissTo('/') }}
          />
        ) : query.isError ? (
          <FailureView error={query.error} onRetry={() => query.refetch()} />
        ) : (
          <LoadingView>
            <Bone height={38} width="70%" />
            <Bone height={18} width="45%" />
            <Bone height={190} />
            <Bone height={96} />
          </LoadingView>
        )}
      </DetailPage>
    );
  }

  const { place, faded } = view;
  const isDim = faded || place.level === 'unknown';
  return (
    <DetailPage
      backdrop={
        <Glow tint={LEVEL_LOOKS[place.level].colour} strength={isDim ? FADED_OPACITY : 1} />
      }
      actions={place.status !== 'removed' && <StandHereButton place={place} />}
      footer={<ScanAction place={place} scanLimit={query.data?.scanLimit ?? null} />}
      onRefresh={query.refetch}
    >
      <PlaceBody
        view={view}
        query={query}
        asOf={Math.max(query.data?.asOf ?? 0, listed?.asOf ?? 0)}
      />
    </DetailPage>
  );
}
