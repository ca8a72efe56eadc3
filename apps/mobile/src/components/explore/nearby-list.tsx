import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyView, FailureView } from '@/components/ui/empty-view';
import { LoadingView } from '@/components/ui/loading-view';
import { space } from '@/constants/theme';
import type { CityList } from '@/lib/city-list';
import { ofCategories } from '@/lib/shown-places';
import { setLiveOnly, useFilters } from '@/stores/filters';
import { NothingListed } from './nothing-listed';
import { PlaceList } from './place-list';
import type { ExploredCity } from './use-explored-city';

interface Props {
  explored: ExploredCity;
  query: UseQueryResult<CityList>;
}

export function NearbyList({ explored, query }: Props): ReactElement {
  const { categories, liveOnly } = useFilters();
  return (
    <PlaceList
      // Another filter is another list, which starts from its top.
      key={`${liveOnly} ${categories.join()}`}
      places={explored.places}
      rows={explored.shown}
      origin={explored.origin}
      ListEmptyComponent={
        <View style={styles.empty}>
          <NoRows explored={explored} query={query} />
        </View>
      }
    />
  );
}

function NoRows({ explored: { city, places, order }, query }: Props): ReactElement {
  const categories = useFilters((filters) => filters.categories);
  if (!query.data && query.error) {
    return <FailureView error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!query.data) {
    return (
      <View style={styles.loading}>
        <LoadingView />
      </View>
    );
  }
  if (ofCategories(places, order, categories).length === 0) {
    return <NothingListed city={city} categories={categories} />;
  }
  return (
    <EmptyView
      title="No live counts right now"
      message="Be the first to count: open the place you are at, and scan."
      action={{ label: 'Show places with no count', onPress: () => setLiveOnly(false) }}
    />
  );
}

const styles = StyleSheet.create({
  empty: { marginTop: -space.md },
  loading: { paddingTop: space.xl },
});
