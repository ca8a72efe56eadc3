import { describeMoment } from '@crowd/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/api/connection';
import { PlaceUpkeep } from '@/components/fix/place-upkeep';
import { EmptyView } from '@/components/ui/empty-view';
import { Bone, LoadingView } from '@/components/ui/loading-view';
import { Note } from '@/components/ui/note';
import { QueryView } from '@/components/ui/query-view';
import { space } from '@/constants/theme';
import type { DatedPlacePage, PlaceNow } from '@/lib/place-now';
import { useNow } from '@/stores/clock';
import { AdviceCard } from './advice-card';
import { LevelCard } from './level-card';
import { PlaceFootnotes } from './place-footnotes';
import { PlaceHeading } from './place-heading';
import { CrewsHere, MadeItHere, MakePlanRow } from './place-plans';
import { QuieterNearby } from './quieter-nearby';
import { UsuallyChart } from './usually-chart';
import { WatchSwitch } from './watch-switch';

interface Props {
  view: PlaceNow;
  query: UseQueryResult<DatedPlacePage>;
  /** When the newest copy of the place was fetched. */
  asOf: number;
}

export function PlaceBody({ view, query, asOf }: Props): ReactElement {
  const { place } = view;
  const now = useNow();
  const online = useOnline();

  if (place.status === 'removed') {
    return (
      <>
        <PlaceHeading place={place} />
        <EmptyView
          icon="close-circle-outline"
          title="No longer listed"
          message="A moderator found that this place has closed or isn’t real."
        />
      </>
    );
  }

  return (
    <>
      <PlaceHeading place={place} />
      <View style={styles.verdict}>
        {!online && (
          <Note icon="cloud-offline-outline">{`Offline, as of ${describeMoment(asOf, now)}`}</Note>
        )}
        <MadeItHere place={place} />
        <LevelCard view={view} />
        <AdviceCard view={view} />
      </View>
      <CrewsHere place={place} />
      {(online || query.data) && (
        <QueryView
          query={query}
          skeleton={
            <LoadingView>
              <Bone height={180} />
            </LoadingView>
          }
        >
          {(page) => <UsuallyChart page={page} view={view} />}
        </QueryView>
      )}
      <View>
        <WatchSwitch place={place} />
        <MakePlanRow place={place} />
        <PlaceUpkeep placeId={place.id} />
      </View>
      <QuieterNearby from={place} places={view.quieterNearby} />
      <PlaceFootnotes place={place} />
    </>
  );
}

const styles = StyleSheet.create({ verdict: { gap: space.md } });
