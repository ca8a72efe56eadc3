import { CITIES, type City, type LatLng } from '@crowd/core';
import { GEOGRAPHY } from '@crowd/venues/geography';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/app-text';
import { EmptyView, FailureView } from '@/components/ui/empty-view';
import { ListRow } from '@/components/ui/list-row';
import { LoadingView } from '@/components/ui/loading-view';
import { Note } from '@/components/ui/note';
import { space } from '@/constants/theme';
import { usePlaceSearch, type PlaceSearch } from '@/queries/search';
import { NothingListed } from './nothing-listed';
import { PlaceList } from './place-list';

interface Props {
  city: City;
  typed: string;
  origin: LatLng;
  onArea: (centre: LatLng) => void;
}

/** Areas, then places. Before anything is typed it offers the city's going-out districts. */
export function SearchResults({ city, typed, origin, onArea }: Props): ReactElement {
  const search = usePlaceSearch(city, typed);
  const text = typed.trim();
  const districts = GEOGRAPHY[city].areas
    .filter(({ isMain }) => isMain)
    .map(({ name, centre }) => ({ name, ...centre }));
  const { places, areas } = search.data ?? { places: [], areas: text ? [] : districts };

  return (
    <PlaceList
      places={places}
      rows={places.map((_, index) => index)}
      origin={origin}
      ListHeaderComponent={
        <View style={styles.top}>
          {!text && (
            <AppText role="heading" size="label" tone="muted">
              Where {CITIES[city].name} goes out
            </AppText>
          )}
          {search.isOffline && <Note icon="cloud-offline-outline">Offline: saved places only</Note>}
          {areas.map((area) => (
            <ListRow
              key={area.name}
              icon="location-outline"
              title={area.name}
              detail={text ? 'Show this area on the map' : undefined}
              onPress={() => onArea(area)}
            />
          ))}
        </View>
      }
      ListEmptyComponent={areas.length > 0 ? null : <NoResults {...{ city, text, search }} />}
    />
  );
}

function NoResults(props: { city: City; text: string; search: PlaceSearch }): ReactElement {
  const { error, refetch, isSearching, isOffline } = props.search;
  if (isSearching) return <LoadingView />;
  if (error) return <FailureView error={error} onRetry={refetch} />;
  if (isOffline) return <EmptyView title="No saved place matches" message="Check the spelling." />;
  return <NothingListed city={props.city} typed={props.text} />;
}

const styles = StyleSheet.create({ top: { paddingTop: space.lg } });
